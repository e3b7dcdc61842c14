import type { ReactNode } from 'react';

export interface FilterPanelProps {
  isSelected: boolean;
  /** Styles the element that holds the results in a browser. */
  className?: string;
  children: ReactNode;
}

/** One filter's results. Render a panel for every filter, so that a browser can prepare the unselected ones. */
export function FilterPanel({ isSelected, children }: FilterPanelProps): ReactNode {
  return isSelected ? children : null;
}
