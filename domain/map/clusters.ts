import RBush from 'rbush';

import { type Coordinates, type Point, projectCoordinates } from '../places/geometry';
import { isPlaceUnavailable } from '../places/nearest';
import { type Place, PLACE_CATEGORIES, type PlaceCategory } from '../places/schema';
import { type Bounds, createSquareBounds, measureDistance, type Size } from './bounds';
import { type Camera, clampScale, fitCamera, MAX_SCALE, STREET_SCALE } from './camera';

/** The diameter of a marker's touch target, and so the least distance between two markers. */
export const MARKER_SIZE = 48;

/** With more groups than this, and few single pins, the markers are spaced out so that the streets show between. */
const CROWDED_GROUP_COUNT = 15;
const CROWDED_MARKER_SPACING = 80;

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

function groupPinsWithin(pins: readonly Pin[], radius: number): Cluster[] {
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

/** Groups `pins` so that no two touch targets overlap at `scale`. Panning does not change the result. */
export function clusterPins(pins: readonly Pin[], scale: number): Cluster[] {
  const clusters = groupPinsWithin(pins, MARKER_SIZE / scale);
  const groupCount = clusters.filter((cluster) => cluster.pins.length > 1).length;
  const isCrowded = scale < STREET_SCALE && groupCount > Math.max(CROWDED_GROUP_COUNT, clusters.length / 2);
  return isCrowded ? groupPinsWithin(pins, CROWDED_MARKER_SPACING / scale) : clusters;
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
