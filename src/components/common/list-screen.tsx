import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CacheKind } from '@/services/content-cache';

import { VirtualList, type VirtualListProps } from '../ui/virtual-list';
import { type ColumnWidth, ContentColumn } from './content-column';
import { OfflineBanner } from './offline-banner';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

interface ItemListProps<Item> extends Omit<VirtualListProps<Item>, 'header' | 'placeholder' | 'footer'> {
  /** Scrolls with the list: search, chips, notices. */
  listHeader?: ReactNode;
  listFooter?: ReactNode;
  /** Shown while `items` is empty: a skeleton, an error or an empty state. */
  placeholder: ReactNode;
  /** The cached kinds on screen. The offline banner shows the oldest of their sync times. */
  contentKinds?: readonly CacheKind[];
  width?: ColumnWidth;
}

/** A virtualised column of cards. */
export function ItemList<Item>({
  renderItem,
  listHeader,
  listFooter,
  placeholder,
  contentKinds,
  width,
  ...listProps
}: ItemListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <VirtualList
      {...listProps}
      renderItem={(item, index) => (
        <ContentColumn width={width} className="pb-3">
          {renderItem(item, index)}
        </ContentColumn>
      )}
      header={
        <>
          {contentKinds ? <OfflineBanner kinds={contentKinds} width={width} /> : null}
          <ContentColumn width={width} className={`gap-3 pt-4 ${listHeader ? 'pb-3' : ''}`}>
            {listHeader}
          </ContentColumn>
        </>
      }
      placeholder={<ContentColumn width={width}>{placeholder}</ContentColumn>}
      footer={
        <ContentColumn width={width} className="gap-3" style={{ paddingBottom: insets.bottom + 20 }}>
          {listFooter}
        </ContentColumn>
      }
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
