import { type RefObject, useEffect, useRef } from 'react';
import type { View } from 'react-native';

/**
 * Moves keyboard focus into the container whenever `isActive` becomes true: to the control that last had focus there,
 * or else to the first heading, which a screen reader then announces. Unmounting returns focus to the opener.
 */
export function useInitialFocus(containerRef: RefObject<View | null>, isActive: boolean): void {
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const container: unknown = containerRef.current;
    if (!isActive || !(container instanceof HTMLElement)) return;

    const opener = document.activeElement;
    const needsFocus = (): boolean =>
      !container.contains(document.activeElement) && !document.activeElement?.closest('[aria-modal=true]');
    if (needsFocus()) lastFocusedRef.current?.focus({ preventScroll: true });
    if (needsFocus()) {
      const heading = container.querySelector<HTMLElement>('[role=heading]');
      heading?.setAttribute('tabindex', '-1');
      heading?.focus({ preventScroll: true });
    }

    const recordFocus = ({ target }: FocusEvent): void => {
      if (target instanceof HTMLElement) lastFocusedRef.current = target;
    };
    container.addEventListener('focusin', recordFocus);
    return () => {
      container.removeEventListener('focusin', recordFocus);
      const isFocusLost = !container.isConnected && document.activeElement === document.body;
      if (isFocusLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [containerRef, isActive]);
}
