import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { cacheClasses } from '@/lib/theme/cache-classes';

import { FormField, type FormFieldProps } from './form-field';

export const inputStyle = cacheClasses(
  tva({
    base: 'min-h-12 w-full rounded-lg border border-outline bg-card px-3 py-2.5 font-regular text-[1rem] text-title focus:border-info-ink',
    variants: {
      isInvalid: { true: 'border-urgent-ink' },
      isMultiline: { true: 'min-h-28' },
      isReadOnly: { true: 'border-divider bg-page' },
      hasTrailing: { true: 'pr-12' },
    },
  })
);

export interface TextFieldProps extends Omit<FormFieldProps, 'counter'>, Omit<TextInputProps, 'maxLength'> {
  /** Shows a count. Longer text is flagged and never truncated, so a paste loses nothing. */
  characterLimit?: number;
  /** An `IconButton` inside the field's right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  characterLimit,
  trailing,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const counter = characterLimit ? { length: inputProps.value?.length ?? 0, limit: characterLimit } : undefined;
  return (
    <FormField label={label} hint={hint} error={error} isOptional={isOptional} counter={counter}>
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.meta}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputStyle({
            isInvalid: Boolean(error),
            isMultiline: inputProps.multiline,
            isReadOnly: inputProps.readOnly,
            hasTrailing: Boolean(trailing),
            class: className,
          })}
          {...inputProps}
        />
        {trailing ? <View className="absolute right-0">{trailing}</View> : null}
      </View>
    </FormField>
  );
}
