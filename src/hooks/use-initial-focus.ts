import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone's screen reader moves to a new screen by itself. */
export function useInitialFocus(_containerRef: RefObject<View | null>, _isActive: boolean): void {}
