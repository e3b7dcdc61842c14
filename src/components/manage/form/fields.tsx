import type { ReactElement } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { View } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import type { RowContentProps } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';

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
      <FormField {...labelProps} error={fieldState.error?.message}>
        <ChipGroup<Value> layout="wrap" label={labelProps.label} options={options} value={value} onChange={onChange} />
      </FormField>
    </FocusTarget>
  );
}

/** Runs to the edges of its `FormCard`. */
export function ControlledSwitchField<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: ControlledProps<Values> & RowContentProps): ReactElement {
  const { field } = useController({ control, name });
  return (
    <View className="-mx-4 -my-2">
      <SwitchRow {...rowProps} value={Boolean(field.value)} onChange={field.onChange} />
    </View>
  );
}
