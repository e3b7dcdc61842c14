import Newspaper from 'lucide-react-native/icons/newspaper';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentEntry, useRefresh } from '@/hooks/use-content';
import { useCurrentFollow } from '@/stores/follows/store';
import { loadOlderNews, useNewsArchiveStore } from '@/stores/news-archive';
import { NEWS_PAGE_SIZE } from '@domain/news/schema';

import { EmptyState } from '../common/empty-state';
import { ListScreen } from '../common/list-screen';
import { PendingContent } from '../common/pending-content';
import { RefreshButton } from '../common/refresh-button';
import { NewsCard } from './news-card';
import { OlderNewsFooter } from './older-news-footer';

export const NewsScreen = memo(function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const refreshContent = useRefresh();
  const communityId = useCurrentFollow()?.communityId ?? '';
  const entry = useContentEntry('news');
  const archive = useNewsArchiveStore((state) => state[communityId]);
  // A null revision marks a page that was trimmed to fit the storage.
  const mayHaveOlderNews = entry !== undefined && (entry.data.length >= NEWS_PAGE_SIZE || entry.revision === null);

  return (
    <ListScreen
      key={communityId}
      title={t('news.title')}
      showsCommunity
      actions={<RefreshButton />}
      contentKinds={['news']}
      onRefresh={refreshContent}
      items={archive?.pages?.items ?? entry?.data ?? []}
      getKey={(item) => item.id}
      renderItem={(item, index) => <NewsCard item={item} variant={index === 0 ? 'featured' : 'compact'} />}
      listFooter={mayHaveOlderNews ? <OlderNewsFooter {...archive} onLoad={() => loadOlderNews(communityId)} /> : null}
      placeholder={
        entry ? (
          <EmptyState icon={Newspaper} tone="info" title={t('news.empty.title')} message={t('news.empty.message')} />
        ) : (
          <PendingContent />
        )
      }
    />
  );
});
