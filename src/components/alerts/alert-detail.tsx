import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TONE_CLASSES } from '@/lib/theme/tones';
import { formatAge } from '@/lib/time-text';
import { useClockStore } from '@/stores/clock';
import type { Alert } from '@domain/alerts/schema';
import { getAlertState, getDisplaySeverity } from '@domain/alerts/state';
import { isAlertReplaced, selectAlertThread } from '@domain/alerts/thread';
import { formatDateTime } from '@domain/common/date-format';
import type { Community } from '@domain/communities/schema';

import { PhoneLinkedText } from '../common/phone-linked-text';
import { Section } from '../common/section';
import { QuickLinks } from '../home/quick-links';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Heading, Text } from '../ui/text';
import { ALERT_APPEARANCES } from './alert-appearance';
import { AlertStateNotice } from './alert-state-notice';
import { AlertThread } from './alert-thread';
import { shareAlert } from './share-alert';

function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Text className="text-meta">{label}</Text>
      <Text variant="label" className="shrink">
        {value}
      </Text>
    </View>
  );
}

interface AlertDetailProps {
  alert: Alert;
  community: Community;
  /** Every saved alert of `community`. */
  communityAlerts: Alert[];
}

export function AlertDetail({ alert, community, communityAlerts }: AlertDetailProps): ReactElement {
  const { t } = useTranslation();
  const { nowMs, isReliable } = useClockStore();
  const state = getAlertState(alert, nowMs);
  const isActive = state === 'sent';
  const severity = getDisplaySeverity(alert);
  const { icon, tone } = ALERT_APPEARANCES[severity];
  const thread = selectAlertThread(alert, communityAlerts);
  const isReplaced = isAlertReplaced(alert, thread);

  return (
    <>
      <View className="gap-3">
        <AlertStateNotice alert={alert} latestAlert={thread.at(-1) ?? alert} communityName={community.name} />
        <Card className="rounded-xl p-0">
          <View
            className={`flex-row flex-wrap items-center gap-2 px-4 py-3 ${TONE_CLASSES[isActive ? tone : 'neutral'].fill}`}
          >
            <Icon as={icon} color="on-fill" size={24} />
            <Text variant="cardTitle" className="shrink grow text-on-fill">
              {t(`labels.severity.${severity}`)}
            </Text>
            {isReliable ? <Text className="text-on-fill">{formatAge(alert.sentAt, nowMs)}</Text> : null}
          </View>
          <View className="gap-2 p-4">
            <Heading variant="title">{alert.title}</Heading>
            <PhoneLinkedText variant="large">{alert.message}</PhoneLinkedText>
          </View>
          <View className="gap-2 border-t border-divider p-4">
            <DetailRow label={t('alerts.detail.community')} value={community.name} />
            <DetailRow
              label={t('alerts.detail.state')}
              value={isReplaced ? t('alerts.replaced') : t(`labels.alertState.${state}`)}
            />
            <DetailRow label={t('alerts.detail.issued')} value={formatDateTime(alert.sentAt, community.timeZone)} />
            {state === 'withdrawn' ? null : (
              <DetailRow
                label={t(isActive ? 'alerts.detail.expires' : 'alerts.detail.expired')}
                value={formatDateTime(alert.expiresAt, community.timeZone)}
              />
            )}
          </View>
        </Card>
        <Button
          size="large"
          variant={isActive ? 'primary' : 'secondary'}
          icon={Share2}
          label={t('alerts.detail.share')}
          onPress={() => shareAlert(alert, { community, nowMs, isReplaced })}
        />
        {isActive ? (
          <Text variant="secondary" className="text-center">
            {t('alerts.detail.shareHint')}
          </Text>
        ) : null}
      </View>
      {thread.length > 1 ? (
        <AlertThread thread={thread} currentAlertId={alert.id} timeZone={community.timeZone} />
      ) : null}
      {isActive && alert.type !== 'all_clear' ? (
        <Section title={t('alerts.detail.help')}>
          <QuickLinks communityId={community.id} />
        </Section>
      ) : null}
    </>
  );
}
