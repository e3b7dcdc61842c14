import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClockStore } from '@/stores/clock';
import type { Alert } from '@domain/alerts/schema';
import { getAlertState } from '@domain/alerts/state';

import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

interface AlertStateNoticeProps {
  alert: Alert;
  /** The newest alert in the thread, which may be `alert` itself. */
  latestAlert: Alert;
  communityName: string;
}

/** Says why `alert` may no longer apply. Renders nothing for an alert that is certainly active. */
export function AlertStateNotice({ alert, latestAlert, communityName }: AlertStateNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { nowMs, isReliable } = useClockStore();

  if (latestAlert.id !== alert.id) {
    const isAllClear = latestAlert.type === 'all_clear';
    return (
      <Notice
        isAlert
        tone={isAllClear ? 'good' : 'warning'}
        icon={isAllClear ? CircleCheck : undefined}
        message={t(isAllClear ? 'alerts.detail.allClearNotice' : 'alerts.detail.updatedNotice')}
      >
        <Button label={t('alerts.detail.readLatest')} onPress={() => router.replace(`/alerts/${latestAlert.id}`)} />
      </Notice>
    );
  }

  switch (getAlertState(alert, nowMs)) {
    case 'withdrawn':
      return <Notice isAlert message={t('alerts.detail.withdrawnNotice', { community: communityName })} />;
    case 'expired':
      return <Notice isAlert icon={Clock} message={t('alerts.detail.expiredNotice')} />;
    case 'sent':
      return isReliable ? null : <Notice tone="warning" icon={Clock} message={t('alerts.mayHaveEnded')} />;
  }
}
