import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert } from '@domain/alerts/schema';
import { getDisplaySeverity } from '@domain/alerts/state';
import { formatDateTime } from '@domain/common/date-format';

import { Section } from '../common/section';
import { ListRow, RowGroup } from '../ui/list-row';
import { ALERT_APPEARANCES } from './alert-appearance';

const TYPE_LABEL_KEYS = {
  alert: 'alerts.detail.firstAlert',
  update: 'alerts.update',
  all_clear: 'labels.severity.all_clear',
} as const;

interface AlertThreadProps {
  /** Oldest first. */
  thread: Alert[];
  currentAlertId: string;
  timeZone: string;
  /** The route whose children are the alerts' details. */
  listPath?: string;
}

export function AlertThread({
  thread,
  currentAlertId,
  timeZone,
  listPath = '/alerts',
}: AlertThreadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('alerts.detail.thread')}>
      <RowGroup>
        {[...thread].reverse().map((alert) => {
          const isCurrent = alert.id === currentAlertId;
          return (
            <ListRow
              key={alert.id}
              {...ALERT_APPEARANCES[getDisplaySeverity(alert)]}
              label={alert.title}
              description={t(isCurrent ? 'alerts.detail.currentEntry' : 'alerts.detail.threadEntry', {
                type: t(TYPE_LABEL_KEYS[alert.type]),
                time: formatDateTime(alert.sentAt, timeZone),
              })}
              onPress={isCurrent ? undefined : () => router.replace(`${listPath}/${alert.id}`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
