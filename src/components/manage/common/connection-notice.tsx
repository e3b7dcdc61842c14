import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useIsOnline } from '@/stores/connectivity';

import { describeError } from './describe-error';
import type { QueryStatus } from './pending-query';

type DataQuery = QueryStatus & { data: unknown };

/** Says that the data of `query` could not be refreshed. Offline, `ConnectionNotice` gives the reason instead. */
export function StaleNotice({ query }: { query: DataQuery }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || !query.data) return null;
  return (
    <Notice
      isAlert
      tone="warning"
      icon={CircleAlert}
      title={t('manage.errors.stale')}
      message={describeError(query.error)}
    >
      <Button variant="secondary" label={t('common.retry')} isLoading={query.isFetching} onPress={query.refetch} />
    </Notice>
  );
}

/** Explains why editing is disabled offline, or that the data of `query` could not be refreshed. */
export function ConnectionNotice({ query }: { query?: DataQuery }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return query ? <StaleNotice query={query} /> : null;
  // `PendingQuery` already reports the failure of a query with no data.
  if (query && !query.data) return null;
  return <Notice isAlert tone="warning" icon={WifiOff} message={t('manage.errors.offline')} />;
}
