import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signIn } from '@/api/manage/accounts';
import { acceptInvitation, fetchInvitationPreview, registerInvitee } from '@/api/manage/members';
import { CommunityBadge } from '@/components/common/community-badge';
import type { InvitationPreview } from '@domain/members/schema';

import { AuthScreen } from './auth-screen';
import { LinkLoader } from './link-loader';
import { LinkPasswordForm } from './link-password-form';

function Invitation({ preview, token }: { preview: InvitationPreview; token: string }): ReactElement {
  const { t } = useTranslation();
  const { community, email, role, hasAccount } = preview;

  async function redeemLink(password: string): Promise<void> {
    if (!hasAccount) return registerInvitee({ token, password });
    await signIn({ email, password });
    await acceptInvitation(token);
  }

  return (
    <AuthScreen
      title={t('manage.invitation.heading', { name: community.name })}
      subtitle={t(`manage.invitation.roles.${role}`)}
      emblem={<CommunityBadge community={community} size="large" />}
    >
      <LinkPasswordForm
        email={email}
        isNewPassword={!hasAccount}
        submitLabel={t(hasAccount ? 'manage.invitation.signInAndAccept' : 'manage.invitation.register')}
        redeemLink={redeemLink}
      />
    </AuthScreen>
  );
}

export function InvitationScreen(): ReactElement {
  return (
    <LinkLoader kind="invitation" fetchPreview={fetchInvitationPreview}>
      {(preview, token) => <Invitation preview={preview} token={token} />}
    </LinkLoader>
  );
}
