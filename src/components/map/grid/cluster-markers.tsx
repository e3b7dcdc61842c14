import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { type AgeFormatter, useAgeFormatter } from '@/hooks/use-age-formatter';
import { type Bounds, containsPoint, type Size } from '@domain/map/bounds';
import { isPointVisible, toScreenPoint } from '@domain/map/camera';
import { type Cluster, MARKER_SIZE } from '@domain/map/clusters';

import { BasePressable } from '../../ui/base-pressable';
import type { MapScene } from '../map-scene';
import { ClusterGlyph } from '../marker-glyphs';
import { describeCluster } from '../marker-text';
import { getMarkerStyle } from './marker-style';

export interface MarkerLayout {
  scene: MapScene;
  layerSize: Size;
  controlBounds: Bounds[];
}

interface ClusterMarkerProps extends MarkerLayout {
  cluster: Cluster;
  formatAge: AgeFormatter;
}

function ClusterMarker({ scene, layerSize, controlBounds, cluster, formatAge }: ClusterMarkerProps): ReactElement {
  const { camera, viewport, selection, onPressCluster } = scene;
  const { place, point, pins } = cluster;
  const label = useMemo(() => describeCluster(cluster, formatAge), [cluster, formatAge]);
  const screenPoint = toScreenPoint(camera, point);
  const style = getMarkerStyle(screenPoint, layerSize);

  if (!onPressCluster) {
    return (
      <View className="pointer-events-none absolute opacity-60" style={style}>
        <ClusterGlyph cluster={cluster} />
      </View>
    );
  }

  const isSelected = pins.length === 1 && place.id === selection?.place?.id;
  // Focus must not land on a marker that is outside the viewport or under a control.
  const isHidden =
    !isPointVisible(camera, viewport, point) || controlBounds.some((bounds) => containsPoint(bounds, screenPoint));
  return (
    <BasePressable
      role="button"
      aria-label={label}
      aria-hidden={isHidden}
      tabIndex={isHidden ? -1 : 0}
      onPress={() => onPressCluster(cluster)}
      className="absolute h-12 w-12 rounded-full active:opacity-70 web:block"
      style={style}
    >
      {isSelected ? null : <ClusterGlyph cluster={cluster} />}
    </BasePressable>
  );
}

/** The markers in the viewport or, if `fillsLayer`, also those that a pan would bring into it. */
export function ClusterMarkers({ fillsLayer, ...layout }: MarkerLayout & { fillsLayer: boolean }): ReactElement[] {
  const { camera, viewport, clusters } = layout.scene;
  const formatAge = useAgeFormatter();
  const paddedViewport = { width: viewport.width + MARKER_SIZE, height: viewport.height + MARKER_SIZE };
  return clusters
    .filter(({ point }) => isPointVisible(camera, fillsLayer ? layout.layerSize : paddedViewport, point))
    .map((cluster) => <ClusterMarker key={cluster.place.id} {...layout} cluster={cluster} formatAge={formatAge} />);
}
