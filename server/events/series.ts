import { randomUUID } from 'node:crypto';

import { expandRecurrence, type Recurrence, rescheduleOccurrence } from '@domain/events/recurrence';
import type { CommunityEvent } from '@domain/events/schema';

import { listItems, upsertItem } from '../content/table';
import type { ServerContext } from '../context';
import { recordChange } from '../sync/revisions';
import { eventsTable } from './table';

const LATER_OCCURRENCE_CONDITION = 'series_id = @seriesId AND starts_at >= @startsAt AND id != @id';

export function listLaterOccurrences(context: ServerContext, event: CommunityEvent): CommunityEvent[] {
  return listItems(context, eventsTable, event.communityId, {
    condition: LATER_OCCURRENCE_CONDITION,
    parameters: event,
  });
}

/** Stores each occurrence after `first` as an ordinary event. */
export function insertLaterOccurrences(
  context: ServerContext,
  first: CommunityEvent,
  recurrence: Recurrence,
  timeZone: string
): void {
  for (const range of expandRecurrence(first, recurrence, timeZone).slice(1)) {
    upsertItem(context, eventsTable, { ...first, ...range, id: randomUUID() });
  }
}

/** Applies the edit from `before` to `after` to the rest of the series. */
export function updateLaterOccurrences(
  context: ServerContext,
  before: CommunityEvent,
  after: CommunityEvent,
  timeZone: string
): void {
  const occurrences = listLaterOccurrences(context, before);
  for (const occurrence of occurrences) {
    upsertItem(context, eventsTable, {
      ...after,
      ...rescheduleOccurrence(occurrence, before, after, timeZone),
      id: occurrence.id,
      version: occurrence.version + 1,
      // A date that was cancelled on its own stays cancelled.
      status: occurrence.status === before.status ? after.status : occurrence.status,
    });
  }
  if (occurrences.some(({ status }) => status !== 'draft')) recordChange(context, before.communityId, 'events');
}

export function deleteLaterOccurrences(context: ServerContext, event: CommunityEvent): void {
  const deletedCount = context.database.execute(
    `DELETE FROM events WHERE community_id = @communityId AND ${LATER_OCCURRENCE_CONDITION}`,
    event
  );
  if (deletedCount > 0) recordChange(context, event.communityId, 'events');
}
