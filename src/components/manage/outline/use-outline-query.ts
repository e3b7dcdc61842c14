import type { UseQueryResult } from '@tanstack/react-query';

import { fetchOutline } from '@/api/content';
import type { MapOutline } from '@domain/outline/schema';

import { useScreenQuery } from '../common/use-screen-query';

export function useOutlineQuery(communityId: string): UseQueryResult<MapOutline | null> {
  return useScreenQuery(['outline', communityId], () => fetchOutline(communityId));
}
