import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useContent } from '@/hooks/use-content';
import { useDeferredValueWhen } from '@/hooks/use-deferred-value-when';
import { useUserPosition } from '@/hooks/use-user-position';
import type { Community } from '@domain/communities/schema';
import { getCommunityCentre } from '@domain/places/geometry';
import type { Place } from '@domain/places/schema';

import { OfflineBanner } from '../common/offline-banner';
import { Box } from '../ui/box';
import { Notice } from '../ui/notice';
import { ScrollBox } from '../ui/scroll-box';
import { CategoryChips } from './category-chips';
import { LazyPlacesMap } from './lazy-maps';
import { PlaceCard } from './place-card';
import { matchesFilter, type PlaceFilter } from './place-filter';
import { PlaceList } from './place-list';

const CONTENT_KINDS = ['places'] as const;

interface PlacesExplorerProps {
  community: Community;
  places: Place[];
  layout: 'map' | 'list' | 'split';
  selectedId: string | undefined;
  onSelect: (placeId: string | undefined) => void;
}

/** The chips, map, list and place card, which share one filter and one selection. */
export function PlacesExplorer({ community, places, layout, selectedId, onSelect }: PlacesExplorerProps): ReactElement {
  const { t } = useTranslation();
  const outline = useContent('outline');
  const userPosition = useUserPosition();
  const [selectedFilter, setSelectedFilter] = useState<PlaceFilter>('all');
  // A phone redraws its streets together with its pins, so there the chip responds first.
  const filter = useDeferredValueWhen(Platform.OS !== 'web', selectedFilter);
  const selectedPlace = places.find((place) => place.id === selectedId && matchesFilter(place, filter));

  // A link may select a place that the filter hides.
  const [previousSelectedId, setPreviousSelectedId] = useState(selectedId);
  if (selectedId !== previousSelectedId) {
    setPreviousSelectedId(selectedId);
    if (selectedId && !selectedPlace) setSelectedFilter('all');
  }

  function handleFilterChange(nextFilter: PlaceFilter): void {
    setSelectedFilter(nextFilter);
    onSelect(undefined);
  }

  const { status, position } = userPosition;
  const isSelectionMissing = Boolean(selectedId) && !places.some(({ id }) => id === selectedId);
  const hasMatches = places.some((place) => matchesFilter(place, filter));
  const toolbar = (
    <Box className="border-b border-divider">
      <OfflineBanner kinds={CONTENT_KINDS} width="full" />
      <Box className="gap-2 px-4 py-2">
        <CategoryChips places={places} value={selectedFilter} onChange={handleFilterChange} />
        {isSelectionMissing ? <Notice isAlert message={t('map.placeMissing')} /> : null}
        {hasMatches ? null : <Notice isAlert message={t('map.noMatches', { community: community.name })} />}
        {status === 'denied' || status === 'unavailable' ? (
          <Notice isAlert icon={LocateOff} message={t(`map.position.${status}`)} />
        ) : null}
      </Box>
    </Box>
  );

  const sharedProps = { community, places, filter, userPosition, onSelect };
  if (layout === 'list') return <PlaceList {...sharedProps} header={toolbar} />;

  const map = <LazyPlacesMap {...sharedProps} outline={outline} selectedId={selectedId} />;
  const card = selectedPlace ? (
    <PlaceCard
      key={selectedPlace.id}
      place={selectedPlace}
      centre={getCommunityCentre(community)}
      position={position}
      onClose={() => onSelect(undefined)}
    />
  ) : null;

  if (layout === 'split') {
    return (
      <>
        {toolbar}
        <Box className="flex-1 flex-row">
          <Box className="w-2/5 max-w-96 border-r border-divider">
            <Box className="flex-1">
              <PlaceList {...sharedProps} />
            </Box>
            {card}
          </Box>
          <Box className="flex-1">{map}</Box>
        </Box>
      </>
    );
  }

  // It scrolls only when large text or a short screen would leave the map too little height.
  return (
    <>
      <ScrollBox contentClassName="grow">
        {toolbar}
        <Box className="min-h-52 flex-1">{map}</Box>
      </ScrollBox>
      {card}
    </>
  );
}
