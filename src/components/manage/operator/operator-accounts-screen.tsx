import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createResetLink, deleteAccount, fetchAccountPage } from '@/api/manage/accounts';
import { requestConfirmation } from '@/stores/manage/dialog';
import { queryClient } from '@/stores/manage/query-client';
import { useProfile } from '@/stores/manage/session';
import { showToast } from '@/stores/toast';
import type { Account } from '@domain/accounts/schema';

import { AccountRow } from '../accounts/account-row';
import { ActionButton } from '../common/action-button';
import { LinkSheet, type OneTimeLink } from '../common/link-sheet';
import { PagedListScreen } from '../list/paged-list-screen';

export function OperatorAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const ownAccountId = useProfile()?.account.id;
  const [link, setLink] = useState<OneTimeLink>();

  async function issueResetLink({ id, email }: Account): Promise<void> {
    const { resetUrl } = await createResetLink(id);
    setLink({
      url: resetUrl,
      title: t('manage.link.resetTitle'),
      instructions: t('manage.link.resetInstructions', { email }),
      shareMessage: t('manage.link.resetMessage'),
    });
  }

  async function confirmAndDeleteAccount({ id, email }: Account): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manage.operator.accounts.deleteTitle'),
      message: t('manage.operator.accounts.deleteMessage', { email }),
      confirmLabel: t('manage.operator.accounts.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAccount(id);
    showToast(t('manage.operator.accounts.deleted'));
    await queryClient.invalidateQueries();
  }

  function renderActions(account: Account): ReactElement {
    const resetLabel = t('manage.operator.accounts.resetLink');
    const deleteLabel = t('manage.operator.accounts.delete');
    return (
      <>
        <ActionButton
          variant="ghost"
          label={resetLabel}
          accessibilityLabel={t('manage.list.actionFor', { action: resetLabel, name: account.email })}
          onPress={() => issueResetLink(account)}
          className="grow"
        />
        <ActionButton
          variant="dangerGhost"
          label={deleteLabel}
          accessibilityLabel={t('manage.list.actionFor', { action: deleteLabel, name: account.email })}
          onPress={() => confirmAndDeleteAccount(account)}
          className="grow"
        />
      </>
    );
  }

  return (
    <>
      <PagedListScreen
        title={t('manage.operator.accounts.title')}
        backHref="/manage"
        searchLabel={t('manage.operator.accounts.search')}
        emptyState={{
          icon: KeyRound,
          title: t('manage.operator.accounts.emptyTitle'),
          message: t('manage.operator.accounts.emptyMessage'),
        }}
        queryKey={['accounts']}
        fetchPage={fetchAccountPage}
        getKey={({ account }) => account.id}
        renderItem={(profile) => (
          <AccountRow
            profile={profile}
            actions={profile.account.id === ownAccountId ? null : renderActions(profile.account)}
          />
        )}
      />
      {link ? <LinkSheet link={link} onClose={() => setLink(undefined)} /> : null}
    </>
  );
}
