import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useRefreshControl } from '@/hooks/use-refresh-control';

export interface VirtualListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  /** Shown while `items` is empty. */
  placeholder: ReactElement;
  footer: ReactElement;
  /** A phone recycles rows only among the same type, such as headings and cards. */
  getItemType?: (item: Item) => string;
  /** Identifies the current filter or search. When it changes, a browser starts again from one screenful of rows. */
  filterKey?: string;
  /** The items for every `filterKey`, if the filters are a fixed few. A browser renders each one's first rows ahead. */
  itemsByFilter?: Record<string, Item[]>;
  /** Whether a new `filterKey` scrolls the list to its start, for a filter that is outside the list. */
  resetsScroll?: boolean;
  /** Tells a browser how many rows make one screenful. */
  estimateRowHeight?: (item: Item) => number;
  /** Pull to refresh, on a phone. */
  onRefresh?: () => Promise<unknown>;
}

export function VirtualList<Item>({
  items,
  getKey,
  renderItem,
  header,
  placeholder,
  footer,
  getItemType,
  filterKey,
  resetsScroll = false,
  onRefresh,
}: VirtualListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      key={resetsScroll ? filterKey : undefined}
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Only iOS adjusts the insets. On Android the keyboard would cover the last rows.
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
      // By default a newly published first item would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
