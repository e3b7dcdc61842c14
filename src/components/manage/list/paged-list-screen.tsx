import { hashKey, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QueryParams } from '@/api/manage/content';
import { EmptyState } from '@/components/common/empty-state';
import { ListScreen } from '@/components/common/list-screen';
import { Button } from '@/components/ui/button';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { useIsOnline } from '@/stores/connectivity';
import { SEARCH_QUERY_MAX_LENGTH } from '@domain/common/input';
import type { Tone } from '@domain/common/palette';
import type { Page } from '@domain/common/schema';

import { ConnectionNotice } from '../common/connection-notice';
import { PendingQuery } from '../common/pending-query';

const SEARCH_DEBOUNCE_MS = 250;

export interface RowContext<Item> {
  index: number;
  /** Every loaded item, in order. */
  items: Item[];
  isSearching: boolean;
}

export interface PagedListScreenProps<Item> {
  title: string;
  backHref: string;
  searchLabel: string;
  emptyState: { icon: LucideIcon; tone?: Tone; title: string; message: string };
  createLink?: { label: string; href: string };
  queryKey: QueryKey;
  fetchPage: (params: QueryParams) => Promise<Page<Item>>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, context: RowContext<Item>) => ReactElement;
  /** Beneath the search field: filter chips, notices and further actions. */
  listHeader?: ReactNode;
}

/** The manager area's list: server-side search and paging, Create, and every loading state. */
export function PagedListScreen<Item>({
  title,
  backHref,
  searchLabel,
  emptyState,
  createLink,
  queryKey,
  fetchPage,
  getKey,
  renderItem,
  listHeader,
}: PagedListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim().slice(0, SEARCH_QUERY_MAX_LENGTH), SEARCH_DEBOUNCE_MS);
  const query = useInfiniteQuery({
    queryKey: [...queryKey, searchQuery],
    queryFn: ({ pageParam }) => fetchPage({ q: searchQuery, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    // Rows stay during a search, but never stand in for another filter or community.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && hashKey(previousQuery.queryKey.slice(0, -1)) === hashKey(queryKey) ? previousData : undefined,
    subscribed: useIsFocused(),
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isSearching = searchQuery !== '';

  function renderPlaceholder(): ReactElement {
    if (!query.data || query.isPlaceholderData) return <PendingQuery query={query} />;
    if (!isSearching) return <EmptyState {...emptyState} />;
    return <EmptyState icon={SearchX} title={t('manage.list.noMatches')} message={t('manage.list.noMatchesHint')} />;
  }

  return (
    <ListScreen
      title={title}
      backHref={backHref}
      items={items}
      getKey={getKey}
      // The key stops a recycled row from inheriting another item's state.
      renderItem={(item, index) => (
        <Fragment key={getKey(item)}>{renderItem(item, { index, items, isSearching })}</Fragment>
      )}
      onRefresh={query.refetch}
      placeholder={renderPlaceholder()}
      listHeader={
        <>
          <ConnectionNotice query={query} />
          <View className="flex-row flex-wrap gap-3">
            <View className="shrink grow-[100] basis-[18rem]">
              <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
            </View>
            {createLink ? (
              <Button
                icon={Plus}
                label={createLink.label}
                isDisabled={!isOnline}
                onPress={() => router.push(createLink.href)}
                className="grow"
              />
            ) : null}
          </View>
          {listHeader}
        </>
      }
      listFooter={
        query.hasNextPage ? (
          <Button
            variant="secondary"
            label={t('manage.list.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
    />
  );
}
