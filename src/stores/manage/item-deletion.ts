import { hasErrorCode } from '@/api/common/api-error';
import { deleteItem, type QueryParams } from '@/api/manage/content';
import { i18n } from '@/lib/i18n';
import type { ContentItem } from '@domain/common/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

import { showToast } from '../toast';
import { requestConfirmation } from './dialog';
import { refreshAfterWrite } from './query-client';

/** Deletes `item`, asking only if the server requires a confirmation. Resolves with false if the user declines. */
export async function deleteConfirmedItem(
  kind: ContentKind,
  item: ContentItem,
  params?: QueryParams
): Promise<boolean> {
  try {
    await deleteItem(item.communityId, kind, item.id, params);
  } catch (error) {
    if (hasErrorCode(error, 'place_has_events')) {
      const isConfirmed = await requestConfirmation({
        title: i18n.t('manage.deletion.linkedTitle'),
        message: error.message,
        confirmLabel: i18n.t('manage.deletion.linkedConfirm'),
        isDestructive: true,
      });
      return isConfirmed && deleteConfirmedItem(kind, item, { ...params, confirm: 'true' });
    }
    // A retry after a lost response finds the item already deleted.
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  showToast(i18n.t('manage.deletion.done'));
  void refreshAfterWrite(item.communityId);
  return true;
}

/** Resolves with true once `item` is deleted, and false if the user declines. */
export async function confirmAndDeleteItem(kind: ContentKind, item: ContentItem, name: string): Promise<boolean> {
  const isConfirmed = await requestConfirmation({
    title: i18n.t(`manage.kinds.${kind}.deleteTitle`),
    message: i18n.t('manage.deletion.message', { name }),
    confirmLabel: i18n.t('manage.deletion.action'),
    isDestructive: true,
  });
  return isConfirmed && deleteConfirmedItem(kind, item);
}
