import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { fetchOverview } from '@/api/manage/communities';
import { recordServerTime } from '@/services/server-clock';
import { refreshClock } from '@/stores/clock';
import type { CommunityOverview } from '@domain/communities/manager-schema';

import { useScreenQuery } from '../common/use-screen-query';

export const ManagedCommunityContext = createContext<CommunityOverview | null>(null);

/** The community in the route, with the manager's role and its counts. */
export function useManagedCommunity(): CommunityOverview {
  const overview = use(ManagedCommunityContext);
  if (!overview) throw new Error('useManagedCommunity was called outside a /manage/[communityId] route.');
  return overview;
}

export function useOverviewQuery(communityId: string): UseQueryResult<CommunityOverview> {
  return useScreenQuery(['overview', communityId], async () => {
    const overview = await fetchOverview(communityId);
    // A manager who follows no community never syncs, and has no other source of the server's time.
    recordServerTime(overview.serverTime);
    refreshClock();
    return overview;
  });
}
