import type { JSXElementConstructor } from 'react';
import { Text, type TextProps } from 'react-native';

export interface BaseTextProps extends Pick<
  TextProps,
  'allowFontScaling' | 'children' | 'className' | 'maxFontSizeMultiplier' | 'numberOfLines' | 'selectable'
> {
  role?: 'heading';
  'aria-level'?: 1 | 2 | 3;
  style?: { color?: string; fontSize?: number; lineHeight?: number };
}

/** The unstyled element beneath `Text`. */
export const BaseText: JSXElementConstructor<BaseTextProps> = Text;
