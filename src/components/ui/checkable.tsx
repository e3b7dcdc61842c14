import type { KeyboardEvent, ReactElement } from 'react';
import { Platform, Pressable, type PressableProps } from 'react-native';

interface CheckableProps extends Omit<PressableProps, 'onPress'> {
  role: 'checkbox' | 'radio' | 'switch';
  isChecked: boolean;
  onPress: () => void;
}

/** The pressable beneath every checkbox, radio button and switch. */
export function Checkable({ isChecked, onPress, ...props }: CheckableProps): ReactElement {
  // react-native-web activates only buttons with the space key.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.repeat || props.disabled) return;
    event.preventDefault();
    onPress();
  }

  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: handleKeyDown } : {};
  return <Pressable aria-checked={isChecked} onPress={() => onPress()} {...keyboardProps} {...props} />;
}
