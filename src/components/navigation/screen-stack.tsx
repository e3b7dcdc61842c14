import { Stack } from 'expo-router';
import { type ReactElement } from 'react';

import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** A stack navigator whose screens render their own headers. */
export function ScreenStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return <Stack screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }} />;
}
