import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContentItem } from '@/hooks/use-content-item';
import { useNow } from '@/stores/clock';
import { selectCommunity } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';
import { getDateTileTone } from '@domain/events/appearance';
import { describeLocation, describeSchedule, getEventState } from '@domain/events/schedule';
import type { CommunityEvent } from '@domain/events/schema';
import type { Place } from '@domain/places/schema';

import { PhoneLinkedText } from '../common/phone-linked-text';
import { Screen } from '../common/screen';
import { Section } from '../common/section';
import { ShareItemButton } from '../common/share-item-button';
import { UnavailableItem } from '../common/unavailable-item';
import { openPlaceOnMap } from '../places/open-place';
import { ListRow, RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Heading } from '../ui/text';
import { AddToCalendarButton } from './add-to-calendar-button';
import { DateTile } from './date-tile';
import { EventPills } from './event-pills';
import { useEventPlace } from './use-event-place';

function showOnMap(place: Place): void {
  // The event may belong to a followed community other than the selected one.
  selectCommunity(place.communityId);
  openPlaceOnMap(place.id);
}

function EventDetails({ event, community }: { event: CommunityEvent; community: Community }): ReactElement {
  const { t } = useTranslation();
  const place = useEventPlace(event);
  const state = getEventState(event, useNow());
  const tone = getDateTileTone(event.category, state);
  const schedule = describeSchedule(event, community.timeZone);
  const location = describeLocation(event, place);
  const isCancelled = state === 'cancelled';

  return (
    <>
      <View className="flex-row gap-4 pt-2">
        <DateTile timestamp={event.startsAt} timeZone={community.timeZone} tone={tone} />
        <View className="flex-1 gap-2">
          <Heading variant="title" className={isCancelled ? 'text-meta line-through' : ''}>
            {event.title}
          </Heading>
          <EventPills category={event.category} state={state} />
        </View>
      </View>
      <View className="gap-3">
        {isCancelled ? <Notice tone="urgent" icon={CalendarX} message={t('events.cancelledNotice')} /> : null}
        <RowGroup>
          <ListRow icon={Clock} tone={tone} label={schedule.dates} description={schedule.times} />
          {location ? (
            <ListRow
              icon={MapPin}
              tone={tone}
              label={location}
              description={t(place ? 'events.showOnMap' : 'events.location')}
              onPress={place && (() => showOnMap(place))}
            />
          ) : null}
          {event.organiser ? (
            <ListRow icon={Users} tone={tone} label={event.organiser} description={t('events.organiser')} />
          ) : null}
        </RowGroup>
        {isCancelled || state === 'ended' ? null : (
          <AddToCalendarButton event={event} place={place} community={community} />
        )}
      </View>
      {event.description ? (
        <Section title={t('events.about')}>
          <PhoneLinkedText variant="large">{event.description}</PhoneLinkedText>
        </Section>
      ) : null}
    </>
  );
}

export function EventDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const lookup = useContentItem('events', id);
  const isFound = lookup.status === 'found';
  return (
    <Screen
      title={t('events.detailTitle')}
      backHref="/events"
      contentKinds={isFound ? ['events', 'places'] : undefined}
      communityId={isFound ? lookup.community.id : undefined}
      actions={isFound ? <ShareItemButton kind="events" item={lookup.item} slug={lookup.community.slug} /> : null}
    >
      {isFound ? (
        <EventDetails event={lookup.item} community={lookup.community} />
      ) : (
        <UnavailableItem kind="events" {...lookup} />
      )}
    </Screen>
  );
}
