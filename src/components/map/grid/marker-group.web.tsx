import { memo, type ReactElement, type ReactNode } from 'react';

import type { MarkerGroupProps } from './marker-group';

/** Skips every render while `isFiltered`, and so keeps its last unfiltered children. */
const UnfilteredMarkers = memo(
  function UnfilteredMarkers({ isFiltered, children }: MarkerGroupProps): ReactNode {
    return isFiltered ? null : children;
  },
  (_previousProps, { isFiltered }) => isFiltered
);

/** The unfiltered markers are the slowest to create and lay out, so a filter only hides them. */
export function MarkerGroup({ isFiltered, children }: MarkerGroupProps): ReactElement {
  return (
    <>
      <div className={`absolute ${isFiltered ? 'dom-retained' : ''}`}>
        <UnfilteredMarkers isFiltered={isFiltered}>{children}</UnfilteredMarkers>
      </div>
      {isFiltered ? children : null}
    </>
  );
}
