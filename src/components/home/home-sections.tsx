import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent, useSync } from '@/hooks/use-content';
import { useNow } from '@/stores/clock';
import { selectNextEvents } from '@domain/events/schedule';
import { selectPlacesWithStatus } from '@domain/places/status-updates';

import { Section } from '../common/section';
import { SkeletonList } from '../common/skeleton-list';
import { EventCard } from '../events/event-card';
import { NewsCard } from '../news/news-card';
import { PlaceStatusRow } from '../places/place-status-row';
import { Button } from '../ui/button';
import { ListRow, RowGroup } from '../ui/list-row';

const NEWS_ITEM_COUNT = 3;
const COLLAPSED_PLACE_COUNT = 3;
const EMPTY_ICONS = { news: Newspaper, events: CalendarDays };

/** Has no Retry button, because the offline banner or the alerts section already has one. */
function SectionPlaceholder({ kind }: { kind: 'news' | 'events' }): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useContent(kind) !== undefined;
  const { isSyncing, failure } = useSync();
  if (!isLoaded && isSyncing && !failure) return <SkeletonList rowCount={2} />;
  return (
    <RowGroup>
      {isLoaded ? (
        <ListRow
          icon={EMPTY_ICONS[kind]}
          label={t(`home.${kind}.emptyTitle`)}
          description={t(`home.${kind}.emptyMessage`)}
        />
      ) : (
        <ListRow icon={CloudOff} label={t('home.notSaved')} />
      )}
    </RowGroup>
  );
}

export function LatestNews(): ReactElement {
  const { t } = useTranslation();
  const items = useContent('news')?.slice(0, NEWS_ITEM_COUNT) ?? [];
  return (
    <Section
      title={t('home.news.title')}
      action={{ label: t('home.news.action'), onPress: () => router.navigate('/news') }}
    >
      {items.map((item, index) => (
        <NewsCard key={item.id} item={item} variant={index === 0 ? 'featured' : 'compact'} />
      ))}
      {items.length === 0 ? <SectionPlaceholder kind="news" /> : null}
    </Section>
  );
}

export function NextEvents(): ReactElement {
  const { t } = useTranslation();
  const events = selectNextEvents(useContent('events') ?? [], useNow());
  return (
    <Section
      title={t('home.events.title')}
      action={{ label: t('home.events.action'), onPress: () => router.navigate('/events') }}
    >
      {events.map((event) => (
        <EventCard key={event.id} event={event} />
      ))}
      {events.length === 0 ? <SectionPlaceholder kind="events" /> : null}
    </Section>
  );
}

export function PlaceStatuses(): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const places = selectPlacesWithStatus(useContent('places') ?? []);
  if (places.length === 0) return null;

  const visiblePlaces = isExpanded ? places : places.slice(0, COLLAPSED_PLACE_COUNT);
  return (
    <Section
      title={t('home.places.title')}
      action={{ label: t('home.places.action'), onPress: () => router.navigate('/map') }}
    >
      <RowGroup>
        {visiblePlaces.map((place) => (
          <PlaceStatusRow key={place.id} place={place} />
        ))}
        {places.length > COLLAPSED_PLACE_COUNT ? (
          <Button
            variant="ghost"
            label={isExpanded ? t('home.places.showFewer') : t('home.places.showAll', { count: places.length })}
            onPress={() => setIsExpanded(!isExpanded)}
            className="rounded-none"
          />
        ) : null}
      </RowGroup>
    </Section>
  );
}
