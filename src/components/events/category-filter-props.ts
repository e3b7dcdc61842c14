import type { EventCategory } from '@domain/events/schema';

import type { ChipOption } from '../ui/chip';

export type CategoryChoice = EventCategory | 'all';

export interface CategoryFilterProps {
  label: string;
  options: ChipOption<CategoryChoice>[];
  value: CategoryChoice;
  onChange: (value: CategoryChoice) => void;
}
