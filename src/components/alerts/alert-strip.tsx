import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONE_CLASSES } from '@/lib/theme/tones';
import { useFollow } from '@/stores/follows/store';
import type { Alert } from '@domain/alerts/schema';
import { getDisplaySeverity } from '@domain/alerts/state';

import { PressableCard } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { ALERT_APPEARANCES } from './alert-appearance';

interface AlertStripProps {
  alert: Alert;
  onPress: () => void;
}

/** An active alert from a followed community other than the one on screen. */
export function AlertStrip({ alert, onPress }: AlertStripProps): ReactElement {
  const { t } = useTranslation();
  const communityName = useFollow(alert.communityId)?.community.name;
  const severity = getDisplaySeverity(alert);
  const { icon, tone } = ALERT_APPEARANCES[severity];
  const { tint, ink } = TONE_CLASSES[tone];
  return (
    <PressableCard
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-xl border-transparent py-2.5 ${tint}`}
    >
      <Icon as={icon} color={`${tone}-ink`} size={24} />
      <View className="flex-1">
        <Text variant="caption" className={ink}>
          {t('home.alerts.otherCommunity', { severity: t(`labels.severity.${severity}`), community: communityName })}
        </Text>
        <Text variant="label">{alert.title}</Text>
      </View>
      <Icon as={ChevronRight} color="body" />
    </PressableCard>
  );
}
