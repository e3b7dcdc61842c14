import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '@/api/manage/accounts';
import { Text } from '@/components/ui/text';
import { loginInputSchema } from '@domain/accounts/input';

import { ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { useServerForm } from '../form/use-server-form';
import { AuthScreen } from './auth-screen';
import { CredentialForm, EMAIL_INPUT_PROPS, PasswordField } from './credential-form';

/** `expiredEmail` is the account whose session ended while it was in use. */
export function SignInScreen({ expiredEmail }: { expiredEmail?: string }): ReactElement {
  const { t } = useTranslation();
  const { form, submitForm, ...submitState } = useServerForm(loginInputSchema, {
    email: expiredEmail ?? '',
    password: '',
  });
  const handleSubmit = (): Promise<void> => submitForm(signIn);

  return (
    <AuthScreen
      title={t('manage.signIn.title')}
      subtitle={t(expiredEmail ? 'manage.signIn.expired' : 'manage.signIn.subtitle')}
    >
      <FormCard>
        <CredentialForm submitLabel={t('manage.signIn.action')} onSubmit={handleSubmit} {...submitState}>
          <ControlledTextField
            control={form.control}
            name="email"
            label={t('manage.signIn.email')}
            {...EMAIL_INPUT_PROPS}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => (form.getValues('password') ? handleSubmit() : form.setFocus('password'))}
          />
          <PasswordField
            control={form.control}
            name="password"
            label={t('manage.signIn.password')}
            onSubmitEditing={handleSubmit}
          />
        </CredentialForm>
      </FormCard>
      <Text variant="secondary" className="text-center">
        {t('manage.signIn.help')}
      </Text>
    </AuthScreen>
  );
}
