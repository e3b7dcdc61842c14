import type { Unsubscribe } from '@/services/push-service';
import { readServerClock } from '@/services/server-clock';
import { DAY_MS } from '@domain/common/durations';

import { type CommunityContent, useContentStore } from '../content/store';
import { type FollowedCommunity, getFollows } from '../follows/store';
import { inferEventAnnouncements, inferNewsAnnouncements } from './announcements';
import { notifyAnnouncement, updateAlertNotifications } from './notifier';

const MAX_ANNOUNCEMENT_AGE_MS = DAY_MS;

function handleContentChange(follow: FollowedCommunity, current: CommunityContent, previous: CommunityContent): void {
  if (current.alerts?.data !== previous.alerts?.data) updateAlertNotifications(follow.communityId);

  const { nowMs } = readServerClock();
  const sinceMs = Math.max(Date.parse(follow.followedAt), nowMs - MAX_ANNOUNCEMENT_AGE_MS);
  if (previous.news && current.news && previous.news.data !== current.news.data) {
    inferNewsAnnouncements(previous.news.data, current.news.data, sinceMs).forEach(notifyAnnouncement);
  }
  if (previous.events && current.events && previous.events.data !== current.events.data) {
    inferEventAnnouncements(previous.events.data, current.events.data, { sinceMs, nowMs }).forEach(notifyAnnouncement);
  }
}

/** Passes saved content to the notifier, whether it came from a sync or the live channel. */
export function watchContent(): Unsubscribe {
  // The last run may have ended between saving an alert and notifying.
  getFollows().forEach(({ communityId }) => updateAlertNotifications(communityId));

  return useContentStore.subscribe((state, previousState) => {
    for (const follow of getFollows()) {
      handleContentChange(follow, state[follow.communityId] ?? {}, previousState[follow.communityId] ?? {});
    }
  });
}
