import { randomUUID } from 'node:crypto';

import { createRescheduler, expandRecurrence, type Recurrence, recurrenceSchema } from '@domain/events/recurrence';
import type { CommunityEvent } from '@domain/events/schema';

import { listItems, patchItem, upsertItem } from '../content/table';
import type { ServerContext } from '../context';
import { recordChange } from '../sync/revisions';
import { eventsTable } from './table';

const LATER_OCCURRENCE_CONDITION = 'series_id = @seriesId AND starts_at >= @startsAt AND id != @id';

/** An edit passes each group to later occurrences whole, or not at all. */
const DETAIL_FIELD_GROUPS = [
  ['title'],
  ['description'],
  ['category'],
  ['organiser'],
  ['placeId', 'locationText'],
] as const;
const TIME_FIELDS = ['startsAt', 'endsAt', 'allDay'] as const;

function findRecurrence({ database }: ServerContext, event: CommunityEvent): Recurrence | undefined {
  const row = database.selectRow<{ recurrence: string }>(
    'SELECT recurrence FROM event_series WHERE community_id = @communityId AND id = @seriesId',
    event
  );
  return row && recurrenceSchema.parse(JSON.parse(row.recurrence));
}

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
  context.database.execute(
    'INSERT OR REPLACE INTO event_series (community_id, id, recurrence) VALUES (@communityId, @seriesId, @recurrence)',
    { ...first, recurrence: JSON.stringify(recurrence) }
  );
  for (const range of expandRecurrence(first, recurrence, timeZone).slice(1)) {
    upsertItem(context, eventsTable, { ...first, ...range, id: randomUUID() });
  }
}

/** Applies the edit from `before` to `after` to the rest of the series. Each date keeps its own values of other fields. */
export function updateLaterOccurrences(
  context: ServerContext,
  before: CommunityEvent,
  after: CommunityEvent,
  timeZone: string
): void {
  const hasChanged = (field: keyof CommunityEvent): boolean => before[field] !== after[field];
  const changedFields = DETAIL_FIELD_GROUPS.filter((fields) => fields.some(hasChanged)).flat();
  const rescheduleOccurrence = createRescheduler(
    { before, after, recurrence: findRecurrence(context, before) },
    timeZone
  );

  const occurrences = listLaterOccurrences(context, before);
  for (const occurrence of occurrences) {
    patchItem(context, eventsTable, occurrence, {
      ...Object.fromEntries(changedFields.map((field) => [field, after[field]])),
      ...(TIME_FIELDS.some(hasChanged) && { ...rescheduleOccurrence(occurrence), allDay: after.allDay }),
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
