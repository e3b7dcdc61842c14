import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlertCard } from '@/components/alerts/alert-card';
import { BrandMark } from '@/components/common/brand-mark';
import { Text } from '@/components/ui/text';
import { useNow } from '@/stores/clock';
import { buildAlertNotification } from '@/stores/notifications/notification-content';
import { alertDurationSchema, type AlertFormValues, DEFAULT_ALERT_DURATION_MINUTES } from '@domain/alerts/input';
import type { Alert } from '@domain/alerts/schema';
import { MINUTE_MS } from '@domain/common/durations';

import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';

/** The alert that residents would receive if `values` were sent now. */
function usePreviewAlert(values: AlertFormValues): Alert {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const nowMs = useNow();
  const sentAt = new Date(nowMs).toISOString();
  const durationMinutes = alertDurationSchema.safeParse(values.durationMinutes).data ?? DEFAULT_ALERT_DURATION_MINUTES;
  return {
    id: 'preview',
    communityId: community.id,
    version: 1,
    updatedAt: sentAt,
    severity: values.severity,
    title: values.title.trim() || t('manageAlerts.preview.emptyTitle'),
    message: values.message.trim() || t('manageAlerts.preview.emptyMessage'),
    sentAt,
    expiresAt: new Date(nowMs + durationMinutes * MINUTE_MS).toISOString(),
    state: 'sent',
    type: values.type ?? 'alert',
    replacesId: null,
  };
}

export function NotificationPreview({ values }: { values: AlertFormValues }): ReactElement {
  const { community } = useManagedCommunity();
  const { title, body } = buildAlertNotification(usePreviewAlert(values), community.name);
  return (
    <View className="flex-row flex-wrap gap-3 rounded-2xl bg-neutral-tint p-3">
      <BrandMark size={36} />
      <View className="shrink grow basis-[10rem] gap-0.5">
        <Text variant="caption" className="text-title">
          {title}
        </Text>
        <Text variant="secondary" className="text-body">
          {body}
        </Text>
      </View>
    </View>
  );
}

export function AlertPreview({ values }: { values: AlertFormValues }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const alert = usePreviewAlert(values);
  return (
    <FormCard title={t('manageAlerts.preview.title')}>
      <View className="gap-2">
        <Text variant="caption">{t('manageAlerts.preview.notification')}</Text>
        <NotificationPreview values={values} />
      </View>
      <View className="gap-2">
        <Text variant="caption">{t('manageAlerts.preview.home')}</Text>
        <AlertCard alert={alert} community={community} />
      </View>
    </FormCard>
  );
}
