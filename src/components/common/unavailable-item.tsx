import type { ReactElement } from 'react';

import type { UnavailableStatus } from '@/hooks/use-content-item';

import { ErrorState } from './error-state';
import { MissingItemState } from './missing-item-state';
import { SkeletonList } from './skeleton-list';

interface UnavailableItemProps {
  kind: 'news' | 'events';
  status: UnavailableStatus;
  retryLookup: () => void;
}

/** What a detail screen shows while `useContentItem` has no item. */
export function UnavailableItem({ kind, status, retryLookup }: UnavailableItemProps): ReactElement {
  if (status === 'loading') return <SkeletonList rowCount={2} />;
  if (status !== 'missing') return <ErrorState failure={status} onRetry={retryLookup} />;
  return <MissingItemState kind={kind} />;
}
