import { escape } from 'ical-generator';

import { HOUR_MS, SECOND_MS } from '@domain/common/durations';
import { buildCalendar, type CalendarSource } from '@domain/events/icalendar';
import type { CommunityEvent } from '@domain/events/schema';

import { getPublishedItem } from '../content/service';
import { listItems } from '../content/table';
import { eventsDefinition, loadPublicEvents } from '../events/definition';
import { placesTable } from '../places/table';
import type { RenderedBody, RenderScope } from '../public-pages/public-route';

const REFRESH_INTERVAL_SECONDS = HOUR_MS / SECOND_MS;

function loadCalendarSource({ context, community }: RenderScope, events: CommunityEvent[]): CalendarSource {
  const places = listItems(context, placesTable, community.id, {
    condition: 'id IN (SELECT place_id FROM events WHERE community_id = @communityId)',
  });
  return { events, places, community, serverUrl: context.settings.publicUrl };
}

export function renderEventFeed(scope: RenderScope): RenderedBody {
  const { data, validUntilMs } = loadPublicEvents(scope.context, scope.community.id);
  const calendar = buildCalendar(loadCalendarSource(scope, data.items))
    // The library escapes the text of events, but not the calendar's name.
    .name(escape(`${scope.community.name} events`, false))
    .ttl(REFRESH_INTERVAL_SECONDS);
  return { body: calendar.toString(), validUntilMs };
}

export function renderEventFile(scope: RenderScope, eventId: string): RenderedBody {
  const event = getPublishedItem(eventsDefinition, scope, eventId);
  return { body: buildCalendar(loadCalendarSource(scope, [event])).toString() };
}
