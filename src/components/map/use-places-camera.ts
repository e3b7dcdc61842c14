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
  const [lastMove, setLastMove] = useState<{ camera: Camera; filter: PlaceFilter } | null>(null);
  if (lastMove && lastMove.filter !== filter) setLastMove(null);
  const camera = lastMove?.camera ?? defaultCamera;

  function moveCamera(nextCamera: Camera): void {
    setLastMove({ camera: nextCamera, filter });
  }

  const [previousSelectedId, setPreviousSelectedId] = useState<string>();
  if (selection?.place.id !== previousSelectedId) {
    setPreviousSelectedId(selection?.place.id);
    if (selection) moveCamera(focusCamera(camera, selection.point));
  }

  return [camera, moveCamera];
}
