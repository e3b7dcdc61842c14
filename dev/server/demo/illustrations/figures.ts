import {
  COLORS,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawStroke,
  type Placement,
  SHADOW,
} from './svg';

export const SKIN_COLORS = { light: '#F3C6A5', medium: '#CE9468', dark: '#8D5A3C' } as const;
export const GREY_HAIR = '#E4E1DE';

const HAND_POSITIONS = { lowered: [9, -35], forward: [25, -50], raised: [25, -80] } as const;

interface PersonStyle {
  coatColor: string;
  scarfColor?: string;
  hatColor?: string;
  hairColor?: string;
  skinColor?: string;
  armPose?: keyof typeof HAND_POSITIONS;
  /** SVG drawn with its origin at the hand. */
  heldItem?: string;
}

/** A figure 90 units tall, facing right. */
export function drawPerson(placement: Placement, style: PersonStyle): string {
  const {
    coatColor,
    scarfColor = COLORS.cream,
    hatColor,
    hairColor = '#4A3230',
    skinColor = SKIN_COLORS.light,
  } = style;
  const [handX, handY] = HAND_POSITIONS[style.armPose ?? 'lowered'];
  const armPath = `M1-61Q${handX / 2} ${handY / 2 - 24} ${handX - 1} ${handY}`;
  return drawGroup(
    placement,
    drawEllipse(1, 0, 20, 3, SHADOW),
    drawStroke('M-4-30L-8-3h4M4-30L7-3h5', COLORS.ink, 6),
    drawPath('M-15-26L-11-59Q-10-69 0-69T11-59L14-26Q0-22-15-26Z', coatColor),
    drawCircle(-1, -80, 10.5, hairColor),
    drawPath('M-3-79Q3-80 7-85Q11-82 10-78l2 3l-2 1Q8-68 1-69T-3-79Z', skinColor),
    drawCircle(6.5, -78.5, 1, COLORS.ink),
    hatColor ? drawPath('M-12-80a11.5 11.5 0 0 1 22-5Z', hatColor) + drawCircle(-4, -94, 3.6, scarfColor) : '',
    drawStroke('M6-67H-6L-13-54', scarfColor, 5),
    drawGroup({ x: handX, y: handY }, style.heldItem ?? ''),
    drawStroke(armPath, coatColor, 7),
    drawStroke(armPath, SHADOW, 7),
    drawCircle(handX + 1, handY, 3.6, skinColor)
  );
}

export function drawLantern(color: string): string {
  return (
    drawGlow(24, -30, 62) +
    drawStroke('M-2 8Q4-56 24-54V-42', '#C9A37A', 1.8) +
    drawEllipse(24, -30, 12, 13, color) +
    drawEllipse(24, -30, 6, 12, '#FFF6D6C0') +
    drawStroke('M20-43h8M20-17h8', COLORS.timber, 2.5)
  );
}

export function drawBasket(): string {
  return (
    drawCircle(-3, 10, 5, COLORS.leaf) +
    drawCircle(6, 11, 4, COLORS.red) +
    drawStroke('M-10 13Q1-12 12 13', COLORS.timber, 2) +
    drawPath('M-13 12H15L11 26H-9Z', '#C08A4E')
  );
}

export function drawSpade(): string {
  return drawStroke('M0-6L6 34', COLORS.timber, 3) + drawPath('M-2 33L14 31L16 47Q8 52 0 49Z', '#7F8DA3');
}

export function drawWalkingStick(): string {
  return drawStroke('M-1 0q7-5 8 3L11 34', COLORS.timber, 2.4);
}

export function drawDog(placement: Placement): string {
  return drawGroup(
    placement,
    drawEllipse(0, 0, 22, 2.5, SHADOW),
    drawStroke('M-12-16L-15-2M-8-16L-6-2M9-16L7-2M12-16L16-2M-14-21q-9-2-10-11', COLORS.ink, 4),
    drawRect(-17, -26, 34, 14, COLORS.ink, 7),
    drawStroke('M12-17L16-28', COLORS.white, 9),
    drawPath('M10-30L12-42L17-37Q23-37 24-33L31-31Q30-25 20-25Z', COLORS.ink)
  );
}

export function drawSheep(placement: Placement): string {
  return drawGroup(
    placement,
    drawStroke('M-9-10V0M8-10V0', COLORS.ink, 2.6),
    drawPath('M-13-9a7 7 0 0 1-3-13a8 8 0 0 1 13-4a8 8 0 0 1 14 2a8 8 0 0 1 1 15q-12 4-25 0Z', COLORS.white),
    drawStroke('M16-24L21-19', COLORS.ink, 8)
  );
}
