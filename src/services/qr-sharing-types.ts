import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface QrCard {
  /** The card as it is rendered on screen. */
  viewRef: RefObject<View | null>;
  code: string;
  title: string;
  caption: string;
  /** Without an extension. */
  fileName: string;
}
