import { useEffect } from 'react';

import { readServerClock } from '@/services/server-clock';
import { refreshClock, useNow } from '@/stores/clock';
import type { Alert } from '@domain/alerts/schema';
import { getNextExpiryMs } from '@domain/alerts/state';

/** Refreshes the clock at the moment when the next of `alerts` expires, ahead of the periodic refresh. */
export function useAlertExpiryTimer(alerts: Alert[]): void {
  const nowMs = useNow();
  const nextExpiryMs = getNextExpiryMs(alerts, nowMs);

  // Depends on nowMs, so a timer that fires early is scheduled again.
  useEffect(() => {
    if (nextExpiryMs === null) return;
    const timer = setTimeout(refreshClock, nextExpiryMs - readServerClock().nowMs);
    return () => clearTimeout(timer);
  }, [nextExpiryMs, nowMs]);
}
