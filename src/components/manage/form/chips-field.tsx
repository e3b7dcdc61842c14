import type { ReactElement } from 'react';

import { ChipGroup, type ChipGroupProps } from '@/components/ui/chip-group';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';

/** A `ChipGroup` with a visible label, hint and error. */
export function ChipsField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FormFieldProps & Omit<ChipGroupProps<Value>, 'layout'>): ReactElement {
  return (
    <FormField {...fieldProps}>
      <ChipGroup layout="wrap" label={fieldProps.label} options={options} value={value} onChange={onChange} />
    </FormField>
  );
}
