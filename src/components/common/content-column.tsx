import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { cacheClasses } from '@/lib/theme/cache-classes';

import { Box, type BoxProps } from '../ui/box';

export type ColumnWidth = 'narrow' | 'reading' | 'wide' | 'full';

const columnStyle = cacheClasses(
  tva({
    base: 'w-full self-center px-4 web:mx-auto',
    variants: { width: { narrow: 'max-w-dialog', reading: 'max-w-reading', wide: 'max-w-wide', full: '' } },
  })
);

/** Centres content within the gutters and caps its width. */
export function ContentColumn({
  width = 'reading',
  className,
  ...props
}: BoxProps & { width?: ColumnWidth }): ReactElement {
  return <Box className={columnStyle({ width, class: className })} {...props} />;
}
