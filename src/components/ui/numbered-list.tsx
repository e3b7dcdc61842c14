import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <View role="list" className="gap-3">
      {items.map((item, index) => (
        <View key={item} role="listitem" className="flex-row items-start gap-3">
          <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-neutral-tint px-1.5">
            <Text variant="caption" className="text-neutral-ink">
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{item}</Text>
        </View>
      ))}
    </View>
  );
}
