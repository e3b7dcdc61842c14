import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPushService } from '@/services/app-services';
import { setInstantAlerts } from '@/stores/notifications/actions';
import { useBellState, useNotificationSettingsStore, useNotificationsStore } from '@/stores/notifications/store';
import { showToast } from '@/stores/toast';

import { Button } from '../ui/button';
import { RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { SwitchRow } from '../ui/switch-row';

/** Appears as soon as alerts are enabled, on a platform that has a foreground service. */
export function InstantAlertsControl(): ReactElement | null {
  const { t } = useTranslation();
  const { instantAlerts } = getPushService();
  const bellState = useBellState();
  const isOn = useNotificationSettingsStore((state) => state.isInstantAlertsOn);
  const isBatteryOptimized = useNotificationsStore((state) => state.isBatteryOptimized);
  if (!instantAlerts || (bellState !== 'on' && !isOn)) return null;

  const openBatterySettings = (): void => {
    instantAlerts.openBatterySettings().catch(() => showToast(t('bell.settings.failed'), 'urgent'));
  };

  return (
    <View className="gap-2">
      <RowGroup>
        <SwitchRow
          icon={Zap}
          tone="warning"
          label={t('bell.instant.label')}
          description={t('bell.instant.description')}
          value={isOn}
          onChange={setInstantAlerts}
        />
      </RowGroup>
      {isOn && isBatteryOptimized ? (
        <Notice
          isAlert
          tone="warning"
          icon={BatteryWarning}
          title={t('bell.instant.batteryTitle')}
          message={t('bell.instant.batteryMessage')}
        >
          <Button label={t('bell.instant.batteryAction')} onPress={openBatterySettings} />
        </Notice>
      ) : null}
    </View>
  );
}
