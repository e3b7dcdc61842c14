import type { JSXElementConstructor, ReactNode } from 'react';
import { Pressable } from 'react-native';

import type { BoxStyle } from './box';

export interface BasePressableProps {
  role: 'button' | 'checkbox' | 'radio' | 'switch';
  'aria-busy'?: boolean;
  'aria-checked'?: boolean;
  'aria-hidden'?: boolean;
  'aria-label'?: string;
  tabIndex?: 0 | -1;
  disabled?: boolean;
  onPress?: () => void;
  className?: string;
  style?: BoxStyle;
  children?: ReactNode;
}

/** The unstyled element beneath buttons, cards, rows and chips. */
export const BasePressable: JSXElementConstructor<BasePressableProps> = Pressable;
