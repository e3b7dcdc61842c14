import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PLACE_CATEGORY_APPEARANCE } from '@/components/places/place-appearance';
import { ChipGroup } from '@/components/ui/chip-group';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { CONTACT_LIMITS } from '@domain/contacts/input';
import type { ImportKind } from '@domain/import/schema';
import { PLACE_CATEGORIES } from '@domain/places/schema';

interface DefaultCategoryFieldProps {
  kind: ImportKind;
  value: string;
  onChange: (category: string) => void;
}

export function DefaultCategoryField({ kind, value, onChange }: DefaultCategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('manageData.columns.category');
  if (kind === 'contacts') {
    return (
      <TextField
        label={label}
        value={value}
        onChangeText={onChange}
        characterLimit={CONTACT_LIMITS.category}
        autoComplete="off"
      />
    );
  }

  const options = PLACE_CATEGORIES.map((category) => ({
    value: category,
    label: t(`labels.placeCategory.${category}`),
    icon: PLACE_CATEGORY_APPEARANCE[category].icon,
  }));
  return (
    <FormField label={label}>
      <ChipGroup layout="wrap" label={label} options={options} value={value} onChange={onChange} />
    </FormField>
  );
}
