import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSync } from '@/hooks/use-content';
import { useCurrentFollow } from '@/stores/follows/store';

import { Notice } from '../ui/notice';
import { ErrorState } from './error-state';
import { SkeletonList } from './skeleton-list';

/** Shown where `useContent` is undefined: skeleton rows during the first sync, and the reason if it failed. */
export function PendingContent({ rowCount }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { failure, isSyncing, refreshContent } = useSync();
  if (useCurrentFollow()?.isDeleted) return <Notice message={t('common.communityUnavailable')} />;
  if (failure) return <ErrorState failure={failure} isRetrying={isSyncing} onRetry={refreshContent} />;
  return <SkeletonList rowCount={rowCount} />;
}
