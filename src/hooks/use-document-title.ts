import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Names the browser tab while the calling screen is focused. */
export function useDocumentTitle(title: string): void {
  const { t } = useTranslation();
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'web') document.title = `${title} – ${t('common.appName')}`;
    }, [t, title])
  );
}
