import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toScreenPoint } from '@domain/map/camera';

import { FilterPanel } from '../../ui/filter-panel';
import { SELECTION_SIZE, SelectionGlyph, UserGlyph } from '../marker-glyphs';
import { ClusterMarkers, type MarkerLayout } from './cluster-markers';
import { getMarkerStyle } from './marker-style';

export function MarkerLayer(props: MarkerLayout): ReactElement {
  const { scene, layerSize } = props;
  const { camera, filters, selection, userPoint } = scene;
  const { t } = useTranslation();

  // A new scale replaces most markers, so those outside the viewport wait for a later render.
  const isScaleNew = useDeferredValue(camera.scale, 0) !== camera.scale;
  const markers = <ClusterMarkers {...props} fillsLayer={!isScaleNew} />;

  return (
    <>
      {filters
        ? Object.entries(filters.views).map(([key, view]) => (
            <FilterPanel key={key} isSelected={key === filters.selectedKey} className="absolute">
              {key === filters.selectedKey ? (
                markers
              ) : (
                <ClusterMarkers {...props} scene={{ ...scene, ...view }} fillsLayer={false} />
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
          style={getMarkerStyle(toScreenPoint(camera, userPoint), layerSize)}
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
          style={getMarkerStyle(toScreenPoint(camera, selection.point), layerSize, SELECTION_SIZE.height)}
        >
          <SelectionGlyph place={selection.place} />
        </View>
      ) : null}
    </>
  );
}
