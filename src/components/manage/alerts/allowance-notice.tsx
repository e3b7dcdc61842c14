import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MetaLine } from '@/components/common/meta-line';
import { Notice } from '@/components/ui/notice';
import { formatRelativeDateTime } from '@/lib/time-text';
import { useNow } from '@/stores/clock';
import { ALERT_LIMITS } from '@domain/alerts/input';
import { MINUTE_MS } from '@domain/common/durations';

import { useManagedCommunity } from '../shell/managed-community';

export function AllowanceNotice(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { community, alertAllowance } = useManagedCommunity();
  const { remainingCount, nextAllowedAt } = alertAllowance;
  const limit = ALERT_LIMITS.sendsPerDay;
  if (!nextAllowedAt)
    return <MetaLine icon={Gauge} text={t('manageAlerts.allowance.remaining', { remainingCount, limit })} />;

  // Rounded up, so that sending at the stated minute succeeds.
  const displayedTime = new Date(Math.ceil(Date.parse(nextAllowedAt) / MINUTE_MS) * MINUTE_MS).toISOString();
  const time = formatRelativeDateTime(displayedTime, nowMs, community.timeZone);
  return <Notice tone="warning" icon={Gauge} message={t('manageAlerts.allowance.exhausted', { limit, time })} />;
}
