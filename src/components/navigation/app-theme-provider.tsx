import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { colorScheme } from 'nativewind';
import { type ReactElement, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-palette';
import { useSystemColorScheme } from '@/hooks/use-system-color-scheme';
import { useThemeStore } from '@/stores/theme';
import { palettes } from '@domain/common/palette';

import { CompactLayoutProvider } from '../ui/compact-layout';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = useThemeStore((state) => state.preference);
  const systemScheme = useSystemColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  // NativeWind's class strategy follows the system on a phone but not in a browser.
  const nativeWindScheme = Platform.OS === 'web' ? scheme : preference;
  useLayoutEffect(() => colorScheme.set(nativeWindScheme), [nativeWindScheme]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: palettes[scheme].page },
    }),
    [scheme]
  );

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>
        <CompactLayoutProvider>{children}</CompactLayoutProvider>
      </ThemeProvider>
    </ColorSchemeContext>
  );
}
