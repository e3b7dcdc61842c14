import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export type ColumnWidth = 'narrow' | 'reading' | 'wide' | 'full';

const columnStyle = tva({
  base: 'w-full self-center px-4',
  variants: { width: { narrow: 'max-w-dialog', reading: 'max-w-reading', wide: 'max-w-wide', full: '' } },
});

/** Centres content within the gutters and caps its width. */
export function ContentColumn({
  width = 'reading',
  className,
  ...props
}: ViewProps & { width?: ColumnWidth }): ReactElement {
  return <View className={columnStyle({ width, class: className })} {...props} />;
}
