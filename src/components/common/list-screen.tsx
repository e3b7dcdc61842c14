import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from '@/hooks/use-refresh-control';
import { KEYBOARD_SCROLL_PROPS } from '@/lib/scroll-props';
import type { CacheKind } from '@/services/content-cache';

import { VirtualList } from '../ui/virtual-list';
import { type ColumnWidth, ContentColumn } from './content-column';
import { OfflineBanner } from './offline-banner';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** The visible rows and one screenful on each side. */
const FILTERABLE_WINDOW_SIZE = 3;

interface ItemListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Rows are recycled only among the same type, such as headings and cards. */
  getItemType?: (item: Item) => string;
  /** Mounts fewer rows in a browser, because each change of the filter replaces them. */
  isFilterable?: boolean;
  /** Scrolls with the list: search, chips, notices. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `items` is empty: a skeleton, an error or an empty state. */
  placeholder: ReactNode;
  /** The cached kinds on screen. The offline banner shows the oldest of their sync times. */
  contentKinds?: readonly CacheKind[];
  onRefresh?: () => Promise<unknown>;
  width?: ColumnWidth;
}

/** A virtualised column of cards. */
export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  getItemType,
  isFilterable = false,
  listHeader,
  listFooter,
  placeholder,
  contentKinds,
  onRefresh,
  width,
}: ItemListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <VirtualList
      data={items}
      keyExtractor={getKey}
      getItemType={getItemType}
      windowSize={isFilterable ? FILTERABLE_WINDOW_SIZE : undefined}
      renderItem={({ item, index }) => (
        <ContentColumn width={width} className="pb-3">
          {renderItem(item, index)}
        </ContentColumn>
      )}
      ListHeaderComponent={
        <>
          {contentKinds ? <OfflineBanner kinds={contentKinds} width={width} /> : null}
          <ContentColumn width={width} className={`gap-3 pt-4 ${listHeader ? 'pb-3' : ''}`}>
            {listHeader}
          </ContentColumn>
        </>
      }
      ListEmptyComponent={<ContentColumn width={width}>{placeholder}</ContentColumn>}
      ListFooterComponent={
        <ContentColumn width={width} className="gap-3" style={{ paddingBottom: insets.bottom + 20 }}>
          {listFooter}
        </ContentColumn>
      }
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      // Only iOS adjusts the insets. On Android the keyboard would cover the last rows.
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode={Platform.OS === 'android' ? 'on-drag' : 'none'}
      {...KEYBOARD_SCROLL_PROPS}
    />
  );
}

export function ListScreen<Item>({
  title,
  backHref,
  showsCommunity,
  actions,
  header,
  ...listProps
}: ScreenFrameProps & ItemListProps<Item>): ReactElement {
  return (
    <ScreenFrame
      title={title}
      backHref={backHref}
      showsCommunity={showsCommunity}
      actions={actions}
      header={header}
      width={listProps.width}
    >
      <ItemList {...listProps} />
    </ScreenFrame>
  );
}
