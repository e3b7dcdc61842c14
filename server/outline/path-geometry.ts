import { bboxClip } from '@turf/bbox-clip';
import simplify from 'simplify-js';

import { calculateBounds, containsBounds, createSquareBounds, intersectsBounds } from '@domain/map/bounds';
import type { Point } from '@domain/places/geometry';

/** Douglas-Peucker is recursive, and quadratic at worst, so long paths are simplified in windows. */
const SIMPLIFY_WINDOW_SIZE = 500;

/** Simplifies to within `tolerance` metres and rounds to whole metres. */
export function simplifyPath(points: Point[], tolerance: number): Point[] {
  const result: Point[] = [];
  for (let start = 0; start < points.length - 1; start += SIMPLIFY_WINDOW_SIZE) {
    for (const point of simplify(points.slice(start, start + SIMPLIFY_WINDOW_SIZE + 1), tolerance, true)) {
      const [x, y] = [Math.round(point.x), Math.round(point.y)];
      const previous = result.at(-1);
      if (previous?.x !== x || previous.y !== y) result.push({ x, y });
    }
  }
  return result;
}

/** The parts of a line or ring inside the square that extends `radius` metres from the origin. */
export function clipPath(points: Point[], radius: number, isRing: boolean): Point[][] {
  const clipBounds = createSquareBounds(2 * radius, { x: 0, y: 0 });
  const pathBounds = calculateBounds(points);
  if (!intersectsBounds(clipBounds, pathBounds)) return [];
  if (containsBounds(clipBounds, pathBounds)) return [points];

  const positions = points.map(({ x, y }) => [x, y]);
  const { geometry } = bboxClip(
    isRing ? { type: 'Polygon', coordinates: [positions] } : { type: 'LineString', coordinates: positions },
    [-radius, -radius, radius, radius]
  );
  const paths = geometry.type === 'LineString' ? [geometry.coordinates] : (geometry.coordinates as number[][][]);
  return paths.map((path) => path.map(([x = 0, y = 0]) => ({ x, y })));
}

/** Winds holes against outer rings, as the non-zero fill rule requires. */
export function orientRing(ring: Point[], isHole: boolean): Point[] {
  const signedArea = ring.reduce((sum, point, index) => {
    const next = ring[(index + 1) % ring.length] ?? point;
    return sum + point.x * next.y - next.x * point.y;
  }, 0);
  const isClockwise = signedArea > 0;
  return isClockwise === isHole ? [...ring].reverse() : ring;
}

function getPointKey(point: Point | undefined): string {
  return `${point?.x},${point?.y}`;
}

/** Joins lines that share an endpoint. Sources split a road at each junction, into pieces too short for a label. */
export function joinLines(lines: Point[][]): Point[][] {
  const remainingLines = new Set(lines);
  const linesByEndpoint = new Map<string, Point[][]>();
  for (const line of lines) {
    for (const key of [getPointKey(line[0]), getPointKey(line.at(-1))]) {
      const connectedLines = linesByEndpoint.get(key) ?? [];
      connectedLines.push(line);
      linesByEndpoint.set(key, connectedLines);
    }
  }

  function extendLine(line: Point[]): Point[] {
    for (;;) {
      const endKey = getPointKey(line.at(-1));
      const nextLine = linesByEndpoint.get(endKey)?.pop();
      if (!nextLine) return line;
      if (!remainingLines.delete(nextLine)) continue;
      const points = getPointKey(nextLine[0]) === endKey ? nextLine : [...nextLine].reverse();
      for (const point of points.slice(1)) line.push(point);
    }
  }

  const joinedLines: Point[][] = [];
  for (const line of remainingLines) {
    remainingLines.delete(line);
    const extendedForwards = extendLine([...line]);
    joinedLines.push(extendLine(extendedForwards.reverse()).reverse());
  }
  return joinedLines;
}
