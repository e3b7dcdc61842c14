import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Share2 from 'lucide-react-native/icons/share-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { withdrawAlert } from '@/api/manage/alerts';
import { fetchManagedPage } from '@/api/manage/content';
import { AlertCard } from '@/components/alerts/alert-card';
import { AlertThread } from '@/components/alerts/alert-thread';
import { shareAlert } from '@/components/alerts/share-alert';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useNow } from '@/stores/clock';
import { requestConfirmation } from '@/stores/manage/dialog';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { alertSchema, type AlertType } from '@domain/alerts/schema';
import { isAlertActive } from '@domain/alerts/state';
import { isAlertReplaced, selectAlertThread } from '@domain/alerts/thread';

import { ActionButton } from '../common/action-button';
import { ConnectionNotice } from '../common/connection-notice';
import { CountRow } from '../common/count-row';
import { useScreenQuery } from '../common/use-screen-query';
import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { buildDerivedAlertPath } from './alert-values';

/** `alert` must not be a draft. */
export function SentAlertDetail({ alert }: { alert: ManagerAlert }): ReactElement {
  const { t } = useTranslation();
  const { community, role } = useManagedCommunity();
  const nowMs = useNow();
  const recentAlerts = useScreenQuery(['recent-alerts', community.id], () => fetchManagedPage(community.id, 'alerts'));
  const publicAlert = alertSchema.parse(alert);
  const sentAlerts = (recentAlerts.data?.items ?? [])
    .filter(({ sentAt }) => sentAt)
    .map((item) => alertSchema.parse(item));
  const thread = selectAlertThread(publicAlert, sentAlerts);
  const isReplaced = isAlertReplaced(alert, thread);
  const canWithdraw = role === 'admin' && isAlertActive(publicAlert, nowMs);
  const { pushCounts } = alert;

  function openDerivedAlert(type: AlertType): void {
    router.push(buildDerivedAlertPath(alert, type));
  }

  async function confirmAndWithdraw(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('manageAlerts.withdrawal.title'),
      message: t('manageAlerts.withdrawal.message'),
      confirmLabel: t('manageAlerts.withdrawal.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await withdrawAlert(community.id, alert.id);
    showToast(t('manageAlerts.withdrawal.done'));
    await refreshAfterWrite(community.id);
  }

  return (
    <>
      <ConnectionNotice query={{ ...recentAlerts, data: alert }} />
      <AlertCard alert={publicAlert} community={community} isReplaced={isReplaced} />
      {canWithdraw && alert.type !== 'all_clear' ? (
        <View className="flex-row flex-wrap gap-3">
          <Button
            icon={Megaphone}
            label={t('manageAlerts.detail.sendUpdate')}
            onPress={() => openDerivedAlert('update')}
            className="grow"
          />
          <Button
            variant="secondary"
            icon={CircleCheck}
            label={t('manageAlerts.detail.sendAllClear')}
            onPress={() => openDerivedAlert('all_clear')}
            className="grow"
          />
        </View>
      ) : null}
      {thread.length > 1 ? (
        <AlertThread
          thread={thread}
          currentAlertId={alert.id}
          timeZone={community.timeZone}
          listPath={buildManagePath(community.id, 'alerts')}
        />
      ) : null}
      {pushCounts ? (
        <FormCard title={t('manageAlerts.detail.deliveryTitle')}>
          <CountRow
            counts={[
              {
                value: pushCounts.followerCount,
                label: t('manage.dashboard.followers', { count: pushCounts.followerCount }),
              },
              { value: pushCounts.alertsOnCount, label: t('manage.dashboard.alertsOn') },
              { value: pushCounts.connectionCount, label: t('manageAlerts.detail.connected') },
            ]}
          />
          <Text variant="secondary">{t('manageAlerts.detail.deliveryNote')}</Text>
        </FormCard>
      ) : null}
      <RowGroup>
        <ListRow
          icon={Share2}
          label={t('manageAlerts.detail.share')}
          description={t('manageAlerts.detail.shareHint')}
          onPress={() => shareAlert(publicAlert, { community, nowMs, isReplaced })}
        />
        {role === 'admin' && alert.type !== 'all_clear' ? (
          <ListRow
            icon={Copy}
            label={t('manageAlerts.detail.copy')}
            description={t('manageAlerts.detail.copyHint')}
            onPress={() => openDerivedAlert('alert')}
          />
        ) : null}
      </RowGroup>
      {canWithdraw ? (
        <ActionButton
          variant="dangerGhost"
          icon={Undo2}
          label={t('manageAlerts.withdrawal.action')}
          onPress={confirmAndWithdraw}
        />
      ) : null}
    </>
  );
}
