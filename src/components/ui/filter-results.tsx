import type { ReactNode } from 'react';

export interface FilterResultsProps {
  isFiltered: boolean;
  /** Styles the element that holds the unfiltered results in a browser. */
  className?: string;
  children: ReactNode;
}

/** Holds the items that match a filter. Only a browser needs to keep the unfiltered ones mounted. */
export function FilterResults({ children }: FilterResultsProps): ReactNode {
  return children;
}
