import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_APPEARANCE } from '@/components/places/place-appearance';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { createSearchMatcher } from '@domain/common/search-text';
import type { LocalEventValues } from '@domain/events/form-values';
import type { Place } from '@domain/places/schema';

import { PendingQuery } from '../common/pending-query';
import { usePublishedItems } from '../common/use-published-items';
import { FocusTarget } from '../form/focus-target';

const MAX_LISTED_PLACES = 30;

function PlaceSearch({ places, onSelect }: { places: Place[]; onSelect: (placeId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const matches = places.filter(({ name }) => matchesSearch(name));
  return (
    <>
      <SearchField label={t('manage.kinds.places.search')} value={searchText} onChangeText={setSearchText} />
      {matches.length === 0 ? (
        <Text>{t('manageContent.events.place.noMatches')}</Text>
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_LISTED_PLACES).map(({ id, name, category }) => (
            <ListRow
              key={id}
              label={name}
              description={t(`labels.placeCategory.${category}`)}
              {...PLACE_CATEGORY_APPEARANCE[category]}
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_LISTED_PLACES ? (
        <Text variant="secondary">{t('manageContent.events.place.more')}</Text>
      ) : null}
    </>
  );
}

/** Links the event to one of the community's places. */
export function PlaceField(): ReactElement {
  const { t } = useTranslation();
  const placesQuery = usePublishedItems('places');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {
    field: { ref, value: placeId, onChange },
    fieldState,
  } = useController<LocalEventValues, 'placeId'>({ name: 'placeId' });

  function selectPlace(selectedId: string): void {
    onChange(selectedId);
    setIsSheetOpen(false);
  }

  const chooseLabel = t('manageContent.events.place.choose');
  const name = placesQuery.data?.find(({ id }) => id === placeId)?.name ?? t('manageContent.events.place.chosen');
  return (
    <FormField isOptional label={t('manageContent.events.place.label')} error={fieldState.error?.message}>
      <FocusTarget ref={ref} className="flex-row items-center gap-1">
        <Button
          variant="secondary"
          icon={MapPin}
          label={placeId ? name : chooseLabel}
          accessibilityLabel={placeId ? t('manageContent.events.place.change', { name }) : undefined}
          onPress={() => setIsSheetOpen(true)}
          className="shrink"
        />
        {placeId ? (
          <IconButton
            icon={X}
            color="meta"
            label={t('manageContent.events.place.remove')}
            onPress={() => onChange(null)}
          />
        ) : null}
      </FocusTarget>
      <Sheet isOpen={isSheetOpen} title={chooseLabel} onClose={() => setIsSheetOpen(false)}>
        {placesQuery.data ? (
          <PlaceSearch places={placesQuery.data} onSelect={selectPlace} />
        ) : (
          <PendingQuery query={placesQuery} />
        )}
      </Sheet>
    </FormField>
  );
}
