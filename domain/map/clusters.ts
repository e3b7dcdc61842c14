import RBush from 'rbush';

import { type Coordinates, type Point, projectCoordinates } from '../places/geometry';
import { isPlaceUnavailable } from '../places/nearest';
import { type Place, PLACE_CATEGORIES, type PlaceCategory } from '../places/schema';
import { type Bounds, createSquareBounds, measureDistance, type Size } from './bounds';
import { type Camera, clampScale, fitCamera, MAX_SCALE, STREET_SCALE } from './camera';

/** The diameter of a marker's touch target, and so the least distance between two markers. */
export const MARKER_SIZE = 48;

/** Each pin beyond this count adds a pixel to the gap between markers, up to `MAX_MARKER_GAP`. */
const UNCROWDED_PIN_COUNT = 40;
const MAX_MARKER_GAP = 36;

export interface Pin {
  place: Place;
  point: Point;
}

/** One marker. `place` and `point` are those of its first pin. */
export interface Cluster extends Pin {
  pins: Pin[];
}

interface CategoryRange {
  category: PlaceCategory;
  start: number;
  end: number;
}

/** The place with the lowest rank supplies a cluster's name, and is labelled first. */
function rankPlace(place: Place): number {
  if (isPlaceUnavailable(place)) return PLACE_CATEGORIES.length;
  if (place.status === 'open' && place.category !== 'other') return -1;
  return PLACE_CATEGORIES.indexOf(place.category);
}

/** Projects `places` around `origin`, most important first. */
export function createPins(places: readonly Place[], origin: Coordinates): Pin[] {
  return places
    .map((place) => ({ place, point: projectCoordinates(origin, place) }))
    .sort((first, second) => rankPlace(first.place) - rankPlace(second.place));
}

/** Lets the streets show between the markers of a crowded map. The gap closes gradually towards street level. */
function calculateMarkerGap(pinCount: number, scale: number): number {
  const gap = Math.max(0, Math.min(MAX_MARKER_GAP, pinCount - UNCROWDED_PIN_COUNT));
  return gap * Math.max(0, 1 - scale / STREET_SCALE);
}

/** Groups `pins` so that no two touch targets overlap at `scale`. Panning does not change the result. */
export function clusterPins(pins: readonly Pin[], scale: number): Cluster[] {
  const radius = (MARKER_SIZE + calculateMarkerGap(pins.length, scale)) / scale;
  const index = new RBush<Bounds & { cluster: Cluster }>();
  const clusters: Cluster[] = [];

  for (const pin of pins) {
    const neighbour = index
      .search(createSquareBounds(2 * radius, pin.point))
      .find(({ cluster }) => measureDistance(cluster.point, pin.point) < radius);
    if (neighbour) {
      neighbour.cluster.pins.push(pin);
    } else {
      const cluster = { ...pin, pins: [pin] };
      clusters.push(cluster);
      index.insert({ ...createSquareBounds(0, pin.point), cluster });
    }
  }
  return clusters;
}

/** Divides the range from 0 to 1 among the categories of `pins`, in proportion to their counts. */
export function calculateCategoryRanges(pins: readonly Pin[]): CategoryRange[] {
  const ranges: CategoryRange[] = [];
  let precedingCount = 0;
  for (const category of PLACE_CATEGORIES) {
    const count = pins.filter(({ place }) => place.category === category).length;
    if (count === 0) continue;
    ranges.push({ category, start: precedingCount / pins.length, end: (precedingCount + count) / pins.length });
    precedingCount += count;
  }
  return ranges;
}

/** A closer camera on `cluster`, or null if no zoom would separate its pins. */
export function getExpansionCamera(cluster: Cluster, camera: Camera, viewport: Size): Camera | null {
  if (clusterPins(cluster.pins, MAX_SCALE).length === 1) return null;
  const points = cluster.pins.map(({ point }) => point);
  const fittedCamera = fitCamera(points, viewport, MAX_SCALE);
  return { ...fittedCamera, scale: clampScale(Math.max(fittedCamera.scale, camera.scale * 1.5)) };
}
