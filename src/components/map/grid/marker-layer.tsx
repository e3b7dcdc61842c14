import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Bounds, Size } from '@domain/map/bounds';
import { toScreenPoint } from '@domain/map/camera';

import { FilterPanel } from '../../ui/filter-panel';
import type { MapScene } from '../map-scene';
import { SELECTION_SIZE, SelectionGlyph, UserGlyph } from '../marker-glyphs';
import { ClusterMarkers } from './cluster-markers';
import { calculateMarkerStyle } from './marker-style';

interface MarkerLayerProps {
  scene: MapScene;
  layerSize: Size;
  controlBounds: Bounds[];
}

export function MarkerLayer({ scene, layerSize, controlBounds }: MarkerLayerProps): ReactElement {
  const { camera, clusters, viewport, filters, selection, userPoint, onPressCluster } = scene;
  const { t } = useTranslation();

  // A new scale replaces most markers, so those outside the viewport wait for a later render.
  const isScaleNew = useDeferredValue(camera.scale, 0) !== camera.scale;
  const sharedProps = { viewport, controlBounds, selectedPlaceId: selection?.place?.id, onPressCluster };
  const markers = <ClusterMarkers {...sharedProps} camera={camera} clusters={clusters} fillsLayer={!isScaleNew} />;

  return (
    <>
      {filters
        ? Object.entries(filters.views).map(([key, view]) => (
            <FilterPanel key={key} isSelected={key === filters.selectedKey} className="absolute">
              {key === filters.selectedKey ? (
                markers
              ) : (
                <ClusterMarkers {...sharedProps} camera={view.camera} clusters={view.clusters} fillsLayer={false} />
              )}
            </FilterPanel>
          ))
        : markers}
      {userPoint ? (
        <View
          accessible
          role="img"
          aria-label={t('map.position.marker')}
          className="pointer-events-none absolute"
          style={calculateMarkerStyle(toScreenPoint(camera, userPoint), layerSize)}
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
          style={calculateMarkerStyle(toScreenPoint(camera, selection.point), layerSize, SELECTION_SIZE.height)}
        >
          <SelectionGlyph place={selection.place} />
        </View>
      ) : null}
    </>
  );
}
