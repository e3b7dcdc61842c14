import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { type Instant, toWallClockMs } from '../common/date-format';

/** A wall-clock reading, such as `2027-01-08` and `19:30`. A part is empty while a browser's input is incomplete. */
export interface LocalDateTime {
  date: string;
  time: string;
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  return decodeFromUtc(toWallClockMs(instant, timeZone));
}

/** Returns an empty string if a part is missing or invalid. */
export function toTimestamp({ date, time }: LocalDateTime, timeZone: string): string {
  const instant = fromZonedTime(`${date}T${time}`, timeZone);
  return date && time && !Number.isNaN(instant.getTime()) ? instant.toISOString() : '';
}

/** Encodes the reading as if it were UTC, so that neither the device's time zone nor a clock change affects it. */
export function encodeAsUtc({ date, time }: LocalDateTime): Date {
  return new Date(`${date}T${time}:00Z`);
}

/** The inverse of `encodeAsUtc`. */
export function decodeFromUtc(instant: Date | number): LocalDateTime {
  const [date = '', time = ''] = new Date(instant).toISOString().split('T');
  return { date, time: time.slice(0, 'HH:mm'.length) };
}
