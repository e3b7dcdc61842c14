import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getFailureKind } from '@/api/common/api-error';
import { useCommunitySearch } from '@/hooks/use-community-search';
import { useFollow } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';

import { CommunityBadge } from '../common/community-badge';
import { EmptyState } from '../common/empty-state';
import { ErrorState } from '../common/error-state';
import { ListScreen } from '../common/list-screen';
import { SkeletonList } from '../common/skeleton-list';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { ListRow, RowGroup } from '../ui/list-row';
import { SearchField } from '../ui/search-field';
import { StatusText } from '../ui/status-text';
import { Text } from '../ui/text';
import { ScanButton } from './join-buttons';

function SearchResultRow({ community }: { community: Community }): ReactElement {
  const { t } = useTranslation();
  const isFollowed = useFollow(community.id) !== undefined;
  return (
    <RowGroup>
      <ListRow
        leading={<CommunityBadge community={community} />}
        label={community.name}
        description={isFollowed ? t('join.search.followedArea', { area: community.area }) : community.area}
        onPress={() => router.navigate(`/join/${community.slug}`)}
      />
    </RowGroup>
  );
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, items, error, isLoading, hasNextPage, setQuery, loadNextPage, retryRequest } = useCommunitySearch();
  const countText = t(hasNextPage ? 'join.search.partialResultCount' : 'join.search.resultCount', {
    count: items.length,
  });

  function renderPlaceholder(): ReactElement | null {
    if (error) return null;
    if (isLoading) return <SkeletonList />;
    return (
      <EmptyState icon={SearchX} title={t('join.search.emptyTitle')} message={t('join.search.emptyMessage')}>
        <ScanButton variant="secondary" />
      </EmptyState>
    );
  }

  function renderFooter(): ReactElement | null {
    if (error) {
      const message = error instanceof ApiError ? (error.fields.q ?? error.message) : t('join.search.offline');
      return (
        <ErrorState failure={getFailureKind(error)} message={message} isRetrying={isLoading} onRetry={retryRequest} />
      );
    }
    if (!hasNextPage) return null;
    return (
      <Button variant="secondary" label={t('join.search.showMore')} isLoading={isLoading} onPress={loadNextPage} />
    );
  }

  return (
    <ListScreen
      title={t('join.search.title')}
      backHref="/"
      actions={<IconButton icon={ScanQrCode} label={t('join.scanAction')} onPress={() => router.navigate('/scan')} />}
      items={items}
      getKey={(community) => community.id}
      renderItem={(community) => <SearchResultRow community={community} />}
      listHeader={
        <>
          <SearchField autoFocus label={t('join.search.label')} value={query} onChangeText={setQuery} />
          <Text variant="secondary">{t('join.search.hint')}</Text>
          {error ? null : (
            <StatusText variant="label" className="pt-2">
              {isLoading ? t('join.search.searching') : countText}
            </StatusText>
          )}
        </>
      }
      placeholder={renderPlaceholder()}
      listFooter={renderFooter()}
    />
  );
}
