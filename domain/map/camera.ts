// World points are metres from the community's centre. Screen points are pixels from the viewport's centre.
import { EARTH_RADIUS_METRES, type Point, toRadians } from '../places/geometry';
import {
  type Bounds,
  calculateBounds,
  containsPoint,
  createBounds,
  getBoundsCentre,
  getBoundsSize,
  type Size,
} from './bounds';

/** The world point at the viewport's centre, and `scale` in pixels per metre. */
export interface Camera extends Point {
  scale: number;
}

export const MIN_SCALE = 0.001;
export const MAX_SCALE = 4;
export const ZOOM_STEP = 2;
export const MAX_GRID_PIXELS = 120;
/** Shows a few streets with their buildings. */
export const STREET_SCALE = 0.9;

const EMPTY_MAP_SCALE = 0.3;
/** Keeps a fitted pin clear of the edges, and of the controls along the top. */
const FIT_PADDING = { x: 40, y: 84 };
/** On either axis alone, this keeps it clear of the zoom buttons in the bottom corner. */
const CORNER_PADDING = { x: 88, y: 148 };
/** A point beyond this is not framed, since the view would show nothing useful. */
const MAX_FIT_METRES = 100_000;
/** The opening view omits outlying places, so that the village itself is legible. */
const OVERVIEW_FRACTION = 0.75;

export function clampScale(scale: number): number {
  'worklet';
  return Math.max(MIN_SCALE, Math.min(MAX_SCALE, scale));
}

export function toScreenPoint(camera: Camera, worldPoint: Point): Point {
  'worklet';
  return { x: (worldPoint.x - camera.x) * camera.scale, y: (worldPoint.y - camera.y) * camera.scale };
}

export function toWorldPoint(camera: Camera, screenPoint: Point): Point {
  'worklet';
  return { x: camera.x + screenPoint.x / camera.scale, y: camera.y + screenPoint.y / camera.scale };
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet';
  return { x: camera.x - offset.x / camera.scale, y: camera.y - offset.y / camera.scale, scale: camera.scale };
}

/** Multiplies the scale by `factor`, keeping whatever is at the screen point `focus` in position. */
export function zoomCamera(camera: Camera, factor: number, focus: Point = { x: 0, y: 0 }): Camera {
  'worklet';
  const { x, y } = toWorldPoint(camera, focus);
  return panCamera({ x, y, scale: clampScale(camera.scale * factor) }, focus);
}

/** Eases out from `start` to `end` as `progress` goes from 0 to 1. */
export function interpolateCamera(start: Camera, end: Camera, progress: number): Camera {
  if (progress >= 1) return end;
  const fraction = 1 - (1 - progress) ** 3;
  const interpolateValue = (from: number, to: number): number => from + (to - from) * fraction;
  return {
    x: interpolateValue(start.x, end.x),
    y: interpolateValue(start.y, end.y),
    scale: 1 / interpolateValue(1 / start.scale, 1 / end.scale),
  };
}

/** Centres on `point`, zooming in to street level if the camera is further out. */
export function focusCamera(camera: Camera, point: Point): Camera {
  return { ...point, scale: Math.max(camera.scale, STREET_SCALE) };
}

/** The centred areas that no control covers: one beside the zoom buttons and, if there is room, one above them. */
function listFitAreas({ width, height }: Size): Size[] {
  const narrowArea = {
    width: Math.max(width - 2 * CORNER_PADDING.x, width / 4),
    height: Math.max(height - 2 * FIT_PADDING.y, height / 2),
  };
  const shortArea = { width: width - 2 * FIT_PADDING.x, height: height - 2 * CORNER_PADDING.y };
  return shortArea.height > 0 ? [narrowArea, shortArea] : [narrowArea];
}

function calculateFitScale(extent: Size, viewport: Size): number {
  const scales = listFitAreas(viewport).map((area) => Math.min(area.width / extent.width, area.height / extent.height));
  return clampScale(Math.max(...scales));
}

/** `points` must not be empty. */
export function fitCamera(points: readonly Point[], viewport: Size, maxScale = STREET_SCALE): Camera {
  const bounds = calculateBounds(points);
  return { ...getBoundsCentre(bounds), scale: Math.min(maxScale, calculateFitScale(getBoundsSize(bounds), viewport)) };
}

function isNearCommunity({ x, y }: Point): boolean {
  return Math.hypot(x, y) <= MAX_FIT_METRES;
}

/** Frames every point near the community, or its centre if there is none. */
export function fitCommunityPoints(points: readonly Point[], viewport: Size): Camera {
  const nearbyPoints = points.filter(isNearCommunity);
  return nearbyPoints.length > 0 ? fitCamera(nearbyPoints, viewport) : { x: 0, y: 0, scale: EMPTY_MAP_SCALE };
}

/** Centres on the community, at a scale that shows most of `points`. */
export function createOverviewCamera(points: readonly Point[], viewport: Size): Camera {
  const scales = points
    .filter(isNearCommunity)
    .map(({ x, y }) => calculateFitScale({ width: 2 * Math.abs(x), height: 2 * Math.abs(y) }, viewport))
    .sort((first, second) => second - first);
  const scale = scales[Math.floor(scales.length * OVERVIEW_FRACTION)] ?? EMPTY_MAP_SCALE;
  return { x: 0, y: 0, scale: Math.min(scale, STREET_SCALE) };
}

export function getWorldBounds(camera: Camera, { width, height }: Size): Bounds {
  return createBounds({ width: width / camera.scale, height: height / camera.scale }, camera);
}

export function isPointVisible(camera: Camera, viewport: Size, worldPoint: Point): boolean {
  return containsPoint(getWorldBounds(camera, viewport), worldPoint);
}

/** Zooms out until `point` is visible, unless it is far from the community. */
export function revealPoint(camera: Camera, viewport: Size, point: Point): Camera {
  if (!isNearCommunity(point) || isPointVisible(camera, viewport, point)) return camera;
  const extent = { width: 2 * Math.abs(point.x - camera.x), height: 2 * Math.abs(point.y - camera.y) };
  return { ...camera, scale: calculateFitScale(extent, viewport) };
}

/** The longest distance of 1, 2 or 5 times a power of ten that spans at most `MAX_GRID_PIXELS`. */
export function calculateGridMetres(scale: number): number {
  const maxMetres = MAX_GRID_PIXELS / scale;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  return magnitude * ([5, 2].find((multiple) => multiple * magnitude <= maxMetres) ?? 1);
}

/** The Web Mercator scale at zoom level 0, where the world is 256 pixels wide. Each level doubles it. */
export function calculateBaseScale(latitude: number): number {
  return 256 / (2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(toRadians(latitude)));
}

/** Whether two cameras differ by no more than rounding. */
export function isSameView(first: Camera, second: Camera): boolean {
  const offset = toScreenPoint(first, second);
  return Math.hypot(offset.x, offset.y) < 1 && Math.abs(first.scale / second.scale - 1) < 0.01;
}
