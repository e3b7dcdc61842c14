import type { ReactElement } from 'react';

import { BasePressable, type BasePressableProps } from './base-pressable';

interface CheckableProps extends BasePressableProps {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

/** The pressable beneath every checkbox, radio button and switch. */
export function Checkable({ isChecked, onPress, ...props }: CheckableProps): ReactElement {
  return <BasePressable aria-checked={isChecked} onPress={() => onPress()} {...props} />;
}
