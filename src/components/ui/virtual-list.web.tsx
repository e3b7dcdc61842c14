import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import type { VirtualListProps } from './virtual-list';

/** Fills a tall window in the first render. */
const INITIAL_ROW_COUNT = 16;

/** FlashList repositions recycled rows without reordering the DOM, which the Tab key and screen readers follow. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  return <FlatList {...props} initialNumToRender={INITIAL_ROW_COUNT} />;
}
