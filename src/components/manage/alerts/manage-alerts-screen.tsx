import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ALERT_APPEARANCES } from '@/components/alerts/alert-appearance';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { formatRelativeDateTime } from '@/lib/time-text';
import { useNow } from '@/stores/clock';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { alertSchema } from '@domain/alerts/schema';
import { getAlertState, getDisplaySeverity } from '@domain/alerts/state';
import { isAlertReplaced } from '@domain/alerts/thread';

import { ContentListScreen } from '../list/content-list-screen';
import { DraftPill } from '../list/draft-pill';
import { ContentRow, ItemRow } from '../list/item-row';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath } from '../shell/sections';
import { AllowanceNotice } from './allowance-notice';

function AlertRow({ alert, sentAlerts }: { alert: ManagerAlert; sentAlerts: ManagerAlert[] }): ReactElement {
  const { t } = useTranslation();
  const { community, role } = useManagedCommunity();
  const nowMs = useNow();
  const state = alert.state === 'draft' ? alert.state : getAlertState(alertSchema.parse(alert), nowMs);
  const severity = getDisplaySeverity(alert);
  const { icon, tone } = ALERT_APPEARANCES[severity];
  const stateTone = state === 'sent' ? tone : 'neutral';
  const time = formatRelativeDateTime(alert.sentAt ?? alert.updatedAt, nowMs, community.timeZone);

  const rowProps = {
    title: alert.title,
    subtitle: alert.pushCounts
      ? t('manageAlerts.list.sent', { time, count: alert.pushCounts.followerCount })
      : t('manageAlerts.list.saved', { time }),
    leading: <IconTile icon={icon} tone={stateTone} />,
    children: (
      <>
        {state === 'draft' ? (
          <DraftPill />
        ) : (
          <Pill
            tone={stateTone}
            isFilled={state === 'sent'}
            label={isAlertReplaced(alert, sentAlerts) ? t('alerts.replaced') : t(`labels.alertState.${state}`)}
          />
        )}
        <Text variant="secondary">{t(`labels.severity.${severity}`)}</Text>
      </>
    ),
  };
  if (state === 'draft' && role === 'admin') return <ContentRow kind="alerts" item={alert} {...rowProps} />;
  return <ItemRow {...rowProps} onPress={() => router.push(buildManagePath(community.id, 'alerts', alert.id))} />;
}

export function ManageAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useManagedCommunity().role === 'admin';
  return (
    <ContentListScreen
      kind="alerts"
      canCreate={isAdmin}
      listHeader={isAdmin ? <AllowanceNotice /> : <Notice message={t('manageAlerts.list.editorNotice')} />}
      renderItem={(alert, { items }) => <AlertRow alert={alert} sentAlerts={items.filter(({ sentAt }) => sentAt)} />}
    />
  );
}
