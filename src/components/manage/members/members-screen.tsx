import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { fetchMembers, inviteMember } from '@/api/manage/members';
import { Screen } from '@/components/common/screen';
import { Section } from '@/components/common/section';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/stores/connectivity';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { type InvitationInput, invitationInputSchema } from '@domain/members/input';
import { MEMBER_ROLES } from '@domain/members/schema';

import { EMAIL_INPUT_PROPS } from '../accounts/credential-form';
import { ConnectionNotice } from '../common/connection-notice';
import { describeError } from '../common/describe-error';
import { describeInvitationLink, LinkSheet, type OneTimeLink } from '../common/link-sheet';
import { PendingQuery } from '../common/pending-query';
import { useScreenQuery } from '../common/use-screen-query';
import { ControlledChipsField, ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';
import { useDiscardGuard } from '../form/use-discard-guard';
import { useServerForm } from '../form/use-server-form';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { MemberRow } from './member-row';

function InvitationCard({ onInvite }: { onInvite: (input: InvitationInput) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const defaultRole = useManagedCommunity().role === 'admin' ? 'editor' : 'admin';
  const { form, submitForm, isSubmitting, submitError } = useServerForm(invitationInputSchema, {
    invitedEmail: '',
    role: defaultRole,
  });
  const role = useWatch({ control: form.control, name: 'role' }) ?? defaultRole;
  const invitedEmail = useWatch({ control: form.control, name: 'invitedEmail' });
  useDiscardGuard(invitedEmail.trim() ? 'unsaved' : undefined);
  const handleSubmit = (): Promise<void> => submitForm((input) => onInvite(input).then(() => form.reset()));

  return (
    <FormCard title={t('manage.members.inviteTitle')} description={t('manage.members.inviteHint')}>
      <ControlledTextField
        control={form.control}
        name="invitedEmail"
        label={t('manage.members.email')}
        {...EMAIL_INPUT_PROPS}
        autoComplete="off"
        onSubmitEditing={handleSubmit}
      />
      <ControlledChipsField
        control={form.control}
        name="role"
        label={t('manage.members.role')}
        hint={t(`manage.members.roleHints.${role}`)}
        options={MEMBER_ROLES.map((value) => ({ value, label: t(`manage.roles.${value}`) }))}
      />
      {submitError ? <Notice isAlert tone="urgent" message={describeError(submitError)} /> : null}
      <Button
        icon={UserPlus}
        label={t('manage.members.invite')}
        isDisabled={!isOnline}
        isLoading={isSubmitting}
        onPress={handleSubmit}
      />
    </FormCard>
  );
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const query = useScreenQuery(['members', community.id], () => fetchMembers(community.id));
  const [link, setLink] = useState<OneTimeLink>();

  async function createInvitation({ invitedEmail, role }: InvitationInput): Promise<void> {
    const { invitationUrl } = await inviteMember(community.id, { invitedEmail, role });
    setLink(describeInvitationLink(invitationUrl, invitedEmail, community.name));
    void refreshAfterWrite(community.id);
  }

  function renderGroup(status: 'active' | 'invited'): ReactElement | null {
    const members = query.data?.filter((member) => member.status === status) ?? [];
    if (members.length === 0) return null;
    return (
      <Section title={t(`manage.members.groups.${status}`)}>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} onRenewInvitation={() => createInvitation(member)} />
        ))}
      </Section>
    );
  }

  return (
    <Screen title={t('manage.sections.members')} backHref={buildManagePath(community.id)} onRefresh={query.refetch}>
      <ConnectionNotice query={query} />
      <InvitationCard onInvite={createInvitation} />
      {query.data ? null : <PendingQuery query={query} rowCount={2} />}
      {renderGroup('invited')}
      {renderGroup('active')}
      {link ? <LinkSheet link={link} onClose={() => setLink(undefined)} /> : null}
    </Screen>
  );
}
