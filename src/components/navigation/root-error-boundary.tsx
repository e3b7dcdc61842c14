import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { reportError } from '@/services/crash-reporting';
import { callPhoneNumber } from '@/stores/device-actions';
import { EMERGENCY_NUMBER } from '@domain/contacts/national-numbers';

import { Button } from '../ui/button';
import { IconTile } from '../ui/icon-tile';
import { Notice } from '../ui/notice';
import { Heading, Text } from '../ui/text';
import { ToastHost } from '../ui/toast-host';
import { AppThemeProvider } from './app-theme-provider';

/** Replaces the root layout after a render error, so it supplies its own theme and toast host. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  useEffect(() => reportError(error), [error]);

  return (
    <AppThemeProvider>
      <View role="main" className="flex-1 bg-page" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScrollView contentContainerClassName="grow justify-center p-4">
          <View className="w-full max-w-96 gap-6 self-center">
            <View className="items-center">
              <IconTile icon={CircleAlert} tone="warning" size="large" />
            </View>
            <View className="gap-1">
              <Heading level={1} className="text-center">
                {t('bell.crash.title')}
              </Heading>
              <Text className="text-center">{t('bell.crash.message')}</Text>
            </View>
            <Button size="large" icon={RefreshCw} label={t('bell.crash.retry')} onPress={() => void retry()} />
            <Notice tone="urgent" icon={Siren} message={t('bell.crash.emergency')}>
              <Button
                variant="danger"
                icon={Phone}
                label={t('bell.crash.call')}
                onPress={() => callPhoneNumber(EMERGENCY_NUMBER)}
              />
            </Notice>
          </View>
        </ScrollView>
        <ToastHost />
      </View>
    </AppThemeProvider>
  );
}
