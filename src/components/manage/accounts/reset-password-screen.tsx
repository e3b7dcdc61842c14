import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchResetPreview, resetPassword } from '@/api/manage/accounts';

import { AuthScreen } from './auth-screen';
import { LinkLoader } from './link-loader';
import { LinkPasswordForm } from './link-password-form';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <LinkLoader kind="reset" fetchPreview={fetchResetPreview}>
      {({ email }, token) => (
        <AuthScreen title={t('manage.reset.title')} subtitle={t('manage.reset.subtitle')}>
          <LinkPasswordForm
            isNewPassword
            email={email}
            submitLabel={t('manage.reset.action')}
            redeemLink={(password) => resetPassword({ token, password })}
          />
        </AuthScreen>
      )}
    </LinkLoader>
  );
}
