import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/common/api-error';
import { deleteCommunity } from '@/api/manage/communities';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextField } from '@/components/ui/text-field';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';
import type { Community } from '@domain/communities/schema';

import { useAsyncAction } from '../common/use-async-action';

/** Asks for the slug to be typed, because several communities can share a name and deletion is permanent. */
export function DeleteCommunityDialog({
  community,
  onClose,
}: {
  community: Community;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { id, name, slug } = community;
  const [typedSlug, setTypedSlug] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isMatch = typedSlug.trim().toLowerCase() === slug;

  const { isLoading, onPress } = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (!isMatch) return;
    await deleteCommunity(id).catch((error: unknown) => {
      if (!hasErrorCode(error, COMMUNITY_NOT_FOUND)) throw error;
    });
    onClose();
    showToast(t('manage.deletion.done'));
    await refreshAfterWrite(id);
  });

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('manage.operator.communities.deleteTitle')}
      message={t('manage.operator.communities.deleteMessage', { name })}
      confirmLabel={t('manage.operator.communities.deleteConfirm')}
      isLoading={isLoading}
      onConfirm={onPress}
      onCancel={onClose}
    >
      <TextField
        label={t('manage.operator.communities.deleteField', { slug })}
        value={typedSlug}
        error={isSubmitted && !isMatch ? t('manage.operator.communities.deleteMismatch') : undefined}
        onChangeText={setTypedSlug}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
