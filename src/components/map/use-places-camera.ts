import { useMemo, useState } from 'react';

import type { Size } from '@domain/map/bounds';
import { type Camera, createOverviewCamera, fitCommunityPoints, focusCamera, revealPoint } from '@domain/map/camera';
import type { Pin } from '@domain/map/clusters';
import type { Point } from '@domain/places/geometry';

import type { PlaceFilter } from './place-filter';

interface PlacesCameraOptions {
  viewport: Size;
  points: Point[];
  filter: PlaceFilter;
  selection: Pin | undefined;
  userPoint: Point | undefined;
}

/** Frames the places until the user moves the map. A new filter frames them again, and a new selection is centred. */
export function usePlacesCamera({
  viewport,
  points,
  filter,
  selection,
  userPoint,
}: PlacesCameraOptions): [Camera, (camera: Camera) => void] {
  const defaultCamera = useMemo(() => {
    const placesCamera =
      filter === 'all' ? createOverviewCamera(points, viewport) : fitCommunityPoints(points, viewport);
    return userPoint ? revealPoint(placesCamera, viewport, userPoint) : placesCamera;
  }, [filter, points, viewport, userPoint]);

  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const camera = movedCamera ?? defaultCamera;

  const selectedId = selection?.place.id;
  const [previous, setPrevious] = useState<{ filter: PlaceFilter; selectedId?: string }>({ filter });
  if (filter !== previous.filter || selectedId !== previous.selectedId) {
    setPrevious({ filter, selectedId });
    if (selection && selectedId !== previous.selectedId) setMovedCamera(focusCamera(camera, selection.point));
    else if (filter !== previous.filter) setMovedCamera(null);
  }

  return [camera, setMovedCamera];
}
