import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  counter?: { length: number; limit: number };
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View role="alert" aria-live="polite" className="flex-row items-center gap-1.5">
      <Icon as={CircleAlert} color="urgent-ink" size={16} />
      <Text variant="caption" className="flex-1 text-urgent-ink">
        {message}
      </Text>
    </View>
  );
}

/** The label and hint above a control, and its error and character count beneath. */
export function FormField({
  label,
  hint,
  error,
  isOptional,
  counter,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <View>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="label" className="shrink">
            {label}
          </Text>
          {isOptional ? <Text variant="secondary">{t('common.optional')}</Text> : null}
        </View>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {counter ? (
        <Text
          variant="secondary"
          className={`text-right ${counter.length > counter.limit ? 'font-strong text-urgent-ink' : ''}`}
        >
          {t('common.characterCount', counter)}
        </Text>
      ) : null}
    </View>
  );
}
