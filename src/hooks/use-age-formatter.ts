import { useCallback } from 'react';

import { formatAge } from '@/lib/time-text';
import { useClockStore } from '@/stores/clock';
import { formatDateTime } from '@domain/common/date-format';

import { useTimeZone } from './use-content';

export type AgeFormatter = (timestamp: string) => string;

/** Formats an age, or the date and time while the clock is unreliable and an age would be too low. */
export function useAgeFormatter(): AgeFormatter {
  const { nowMs, isReliable } = useClockStore();
  const timeZone = useTimeZone();
  return useCallback(
    (timestamp) => (isReliable ? formatAge(timestamp, nowMs) : formatDateTime(timestamp, timeZone)),
    [isReliable, nowMs, timeZone]
  );
}
