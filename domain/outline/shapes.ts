import { type Bounds, calculateBounds, intersectsBounds, measureDistance } from '../map/bounds';
import { type Camera, toScreenPoint } from '../map/camera';
import { type Coordinates, type Point, projectCoordinates, unprojectPoint } from '../places/geometry';
import { decodePaths } from './path-encoding';
import { type FeatureKind, isAreaKind, type MapOutline } from './schema';

/** A vertex closer than this to the previous one makes no visible difference. */
const MIN_SEGMENT_PIXELS = 1.5;

/** One line or polygon ring, in world points. */
export interface OutlineShape {
  kind: FeatureKind;
  name?: string;
  points: Point[];
  bounds: Bounds;
}

/** Decodes `outline` around `origin`, which differs from `outline.origin` if the community's centre has moved. */
export function decodeShapes(outline: MapOutline, origin: Coordinates): OutlineShape[] {
  return outline.features.flatMap(({ kind, name, paths }) =>
    decodePaths(paths).map((path) => {
      const points = path.map((point) => projectCoordinates(origin, unprojectPoint(outline.origin, point)));
      return { kind, name, points, bounds: calculateBounds(points) };
    })
  );
}

/** The stretches of a line whose segments may cross `bounds`. */
function findVisibleRuns(points: Point[], bounds: Bounds): Point[][] {
  const runs: Point[][] = [];
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous || !intersectsBounds(bounds, calculateBounds([previous, point]))) return;
    const run = runs.at(-1);
    if (run?.at(-1) === previous) run.push(point);
    else runs.push([previous, point]);
  });
  return runs;
}

function formatRun(points: Point[], camera: Camera): string {
  let pathData = '';
  let previous: Point | undefined;
  points.forEach((worldPoint, index) => {
    const point = toScreenPoint(camera, worldPoint);
    if (previous && index < points.length - 1 && measureDistance(previous, point) < MIN_SEGMENT_PIXELS) return;
    pathData += `${previous ? 'L' : 'M'}${Math.round(point.x * 10) / 10} ${Math.round(point.y * 10) / 10}`;
    previous = point;
  });
  return pathData;
}

/** SVG path data, in screen points, for the parts of `shapes` within `worldBounds`. */
export function buildPathData(shapes: readonly OutlineShape[], camera: Camera, worldBounds: Bounds): string {
  return shapes
    .flatMap(({ kind, points }) => (isAreaKind(kind) ? [points] : findVisibleRuns(points, worldBounds)))
    .map((run) => formatRun(run, camera))
    .join('');
}
