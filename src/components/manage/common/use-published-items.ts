import type { UseQueryResult } from '@tanstack/react-query';

import { fetchContentPage } from '@/api/content';
import type { ItemByKind } from '@domain/sync/content-kinds';

import { useManagedCommunity } from '../shell/managed-community';
import { useScreenQuery } from './use-screen-query';

/** Every item of a kind whose public list is not paged. */
export function usePublishedItems<Kind extends 'places' | 'contacts'>(kind: Kind): UseQueryResult<ItemByKind[Kind][]> {
  const { community } = useManagedCommunity();
  return useScreenQuery(
    ['published', community.id, kind],
    async () => (await fetchContentPage(community.id, kind)).items
  );
}
