import { formatRelativeDateTime } from '@/lib/time-text';
import { useClockStore } from '@/stores/clock';
import { formatDateTime } from '@domain/common/date-format';

/** Formats a timestamp relative to today, or as an absolute date while the clock is unreliable. */
export function useTimestampFormatter(timeZone: string): (timestamp: string) => string {
  const { nowMs, isReliable } = useClockStore();
  return (timestamp) =>
    isReliable ? formatRelativeDateTime(timestamp, nowMs, timeZone) : formatDateTime(timestamp, timeZone);
}
