import DoorOpen from 'lucide-react-native/icons/door-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLACE_CATEGORY_APPEARANCE } from '@/components/places/place-appearance';
import { PlaceStatusSummary } from '@/components/places/place-status';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { useIsOnline } from '@/stores/connectivity';
import type { Place } from '@domain/places/schema';

import { ContentListScreen } from '../list/content-list-screen';
import { ImportButton } from '../list/import-button';
import { ContentRow } from '../list/item-row';
import { PlaceStatusSheet } from './place-status-sheet';

function PlaceRow({ place, onSetStatus }: { place: Place; onSetStatus: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const statusLabel = t('manageContent.places.status.action');
  return (
    <ContentRow
      kind="places"
      item={place}
      title={place.name}
      subtitle={t(`labels.placeCategory.${place.category}`)}
      leading={<IconTile {...PLACE_CATEGORY_APPEARANCE[place.category]} />}
      actions={
        <Button
          variant="ghost"
          icon={DoorOpen}
          label={statusLabel}
          accessibilityLabel={t('manage.list.actionFor', { action: statusLabel, name: place.name })}
          isDisabled={!isOnline}
          onPress={onSetStatus}
          className="grow"
        />
      }
    >
      {place.status ? (
        <View className="flex-1">
          <PlaceStatusSummary place={place} />
        </View>
      ) : null}
    </ContentRow>
  );
}

export function PlaceListScreen(): ReactElement {
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  return (
    <>
      <ContentListScreen
        kind="places"
        listHeader={<ImportButton kind="places" />}
        renderItem={(place) => <PlaceRow place={place} onSetStatus={() => setSelectedPlace(place)} />}
      />
      {selectedPlace ? <PlaceStatusSheet place={selectedPlace} onClose={() => setSelectedPlace(null)} /> : null}
    </>
  );
}
