import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useAgeFormatter } from '@/hooks/use-age-formatter';
import { type Bounds, containsPoint, intersectsBounds } from '@domain/map/bounds';
import { getWorldBounds, toWorldPoint } from '@domain/map/camera';
import type { MapOutline } from '@domain/outline/schema';
import { decodeShapes } from '@domain/outline/shapes';
import type { Point } from '@domain/places/geometry';

import { Svg } from '../../ui/svg';
import type { MapScene } from '../map-scene';
import { buildLabels } from './build-labels';
import { calculateLayerSize, GestureSurface } from './gesture-surface';
import { GridLines } from './grid-lines';
import { LabelLayer } from './label-layer';
import { getLegendBounds, MapLegend } from './map-legend';
import { MarkerLayer } from './marker-layer';
import { OutlineLayer } from './outline-layer';
import { MIN_SCALES } from './outline-styles';
import { useLabelScale } from './use-label-scale';

interface GridMapProps {
  scene: MapScene;
  outline: MapOutline | null | undefined;
  /** The areas that controls cover, in screen points. */
  controlBounds: Bounds[];
  isEmbedded?: boolean;
}

/** The map that needs no connection: a grid, the community's outline if it has one, and the markers. */
export function GridMap({ scene, outline, controlBounds, isEmbedded = false }: GridMapProps): ReactElement {
  const { origin, camera, viewport } = scene;
  const formatAge = useAgeFormatter();
  const labelScale = useLabelScale();
  const allShapes = useMemo(() => (outline ? decodeShapes(outline, origin) : []), [outline, origin]);

  const layerSize = calculateLayerSize(viewport);
  const worldBounds = getWorldBounds(camera, layerSize);
  const shapes = allShapes.filter(
    ({ kind, bounds }) => camera.scale >= MIN_SCALES[kind] && intersectsBounds(worldBounds, bounds)
  );
  const layerScene = { ...scene, clusters: scene.clusters.filter(({ point }) => containsPoint(worldBounds, point)) };
  const obstacles = [...controlBounds, ...getLegendBounds(viewport, outline?.credit)];
  const labels = buildLabels(layerScene, { shapes, obstacles, labelScale, formatAge });

  function handlePress(screenPoint: Point): void {
    const pressedLabel = labels.find(({ boxes }) => boxes.some((box) => containsPoint(box, screenPoint)));
    if (pressedLabel?.cluster && scene.onPressCluster) scene.onPressCluster(pressedLabel.cluster);
    else scene.onPressMap?.(toWorldPoint(camera, screenPoint));
  }

  const { width, height } = layerSize;
  return (
    <View className="absolute inset-0 bg-map-land">
      <GestureSurface
        label={scene.label}
        camera={camera}
        viewport={viewport}
        layerSize={layerSize}
        isEmbedded={isEmbedded}
        onCameraChange={scene.onCameraChange}
        onPress={handlePress}
      >
        <View aria-hidden className="pointer-events-none absolute inset-0">
          <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
            <GridLines camera={camera} layerSize={layerSize} isFaint={shapes.length > 0} />
            {shapes.length > 0 ? <OutlineLayer shapes={shapes} camera={camera} worldBounds={worldBounds} /> : null}
            <LabelLayer labels={labels} />
          </Svg>
        </View>
        <MarkerLayer scene={layerScene} layerSize={layerSize} controlBounds={controlBounds} />
      </GestureSurface>
      <MapLegend scale={camera.scale} credit={outline?.credit} />
    </View>
  );
}
