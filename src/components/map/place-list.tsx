import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRefresh } from '@/hooks/use-content';
import type { UserPosition } from '@/hooks/use-user-position';
import { createRecord } from '@domain/common/records';
import type { Community } from '@domain/communities/schema';
import { getCommunityCentre } from '@domain/places/geometry';
import { sortPlacesByDistance } from '@domain/places/nearest';
import type { Place } from '@domain/places/schema';

import { ItemList } from '../common/list-screen';
import { PlaceRow } from '../places/place-row';
import { Box } from '../ui/box';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { matchesFilter, PLACE_FILTERS, type PlaceFilter } from './place-filter';

interface PlaceListProps {
  community: Community;
  places: Place[];
  filter: PlaceFilter;
  userPosition: UserPosition;
  /** Scrolls with the list, from edge to edge. */
  header?: ReactNode;
  onSelect: (placeId: string) => void;
}

const SortSummary = memo(function SortSummary({
  community,
  userPosition,
}: Pick<PlaceListProps, 'community' | 'userPosition'>): ReactElement {
  const { t } = useTranslation();
  const { position, status, requestPosition } = userPosition;
  return (
    <>
      <Text variant="secondary">
        {position ? t('map.list.fromUser') : t('map.list.fromCentre', { community: community.name })}
      </Text>
      {position ? null : (
        <Button
          variant="tinted"
          icon={LocateFixed}
          label={t('map.list.usePosition')}
          isLoading={status === 'locating'}
          onPress={requestPosition}
        />
      )}
    </>
  );
});

/** Nearest first: to the user if their position is known, and otherwise to the community's centre. */
export function PlaceList({ community, places, filter, userPosition, header, onSelect }: PlaceListProps): ReactElement {
  const refreshContent = useRefresh();
  const { position } = userPosition;
  const itemsByFilter = useMemo(() => {
    const sortedItems = sortPlacesByDistance(places, position ?? getCommunityCentre(community));
    return createRecord(PLACE_FILTERS, (key) => sortedItems.filter(({ place }) => matchesFilter(place, key)));
  }, [places, position, community]);
  const items = itemsByFilter[filter];

  return (
    <ItemList
      // With no `header` the chips are outside the list.
      resetsScroll={!header}
      filterKey={filter}
      items={items}
      itemsByFilter={itemsByFilter}
      getKey={({ place }) => place.id}
      renderItem={(item) => (
        <Card className="p-0">
          <PlaceRow {...item} onPress={onSelect} />
        </Card>
      )}
      listHeader={
        <>
          {header ? <Box className="-mx-4 -mt-4">{header}</Box> : null}
          {items.length > 0 ? <SortSummary community={community} userPosition={userPosition} /> : null}
        </>
      }
      placeholder={null}
      width="full"
      onRefresh={refreshContent}
    />
  );
}
