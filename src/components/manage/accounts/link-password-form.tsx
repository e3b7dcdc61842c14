import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import { Button } from '@/components/ui/button';
import { loginInputSchema, setPasswordInputSchema } from '@domain/accounts/input';

import { FormCard } from '../form/form-card';
import { useServerForm } from '../form/use-server-form';
import { AccountEmailField, CredentialForm, PasswordField } from './credential-form';

const newPasswordFormSchema = setPasswordInputSchema.pick({ password: true });
const existingPasswordFormSchema = loginInputSchema.pick({ password: true });

interface LinkPasswordFormProps {
  email: string;
  isNewPassword: boolean;
  submitLabel: string;
  /** Uses the link and signs in. */
  redeemLink: (password: string) => Promise<void>;
}

function openDashboard(): void {
  // Replacing the route also removes the token from the browser's history entry.
  router.replace('/manage');
}

export function LinkPasswordForm({
  email,
  isNewPassword,
  submitLabel,
  redeemLink,
}: LinkPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const schema = isNewPassword ? newPasswordFormSchema : existingPasswordFormSchema;
  const { form, submitForm, ...submitState } = useServerForm(schema, { password: '' });
  const handleSubmit = (): Promise<void> => submitForm(({ password }) => redeemLink(password).then(openDashboard));

  return (
    <FormCard>
      <CredentialForm submitLabel={submitLabel} onSubmit={handleSubmit} {...submitState}>
        <AccountEmailField email={email} />
        <PasswordField
          control={form.control}
          name="password"
          isNew={isNewPassword}
          label={t(isNewPassword ? 'manage.password.new' : 'manage.signIn.password')}
          onSubmitEditing={handleSubmit}
        />
      </CredentialForm>
      {/* After a lost response the link is already used, and the password already set. */}
      {hasErrorCode(submitState.submitError, 'link_expired') ? (
        <Button variant="secondary" label={t('manage.link.goToSignIn')} onPress={openDashboard} />
      ) : null}
    </FormCard>
  );
}
