import { tva, type VariantProps } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useIsCompactLayout } from './compact-layout';

const textStyle = tva({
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
});

export type TextProps = NativeTextProps & VariantProps<typeof textStyle>;

// Merging classes is a large part of rendering a Text, and the app has few distinct combinations.
const mergedClassCache = new Map<string, string>();

function getMergedClasses(variant: TextProps['variant'], className = ''): string {
  const key = `${variant} ${className}`;
  const classes = mergedClassCache.get(key) ?? textStyle({ variant, class: className });
  mergedClassCache.set(key, classes);
  return classes;
}

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return <NativeText className={getMergedClasses(variant, className)} {...props} />;
}

/** Level 1 is the screen's title, which `ScreenHeader` renders. */
export function Heading({ level = 2, variant = 'heading', ...props }: TextProps & { level?: 1 | 2 | 3 }): ReactElement {
  const isOversized = useIsCompactLayout() && variant === 'title';
  return <Text role="heading" aria-level={level} variant={isOversized ? 'heading' : variant} {...props} />;
}
