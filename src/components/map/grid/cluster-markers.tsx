import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAgeFormatter } from '@/hooks/use-age-formatter';
import { type Bounds, containsPoint } from '@domain/map/bounds';
import { isPointVisible, toScreenPoint } from '@domain/map/camera';
import { type Cluster, MARKER_SIZE } from '@domain/map/clusters';

import { BasePressable } from '../../ui/base-pressable';
import type { MapScene } from '../map-scene';
import { ClusterGlyph } from '../marker-glyphs';
import { describeCluster } from '../marker-text';
import { calculateLayerSize } from './gesture-surface';
import { calculateMarkerStyle } from './marker-style';

interface ClusterMarkersProps extends Pick<MapScene, 'camera' | 'clusters' | 'viewport' | 'onPressCluster'> {
  controlBounds: Bounds[];
  selectedPlaceId?: string;
  /** Also renders the markers outside the viewport, which a pan would bring into it. */
  fillsLayer: boolean;
}

/** Memoised, so that selecting a filter does not render its prepared markers again. */
export const ClusterMarkers = memo(function ClusterMarkers({
  camera,
  clusters,
  viewport,
  controlBounds,
  selectedPlaceId,
  fillsLayer,
  onPressCluster,
}: ClusterMarkersProps): ReactElement[] {
  const formatAge = useAgeFormatter();
  const layerSize = calculateLayerSize(viewport);

  function renderCluster(cluster: Cluster): ReactElement {
    const { place, point, pins } = cluster;
    const screenPoint = toScreenPoint(camera, point);
    const style = calculateMarkerStyle(screenPoint, layerSize);
    if (!onPressCluster) {
      return (
        <View key={place.id} className="pointer-events-none absolute opacity-60" style={style}>
          <ClusterGlyph cluster={cluster} />
        </View>
      );
    }

    const isSelected = pins.length === 1 && place.id === selectedPlaceId;
    // Focus must not land on a marker that is outside the viewport or under a control.
    const isHidden =
      !isPointVisible(camera, viewport, point) || controlBounds.some((bounds) => containsPoint(bounds, screenPoint));
    return (
      <BasePressable
        key={place.id}
        role="button"
        aria-label={describeCluster(cluster, formatAge)}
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

  const paddedViewport = { width: viewport.width + MARKER_SIZE, height: viewport.height + MARKER_SIZE };
  return clusters
    .filter(({ point }) => isPointVisible(camera, fillsLayer ? layerSize : paddedViewport, point))
    .map(renderCluster);
});
