import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { changePassword } from '@/api/manage/accounts';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/stores/connectivity';
import { signOut, useProfile } from '@/stores/manage/session';
import { showToast } from '@/stores/toast';
import { changePasswordInputSchema } from '@domain/accounts/input';

import { ConnectionNotice } from '../common/connection-notice';
import { useAsyncAction } from '../common/use-async-action';
import { FormCard } from '../form/form-card';
import { useServerForm } from '../form/use-server-form';
import { AccountRow } from './account-row';
import { AccountEmailField, CredentialForm, PasswordField } from './credential-form';

async function signOutAndExit(): Promise<void> {
  await signOut();
  router.dismissTo('/manage');
}

function ChangePasswordCard({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, submitForm, ...submitState } = useServerForm(changePasswordInputSchema, {
    currentPassword: '',
    newPassword: '',
  });

  async function handleSubmit(): Promise<void> {
    // The Enter key submits even while the button is disabled.
    if (!isOnline) return;
    await submitForm(async (input) => {
      await changePassword(input);
      form.reset();
      showToast(t('manage.account.passwordChanged'));
    });
  }

  return (
    <FormCard title={t('manage.account.changePassword')} description={t('manage.account.changePasswordHint')}>
      <ConnectionNotice />
      <CredentialForm
        submitLabel={t('manage.account.changePassword')}
        isDisabled={!isOnline}
        onSubmit={handleSubmit}
        {...submitState}
      >
        <AccountEmailField email={email} />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('manage.password.current')}
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          isNew
          control={form.control}
          name="newPassword"
          label={t('manage.password.new')}
          onSubmitEditing={handleSubmit}
        />
      </CredentialForm>
    </FormCard>
  );
}

export function AccountScreen(): ReactElement | null {
  const { t } = useTranslation();
  const profile = useProfile();
  const signOutProps = useAsyncAction(signOutAndExit);
  if (!profile) return null;
  return (
    <Screen title={t('manage.account.title')} backHref="/manage">
      <View className="gap-4">
        <AccountRow
          profile={profile}
          actions={
            <Button
              variant="ghost"
              icon={LogOut}
              label={t('manage.account.signOut')}
              {...signOutProps}
              className="grow"
            />
          }
        />
        <ChangePasswordCard email={profile.account.email} />
      </View>
    </Screen>
  );
}
