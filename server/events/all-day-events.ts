import type { Community } from '@domain/communities/schema';
import { transferLocalTimes } from '@domain/events/time-range';

import { listItems, patchItem } from '../content/table';
import type { ServerContext } from '../context';
import { recordChange } from '../sync/revisions';
import { eventsTable } from './table';

/** All-day events are stored as local midnights, so a change of time zone would spread each over an extra day. */
export function realignAllDayEvents(context: ServerContext, community: Community, previousTimeZone: string): void {
  const events = listItems(context, eventsTable, community.id, { condition: 'all_day' });
  for (const event of events) {
    patchItem(context, eventsTable, event, transferLocalTimes(event, previousTimeZone, community.timeZone));
  }
  if (events.length > 0) recordChange(context, community.id, 'events');
}
