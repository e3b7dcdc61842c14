import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { ConnectionError } from '@/api/common/api-error';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { ACCOUNT_LIMITS } from '@domain/accounts/input';

import { describeError } from '../common/describe-error';
import { type ControlledProps, ControlledTextField } from '../form/fields';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

interface CredentialFormProps {
  submitLabel: string;
  onSubmit: () => void;
  isSubmitting: boolean;
  submitError: unknown;
  isDisabled?: boolean;
  children: ReactNode;
}

/** Fields with their failure notice and submit button. On the web it is a `<form>`, which password managers need. */
export function CredentialForm({
  submitLabel,
  onSubmit,
  isSubmitting,
  submitError,
  isDisabled,
  children,
}: CredentialFormProps): ReactElement {
  const { t } = useTranslation();
  const label = submitError instanceof ConnectionError ? t('common.retry') : submitLabel;
  return (
    <View role="form" className="gap-4">
      {children}
      {submitError ? <Notice isAlert tone="urgent" icon={CircleAlert} message={describeError(submitError)} /> : null}
      <Button label={label} isDisabled={isDisabled} isLoading={isSubmitting} onPress={onSubmit} />
    </View>
  );
}

/** Tells the user, and their password manager, which account a password belongs to. */
export function AccountEmailField({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  return <TextField readOnly label={t('manage.signIn.email')} value={email} autoComplete="username" />;
}

interface PasswordFieldProps<Values extends FieldValues> extends ControlledProps<Values> {
  label: string;
  isNew?: boolean;
  onSubmitEditing: () => void;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <ControlledTextField
      {...fieldProps}
      hint={isNew ? t('manage.password.hint', { length: ACCOUNT_LIMITS.passwordMin }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          color="meta"
          label={t(isVisible ? 'manage.password.hide' : 'manage.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
