import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteOutline } from '@/api/manage/outline';
import { requestConfirmation } from '@/stores/manage/dialog';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';

import { ActionButton } from '../common/action-button';
import { PendingQuery } from '../common/pending-query';
import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';
import { OutlineMap } from './outline-map';
import { useOutlineQuery } from './use-outline-query';

export function CurrentOutlineCard(): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const query = useOutlineQuery(community.id);
  if (query.data === undefined) return <PendingQuery query={query} rowCount={1} />;

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manageOutline.remove.title'),
      message: t('manageOutline.remove.message'),
      confirmLabel: t('manageOutline.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteOutline(community.id);
    showToast(t('manageOutline.remove.done'));
    await refreshAfterWrite(community.id);
  }

  return (
    <FormCard
      title={t('manageOutline.current.title')}
      description={t(query.data ? 'manageOutline.current.withStreets' : 'manageOutline.current.withoutStreets')}
    >
      {query.data ? (
        <>
          <OutlineMap outline={query.data} />
          <ActionButton
            variant="dangerGhost"
            icon={Trash}
            label={t('manageOutline.remove.action')}
            onPress={confirmAndRemove}
            className="self-start"
          />
        </>
      ) : null}
    </FormCard>
  );
}
