import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useContentEntry, useSync } from '@/hooks/use-content';
import { useFollowedAlerts } from '@/hooks/use-followed-alerts';
import { useClockStore, useNow } from '@/stores/clock';
import type { FollowedCommunity } from '@/stores/follows/store';
import { selectActiveAlerts } from '@domain/alerts/state';
import { formatDateTime } from '@domain/common/date-format';
import { MINUTE_MS } from '@domain/common/durations';
import type { Community } from '@domain/communities/schema';

import { AlertCard } from '../alerts/alert-card';
import { AlertStrip } from '../alerts/alert-strip';
import { PendingContent } from '../common/pending-content';
import { Section } from '../common/section';
import { Button } from '../ui/button';
import { ListRow, RowGroup } from '../ui/list-row';
import { Notice } from '../ui/notice';

const CONFIRMATION_MAX_AGE_MS = 5 * MINUTE_MS;

function NoAlertsRow({ community, syncedAt }: { community: Community; syncedAt: string }): ReactElement {
  const { t } = useTranslation();
  const { failure, isSyncing } = useSync();
  const { nowMs, isReliable } = useClockStore();
  // On a slow connection a sync fails only at its timeout, so a pending sync does not confirm stale data.
  const isStale = !isReliable || nowMs - Date.parse(syncedAt) > CONFIRMATION_MAX_AGE_MS;
  const isConfirmed = failure === null && !(isSyncing && isStale);
  return (
    <RowGroup>
      {isConfirmed ? (
        <ListRow
          icon={CircleCheck}
          tone="good"
          label={t('home.alerts.none')}
          description={t('home.alerts.noneMessage', { community: community.name })}
        />
      ) : (
        <ListRow
          icon={Clock}
          label={t('home.alerts.noneAsOf', { time: formatDateTime(syncedAt, community.timeZone) })}
          description={t('home.alerts.unconfirmedMessage', { community: community.name })}
        />
      )}
    </RowGroup>
  );
}

/** The active alerts of `follow` as cards, then those of other followed communities as strips. */
export function HomeAlerts({ follow }: { follow: FollowedCommunity }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const entry = useContentEntry('alerts');
  const allActiveAlerts = selectActiveAlerts(
    useFollowedAlerts().flatMap(({ alerts }) => alerts),
    nowMs
  );
  const activeAlerts = allActiveAlerts.filter(({ communityId }) => communityId === follow.communityId);
  const otherAlerts = allActiveAlerts.filter(({ communityId }) => communityId !== follow.communityId);

  function renderEmptyState(): ReactElement | null {
    if (activeAlerts.length > 0 || follow.isDeleted) return null;
    if (!entry) return <PendingContent rowCount={1} />;
    return <NoAlertsRow community={follow.community} syncedAt={entry.syncedAt} />;
  }

  return (
    <Section
      title={t('home.alerts.title')}
      action={{ label: t('alerts.earlier.title'), onPress: () => router.navigate('/alerts') }}
    >
      {follow.isDeleted ? (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title={t('common.communityUnavailable')}
          message={t('home.deletedMessage', { community: follow.community.name })}
        >
          <Button
            variant="secondary"
            label={t('home.switcher.followAnother')}
            onPress={() => router.navigate('/search')}
          />
        </Notice>
      ) : null}
      {activeAlerts.map((alert) => (
        <AlertCard
          key={alert.id}
          alert={alert}
          community={follow.community}
          onPress={() => router.navigate(`/alerts/${alert.id}`)}
        />
      ))}
      {otherAlerts.map((alert) => (
        <AlertStrip key={alert.id} alert={alert} onPress={() => router.navigate(`/alerts/${alert.id}`)} />
      ))}
      {renderEmptyState()}
    </Section>
  );
}
