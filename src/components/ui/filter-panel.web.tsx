import { useIsFocused } from 'expo-router';
import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';

import type { FilterPanelProps } from './filter-panel';

/**
 * An unselected panel is hidden, and is rendered and laid out in the background, so selecting it only paints it.
 * React's `Activity` hides with `display: none`, which has no layout.
 */
export function FilterPanel({ isSelected, className = '', children }: FilterPanelProps): ReactElement {
  const panelRef = useRef<HTMLDivElement>(null);
  const deferredChildren = useDeferredValue(children, null);
  // A screen loses its layout while another is stacked over it.
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (!isScreenFocused) return;
    // A browser lays out hidden content only when it is measured. The timer gives each panel a task of its own.
    const timer = setTimeout(() => panelRef.current?.firstElementChild?.getBoundingClientRect());
    return () => clearTimeout(timer);
  }, [deferredChildren, isScreenFocused]);

  return (
    <div
      ref={panelRef}
      aria-hidden={!isSelected}
      className={`dom-panel ${isSelected ? '' : 'dom-panel-hidden'} ${className}`}
    >
      {isSelected ? children : deferredChildren}
    </div>
  );
}
