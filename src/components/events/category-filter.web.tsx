import type { ReactElement } from 'react';

import { ChipGroup } from '../ui/chip-group';
import type { CategoryFilterProps } from './category-filter-props';

/** The phone's dropdown exposes no role, expanded state or selection to a browser, so the web uses radio chips. */
export function CategoryFilter(props: CategoryFilterProps): ReactElement {
  return <ChipGroup {...props} />;
}
