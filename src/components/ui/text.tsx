import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';

import { cacheClasses } from '@/lib/theme/cache-classes';

import { BaseText, type BaseTextProps } from './base-text';
import { useIsCompactLayout } from './compact-layout';

const textStyle = cacheClasses(
  tva({
    // A browser would otherwise keep text in a row as wide as its longest word.
    base: 'min-w-0 font-regular',
    variants: {
      variant: {
        display: 'font-strong text-3xl tracking-tight text-title',
        title: 'font-strong text-2xl tracking-tight text-title',
        heading: 'font-strong text-xl tracking-tight text-title',
        cardTitle: 'font-strong text-lg leading-6 text-title',
        large: 'text-lg text-body',
        label: 'font-strong text-base text-title',
        body: 'text-base text-body',
        caption: 'font-strong text-sm text-meta',
        secondary: 'text-sm text-meta',
      },
    },
  })
);

export type TextProps = BaseTextProps & VariantProps<typeof textStyle>;

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return <BaseText className={textStyle({ variant, class: className })} {...props} />;
}

/** Level 1 is the screen's title, which `ScreenHeader` renders. */
export function Heading({ level = 2, variant = 'heading', ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  const isOversized = useIsCompactLayout() && variant === 'title';
  return <Text role="heading" aria-level={level} variant={isOversized ? 'heading' : variant} {...props} />;
}
