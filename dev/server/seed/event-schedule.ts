import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { formatDateKey } from '@domain/common/date-format';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import type { EventFormValues } from '@domain/events/input';

import type { DemoSchedule } from '../demo/demo-community';

type EventTimes = Pick<EventFormValues, 'startsAt' | 'endsAt' | 'allDay' | 'recurrence'>;

export function resolveSchedule(schedule: DemoSchedule, nowMs: number, timeZone: string): EventTimes {
  // Days are added in UTC, where every day has 24 hours.
  const todayUtcMs = Date.parse(formatDateKey(nowMs, timeZone));
  const getDateKey = (dayOffset: number): string => formatDateKey(todayUtcMs + dayOffset * DAY_MS, 'UTC');
  const getTimestamp = (dayOffset: number, localTime: string): string =>
    fromZonedTime(`${getDateKey(dayOffset)}T${localTime}`, timeZone).toISOString();

  switch (schedule.type) {
    case 'timed': {
      const { dayOffset, startTime, endTime, weekCount } = schedule;
      return {
        startsAt: getTimestamp(dayOffset, startTime),
        endsAt: getTimestamp(dayOffset, endTime),
        recurrence: weekCount ? { frequency: 'weekly', until: getDateKey(dayOffset + 7 * (weekCount - 1)) } : null,
      };
    }
    case 'allDay':
      return {
        startsAt: getTimestamp(schedule.dayOffset, '00:00'),
        endsAt: getTimestamp(schedule.dayOffset + schedule.dayCount, '00:00'),
        allDay: true,
      };
    case 'inProgress': {
      const startMs = nowMs - (nowMs % HOUR_MS);
      return {
        startsAt: new Date(startMs).toISOString(),
        endsAt: new Date(startMs + schedule.durationHours * HOUR_MS).toISOString(),
      };
    }
  }
}
