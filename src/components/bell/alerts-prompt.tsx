import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPushService } from '@/services/app-services';
import { useCurrentFollow } from '@/stores/follows/store';
import {
  dismissAlertsOffer,
  enableAlerts,
  openNotificationSheet,
  setCommunityAlerts,
  setInstantAlerts,
} from '@/stores/notifications/actions';
import { useBellState, useNotificationSettingsStore, usePermissionState } from '@/stores/notifications/store';

import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Notice } from '../ui/notice';
import { Heading, Text } from '../ui/text';

interface OfferCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  acceptLabel: string;
  onAccept: () => void;
}

function OfferCard({ icon, title, message, acceptLabel, onAccept }: OfferCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 rounded-xl">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone="warning" size="small" />
        <Heading variant="cardTitle" className="flex-1">
          {title}
        </Heading>
      </View>
      <Text>{message}</Text>
      <View className="max-w-dialog flex-row flex-wrap gap-2">
        <Button className="grow" label={acceptLabel} onPress={onAccept} />
        <Button className="grow" variant="tinted" label={t('bell.notNow')} onPress={dismissAlertsOffer} />
      </View>
    </Card>
  );
}

function acceptInstantAlerts(): void {
  setInstantAlerts(true);
  // The sheet explains the battery exemption.
  openNotificationSheet();
}

/** Home's card: the once-only offer of alerts, or a notice that alerts are on only for other communities. */
export function AlertsPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const follow = useCurrentFollow();
  const permission = usePermissionState();
  const bellState = useBellState();
  const isOfferAnswered = useNotificationSettingsStore((state) => state.isOfferAnswered);
  if (!follow || follow.isDeleted) return null;
  const { name } = follow.community;

  if (permission === 'off' && !isOfferAnswered) {
    return (
      <OfferCard
        icon={BellRing}
        title={t('bell.offer.title')}
        message={t('bell.offer.message', { name })}
        acceptLabel={t('bell.enable')}
        onAccept={() => void enableAlerts(follow.communityId)}
      />
    );
  }
  if (bellState !== 'on') return null;

  if (!follow.alertsOn) {
    return (
      <Notice icon={BellOff} title={t('bell.communityOff.title')} message={t('bell.communityOff.message', { name })}>
        <Button
          variant="secondary"
          label={t('bell.communityOff.action')}
          onPress={() => setCommunityAlerts(follow.communityId, true)}
        />
      </Notice>
    );
  }
  if (isOfferAnswered || !getPushService().instantAlerts) return null;

  return (
    <OfferCard
      icon={Zap}
      title={t('bell.instant.offerTitle')}
      message={t('bell.instant.offerMessage')}
      acceptLabel={t('bell.instant.turnOn')}
      onAccept={acceptInstantAlerts}
    />
  );
}
