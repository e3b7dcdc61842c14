import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

export interface VirtualListProps<Item>
  extends
    Omit<ScrollViewProps, 'maintainVisibleContentPosition' | 'style'>,
    Pick<FlashListProps<Item>, 'data' | 'keyExtractor' | 'getItemType'> {
  renderItem: (info: { item: Item; index: number }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListEmptyComponent: ReactElement;
  ListFooterComponent: ReactElement;
  /** Web only: how many screenfuls of rows stay mounted. FlashList always mounts little more than one. */
  windowSize?: number;
}

export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  // By default a newly published first item would be inserted above the visible area.
  return <FlashList {...props} maintainVisibleContentPosition={{ disabled: true }} />;
}
