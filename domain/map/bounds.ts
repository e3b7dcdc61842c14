import type { Point } from '../places/geometry';

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export function createBounds({ width, height }: Size, { x, y }: Point = { x: 0, y: 0 }): Bounds {
  return { minX: x - width / 2, minY: y - height / 2, maxX: x + width / 2, maxY: y + height / 2 };
}

export function createSquareBounds(sideLength: number, centre: Point): Bounds {
  return createBounds({ width: sideLength, height: sideLength }, centre);
}

export function calculateBounds(points: readonly Point[]): Bounds {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { x, y } of points) {
    bounds.minX = Math.min(bounds.minX, x);
    bounds.minY = Math.min(bounds.minY, y);
    bounds.maxX = Math.max(bounds.maxX, x);
    bounds.maxY = Math.max(bounds.maxY, y);
  }
  return bounds;
}

export function getBoundsCentre({ minX, minY, maxX, maxY }: Bounds): Point {
  return { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

export function getBoundsSize({ minX, minY, maxX, maxY }: Bounds): Size {
  return { width: maxX - minX, height: maxY - minY };
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return first.minX < second.maxX && second.minX < first.maxX && first.minY < second.maxY && second.minY < first.maxY;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return outer.minX <= inner.minX && inner.maxX <= outer.maxX && outer.minY <= inner.minY && inner.maxY <= outer.maxY;
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return bounds.minX <= x && x <= bounds.maxX && bounds.minY <= y && y <= bounds.maxY;
}

export function measureDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}
