import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRefresh } from '@/hooks/use-content';
import type { UserPosition } from '@/hooks/use-user-position';
import type { Community } from '@domain/communities/schema';
import { getCommunityCentre } from '@domain/places/geometry';
import { sortPlacesByDistance } from '@domain/places/nearest';
import type { Place } from '@domain/places/schema';

import { ItemList } from '../common/list-screen';
import { PlaceRow } from '../places/place-row';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import type { PlaceFilter } from './category-chips';

interface PlaceListProps {
  community: Community;
  /** The places that match `filter`. */
  places: Place[];
  filter: PlaceFilter;
  userPosition: UserPosition;
  /** Scrolls with the list, from edge to edge. */
  header?: ReactNode;
  onSelect: (placeId: string) => void;
}

/** Nearest first: to the user if their position is known, and otherwise to the community's centre. */
export function PlaceList({ community, places, filter, userPosition, header, onSelect }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const refreshContent = useRefresh();
  const { position, status, requestPosition } = userPosition;
  const items = useMemo(
    () => sortPlacesByDistance(places, position ?? getCommunityCentre(community)),
    [places, position, community]
  );

  const sortSummary = (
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

  return (
    <ItemList
      filterKey={filter}
      items={items}
      getKey={({ place }) => place.id}
      renderItem={(item) => (
        <Card className="p-0">
          <PlaceRow {...item} onPress={onSelect} />
        </Card>
      )}
      listHeader={
        <>
          {header ? <View className="-mx-4 -mt-4">{header}</View> : null}
          {items.length > 0 ? sortSummary : null}
        </>
      }
      placeholder={null}
      width="full"
      onRefresh={refreshContent}
    />
  );
}
