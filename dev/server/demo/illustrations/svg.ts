/** Scenes are drawn on an 800 x 450 viewBox. The subject stays central so that a square crop keeps it. */
export const SCENE_WIDTH = 800;
export const SCENE_HEIGHT = 450;

export const COLORS = {
  ink: '#27324A',
  slate: '#44526B',
  cream: '#FBF1DC',
  white: '#FFFDF8',
  stone: '#D9C7AE',
  timber: '#7A5140',
  brass: '#E9B44C',
  lamplight: '#FFD77A',
  orange: '#E58A46',
  red: '#C8493C',
  pink: '#E9B3A0',
  heather: '#8A6A9A',
  teal: '#2F7F86',
  pine: '#2C5A50',
  leaf: '#6F9A5B',
} as const;

/** Positions a shape whose origin is the centre of its base. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
  isMirrored?: boolean;
}

export function drawGroup({ x, y, scale = 1, isMirrored }: Placement, ...children: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${isMirrored ? -scale : scale} ${scale})">${children.join('')}</g>`;
}

export function drawRect(x: number, y: number, width: number, height: number, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(x: number, y: number, radiusX: number, radiusY: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawGlow(x: number, y: number, radius: number): string {
  return drawCircle(x, y, radius, 'url(#glow)');
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Distributes items across the scene's width with the R2 low-discrepancy sequence, which is deterministic. */
export function drawScattered(
  count: number,
  [top, bottom]: [number, number],
  drawItem: (x: number, y: number, index: number) => string
): string {
  return drawRepeated(count, (index) => {
    const x = ((0.5 + index * 0.754878) % 1) * SCENE_WIDTH + 14 * Math.sin(index * index);
    const y = top + ((0.5 + index * 0.56984) % 1) * (bottom - top);
    return drawItem(x, y, index);
  });
}

export function drawScene([topColor, horizonColor]: [string, string], ...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" viewBox="0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.62"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${horizonColor}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#FFC65C" stop-opacity="0.7"/><stop offset="0.45" stop-color="#FFB454" stop-opacity="0.22"/><stop offset="1" stop-color="#FFB454" stop-opacity="0"/></radialGradient>
    ${drawRect(0, 0, SCENE_WIDTH, SCENE_HEIGHT, 'url(#sky)')}${layers.join('')}
  </svg>`;
}

export const SHADOW = '#1B234024';
export const HIGHLIGHT = '#FFFFFF2E';
