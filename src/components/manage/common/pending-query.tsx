import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureKind, hasErrorCode } from '@/api/common/api-error';
import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { SkeletonList } from '@/components/common/skeleton-list';
import { COMMUNITY_NOT_FOUND } from '@domain/common/api-error';

import { describeError } from './describe-error';

export interface QueryStatus {
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export function ForbiddenState(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon={Lock} title={t('manage.errors.forbidden')} message={t('manage.errors.forbiddenHint')} />;
}

/** Shown while `query` has no data: skeleton rows, or the reason that it failed. */
export function PendingQuery({ query, rowCount }: { query: QueryStatus; rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = query;
  if (!error) return <SkeletonList rowCount={rowCount} />;
  if (hasErrorCode(error, 'forbidden')) return <ForbiddenState />;
  if (hasErrorCode(error, COMMUNITY_NOT_FOUND)) {
    return (
      <EmptyState icon={SearchX} title={t('common.communityUnavailable')} message={t('manage.errors.missingHint')} />
    );
  }
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyState icon={SearchX} title={t('manage.errors.missing')} message={t('manage.errors.missingHint')} />;
  }
  return (
    <ErrorState
      failure={getFailureKind(error)}
      message={describeError(error)}
      isRetrying={isFetching}
      onRetry={refetch}
    />
  );
}
