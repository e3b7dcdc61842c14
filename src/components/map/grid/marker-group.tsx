import type { ReactNode } from 'react';

export interface MarkerGroupProps {
  isFiltered: boolean;
  children: ReactNode;
}

/** Holds the markers that match the filter. Only a browser keeps the unfiltered ones mounted. */
export function MarkerGroup({ children }: MarkerGroupProps): ReactNode {
  return children;
}
