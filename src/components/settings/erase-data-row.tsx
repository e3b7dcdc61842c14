import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateFromRoot } from '@/lib/navigation';
import { eraseDeviceData } from '@/stores/erase-device-data';
import { showToast } from '@/stores/toast';

import { ConfirmDialog } from '../ui/confirm-dialog';
import { ListRow } from '../ui/list-row';

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'confirming' | 'erasing'>('idle');

  async function handleConfirm(): Promise<void> {
    setStatus('erasing');
    try {
      await eraseDeviceData();
      showToast(t('settings.erase.done'));
      navigateFromRoot('/');
    } catch {
      showToast(t('settings.erase.failed'), 'urgent');
    }
    setStatus('idle');
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="urgent"
        label={t('settings.erase.action')}
        description={t('settings.erase.description')}
        onPress={() => setStatus('confirming')}
      />
      <ConfirmDialog
        isDestructive
        isOpen={status !== 'idle'}
        isLoading={status === 'erasing'}
        title={t('settings.erase.title')}
        message={t('settings.erase.message')}
        confirmLabel={t('settings.erase.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setStatus('idle')}
      />
    </>
  );
}
