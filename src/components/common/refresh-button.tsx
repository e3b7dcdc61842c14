import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useSync } from '@/hooks/use-content';

import { IconButton } from '../ui/icon-button';

/** The browser's equivalent of pull to refresh. */
export const RefreshButton = memo(function RefreshButton(): ReactElement | null {
  const { t } = useTranslation();
  const { isSyncing, refreshContent } = useSync();
  if (Platform.OS !== 'web') return null;
  return (
    <IconButton
      icon={RefreshCw}
      color="body"
      label={t('common.refresh')}
      isLoading={isSyncing}
      onPress={refreshContent}
    />
  );
});
