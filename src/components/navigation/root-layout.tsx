import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useInitialHistoryEntry } from '@/hooks/use-initial-history-entry';
import { startAutoSync } from '@/stores/content/auto-sync';
import { startNotificationRouting } from '@/stores/notifications/open-notification';

import { ToastHost } from '../ui/toast-host';
import { AppThemeProvider } from './app-theme-provider';
import { DeviceProviders } from './device-providers';
import { ResidentSidebar } from './resident-sidebar';
import { ScreenStack } from './screen-stack';

export function RootLayout(): ReactElement {
  const insets = useSafeAreaInsets();
  useInitialHistoryEntry();
  useEffect(() => startAutoSync(), []);
  useEffect(() => startNotificationRouting(), []);

  return (
    <DeviceProviders>
      <AppThemeProvider>
        <View className="flex-1 flex-row bg-page" style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
          <ResidentSidebar />
          <View className="flex-1">
            <ScreenStack />
            <ToastHost />
          </View>
        </View>
      </AppThemeProvider>
    </DeviceProviders>
  );
}
