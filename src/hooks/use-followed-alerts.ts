import { useShallow } from 'zustand/react/shallow';

import { useContentStore } from '@/stores/content/store';
import { type FollowedCommunity, useFollowsStore } from '@/stores/follows/store';
import type { Alert } from '@domain/alerts/schema';

import { useAlertExpiryTimer } from './use-alert-expiry-timer';

interface CommunityAlerts {
  follow: FollowedCommunity;
  alerts: Alert[];
}

/** The saved alerts of every followed community. The caller renders again whenever one of them expires. */
export function useFollowedAlerts(): CommunityAlerts[] {
  const follows = useFollowsStore((state) => state.follows);
  const alertLists = useContentStore(
    useShallow((state) => follows.map(({ communityId }) => state[communityId]?.alerts?.data))
  );
  const groups = follows.map((follow, index) => ({ follow, alerts: alertLists[index] ?? [] }));
  useAlertExpiryTimer(groups.flatMap(({ alerts }) => alerts));
  return groups;
}
