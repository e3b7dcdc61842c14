import { create } from 'zustand';

import { type FailureKind, getFailureKind } from '@/api/common/api-error';
import { fetchContentPage } from '@/api/content';
import type { Page } from '@domain/common/schema';
import type { NewsItem } from '@domain/news/schema';

import { useContentStore } from './content/store';

export interface NewsArchive {
  /** Every page fetched so far, from the first. It is displayed instead of the cached page, never joined to it. */
  pages?: Page<NewsItem>;
  isLoading?: boolean;
  failure?: FailureKind;
}

/** News beyond the cached page, by community ID. It is held only in memory. */
export const useNewsArchiveStore = create<Record<string, NewsArchive | undefined>>(() => ({}));

async function appendNextPage(communityId: string, previous?: Page<NewsItem>): Promise<Page<NewsItem>> {
  const { items, nextCursor } = await fetchContentPage(communityId, 'news', { cursor: previous?.nextCursor });
  return { items: [...(previous?.items ?? []), ...items], nextCursor };
}

async function extendArchive(communityId: string, archive: NewsArchive): Promise<NewsArchive> {
  try {
    // The cache keeps no cursor and may have been trimmed, so paging starts from the first page.
    const pages = archive.pages ?? (await appendNextPage(communityId));
    return { pages: pages.nextCursor ? await appendNextPage(communityId, pages) : pages };
  } catch (error) {
    return { pages: archive.pages, failure: getFailureKind(error) };
  }
}

/** Never rejects: the outcome goes to the store. */
export async function loadOlderNews(communityId: string): Promise<void> {
  const pendingArchive = { ...useNewsArchiveStore.getState()[communityId], isLoading: true };
  useNewsArchiveStore.setState({ [communityId]: pendingArchive });

  const archive = await extendArchive(communityId, pendingArchive);
  const isCurrent = useNewsArchiveStore.getState()[communityId] === pendingArchive;
  if (isCurrent) useNewsArchiveStore.setState({ [communityId]: archive });
}

// A new revision may have edited or removed any older item, and an unfollow must leave nothing behind.
useContentStore.subscribe((state, previousState) => {
  for (const communityId of Object.keys(useNewsArchiveStore.getState())) {
    if (state[communityId]?.news?.revision !== previousState[communityId]?.news?.revision) {
      useNewsArchiveStore.setState({ [communityId]: undefined });
    }
  }
});
