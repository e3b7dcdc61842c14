import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAgeFormatter } from '@/hooks/use-age-formatter';
import { type Bounds, containsPoint, type Size } from '@domain/map/bounds';
import { isPointVisible, toScreenPoint } from '@domain/map/camera';
import { type Cluster, MARKER_SIZE } from '@domain/map/clusters';
import type { Point } from '@domain/places/geometry';

import { BasePressable } from '../../ui/base-pressable';
import type { BoxStyle } from '../../ui/box';
import type { MapScene } from '../map-scene';
import { ClusterGlyph, SELECTION_SIZE, SelectionGlyph, UserGlyph } from '../marker-glyphs';
import { describeCluster } from '../marker-text';
import { MarkerGroup } from './marker-group';

interface MarkerLayerProps {
  scene: MapScene;
  layerSize: Size;
  controlBounds: Bounds[];
}

export function MarkerLayer({ scene, layerSize, controlBounds }: MarkerLayerProps): ReactElement {
  const { camera, viewport, clusters, isFiltered = false, selection, userPoint, onPressCluster } = scene;
  const { t } = useTranslation();
  const formatAge = useAgeFormatter();

  // A new scale replaces most markers, so those outside the viewport wait for a later render.
  const isScaleNew = useDeferredValue(camera.scale, 0) !== camera.scale;
  const paddedViewport = { width: viewport.width + MARKER_SIZE, height: viewport.height + MARKER_SIZE };
  const renderedClusters = clusters.filter(({ point }) =>
    isPointVisible(camera, isScaleNew ? paddedViewport : layerSize, point)
  );

  function getMarkerStyle(point: Point, anchorY = MARKER_SIZE / 2): BoxStyle {
    const { x, y } = toScreenPoint(camera, point);
    return { left: layerSize.width / 2 + x - MARKER_SIZE / 2, top: layerSize.height / 2 + y - anchorY };
  }

  function renderCluster(cluster: Cluster): ReactElement {
    const { place, point, pins } = cluster;
    if (!onPressCluster) {
      return (
        <View key={place.id} className="pointer-events-none absolute opacity-60" style={getMarkerStyle(point)}>
          <ClusterGlyph cluster={cluster} />
        </View>
      );
    }

    const isSelected = pins.length === 1 && place.id === selection?.place?.id;
    // Focus must not land on a marker that is outside the viewport or under a control.
    const isHidden =
      !isPointVisible(camera, viewport, point) ||
      controlBounds.some((bounds) => containsPoint(bounds, toScreenPoint(camera, point)));
    return (
      <BasePressable
        key={place.id}
        role="button"
        aria-label={describeCluster(cluster, formatAge)}
        aria-hidden={isHidden}
        tabIndex={isHidden ? -1 : 0}
        onPress={() => onPressCluster(cluster)}
        className="absolute h-12 w-12 rounded-full active:opacity-70 web:block"
        style={getMarkerStyle(point)}
      >
        {isSelected ? null : <ClusterGlyph cluster={cluster} />}
      </BasePressable>
    );
  }

  return (
    <>
      <MarkerGroup isFiltered={isFiltered}>{renderedClusters.map(renderCluster)}</MarkerGroup>
      {userPoint ? (
        <View
          accessible
          role="img"
          aria-label={t('map.position.marker')}
          className="pointer-events-none absolute"
          style={getMarkerStyle(userPoint)}
        >
          <UserGlyph />
        </View>
      ) : null}
      {selection ? (
        <View
          accessible
          role="img"
          aria-label={selection.place?.name ?? t('map.picker.marker')}
          className="pointer-events-none absolute"
          style={getMarkerStyle(selection.point, SELECTION_SIZE.height)}
        >
          <SelectionGlyph place={selection.place} />
        </View>
      ) : null}
    </>
  );
}
