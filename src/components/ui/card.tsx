import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps, View, type ViewProps } from 'react-native';

const cardStyle = tva({
  base: 'overflow-hidden rounded-lg border border-divider bg-card p-4',
  variants: { isPressable: { true: 'active:opacity-70 web:hover:border-outline' } },
});

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cardStyle({ class: className })} {...props} />;
}

/** Its text is its accessible name. It must not contain another control. */
export function PressableCard({ className, ...props }: PressableProps): ReactElement {
  return <Pressable role="button" className={cardStyle({ isPressable: true, class: className })} {...props} />;
}
