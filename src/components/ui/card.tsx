import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { cacheClasses } from '@/lib/theme/cache-classes';

import { BasePressable, type BasePressableProps } from './base-pressable';
import { Box, type BoxProps } from './box';

const cardStyle = cacheClasses(
  tva({
    base: 'overflow-hidden rounded-lg border border-divider bg-card p-4',
    variants: { isPressable: { true: 'active:opacity-70 web:hover:border-outline' } },
  })
);

export function Card({ className, ...props }: BoxProps): ReactElement {
  return <Box className={cardStyle({ class: className })} {...props} />;
}

/** Its text is its accessible name. It must not contain another control. */
export function PressableCard({ className, ...props }: Omit<BasePressableProps, 'role'>): ReactElement {
  return <BasePressable role="button" className={cardStyle({ isPressable: true, class: className })} {...props} />;
}
