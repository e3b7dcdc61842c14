import type { MouseEvent, ReactElement } from 'react';

import type { BasePressableProps } from './base-pressable';

/** react-native-web's `Pressable` re-renders on every hover, focus and press, which CSS already styles. */
export function BasePressable({ onPress, className = '', ...props }: BasePressableProps): ReactElement {
  function handleClick(event: MouseEvent): void {
    // As on a phone, only the innermost control receives a press.
    event.stopPropagation();
    onPress?.();
  }

  // Safari focuses a clicked button only if it has a `tabIndex`.
  return (
    <button
      type="button"
      tabIndex={0}
      onClick={handleClick}
      className={`dom-box dom-pressable ${className}`}
      {...props}
    />
  );
}
