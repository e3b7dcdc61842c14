import type { ReactNode } from 'react';

import type { Size } from '@domain/map/bounds';
import type { Camera } from '@domain/map/camera';
import type { Point } from '@domain/places/geometry';

export const CAMERA_ANIMATION_MS = 220;
/** A press that moves further than this many pixels is a drag. */
export const DRAG_THRESHOLD = 7;

/** A gesture transforms the layer. The surface reports the camera when it ends, and on a phone during a long pan. */
export interface GestureSurfaceProps {
  label: string;
  /** The camera that `children` are laid out for. A change that no gesture caused is animated. */
  camera: Camera;
  viewport: Size;
  /** The size of the layer that holds `children`, centred on the viewport. */
  layerSize: Size;
  /** Leaves the mouse wheel to the scrolling page. */
  isEmbedded: boolean;
  onCameraChange: (camera: Camera) => void;
  /** A press that no marker handled. */
  onPress: (screenPoint: Point) => void;
  children: ReactNode;
}
