import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../ui/card';

export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <View className="h-12 w-12 rounded-xl bg-neutral-tint" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/5 rounded-sm bg-neutral-tint" />
            <View className="h-3 w-4/5 rounded-sm bg-neutral-tint" />
          </View>
        </Card>
      ))}
    </View>
  );
}
