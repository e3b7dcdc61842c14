import { memo, type ReactElement, type ReactNode } from 'react';

import type { FilterResultsProps } from './filter-results';

/** Skips every render while `isFiltered`, and so keeps its last unfiltered children. */
const UnfilteredResults = memo(
  function UnfilteredResults({ isFiltered, children }: FilterResultsProps): ReactNode {
    return isFiltered ? null : children;
  },
  (_previousProps, { isFiltered }) => isFiltered
);

/** The unfiltered results are the slowest to create and lay out, so a filter only hides them. */
export function FilterResults({ isFiltered, className = '', children }: FilterResultsProps): ReactElement {
  return (
    <>
      <div className={`${className} ${isFiltered ? 'dom-retained' : ''}`}>
        <UnfilteredResults isFiltered={isFiltered}>{children}</UnfilteredResults>
      </div>
      {isFiltered ? children : null}
    </>
  );
}
