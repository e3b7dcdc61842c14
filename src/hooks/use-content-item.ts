import { useEffect, useState } from 'react';

import { ApiError, type FailureKind, getFailureKind } from '@/api/common/api-error';
import { fetchContentItem } from '@/api/content';
import { type CommunityContent, useContentStore } from '@/stores/content/store';
import { useCurrentFollow, useFollow } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';
import type { ItemByKind } from '@domain/sync/content-kinds';

type DetailKind = 'news' | 'events';

export type UnavailableStatus = 'loading' | 'missing' | FailureKind;

type ItemLookup<Item> =
  { status: 'found'; item: Item; community: Community } | { status: UnavailableStatus; retryLookup: () => void };

interface FetchResult<Item> {
  key: string;
  item?: Item;
  status?: UnavailableStatus;
}

function findCachedItem<Kind extends DetailKind>(
  contents: (CommunityContent | undefined)[],
  kind: Kind,
  itemId: string
): ItemByKind[Kind] | undefined {
  const items = contents.flatMap((content) => (content?.[kind]?.data ?? []) as ItemByKind[Kind][]);
  return items.find((item) => item.id === itemId);
}

/** Finds an item in the cache of any followed community, or else fetches it from the current one without saving it. */
export function useContentItem<Kind extends DetailKind>(kind: Kind, itemId: string): ItemLookup<ItemByKind[Kind]> {
  const cachedItem = useContentStore((state) => findCachedItem(Object.values(state), kind, itemId));
  const currentCommunityId = useCurrentFollow()?.communityId;
  const communityId = cachedItem?.communityId ?? currentCommunityId;
  const follow = useFollow(communityId);
  const syncedAt = useContentStore((state) => state[communityId ?? '']?.[kind]?.syncedAt);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<FetchResult<ItemByKind[Kind]>>();
  const key = `${communityId}/${itemId}/${attemptCount}`;
  const isCached = cachedItem !== undefined;

  // `syncedAt` repeats the request after each sync, which picks up an edit or a restored connection.
  useEffect(() => {
    if (isCached || !communityId) return;
    let isCurrent = true;
    fetchContentItem(communityId, kind, itemId).then(
      (item) => isCurrent && setResult({ key, item }),
      (error: unknown) => {
        if (!isCurrent) return;
        if (error instanceof ApiError && error.status === 404) return setResult({ key, status: 'missing' });
        setResult((previous) => ({ ...(previous?.key === key && previous), key, status: getFailureKind(error) }));
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [communityId, isCached, itemId, key, kind, syncedAt]);

  const currentResult = result?.key === key ? result : undefined;
  const item = cachedItem ?? currentResult?.item;
  if (item && follow) return { status: 'found', item, community: follow.community };
  return {
    status: follow ? (currentResult?.status ?? 'loading') : 'missing',
    retryLookup: () => setAttemptCount(attemptCount + 1),
  };
}
