import AppWindow from 'lucide-react-native/icons/app-window';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/stores/connectivity';
import { sendTestNotification } from '@/stores/notifications/actions';
import { useNotificationsStore, usePermissionState } from '@/stores/notifications/store';

import { Button } from '../ui/button';
import { ListRow, RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';
import { Heading } from '../ui/text';

const MODE_ICONS = { instant: Zap, periodic: Clock, browser: AppWindow, foreground: Smartphone };

function TestControl(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'sending' | 'received' | 'failed'>('idle');

  function handlePress(): void {
    setStatus('sending');
    sendTestNotification().then(
      () => setStatus('received'),
      () => setStatus('failed')
    );
  }

  // The result sits above the button: beneath it, it could be scrolled out of view.
  return (
    <>
      {status === 'received' ? (
        <Notice isAlert tone="good" icon={CircleCheck} message={t('bell.test.received')} />
      ) : null}
      {status === 'failed' ? <Notice isAlert tone="urgent" icon={CircleAlert} message={t('bell.test.failed')} /> : null}
      <Button
        variant="secondary"
        icon={Send}
        label={t('bell.test.action')}
        isLoading={status === 'sending'}
        onPress={handlePress}
      />
    </>
  );
}

export function DeliverySection(): ReactElement | null {
  const { t } = useTranslation();
  const delivery = useNotificationsStore((state) => state.delivery);
  const permission = usePermissionState();
  const isOnline = useIsOnline();
  if (!delivery) return null;

  return (
    <View className="gap-2">
      <Heading level={3} variant="label">
        {t('bell.delivery.title')}
      </Heading>
      <RowGroup>
        {delivery.isConnected && isOnline ? null : (
          <ListRow
            icon={WifiOff}
            tone="warning"
            label={t('bell.delivery.disconnected.title')}
            description={t('bell.delivery.disconnected.message')}
          />
        )}
        <ListRow
          icon={MODE_ICONS[delivery.mode]}
          label={t(`bell.delivery.${delivery.mode}.title`)}
          description={t(`bell.delivery.${delivery.mode}.message`)}
        />
      </RowGroup>
      {permission === 'on' ? <TestControl /> : null}
    </View>
  );
}
