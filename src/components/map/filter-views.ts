import { createRecord } from '@domain/common/records';
import type { Size } from '@domain/map/bounds';
import { createOverviewCamera, fitCommunityPoints, revealPoint } from '@domain/map/camera';
import { clusterPins, type Pin } from '@domain/map/clusters';
import type { Point } from '@domain/places/geometry';

import type { MapView } from './map-scene';
import { matchesFilter, PLACE_FILTERS, type PlaceFilter } from './place-filter';

/** The view that a filter opens with. */
interface FilterView extends MapView {
  pins: Pin[];
  points: Point[];
}

/** Frames each filter's pins, together with the user if they are nearby. */
export function createFilterViews(
  allPins: Pin[],
  viewport: Size,
  userPoint: Point | undefined
): Record<PlaceFilter, FilterView> {
  return createRecord(PLACE_FILTERS, (filter) => {
    const pins = allPins.filter(({ place }) => matchesFilter(place, filter));
    const points = pins.map(({ point }) => point);
    const pinsCamera = filter === 'all' ? createOverviewCamera(points, viewport) : fitCommunityPoints(points, viewport);
    const camera = userPoint ? revealPoint(pinsCamera, viewport, userPoint) : pinsCamera;
    return { pins, points, camera, clusters: clusterPins(pins, camera.scale) };
  });
}
