import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NearbyPlace } from '@domain/places/nearest';

import { PlaceStatusRow, type PlaceStatusRowProps } from './place-status-row';
import { formatDistanceAndDirection } from './place-text';

/** A row for a `RowGroup`, with distance and direction. Spread an item from `sortPlacesByDistance` into it. */
export const PlaceRow = memo(function PlaceRow({
  place,
  onPress,
  ...measurement
}: NearbyPlace & Pick<PlaceStatusRowProps, 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const description = t('map.placeSummary', {
    distance: formatDistanceAndDirection(measurement),
    category: t(`labels.placeCategory.${place.category}`),
  });
  return <PlaceStatusRow place={place} description={description} onPress={onPress} />;
});
