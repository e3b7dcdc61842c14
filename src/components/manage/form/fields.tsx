import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';

import type { ChipOption } from '@/components/ui/chip';
import { type FormFieldProps } from '@/components/ui/form-field';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

import { ChipsField } from './chips-field';
import { FocusTarget } from './focus-target';

export interface ControlledProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: Path<Values>;
}

export type FieldLabelProps = Pick<FormFieldProps, 'label' | 'hint' | 'isOptional'>;

export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: ControlledProps<Values> & Omit<TextFieldProps, 'value' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...fieldProps}
    />
  );
}

export function ControlledChipsField<Values extends FieldValues, Value extends string | number>({
  control,
  name,
  options,
  ...labelProps
}: ControlledProps<Values> & FieldLabelProps & { options: ChipOption<Value>[] }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FocusTarget ref={ref}>
      <ChipsField<Value>
        {...labelProps}
        error={fieldState.error?.message}
        options={options}
        value={value}
        onChange={onChange}
      />
    </FocusTarget>
  );
}
