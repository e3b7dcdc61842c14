import RBush from 'rbush';

import type { Point } from '../places/geometry';
import {
  type Bounds,
  calculateBounds,
  containsBounds,
  createBounds,
  createSquareBounds,
  getBoundsCentre,
  getBoundsSize,
  intersectsBounds,
  measureDistance,
  type Size,
} from './bounds';

const MARKER_GAP = 2;
/** Below, right, left and above a marker, then offset along each side. */
const MARKER_SIDES: Point[] = [
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
  ...[0.5, -0.5].flatMap((offset) => [
    { x: offset, y: 1 },
    { x: offset, y: -1 },
    { x: 1, y: offset },
    { x: -1, y: offset },
  ]),
];

const LINE_STEP = 12;
/** Line labels prefer positions this far apart along the line, so a small pan leaves them where they were. */
const LINE_ANCHOR_INTERVAL = 480;
/** How far a line may bend away from its straight label, in pixels. */
const MAX_LINE_DEVIATION = 4;

export interface LabelPosition {
  centre: Point;
  /** Clockwise, and between -90 and 90 so that text is never upside down. */
  angleDegrees: number;
  /** The area that the label has reserved. */
  boxes: Bounds[];
}

interface Segment {
  start: Point;
  end: Point;
  /** The distance along the line at `start`. */
  offset: number;
  length: number;
}

function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function createSegments(points: readonly Point[]): Segment[] {
  let offset = 0;
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) return [];
    const segment = { start, end, offset, length: measureDistance(start, end) };
    offset += segment.length;
    return segment;
  });
}

function findPointAtOffset(segments: Segment[], lineOffset: number): Point | undefined {
  const segment = segments.find(({ offset, length }) => offset <= lineOffset && lineOffset < offset + length);
  return segment && interpolatePoint(segment.start, segment.end, (lineOffset - segment.offset) / segment.length);
}

/** Offsets along `segments`, best first. */
function listCandidateOffsets(segments: Segment[], middleOffset: number): number[] {
  const offsets: number[] = [];
  for (const { offset, length } of segments) {
    for (let step = Math.ceil(offset / LINE_STEP); step * LINE_STEP < offset + length; step += 1) {
      offsets.push(step * LINE_STEP);
    }
  }

  function measureAnchorDistance(offset: number): number {
    const intervalCount = (offset - middleOffset) / LINE_ANCHOR_INTERVAL;
    return Math.abs(intervalCount - Math.round(intervalCount));
  }
  return offsets.sort((first, second) => measureAnchorDistance(first) - measureAnchorDistance(second));
}

/** Null where the line is too short or too curved for a label of `size`. */
function createLinePosition(segments: Segment[], offset: number, { width, height }: Size): LabelPosition | null {
  const start = findPointAtOffset(segments, offset - width / 2);
  const end = findPointAtOffset(segments, offset + width / 2);
  if (!start || !end) return null;

  const isStraight = [0.25, 0.5, 0.75].every((fraction) => {
    const linePoint = findPointAtOffset(segments, offset + width * (fraction - 0.5));
    return linePoint && measureDistance(linePoint, interpolatePoint(start, end, fraction)) <= MAX_LINE_DEVIATION;
  });
  if (!isStraight || measureDistance(start, end) < width - height / 2) return null;

  const intervalCount = Math.ceil(width / height);
  return {
    centre: interpolatePoint(start, end, 0.5),
    angleDegrees: (((Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI + 270) % 180) - 90,
    boxes: Array.from({ length: intervalCount + 1 }, (_, index) =>
      createSquareBounds(height, interpolatePoint(start, end, index / intervalCount))
    ),
  };
}

/**
 * Positions labels within `viewport`, clear of `obstacles` and of each other. Earlier calls take priority. Each method
 * takes screen points and returns null if there is no room.
 */
export class LabelLayout {
  private readonly viewport: Bounds;
  private readonly reservedBoxes = new RBush<Bounds>();

  constructor(viewport: Bounds, obstacles: Bounds[]) {
    this.viewport = viewport;
    this.reservedBoxes.load(obstacles);
  }

  positionAtPoint(centre: Point, size: Size): LabelPosition | null {
    return this.reservePosition({ centre, angleDegrees: 0, boxes: [createBounds(size, centre)] });
  }

  positionBesideMarker(marker: Bounds, size: Size): LabelPosition | null {
    const { x, y } = getBoundsCentre(marker);
    const markerSize = getBoundsSize(marker);
    const offsetX = (markerSize.width + size.width) / 2 + MARKER_GAP;
    const offsetY = (markerSize.height + size.height) / 2 + MARKER_GAP;
    for (const side of MARKER_SIDES) {
      const position = this.positionAtPoint({ x: x + side.x * offsetX, y: y + side.y * offsetY }, size);
      if (position) return position;
    }
    return null;
  }

  positionAlongLine(points: readonly Point[], size: Size): LabelPosition | null {
    const segments = createSegments(points);
    const lineLength = segments.reduce((total, { length }) => total + length, 0);
    if (lineLength < size.width) return null;

    const visibleSegments = segments.filter(({ start, end }) =>
      intersectsBounds(this.viewport, calculateBounds([start, end]))
    );
    for (const offset of listCandidateOffsets(visibleSegments, lineLength / 2)) {
      const candidate = createLinePosition(visibleSegments, offset, size);
      if (candidate && this.reservePosition(candidate)) return candidate;
    }
    return null;
  }

  private reservePosition(position: LabelPosition): LabelPosition | null {
    const isFree = position.boxes.every(
      (box) => containsBounds(this.viewport, box) && !this.reservedBoxes.collides(box)
    );
    if (!isFree) return null;
    this.reservedBoxes.load(position.boxes);
    return position;
  }
}
