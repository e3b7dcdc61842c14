import { useMemo } from 'react';
import { Platform } from 'react-native';

import { useAgeFormatter } from '@/hooks/use-age-formatter';
import { useDeferredValueWhen } from '@/hooks/use-deferred-value-when';
import { type Bounds, containsPoint, intersectsBounds, type Size } from '@domain/map/bounds';
import { type Camera, getWorldBounds } from '@domain/map/camera';
import type { MapOutline } from '@domain/outline/schema';
import { decodeShapes, type OutlineShape } from '@domain/outline/shapes';

import type { MapScene } from '../map-scene';
import { buildLabels, type MapLabel } from './build-labels';
import { calculateLayerSize } from './gesture-surface';
import { getLegendBounds } from './map-legend';
import { MIN_SCALES } from './outline-styles';
import { useLabelScale } from './use-label-scale';

/** Everything beneath the markers, laid out for `camera`. */
export interface MapDrawing {
  camera: Camera;
  layerSize: Size;
  shapes: OutlineShape[];
  labels: MapLabel[];
}

/**
 * Streets and labels are slow to lay out, so in a browser they follow the markers in a later render. A phone remounts
 * its layer on each zoom, and would only draw them twice.
 */
export function useMapDrawing(
  latestScene: MapScene,
  outline: MapOutline | null | undefined,
  latestControlBounds: Bounds[]
): MapDrawing {
  const scene = useDeferredValueWhen(Platform.OS === 'web', latestScene);
  const controlBounds = useDeferredValueWhen(Platform.OS === 'web', latestControlBounds);
  const formatAge = useAgeFormatter();
  const labelScale = useLabelScale();
  const allShapes = useMemo(() => (outline ? decodeShapes(outline, scene.origin) : []), [outline, scene.origin]);

  return useMemo(() => {
    const { camera, viewport } = scene;
    const layerSize = calculateLayerSize(viewport);
    const worldBounds = getWorldBounds(camera, layerSize);
    const shapes = allShapes.filter(
      ({ kind, bounds }) => camera.scale >= MIN_SCALES[kind] && intersectsBounds(worldBounds, bounds)
    );
    const clusters = scene.clusters.filter(({ point }) => containsPoint(worldBounds, point));
    const obstacles = [...controlBounds, ...getLegendBounds(viewport, outline?.credit)];
    const labels = buildLabels({ ...scene, clusters }, { shapes, obstacles, labelScale, formatAge });
    return { camera, layerSize, shapes, labels };
  }, [scene, controlBounds, allShapes, outline?.credit, labelScale, formatAge]);
}
