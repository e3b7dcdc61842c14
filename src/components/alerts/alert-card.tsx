import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimestampFormatter } from '@/hooks/use-timestamp-formatter';
import { formatAge } from '@/lib/time-text';
import { useClockStore } from '@/stores/clock';
import type { Alert } from '@domain/alerts/schema';
import { getAlertState, getDisplaySeverity } from '@domain/alerts/state';
import type { Community } from '@domain/communities/schema';

import { Card, PressableCard } from '../ui/card';
import { useIsCompactLayout } from '../ui/compact-layout';
import { Icon } from '../ui/icon';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';
import { ALERT_APPEARANCES } from './alert-appearance';

const RED_TINT_STYLE = { card: 'border-urgent/30 bg-urgent-tint', stripe: 'bg-urgent', text: 'text-body' };
const CARD_STYLES = {
  urgent: { card: 'border-urgent-deep/40 bg-urgent', stripe: 'bg-urgent-deep', text: 'text-on-fill' },
  warning: RED_TINT_STYLE,
  info: RED_TINT_STYLE,
  all_clear: { card: 'border-good/30 bg-good-tint', stripe: 'bg-good', text: 'text-body' },
  inactive: { card: 'border-divider bg-card', stripe: 'bg-outline', text: 'text-body' },
};

interface AlertCardProps {
  alert: Pick<Alert, 'severity' | 'type' | 'title' | 'message' | 'sentAt' | 'expiresAt' | 'state'>;
  community: Pick<Community, 'name' | 'timeZone'>;
  /** Without it there is no detail to open, so the card shows the whole message. */
  onPress?: () => void;
  /** An update or all-clear withdrew the alert. */
  isReplaced?: boolean;
}

export function AlertCard({ alert, community, onPress, isReplaced = false }: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const { nowMs, isReliable } = useClockStore();
  const previewLineCount = useIsCompactLayout() ? 5 : 2;
  const state = getAlertState(alert, nowMs);
  const isActive = state === 'sent';
  const severity = getDisplaySeverity(alert);
  const isSolid = isActive && severity === 'urgent';
  const style = CARD_STYLES[isActive ? severity : 'inactive'];

  const formatTimestamp = useTimestampFormatter(community.timeZone);

  const content = (
    <>
      <View className={`w-1.5 ${style.stripe}`} />
      <View className="flex-1 gap-2 p-4 pl-3.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <Pill
            {...ALERT_APPEARANCES[severity]}
            label={t(`labels.severity.${severity}`)}
            isFilled={isActive && !isSolid}
          />
          {isActive && alert.type === 'update' ? (
            <Text variant="caption" className={style.text}>
              {t('alerts.update')}
            </Text>
          ) : null}
          {isActive ? null : <Pill label={isReplaced ? t('alerts.replaced') : t(`labels.alertState.${state}`)} />}
          {isReliable ? (
            <Text variant="secondary" className={`ml-auto ${style.text}`}>
              {formatAge(alert.sentAt, nowMs)}
            </Text>
          ) : null}
        </View>
        <View className="gap-1">
          <Text variant={isSolid ? 'heading' : 'cardTitle'} className={isSolid ? 'text-on-fill' : 'text-title'}>
            {alert.title}
          </Text>
          <Text numberOfLines={onPress ? previewLineCount : undefined} className={style.text}>
            {alert.message}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="secondary" className={`flex-1 ${style.text}`}>
            {isActive
              ? t('alerts.activeUntil', { community: community.name, time: formatTimestamp(alert.expiresAt) })
              : t('alerts.issuedOn', { community: community.name, time: formatTimestamp(alert.sentAt) })}
          </Text>
          {onPress ? <Icon as={ChevronRight} color={isSolid ? 'on-fill' : 'body'} /> : null}
        </View>
        {isActive && !isReliable ? (
          <Text variant="caption" className={style.text}>
            {t('alerts.mayHaveEnded')}
          </Text>
        ) : null}
      </View>
    </>
  );

  const className = `flex-row rounded-xl p-0 ${style.card}`;
  if (!onPress) return <Card className={className}>{content}</Card>;
  return (
    <PressableCard className={className} onPress={() => onPress()}>
      {content}
    </PressableCard>
  );
}
