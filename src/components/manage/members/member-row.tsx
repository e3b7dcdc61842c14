import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { removeMember, setMemberRole } from '@/api/manage/members';
import { IconTile } from '@/components/ui/icon-tile';
import { Pill } from '@/components/ui/pill';
import { formatRelativeDateTime } from '@/lib/time-text';
import { useNow } from '@/stores/clock';
import { requestConfirmation } from '@/stores/manage/dialog';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { useProfile } from '@/stores/manage/session';
import { showToast } from '@/stores/toast';
import type { Member } from '@domain/members/schema';

import { ActionButton } from '../common/action-button';
import { ItemRow } from '../list/item-row';
import { useManagedCommunity } from '../shell/managed-community';

const MEMBER_ACTIONS = {
  promote: { isDestructive: false, applyAction: (member: Member) => setMemberRole(member, 'admin') },
  demote: { isDestructive: false, applyAction: (member: Member) => setMemberRole(member, 'editor') },
  remove: { isDestructive: true, applyAction: removeMember },
  revoke: { isDestructive: true, applyAction: removeMember },
};

type MemberAction = keyof typeof MEMBER_ACTIONS;

interface MemberRowProps {
  member: Member;
  onRenewInvitation: () => Promise<void>;
}

export function MemberRow({ member, onRenewInvitation }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const nowMs = useNow();
  const isSelf = useProfile()?.account.id === member.authSubject;
  const { invitedEmail: email, invitationExpiresAt, role } = member;

  async function confirmAndApply(action: MemberAction): Promise<void> {
    const { isDestructive, applyAction } = MEMBER_ACTIONS[action];
    const isConfirmed = await requestConfirmation({
      title: t(`manage.members.${action}.title`),
      message: t(`manage.members.${action}.message`, { email }),
      confirmLabel: t(`manage.members.${action}.label`),
      isDestructive,
    });
    if (!isConfirmed) return;
    await applyAction(member);
    showToast(t(`manage.members.${action}.done`));
    // An admin who leaves or becomes an editor can no longer open this screen.
    if (isSelf) router.dismissTo('/manage');
    await refreshAfterWrite(community.id);
  }

  function renderButton(action: MemberAction | 'renew'): ReactElement {
    const label = t(`manage.members.${action}.label`);
    return (
      <ActionButton
        key={action}
        variant={action !== 'renew' && MEMBER_ACTIONS[action].isDestructive ? 'dangerGhost' : 'ghost'}
        label={label}
        accessibilityLabel={t('manage.list.actionFor', { action: label, name: email })}
        onPress={action === 'renew' ? onRenewInvitation : () => confirmAndApply(action)}
        className="grow"
      />
    );
  }

  function describeInvitation(expiresAt: string): string {
    if (Date.parse(expiresAt) <= nowMs) return t('manage.members.invitationExpired');
    return t('manage.members.invitationExpires', {
      time: formatRelativeDateTime(expiresAt, nowMs, community.timeZone),
    });
  }

  const actions: (MemberAction | 'renew')[] = invitationExpiresAt
    ? ['renew', 'revoke']
    : [role === 'admin' ? 'demote' : 'promote', 'remove'];
  return (
    <ItemRow
      title={email}
      subtitle={invitationExpiresAt ? describeInvitation(invitationExpiresAt) : undefined}
      leading={invitationExpiresAt ? <IconTile icon={Mail} tone="warning" /> : <IconTile icon={User} />}
      actions={actions.map(renderButton)}
    >
      <Pill tone={role === 'admin' ? 'info' : 'neutral'} label={t(`manage.roles.${role}`)} />
      {isSelf ? <Pill label={t('manage.members.self')} /> : null}
    </ItemRow>
  );
}
