import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContent, useRefresh } from '@/hooks/use-content';
import { useNow } from '@/stores/clock';
import { useCurrentFollow } from '@/stores/follows/store';
import { isAlertActive } from '@domain/alerts/state';
import { isAlertReplaced } from '@domain/alerts/thread';

import { EmptyState } from '../common/empty-state';
import { ListScreen } from '../common/list-screen';
import { PendingContent } from '../common/pending-content';
import { RefreshButton } from '../common/refresh-button';
import { WelcomeScreen } from '../join/welcome-screen';
import { Text } from '../ui/text';
import { AlertCard } from './alert-card';

export function EarlierAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const alerts = useContent('alerts');
  const refreshContent = useRefresh();
  const community = useCurrentFollow()?.community;
  if (!community) return <WelcomeScreen />;

  const earlierAlerts = alerts?.filter((alert) => !isAlertActive(alert, nowMs)) ?? [];
  return (
    <ListScreen
      title={t('alerts.earlier.title')}
      backHref="/"
      actions={<RefreshButton />}
      contentKinds={['alerts']}
      onRefresh={refreshContent}
      items={earlierAlerts}
      getKey={(alert) => alert.id}
      renderItem={(alert) => (
        <AlertCard
          alert={alert}
          community={community}
          isReplaced={isAlertReplaced(alert, alerts ?? [])}
          onPress={() => router.navigate(`/alerts/${alert.id}`)}
        />
      )}
      listHeader={
        earlierAlerts.length > 0 ? <Text>{t('alerts.earlier.introduction', { community: community.name })}</Text> : null
      }
      placeholder={
        alerts ? (
          <EmptyState
            icon={Archive}
            title={t('alerts.earlier.emptyTitle')}
            message={t('alerts.earlier.emptyMessage')}
          />
        ) : (
          <PendingContent />
        )
      }
    />
  );
}
