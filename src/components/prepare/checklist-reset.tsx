import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { resetChecklist } from '@/stores/checklists';
import { showToast } from '@/stores/toast';
import { listStepKeys } from '@domain/guidance/checklist';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { Text } from '../ui/text';

export function ChecklistReset({ topic }: { topic: GuidanceTopic }): ReactElement | null {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (listStepKeys(topic.steps).length === 0) return null;

  function handleConfirm(): void {
    setIsConfirming(false);
    showToast(t('prepare.reset.done'));
    resetChecklist(topic);
  }

  return (
    <View className="items-center gap-2">
      <Button
        icon={RotateCcw}
        variant="secondary"
        label={t('prepare.reset.action')}

        onPress={() => setIsConfirming(true)}
      />
      <Text variant="secondary" className="text-center">
        {t('prepare.ticksArePrivate')}
      </Text>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('prepare.reset.title')}
        message={t('prepare.reset.message')}
        confirmLabel={t('prepare.reset.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
