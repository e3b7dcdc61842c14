import { countCalendarDays, formatDateTime, formatTime } from '@domain/common/date-format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';

import { i18n } from './i18n';

/** `just now`, `5 min ago`, `3 hours ago`, `2 days ago`. */
export function formatAge(timestamp: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(timestamp);
  if (ageMs < MINUTE_MS) return i18n.t('common.time.justNow');
  if (ageMs < HOUR_MS) return i18n.t('common.time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('common.time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t('common.time.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

/** `today at 7:30pm`, `tomorrow at 9am`, or `Fri 8 Jan, 7:30pm` for other days. */
export function formatRelativeDateTime(timestamp: string, nowMs: number, timeZone: string): string {
  const time = formatTime(timestamp, timeZone);
  switch (countCalendarDays(nowMs, timestamp, timeZone)) {
    case -1:
      return i18n.t('common.time.yesterdayAt', { time });
    case 0:
      return i18n.t('common.time.todayAt', { time });
    case 1:
      return i18n.t('common.time.tomorrowAt', { time });
    default:
      return formatDateTime(timestamp, timeZone);
  }
}
