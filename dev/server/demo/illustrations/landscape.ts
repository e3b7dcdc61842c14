import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGroup,
  drawPath,
  drawRect,
  drawScattered,
  drawStroke,
  HIGHLIGHT,
  type Placement,
  SHADOW,
} from './svg';

/** Two mountain ridges that fill the scene from `top` downwards. */
export function drawMountains(top: number, farColor: string, nearColor: string, isMirrored = false): string {
  return drawGroup(
    { x: isMirrored ? 800 : 0, y: top, isMirrored },
    drawPath(
      'M0 70Q50 60 110 14Q135-4 162 14Q230 66 290 72Q350 74 410 40Q432 28 456 42Q520 82 570 62L650 18Q672 6 696 20Q750 56 800 62V450H0Z',
      farColor
    ),
    drawPath(
      'M136 5Q124 5 110 14Q50 60 0 70V120Q80 100 108 62T136 5ZM673 13Q662 12 650 18L570 62Q550 90 510 110Q620 96 644 60T673 13Z',
      '#FFFFFF1C'
    ),
    drawPath('M0 104Q80 72 170 104T360 128Q470 132 570 102T800 108V450H0Z', nearColor)
  );
}

/** Gently rolling ground that fills the scene from `top` downwards. */
export function drawGround(top: number, color: string, amplitude = 24): string {
  return drawPath(`M0 ${top}Q200 ${top - amplitude} 400 ${top}T800 ${top}V450H0Z`, color);
}

export function drawSun(x: number, y: number, color: string): string {
  return drawCircle(x, y, 74, `${color}2A`) + drawCircle(x, y, 54, `${color}44`) + drawCircle(x, y, 36, color);
}

export function drawCloud(placement: Placement, color = '#FFFFFFC0'): string {
  return drawGroup(
    placement,
    drawPath('M-60 0a13 13 0 0 1 14-17a22 22 0 0 1 32-14a25 25 0 0 1 46 10a18 18 0 0 1 28 21Z', color)
  );
}

export function drawBirds(placement: Placement, color: string = COLORS.slate): string {
  return drawGroup(
    placement,
    drawStroke('M0 0q6-6 11 1q5-7 11-1M32-16q5-5 9 1q4-6 9-1M42 10q4-4 7 1q3-5 7-1', color, 1.8)
  );
}

export function drawStars(bottom: number): string {
  return drawScattered(54, [8, bottom], (x, y, index) => drawCircle(x, y, 0.7 + (index % 3) * 0.4, '#FFF6DDCC'));
}

export function drawPine(placement: Placement, color: string = COLORS.pine, hasSnow = false): string {
  return drawGroup(
    placement,
    drawRect(-3, -16, 6, 16, '#4A3A3A'),
    drawPath('M0-108L18-72H10L26-42H16L34-12H-34L-16-42H-26L-10-72H-18Z', color),
    drawPath('M0-108L18-72H10L26-42H16L34-12H0Z', SHADOW),
    hasSnow
      ? drawPath(
          'M0-109L13-83L4-87L-3-81L-12-85ZM-10-72H10L18-57L7-61L-2-54L-17-59ZM-16-42H16L24-28L10-32L-2-25L-23-30Z',
          COLORS.white
        )
      : ''
  );
}

export function drawForest(baseline: number, color: string): string {
  return drawScattered(90, [baseline, baseline + 14], (x, y, index) =>
    drawGroup({ x, y, scale: 0.8 + (index % 4) * 0.16 }, drawPath('M0-36L8-18H5L14 2V40H-14V2L-5-18H-8Z', color))
  );
}

export function drawTree(placement: Placement, color: string = COLORS.leaf, fruitColor?: string): string {
  const fruitPositions = [
    [-26, -62],
    [-10, -92],
    [14, -78],
    [30, -58],
    [-8, -68],
    [10, -102],
    [-32, -78],
  ] as const;
  return drawGroup(
    placement,
    drawEllipse(4, 0, 32, 4, SHADOW),
    drawPath('M-24-42a23 23 0 0 1-12-42a35 35 0 0 1 70-2a24 24 0 0 1-10 44Z', color),
    drawPath('M34-86a24 24 0 0 1-10 44H-18Q28-48 34-86Z', SHADOW),
    drawEllipse(-12, -96, 15, 11, '#FFFFFF1A'),
    drawStroke('M0-2V-44', COLORS.timber, 7),
    drawStroke('M0-40V-62M0-34L14-54M0-40L-13-56', COLORS.timber, 3.5),
    fruitColor ? fruitPositions.map(([x, y]) => drawCircle(x, y, 4.2, fruitColor)).join('') : ''
  );
}

export function drawBush(placement: Placement, color: string): string {
  return drawGroup(
    placement,
    drawPath('M-44 0a17 17 0 0 1 14-24a24 24 0 0 1 44-6a20 20 0 0 1 30 30Z', color),
    drawStroke('M-20-24q4-10 14-11M20-22q7-3 12 2', HIGHLIGHT, 2.5)
  );
}

export function drawGrassTufts(top: number, color: string): string {
  return drawScattered(22, [top, 446], (x, y) => drawStroke(`M${x} ${y}l-4-6m7 6v-9m3 9l4-6`, color, 1.6));
}

export function drawFlowers(placement: Placement, color: string): string {
  const flowerHeads = [
    [-16, -30],
    [-4, -44],
    [9, -34],
    [20, -22],
  ] as const;
  return drawGroup(
    placement,
    ...flowerHeads.map(([x, y]) => drawStroke(`M${x / 4} 0Q${x / 2} ${y / 2} ${x} ${y}`, COLORS.pine, 1.8)),
    ...flowerHeads.map(([x, y]) => drawCircle(x, y, 5.5, color) + drawCircle(x, y, 2, COLORS.orange))
  );
}
