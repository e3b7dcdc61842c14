import type { JSXElementConstructor, ReactNode } from 'react';
import { View } from 'react-native';

/** Styles that a phone and a browser interpret alike. */
export type BoxStyle = Partial<
  Record<'left' | 'top' | 'width' | 'height' | 'paddingBottom', number> & { transform: string }
>;

export interface BoxProps {
  role?: 'radiogroup';
  'aria-hidden'?: boolean;
  'aria-label'?: string;
  className?: string;
  style?: BoxStyle;
  children?: ReactNode;
}

/** A `View` that only lays out its children. Give it `relative` if it contains or covers an `absolute` element. */
export const Box: JSXElementConstructor<BoxProps> = View;
