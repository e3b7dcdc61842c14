import type { Page } from '@domain/common/schema';
import { type EventInput, eventInputSchema, eventListQuerySchema, seriesScopeQuerySchema } from '@domain/events/input';
import { expandRecurrence } from '@domain/events/recurrence';
import { LISTED_AFTER_END_MS } from '@domain/events/schedule';
import { type CommunityEvent, eventSchema } from '@domain/events/schema';
import { expandToWholeDays } from '@domain/events/time-range';

import type { ContentDefinition } from '../content/definition';
import { findItem, listItems } from '../content/table';
import type { ServerContext } from '../context';
import { createFieldError } from '../http/api-error';
import type { CacheableData } from '../http/cached-route';
import { getTimestamp } from '../lib/time';
import { placesTable } from '../places/table';
import { announceEvent, resolveAnnouncedAt } from './announcements';
import { deleteLaterOccurrences, insertLaterOccurrences, listLaterOccurrences, updateLaterOccurrences } from './series';
import { eventsTable } from './table';

/** Published and cancelled events, until 24 hours after they end. */
export function loadPublicEvents(context: ServerContext, communityId: string): CacheableData<Page<CommunityEvent>> {
  const items = listItems(context, eventsTable, communityId, {
    condition: "status != 'draft' AND ends_at >= @cutoff",
    parameters: { cutoff: getTimestamp(context, -LISTED_AFTER_END_MS) },
  });
  const firstEndMs = Math.min(...items.map((event) => Date.parse(event.endsAt)));
  return { data: { items }, validUntilMs: firstEndMs + LISTED_AFTER_END_MS };
}

export const eventsDefinition: ContentDefinition<CommunityEvent, EventInput> = {
  table: eventsTable,
  itemSchema: eventSchema,
  inputSchema: eventInputSchema,
  retainedFields: ['status', 'allDay'],
  querySchemas: { managerList: eventListQuerySchema, update: seriesScopeQuerySchema, delete: seriesScopeQuerySchema },
  isDraft: (event) => event.status === 'draft',
  loadPublicList: loadPublicEvents,

  getManagerOrder: ({ period }) =>
    period === 'past'
      ? { condition: 'ends_at <= @now', sortKey: 'ends_at', direction: 'DESC' }
      : { condition: 'ends_at > @now', sortKey: 'starts_at', direction: 'ASC' },

  buildItem(request, base) {
    const { context, community, operation, input, existing } = request;
    if (input.placeId && !findItem(context, placesTable, community.id, input.placeId)) {
      throw createFieldError('placeId', 'This place has been removed. Choose another');
    }
    const newSeriesId = input.recurrence ? base.id : null;
    const event = {
      ...input,
      ...base,
      ...(input.allDay && expandToWholeDays(input, community.timeZone)),
      seriesId: operation === 'create' ? newSeriesId : (existing?.seriesId ?? null),
    };
    return { ...event, announcedAt: resolveAnnouncedAt(request, event) };
  },

  hasRelatedChanges({ context, community, operation, input }, event) {
    if (operation !== 'create' || !input.recurrence) return false;
    const storedStarts = [event, ...listLaterOccurrences(context, event)].map(({ startsAt }) => startsAt);
    const requestedStarts = expandRecurrence(event, input.recurrence, community.timeZone).map(
      ({ startsAt }) => startsAt
    );
    return storedStarts.join() !== requestedStarts.join();
  },

  afterSave(request, event) {
    const { context, community, operation, input, existing, options } = request;
    if (operation === 'create') {
      // A create that is retried with corrections replaces the series of its first attempt.
      if (existing) deleteLaterOccurrences(context, existing);
      if (input.recurrence) insertLaterOccurrences(context, event, input.recurrence, community.timeZone);
    } else if (existing && options?.scope === 'later') {
      updateLaterOccurrences(context, existing, event, community.timeZone);
    }
    announceEvent(request, event);
  },

  beforeDelete({ context, options }, event) {
    if (options?.scope === 'later') deleteLaterOccurrences(context, event);
  },
};
