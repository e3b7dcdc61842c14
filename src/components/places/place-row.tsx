import { memo, type ReactElement } from 'react';

import { i18n } from '@/lib/i18n';
import type { NearbyPlace } from '@domain/places/nearest';

import { PlaceStatusRow, type PlaceStatusRowProps } from './place-status-row';
import { formatDistanceAndDirection } from './place-text';

/** A row for a `RowGroup`, with distance and direction. Spread an item from `sortPlacesByDistance` into it. */
export const PlaceRow = memo(function PlaceRow({
  place,
  onPress,
  ...measurement
}: NearbyPlace & Pick<PlaceStatusRowProps, 'onPress'>): ReactElement {
  const description = i18n.t('map.placeSummary', {
    distance: formatDistanceAndDirection(measurement),
    category: i18n.t(`labels.placeCategory.${place.category}`),
  });
  return <PlaceStatusRow place={place} description={description} onPress={onPress} />;
});
