import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LocationPickerMap } from '@/components/map/location-picker-map';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useUserPosition } from '@/hooks/use-user-position';
import type { Coordinates } from '@domain/places/geometry';
import type { PlaceFormValues } from '@domain/places/input';

import { usePublishedItems } from '../common/use-published-items';
import { CoordinatesField } from '../form/coordinates-field';
import { FormCard } from '../form/form-card';
import { useOutlineQuery } from '../outline/use-outline-query';
import { useManagedCommunity } from '../shell/managed-community';

/** Sets `lat` and `lng`. The place with `placeId` is omitted from the map's landmarks. */
export function PositionCard({ placeId }: { placeId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const { control, setValue } = useFormContext<PlaceFormValues, unknown, unknown>();
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const outline = useOutlineQuery(community.id).data;
  const places = usePublishedItems('places').data;
  const otherPlaces = useMemo(() => places?.filter(({ id }) => id !== placeId), [places, placeId]);
  const { position, status, requestPosition } = useUserPosition();

  function setCoordinates(coordinates: Coordinates): void {
    setValue('lat', coordinates.lat, { shouldDirty: true, shouldValidate: true });
    setValue('lng', coordinates.lng, { shouldDirty: true, shouldValidate: true });
  }

  async function applyUserPosition(): Promise<void> {
    const coordinates = position ?? (await requestPosition());
    if (coordinates) setCoordinates(coordinates);
  }

  return (
    <FormCard title={t('manageContent.places.position')} description={t('manageContent.places.positionHint')}>
      <LocationPickerMap
        community={community}
        outline={outline}
        places={otherPlaces}
        value={{ lat, lng }}
        onChange={setCoordinates}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('map.list.usePosition')}
        isLoading={status === 'locating'}
        onPress={applyUserPosition}
        className="self-start"
      />
      {status === 'denied' || status === 'unavailable' ? (
        <Notice isAlert tone="warning" message={t(`map.position.${status}`)} />
      ) : null}
      <CoordinatesField
        control={control}
        latitudeName="lat"
        longitudeName="lng"
        label={t('manageContent.places.coordinates')}
      />
    </FormCard>
  );
}
