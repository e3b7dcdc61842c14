import { openSettings } from 'expo-linking';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/stores/toast';

import { Button, type ButtonProps } from '../ui/button';

export interface OpenSettingsButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  /** Selects the instructions in a browser. A phone has one settings page for all three. */
  permission: 'notifications' | 'camera' | 'location';
}

export function OpenSettingsButton({ variant, size }: OpenSettingsButtonProps): ReactElement {
  const { t } = useTranslation();

  function handlePress(): void {
    openSettings().catch(() => showToast(t('bell.settings.failed'), 'urgent'));
  }

  return <Button icon={Settings} label={t('bell.settings.open')} variant={variant} size={size} onPress={handlePress} />;
}
