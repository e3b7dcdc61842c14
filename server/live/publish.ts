import type { Community } from '@domain/communities/schema';
import type { AnnouncementMessage, LiveMessage } from '@domain/live/messages';

import type { ServerContext } from '../context';

/** Broadcasts `message` to its community once the current transaction has committed. */
export function publishMessage(context: ServerContext, message: Extract<LiveMessage, { communityId: string }>): void {
  context.database.runAfterCommit(() => context.liveHub.broadcastMessage(message.communityId, message));
}

export function publishAnnouncement(
  context: ServerContext,
  community: Community,
  announcement: Pick<AnnouncementMessage, 'kind' | 'reason' | 'itemId' | 'seriesId' | 'title'>
): void {
  publishMessage(context, {
    type: 'announcement',
    communityId: community.id,
    communityName: community.name,
    ...announcement,
  });
}
