import type { ReactElement } from 'react';

import { type Bounds, containsPoint } from '@domain/map/bounds';
import { toScreenPoint, toWorldPoint } from '@domain/map/camera';
import type { MapOutline } from '@domain/outline/schema';
import type { Point } from '@domain/places/geometry';

import { Box } from '../../ui/box';
import type { MapScene } from '../map-scene';
import { DrawingLayer } from './drawing-layer';
import { calculateLayerSize, GestureSurface } from './gesture-surface';
import { MapLegend } from './map-legend';
import { MarkerLayer } from './marker-layer';
import { useMapDrawing } from './use-map-drawing';

interface GridMapProps {
  scene: MapScene;
  outline: MapOutline | null | undefined;
  /** The areas that controls cover, in screen points. */
  controlBounds: Bounds[];
  isEmbedded?: boolean;
}

/** The map that needs no connection: a grid, the community's outline if it has one, and the markers. */
export function GridMap({ scene, outline, controlBounds, isEmbedded = false }: GridMapProps): ReactElement {
  const { camera, viewport } = scene;
  const layerSize = calculateLayerSize(viewport);
  const drawing = useMapDrawing(scene, outline, controlBounds);

  function handlePress(screenPoint: Point): void {
    const worldPoint = toWorldPoint(camera, screenPoint);
    const drawingPoint = toScreenPoint(drawing.camera, worldPoint);
    const pressedLabel = drawing.labels.find(({ boxes }) => boxes.some((box) => containsPoint(box, drawingPoint)));
    if (pressedLabel?.cluster && scene.onPressCluster) scene.onPressCluster(pressedLabel.cluster);
    else scene.onPressMap?.(worldPoint);
  }

  return (
    <Box className="absolute inset-0 bg-map-land web:[contain:strict]">
      <GestureSurface
        label={scene.label}
        camera={camera}
        viewport={viewport}
        layerSize={layerSize}
        isEmbedded={isEmbedded}
        onCameraChange={scene.onCameraChange}
        onPress={handlePress}
      >
        <DrawingLayer drawing={drawing} scene={scene} />
        <MarkerLayer scene={scene} layerSize={layerSize} controlBounds={controlBounds} />
      </GestureSurface>
      <MapLegend scale={drawing.camera.scale} credit={outline?.credit} />
    </Box>
  );
}
