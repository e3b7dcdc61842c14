import type { Size } from '@domain/map/bounds';
import { MARKER_SIZE } from '@domain/map/clusters';
import type { Point } from '@domain/places/geometry';

import type { BoxStyle } from '../../ui/box';

/** Positions a marker within the layer, so that `screenPoint` is `anchorY` below the middle of its top edge. */
export function calculateMarkerStyle({ x, y }: Point, layerSize: Size, anchorY = MARKER_SIZE / 2): BoxStyle {
  return { left: layerSize.width / 2 + x - MARKER_SIZE / 2, top: layerSize.height / 2 + y - anchorY };
}
