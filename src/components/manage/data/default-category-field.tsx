import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';
import { CONTACT_LIMITS } from '@domain/contacts/input';
import type { ImportKind } from '@domain/import/schema';

import { ChipsField } from '../form/chips-field';
import { buildPlaceCategoryOptions } from '../places/category-options';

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

  return <ChipsField label={label} options={buildPlaceCategoryOptions()} value={value} onChange={onChange} />;
}
