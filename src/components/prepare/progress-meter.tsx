import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCheckedKeys } from '@/stores/checklists';
import { calculateChecklistProgress } from '@domain/guidance/checklist';
import type { GuidanceTopic } from '@domain/guidance/schema';

import { Text } from '../ui/text';

export function ProgressMeter({ topic }: { topic: GuidanceTopic }): ReactElement | null {
  const { t } = useTranslation();
  const { checkedCount, stepCount } = calculateChecklistProgress(topic.steps, useCheckedKeys(topic));
  if (stepCount === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View aria-hidden className="h-1.5 w-20 overflow-hidden rounded-full bg-divider">
        <View className="h-full rounded-full bg-good-ink" style={{ width: `${(100 * checkedCount) / stepCount}%` }} />
      </View>
      <Text variant="secondary" className="shrink">
        {checkedCount === stepCount ? t('prepare.complete') : t('prepare.progress', { checkedCount, stepCount })}
      </Text>
    </View>
  );
}
