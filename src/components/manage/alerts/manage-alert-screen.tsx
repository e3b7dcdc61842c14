import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/common/screen';
import { Notice } from '@/components/ui/notice';
import type { ManagerAlert } from '@domain/alerts/manager-schema';
import { alertSchema } from '@domain/alerts/schema';

import { ItemLoader } from '../form/item-loader';
import { useManagedCommunity } from '../shell/managed-community';
import { buildManagePath, NEW_ITEM_ID } from '../shell/sections';
import { findActiveAlert } from './active-alerts';
import { AlertForm } from './alert-form';
import { AlertPreview } from './alert-preview';
import { buildAlertValues, deriveAlertValues, EMPTY_ALERT_VALUES } from './alert-values';
import { SentAlertDetail } from './sent-alert-detail';

/** An empty form, or with `?sourceId=&type=` a copy, update or all-clear of a sent alert. */
export function NewAlertScreen(): ReactElement {
  const params = useLocalSearchParams<{ sourceId?: string; type?: string }>();
  const type = alertSchema.shape.type.safeParse(params.type).data ?? 'alert';
  return (
    <ItemLoader kind="alerts" itemId={params.sourceId ?? NEW_ITEM_ID}>
      {(source) => <AlertForm initialValues={source ? deriveAlertValues(source, type) : EMPTY_ALERT_VALUES} />}
    </ItemLoader>
  );
}

function ExistingAlert({ alert }: { alert: ManagerAlert }): ReactElement {
  const { t } = useTranslation();
  const { community, role } = useManagedCommunity();
  // Fixed at mount, so that a refetch cannot replace an open form and lose its values.
  const [isEditable] = useState(alert.state === 'draft' && role === 'admin');
  if (isEditable) return <AlertForm initialValues={buildAlertValues(alert)} draft={alert} />;

  return (
    <Screen title={t('manageAlerts.detail.title')} backHref={buildManagePath(community.id, 'alerts')}>
      <View className="gap-4">
        {alert.state === 'draft' ? (
          <>
            <Notice message={t('manageAlerts.detail.readOnlyDraft')} />
            <AlertPreview values={buildAlertValues(alert)} />
          </>
        ) : (
          <SentAlertDetail alert={alert} />
        )}
      </View>
    </Screen>
  );
}

export function ManageAlertScreen(): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const activeAlert = findActiveAlert(useManagedCommunity(), itemId);
  return (
    <ItemLoader kind="alerts" initialItem={activeAlert}>
      {(alert) => alert && <ExistingAlert alert={alert} />}
    </ItemLoader>
  );
}
