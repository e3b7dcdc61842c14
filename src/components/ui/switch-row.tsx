import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkable } from './checkable';
import { Icon } from './icon';
import { PRESSABLE_ROW_CLASSES, RowContent, type RowContentProps } from './list-row';

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a far larger target than the platform's control. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Checkable role="switch" isChecked={value} onPress={() => onChange(!value)} className={PRESSABLE_ROW_CLASSES}>
      <RowContent {...contentProps} />
      <View className={`h-8 w-14 rounded-full p-1 ${value ? 'items-end bg-good-ink' : 'items-start bg-outline'}`}>
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {value ? <Icon as={Check} color="good-ink" size={16} strokeWidth={3} /> : null}
        </View>
      </View>
    </Checkable>
  );
}
