import { router } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';

import { useTimeZone } from '@/hooks/use-content';
import { useClockStore } from '@/stores/clock';
import { getDateTileTone } from '@domain/events/appearance';
import { describeLocation, describeSchedule, getEventState } from '@domain/events/schedule';
import type { CommunityEvent } from '@domain/events/schema';

import { MetaLine } from '../common/meta-line';
import { Box } from '../ui/box';
import { PressableCard } from '../ui/card';
import { Clock, MapPin } from '../ui/item-icons';
import { Text } from '../ui/text';
import { DateTile } from './date-tile';
import { EventPills } from './event-pills';
import { useEventPlace } from './use-event-place';

interface EventCardProps {
  event: CommunityEvent;
  /** Omits the date of a one-day event, which the heading above the card already gives. */
  hasDayHeading?: boolean;
}

export const EventCard = memo(function EventCard({ event, hasDayHeading = false }: EventCardProps): ReactElement {
  const timeZone = useTimeZone();
  const state = useClockStore(({ nowMs }) => getEventState(event, nowMs));
  const schedule = useMemo(() => describeSchedule(event, timeZone), [event, timeZone]);
  const location = describeLocation(event, useEventPlace(event));

  return (
    <PressableCard onPress={() => router.navigate(`/events/${event.id}`)} className="flex-row gap-4">
      <DateTile timestamp={event.startsAt} timeZone={timeZone} tone={getDateTileTone(event.category, state)} />
      <Box className="flex-1 gap-2">
        <Box className="gap-1">
          <Text variant="cardTitle" className={state === 'cancelled' ? 'text-meta line-through' : ''}>
            {event.title}
          </Text>
          <MetaLine icon={Clock} text={hasDayHeading && !schedule.isSeveralDays ? schedule.times : schedule.summary} />
          {location ? <MetaLine icon={MapPin} text={location} /> : null}
        </Box>
        <EventPills category={event.category} state={state} />
      </Box>
    </PressableCard>
  );
});
