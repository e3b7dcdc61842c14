import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';

/** The top safe area above a slate hero. On a wide screen the hero spans only part of it, so it follows the theme. */
export function HeroStatusBar(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWideScreen = useIsWideScreen();
  return (
    <View className={isWideScreen ? 'bg-card' : 'bg-hero'} style={{ height: insets.top }}>
      {isFocused && !isWideScreen ? <StatusBar style="light" /> : null}
    </View>
  );
}
