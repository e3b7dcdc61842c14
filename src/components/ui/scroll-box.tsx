import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

export interface ScrollBoxProps {
  /** A horizontal box has no scroll bar. A vertical one fills its parent. */
  isHorizontal?: boolean;
  contentClassName: string;
  children: ReactNode;
}

/** A `Box` that scrolls only when its content overflows. */
export function ScrollBox({ isHorizontal, contentClassName, children }: ScrollBoxProps): ReactElement {
  return (
    <ScrollView
      className={isHorizontal ? undefined : 'flex-1'}
      horizontal={isHorizontal}
      alwaysBounceVertical={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={contentClassName}
    >
      {children}
    </ScrollView>
  );
}
