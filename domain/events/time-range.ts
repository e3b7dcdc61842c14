import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { toWallClockMs } from '../common/date-format';
import { DAY_MS } from '../common/durations';

export interface TimeRange {
  startsAt: string;
  endsAt: string;
}

// "Wall-clock milliseconds" encode a local date and time as if it were UTC, so arithmetic ignores clock changes.
function fromWallClockMs(wallClockMs: number, timeZone: string): number {
  return fromZonedTime(new Date(wallClockMs).toISOString().slice(0, -1), timeZone).getTime();
}

export function buildTimeRange(wallStartMs: number, wallEndMs: number, timeZone: string): TimeRange {
  const startMs = fromWallClockMs(wallStartMs, timeZone);
  const localEndMs = fromWallClockMs(wallEndMs, timeZone);
  // A range inside a skipped or repeated hour can collapse; it then keeps its length instead of its end time.
  const endMs = localEndMs > startMs ? localEndMs : startMs + Math.max(wallEndMs - wallStartMs, 1);
  return { startsAt: new Date(startMs).toISOString(), endsAt: new Date(endMs).toISOString() };
}

/** The range that has, in `targetTimeZone`, the local dates and times that `range` has in `sourceTimeZone`. */
export function transferLocalTimes(range: TimeRange, sourceTimeZone: string, targetTimeZone: string): TimeRange {
  return buildTimeRange(
    toWallClockMs(range.startsAt, sourceTimeZone),
    toWallClockMs(range.endsAt, sourceTimeZone),
    targetTimeZone
  );
}

/** Widens `range` to local midnights, as an all-day event is stored. */
export function expandToWholeDays(range: TimeRange, timeZone: string): TimeRange {
  return buildTimeRange(
    Math.floor(toWallClockMs(range.startsAt, timeZone) / DAY_MS) * DAY_MS,
    Math.ceil(toWallClockMs(range.endsAt, timeZone) / DAY_MS) * DAY_MS,
    timeZone
  );
}
