import { PLACE_CATEGORY_APPEARANCE } from '@/components/places/place-appearance';
import type { ChipOption } from '@/components/ui/chip';
import { i18n } from '@/lib/i18n';
import { PLACE_CATEGORIES, type PlaceCategory } from '@domain/places/schema';

export function buildPlaceCategoryOptions(): ChipOption<PlaceCategory>[] {
  return PLACE_CATEGORIES.map((category) => ({
    value: category,
    label: i18n.t(`labels.placeCategory.${category}`),
    icon: PLACE_CATEGORY_APPEARANCE[category].icon,
  }));
}
