import { parseISO } from 'date-fns/parseISO';
// The current API opens the form from a calendar object, and getting one needs calendar permission.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { formatDateKey } from '@domain/common/date-format';
import { describeLocation, getLastInstant } from '@domain/events/schedule';
import type { CommunityEvent } from '@domain/events/schema';

import type { CalendarEntry, CalendarOutcome } from './calendar-types';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function getFormDates(event: CommunityEvent, timeZone: string): { startDate: Date; endDate: Date; timeZone?: string } {
  if (!event.allDay) return { startDate: new Date(event.startsAt), endDate: new Date(event.endsAt), timeZone };
  // Around local noon, the dates are the same whether the form reads them in UTC or in the device's time zone.
  return {
    startDate: parseISO(`${formatDateKey(event.startsAt, timeZone)}T12:00`),
    endDate: parseISO(`${formatDateKey(getLastInstant(event), timeZone)}T13:00`),
  };
}

/** Opens the system's form for a new event, filled in. */
export async function addToCalendar({ event, place, community }: CalendarEntry): Promise<CalendarOutcome> {
  const needsPermission =
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return 'denied';

  const { action } = await createEventInCalendarAsync({
    title: event.title,
    notes: event.description,
    location: describeLocation(event, place) ?? '',
    allDay: event.allDay,
    ...getFormDates(event, community.timeZone),
  });
  return action === 'saved' ? 'saved' : 'closed';
}
