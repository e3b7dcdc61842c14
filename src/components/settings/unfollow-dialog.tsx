import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateFromRoot } from '@/lib/navigation';
import { unfollowCommunity } from '@/stores/follows/actions';
import { getFollow, getFollows } from '@/stores/follows/store';
import { showToast } from '@/stores/toast';
import type { Community } from '@domain/communities/schema';

import { ConfirmDialog } from '../ui/confirm-dialog';

interface UnfollowDialogProps {
  community: Community;
  onCancel: () => void;
  onUnfollowed: () => void;
}

export function UnfollowDialog({ community, onCancel, onUnfollowed }: UnfollowDialogProps): ReactElement {
  const { t } = useTranslation();
  const isDeleted = getFollow(community.id)?.isDeleted;

  function handleConfirm(): void {
    unfollowCommunity(community.id);
    onUnfollowed();
    showToast(t('settings.unfollow.done', { community: community.name }));
    if (getFollows().length === 0) navigateFromRoot('/');
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('settings.unfollow.title')}
      message={t(isDeleted ? 'settings.unfollow.deletedMessage' : 'settings.unfollow.message', {
        community: community.name,
      })}
      confirmLabel={t('settings.unfollow.action')}
      cancelLabel={t('settings.unfollow.cancel')}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
