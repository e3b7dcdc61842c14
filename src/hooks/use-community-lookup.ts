import { useEffect, useState } from 'react';

import { fetchCommunity } from '@/api/communities';
import type { Community } from '@domain/communities/schema';

interface LookupResult {
  community?: Community;
  error?: unknown;
}

export function useCommunityLookup(slug: string): LookupResult & { isLoading: boolean; retryLookup: () => void } {
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<LookupResult & { attemptCount?: number }>({});

  useEffect(() => {
    const controller = new AbortController();
    const saveResult = (outcome: LookupResult): void => {
      if (!controller.signal.aborted) setResult({ ...outcome, attemptCount });
    };
    fetchCommunity(slug, controller.signal).then(
      (community) => saveResult({ community }),
      (error: unknown) => saveResult({ error })
    );
    return () => controller.abort();
  }, [slug, attemptCount]);

  return {
    community: result.community,
    error: result.error,
    isLoading: result.attemptCount !== attemptCount,
    retryLookup: () => setAttemptCount(attemptCount + 1),
  };
}
