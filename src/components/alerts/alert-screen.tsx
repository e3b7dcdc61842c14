import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowedAlerts } from '@/hooks/use-followed-alerts';
import { syncAllCommunities } from '@/stores/content/sync';
import { useSyncStatusStore } from '@/stores/content/sync-status';

import { ErrorState } from '../common/error-state';
import { MissingItemState } from '../common/missing-item-state';
import { Screen } from '../common/screen';
import { SkeletonList } from '../common/skeleton-list';
import { AlertDetail } from './alert-detail';

/** A notification or link can arrive before the alert is saved, so this syncs before it reports the alert missing. */
function MissingAlert(): ReactElement {
  const [hasSynced, setHasSynced] = useState(false);
  const failedStatus = useSyncStatusStore((statuses) => Object.values(statuses).find((status) => status?.failure));

  useEffect(() => {
    void syncAllCommunities().then(() => setHasSynced(true));
  }, []);

  if (!hasSynced) return <SkeletonList rowCount={2} />;
  if (failedStatus?.failure) {
    return (
      <ErrorState failure={failedStatus.failure} isRetrying={failedStatus.isSyncing} onRetry={syncAllCommunities} />
    );
  }
  return <MissingItemState kind="alerts" />;
}

export function AlertScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const groups = useFollowedAlerts();
  const alert = groups.flatMap(({ alerts }) => alerts).find((candidate) => candidate.id === id);
  const group = groups.find(({ follow }) => follow.communityId === alert?.communityId);

  return (
    <Screen
      title={t('alerts.title')}
      backHref="/"
      contentKinds={alert ? ['alerts'] : undefined}
      communityId={alert?.communityId}
      onRefresh={syncAllCommunities}
    >
      {alert && group ? (
        <AlertDetail alert={alert} community={group.follow.community} communityAlerts={group.alerts} />
      ) : (
        <MissingAlert key={id} />
      )}
    </Screen>
  );
}
