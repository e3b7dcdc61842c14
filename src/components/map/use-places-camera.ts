import { useState } from 'react';

import { type Camera, focusCamera } from '@domain/map/camera';
import type { Pin } from '@domain/map/clusters';

import type { PlaceFilter } from './place-filter';

/** `defaultCamera` until the user moves the map. A new filter restores it, and a new selection is centred. */
export function usePlacesCamera(
  defaultCamera: Camera,
  filter: PlaceFilter,
  selection: Pin | undefined
): [Camera, (camera: Camera) => void] {
  const [cameraOverride, setCameraOverride] = useState<{ camera: Camera; filter: PlaceFilter } | null>(null);
  if (cameraOverride && cameraOverride.filter !== filter) setCameraOverride(null);
  const camera = cameraOverride?.camera ?? defaultCamera;

  function moveCamera(nextCamera: Camera): void {
    setCameraOverride({ camera: nextCamera, filter });
  }

  const [previousSelectedId, setPreviousSelectedId] = useState<string>();
  if (selection?.place.id !== previousSelectedId) {
    setPreviousSelectedId(selection?.place.id);
    if (selection) moveCamera(focusCamera(camera, selection.point));
  }

  return [camera, moveCamera];
}
