import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Place, PLACE_CATEGORIES } from '@domain/places/schema';

import { PLACE_CATEGORY_APPEARANCE } from '../places/place-appearance';
import type { ChipOption } from '../ui/chip';
import { ChipGroup } from '../ui/chip-group';
import { matchesFilter, type PlaceFilter } from './place-filter';

interface CategoryChipsProps {
  places: Place[];
  value: PlaceFilter;
  onChange: (filter: PlaceFilter) => void;
}

export function CategoryChips({ places, value, onChange }: CategoryChipsProps): ReactElement {
  const { t } = useTranslation();
  const options = useMemo(
    (): ChipOption<PlaceFilter>[] => [
      { value: 'all', label: t('map.filter.all'), count: places.length },
      ...PLACE_CATEGORIES.map((category) => ({
        value: category,
        label: t(`map.filter.${category}`),
        icon: PLACE_CATEGORY_APPEARANCE[category].icon,
        count: places.filter((place) => matchesFilter(place, category)).length,
      })),
    ],
    [places, t]
  );
  return <ChipGroup label={t('map.filter.label')} options={options} value={value} onChange={onChange} />;
}
