import {
  COLORS,
  drawCircle,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  HIGHLIGHT,
  type Placement,
  SHADOW,
} from './svg';

interface CottageStyle {
  wallColor?: string;
  doorColor?: string;
  roofColor?: string;
  isLit?: boolean;
}

function drawWindow(x: number, y: number, isLit: boolean): string {
  return drawGroup(
    { x, y },
    isLit ? drawGlow(0, -11, 28) : '',
    drawRect(-10, -24, 20, 24, COLORS.white, 1),
    drawRect(-8, -22, 16, 20, isLit ? '#FFC452' : '#5F7F98'),
    drawStroke('M0-22V-2M-8-12H8', COLORS.white, 1.4),
    drawRect(-12, 0, 24, 2.5, SHADOW)
  );
}

export function drawCottage(placement: Placement, style: CottageStyle = {}): string {
  const { wallColor = COLORS.cream, doorColor = COLORS.red, roofColor = COLORS.slate, isLit = false } = style;
  return drawGroup(
    placement,
    ...[-52, 40].map(
      (x) =>
        drawRect(x + 3, -106, 6, 9, COLORS.orange) +
        drawRect(x, -99, 12, 22, wallColor) +
        drawRect(x, -99, 12, 3, SHADOW)
    ),
    drawRect(-58, -50, 116, 50, wallColor),
    drawRect(-58, -50, 116, 8, SHADOW),
    drawRect(-58, -4, 116, 4, SHADOW),
    drawPath('M-64-47L-54-86H54L64-47Z', roofColor),
    ...[-30, 30].map((x) =>
      drawGroup(
        { x, y: -52, scale: 0.68 },
        drawPath('M-15 3V-26L0-40L15-26V3Z', wallColor),
        drawStroke('M-19-24L0-42L19-24', COLORS.white, 3.5),
        drawWindow(0, 0, isLit)
      )
    ),
    drawWindow(-34, -13, isLit),
    drawWindow(34, -13, isLit),
    drawRect(-9, -36, 18, 36, doorColor, 1.5),
    drawCircle(5, -17, 1.4, COLORS.brass)
  );
}

function drawArchedWindow(x: number): string {
  return drawGroup(
    { x, y: -18 },
    drawGlow(0, -20, 52),
    drawPath('M-12 0V-30a12 12 0 0 1 24 0V0Z', COLORS.lamplight),
    drawStroke('M0-42V0M-12-14H12M-12-28H12', '#B9793F', 1.5),
    drawRect(-15, 0, 30, 3.5, COLORS.cream)
  );
}

/** The village hall with its lights on and a bellcote on the front gable. */
export function drawHall(placement: Placement): string {
  const wallColor = '#D8B9A0';
  return drawGroup(
    placement,
    drawRect(-160, -76, 320, 76, '#B99A8C'),
    drawRect(-160, -76, 320, 9, SHADOW),
    drawPath('M-170-73L-148-126H148L170-73Z', COLORS.ink),
    drawStroke('M-152-110H152M-159-92H159', '#FFFFFF14', 1.5),
    ...[-132, -90, 90, 132].map(drawArchedWindow),
    drawPath('M-58 0V-100L-18-143V-186L0-203L18-186V-143L58-100V0Z', wallColor),
    drawStroke('M-66-94L-20-144M66-94L20-144M-24-183L0-206L24-183', COLORS.cream, 6),
    drawPath('M-11-152V-176a11 11 0 0 1 22 0V-152Z', COLORS.ink),
    drawPath('M-8-161q3-3 3-9a5 5 0 0 1 10 0q0 6 3 9ZM-2-160a2 2 0 0 0 4 0Z', COLORS.brass),
    drawRepeated(6, (index) => {
      const width = index % 2 ? 9 : 15;
      return (
        drawRect(-58, -14 - index * 15, width, 12, HIGHLIGHT) +
        drawRect(58 - width, -14 - index * 15, width, 12, HIGHLIGHT)
      );
    }),
    drawCircle(0, -106, 17, COLORS.cream),
    drawCircle(0, -106, 13, COLORS.lamplight),
    drawStroke('M0-119V-93M-13-106H13', '#B9793F', 1.5),
    drawGlow(0, -30, 100),
    drawPath('M-27 0V-46a27 27 0 0 1 54 0V0Z', COLORS.cream),
    drawPath('M-22 0V-46a22 22 0 0 1 44 0V0Z', COLORS.lamplight),
    drawPath('M-22 0V-48L-38-52V4ZM22 0V-48L38-52V4Z', COLORS.red)
  );
}

export function drawStoneWall(top: number): string {
  return (
    drawRect(0, top, 800, 52, '#A99C90') +
    drawRepeated(50, (index) =>
      drawRect(index * 16, top - 9 - (index % 3), 15, 17, index % 2 ? '#BFB2A2' : '#CBBEAC', 5)
    ) +
    drawRepeated(72, (index) => {
      const row = Math.floor(index / 24);
      const color = (index * index) % 7 < 2 ? '#D3C6B3' : '#BFB2A2';
      return drawRect((index % 24) * 36 - row * 15, top + 10 + row * 14, 33, 12, color, 5);
    })
  );
}

export function drawFence(placement: Placement, postCount: number): string {
  const width = (postCount - 1) * 30;
  return drawGroup(
    placement,
    drawStroke(`M-6-24h${width + 12}M-6-11h${width + 12}`, COLORS.timber, 3),
    drawRepeated(postCount, (index) => drawRect(index * 30 - 2.5, -33, 5, 33, COLORS.timber, 2))
  );
}

/** A cord that sags by `sag` across the scene, with an item drawn at each of 21 points. */
export function drawGarland(top: number, sag: number, drawItem: (index: number) => string): string {
  return (
    drawStroke(`M0 ${top}Q400 ${top + 2 * sag} 800 ${top}`, COLORS.ink, 1.4) +
    drawRepeated(21, (index) => {
      const fraction = (index + 0.5) / 21;
      const y = top + 4 * sag * fraction * (1 - fraction);
      const angle = (Math.atan((4 * sag * (1 - 2 * fraction)) / 800) * 180) / Math.PI;
      return `<g transform="translate(${fraction * 800} ${y}) rotate(${angle})">${drawItem(index)}</g>`;
    })
  );
}

export function drawBunting(top: number, sag: number): string {
  const flagColors = [COLORS.red, COLORS.brass, COLORS.teal, COLORS.white];
  return drawGarland(top, sag, (index) =>
    drawPath('M-13 0H13L0 27Z', flagColors[index % flagColors.length] ?? COLORS.red)
  );
}
