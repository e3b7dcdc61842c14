import type { Community } from '@domain/communities/schema';
import type { CommunityEvent } from '@domain/events/schema';
import type { Place } from '@domain/places/schema';

export interface CalendarEntry {
  event: CommunityEvent;
  place: Place | undefined;
  community: Community;
}

/** `closed` also covers Android, which does not report whether the user saved the event. */
export type CalendarOutcome = 'saved' | 'downloaded' | 'closed' | 'denied';
