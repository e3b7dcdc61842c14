import type { Point } from '../places/geometry';

const ORIGIN: Point = { x: 0, y: 0 };

function encodePath(points: Point[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1] ?? ORIGIN;
      return `${point.x - previous.x},${point.y - previous.y}`;
    })
    .join(' ');
}

function decodePath(text: string): Point[] {
  let point = ORIGIN;
  return text.split(' ').map((pair) => {
    const [deltaX, deltaY] = pair.split(',');
    point = { x: point.x + Number(deltaX), y: point.y + Number(deltaY) };
    return point;
  });
}

/** Delta-encodes paths of whole metres as `x,y dx,dy dx,dy;x,y dx,dy`. */
export function encodePaths(paths: Point[][]): string {
  return paths.map(encodePath).join(';');
}

export function decodePaths(text: string): Point[][] {
  return text.split(';').map(decodePath);
}
