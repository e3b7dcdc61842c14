import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ItemListProps } from '@/components/common/list-screen';
import { Screen } from '@/components/common/screen';
import type { ScreenFrameProps } from '@/components/common/screen-frame';

/**
 * `ListScreen` with every row mounted. FlashList repositions a moved row without reordering its views, so the Tab key
 * and screen readers would keep the previous order.
 */
export function UnvirtualizedListScreen<Item>({
  items,
  getKey,
  renderItem,
  listHeader,
  listFooter,
  placeholder,
  ...screenProps
}: ScreenFrameProps & ItemListProps<Item>): ReactElement {
  const rows = items.map((item, index) => <Fragment key={getKey(item)}>{renderItem(item, index)}</Fragment>);
  return (
    <Screen {...screenProps}>
      <View className="gap-3">
        {listHeader}
        {rows.length > 0 ? rows : placeholder}
        {listFooter}
      </View>
    </Screen>
  );
}
