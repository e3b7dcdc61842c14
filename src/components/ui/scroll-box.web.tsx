import type { FocusEvent, ReactElement } from 'react';

import { Box } from './box';
import type { ScrollBoxProps } from './scroll-box';

const HORIZONTAL_CLASSES = 'flex-row overflow-x-auto overflow-y-hidden [scrollbar-width:none]';
const VERTICAL_CLASSES = 'flex-1 overflow-y-auto overflow-x-hidden';

/** A browser does not scroll sideways to a partly visible control. `scrollIntoView` would scroll the page too. */
function revealKeyboardFocus({ target, currentTarget }: FocusEvent): void {
  if (!target.matches(':focus-visible')) return;
  const control = target.getBoundingClientRect();
  const box = currentTarget.getBoundingClientRect();
  if (control.left < box.left) currentTarget.scrollBy({ left: control.left - box.left });
  else if (control.right > box.right) currentTarget.scrollBy({ left: control.right - box.right });
}

/** react-native-web's `ScrollView` handles every touch in JavaScript, and renders three components of its own. */
export function ScrollBox({ isHorizontal, contentClassName, children }: ScrollBoxProps): ReactElement {
  return (
    <div
      onFocus={isHorizontal ? revealKeyboardFocus : undefined}
      className={`dom-box relative ${isHorizontal ? HORIZONTAL_CLASSES : VERTICAL_CLASSES}`}
    >
      <Box className={`${isHorizontal ? 'flex-row' : ''} ${contentClassName}`}>{children}</Box>
    </div>
  );
}
