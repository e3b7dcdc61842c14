import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Large numbers side by side, each above its label. */
export function CountRow({ counts }: { counts: { value: number; label: string }[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-3">
      {counts.map(({ value, label }) => (
        <View key={label} accessible className="shrink grow basis-[5.5rem]">
          <Text variant="title">{value.toLocaleString('en-GB')}</Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  );
}
