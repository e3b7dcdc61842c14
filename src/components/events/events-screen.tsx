import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent, useRefresh, useTimeZone } from '@/hooks/use-content';
import { useNow } from '@/stores/clock';
import { formatDateKey } from '@domain/common/date-format';
import { createRecord } from '@domain/common/records';
import { type EventDay, groupEventsByDay } from '@domain/events/schedule';
import { type CommunityEvent, EVENT_CATEGORIES } from '@domain/events/schema';

import { EmptyState } from '../common/empty-state';
import { ItemList } from '../common/list-screen';
import { PendingContent } from '../common/pending-content';
import { RefreshButton } from '../common/refresh-button';
import { ScreenFrame } from '../common/screen-frame';
import { Button } from '../ui/button';
import { CategoryFilter } from './category-filter';
import type { CategoryChoice } from './category-filter-props';
import { DayHeading } from './day-heading';
import { EventCard } from './event-card';

const CONTENT_KINDS = ['events', 'places'] as const;
const CATEGORY_CHOICES: CategoryChoice[] = ['all', ...EVENT_CATEGORIES];

type EventRow = { type: 'day'; key: string } | { type: 'event'; key: string; event: CommunityEvent };

function filterByCategory(events: CommunityEvent[], category: CategoryChoice): CommunityEvent[] {
  return category === 'all' ? events : events.filter((event) => event.category === category);
}

function buildDayRows({ dateKey, events }: EventDay, category: CategoryChoice): EventRow[] {
  const rows = filterByCategory(events, category).map((event): EventRow => ({ type: 'event', key: event.id, event }));
  return rows.length > 0 ? [{ type: 'day', key: dateKey }, ...rows] : [];
}

function EventList(): ReactElement {
  const { t } = useTranslation();
  const refreshContent = useRefresh();
  const events = useContent('events');
  const timeZone = useTimeZone();
  const nowMs = useNow();
  const [category, setCategory] = useState<CategoryChoice>('all');

  const todayKey = useMemo(() => formatDateKey(nowMs, timeZone), [nowMs, timeZone]);
  const days = useMemo(() => groupEventsByDay(events ?? [], nowMs, timeZone), [events, nowMs, timeZone]);
  const rowsByCategory = useMemo(
    () => createRecord(CATEGORY_CHOICES, (choice) => days.flatMap((day) => buildDayRows(day, choice))),
    [days]
  );
  const rows = rowsByCategory[category];
  const options = useMemo(() => {
    const listedEvents = days.flatMap((day) => day.events);
    return CATEGORY_CHOICES.map((value) => ({
      value,
      label: t(`events.filter.${value}`),
      count: filterByCategory(listedEvents, value).length,
    }));
  }, [days, t]);

  function renderPlaceholder(): ReactElement {
    if (!events) return <PendingContent />;
    if (days.length === 0) {
      return (
        <EmptyState
          icon={CalendarDays}
          tone="violet"
          title={t('events.empty.title')}
          message={t('events.empty.message')}
        />
      );
    }
    return (
      <EmptyState icon={CalendarSearch} title={t('events.noMatches.title')} message={t('events.noMatches.message')}>
        <Button label={t('events.noMatches.action')} onPress={() => setCategory('all')} />
      </EmptyState>
    );
  }

  return (
    <ItemList
      contentKinds={events ? CONTENT_KINDS : undefined}
      onRefresh={refreshContent}
      filterKey={category}
      items={rows}
      itemsByFilter={rowsByCategory}
      getKey={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={(row) =>
        row.type === 'day' ? (
          <DayHeading dateKey={row.key} todayKey={todayKey} />
        ) : (
          <EventCard event={row.event} hasDayHeading />
        )
      }
      listHeader={
        days.length > 0 ? (
          <CategoryFilter label={t('events.filter.label')} options={options} value={category} onChange={setCategory} />
        ) : null
      }
      placeholder={rows.length === 0 ? renderPlaceholder() : null}
    />
  );
}

export const EventsScreen = memo(function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('events.title')} showsCommunity actions={<RefreshButton />}>
      <EventList />
    </ScreenFrame>
  );
});
