import { drawPine } from './landscape';
import { COLORS, drawCircle, drawPath, drawRect, drawStroke } from './svg';

/** Glenorrin's logo. The background is full bleed, so both round and square crops work. */
export function drawGlenorrinBadge(): string {
  const layers = [
    drawRect(0, 0, 128, 128, '#F8DFAE'),
    drawCircle(82, 38, 10, COLORS.orange),
    drawPath('M6 76L46 32L70 58L84 48L122 80V128H6Z', COLORS.heather),
    drawPath('M46 32L57 44L50 42L45 48L41 42L35 44Z', COLORS.white),
    drawPine({ x: 26, y: 84, scale: 0.32 }),
    drawPine({ x: 102, y: 84, scale: 0.32 }),
    drawRect(0, 88, 128, 40, COLORS.teal),
    drawPath('M8 82L46 68Q64 61 82 68L120 82V96H84a20 20 0 0 0-40 0H8Z', COLORS.cream),
    drawStroke('M48 104q4 3 8 0t8 0t8 0t8 0', COLORS.cream, 2.2),
  ];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 128 128">
    <clipPath id="disc">${drawCircle(64, 64, 51, COLORS.white)}</clipPath>
    ${drawRect(0, 0, 128, 128, COLORS.pine)}${drawCircle(64, 64, 55, COLORS.brass)}
    <g clip-path="url(#disc)">${layers.join('')}</g>
  </svg>`;
}
