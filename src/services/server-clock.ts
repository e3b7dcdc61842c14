import { z } from 'zod/v3';

import { readStoredValue } from '@/lib/storage';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';

import { writeEssentialValue } from './content-cache';

export interface ClockReading {
  nowMs: number;
  /** False when the device clock is plainly wrong. `nowMs` is then only a lower bound. */
  isReliable: boolean;
}

/** A reading, and the monotonic time at which it was taken. */
type ClockAnchor = ClockReading & { monotonicMs: number };

const CLOCK_KEY = 'clock';
const MAX_RESPONSE_DELAY_MS = 10 * SECOND_MS;
const BACKWARD_TOLERANCE_MS = 5 * MINUTE_MS;
const FORWARD_TOLERANCE_MS = 30 * DAY_MS;

const savedClockSchema = z.object({ serverTimeMs: z.number().finite(), offsetMs: z.number().finite() });

/** The best estimate of the server's time. */
let currentAnchor: ClockAnchor | undefined;
/** The last time that the server reported. The device clock never affects it. */
let lowerBoundAnchor: ClockAnchor | undefined;

function createAnchor(nowMs: number, isReliable = true): ClockAnchor {
  return { nowMs, isReliable, monotonicMs: performance.now() };
}

function readAnchor({ nowMs, isReliable, monotonicMs }: ClockAnchor): ClockReading {
  return { nowMs: Math.round(nowMs + performance.now() - monotonicMs), isReliable };
}

export function recordServerTime(serverTime: string): void {
  const reportedMs = Date.parse(serverTime);
  const previousMs = lowerBoundAnchor?.nowMs ?? reportedMs;
  // Responses can arrive out of order. A larger step back means that the server's own clock was corrected.
  const serverTimeMs = previousMs - reportedMs > MAX_RESPONSE_DELAY_MS ? reportedMs : Math.max(previousMs, reportedMs);

  lowerBoundAnchor = createAnchor(serverTimeMs);
  currentAnchor = lowerBoundAnchor;
  writeEssentialValue(CLOCK_KEY, { serverTimeMs, offsetMs: serverTimeMs - Date.now() });
}

/**
 * Estimates the server's time from the device clock and the saved offset. Needed at launch and on resume,
 * because the monotonic clock restarts with the process and pauses while a phone sleeps.
 */
export function estimateFromDeviceClock(): ClockReading {
  const savedClock = readStoredValue(CLOCK_KEY, savedClockSchema);
  if (!savedClock) {
    currentAnchor = createAnchor(Date.now());
    return readAnchor(currentAnchor);
  }

  lowerBoundAnchor ??= createAnchor(savedClock.serverTimeMs);
  const lowerBoundMs = readAnchor(lowerBoundAnchor).nowMs;
  const estimateMs = Date.now() + savedClock.offsetMs;
  const isReliable =
    estimateMs > lowerBoundMs - BACKWARD_TOLERANCE_MS && estimateMs < lowerBoundMs + FORWARD_TOLERANCE_MS;
  currentAnchor = createAnchor(isReliable ? Math.max(estimateMs, lowerBoundMs) : lowerBoundMs, isReliable);
  return readAnchor(currentAnchor);
}

/** The server's time, advanced monotonically, so changing the device's date has no effect while the app is open. */
export function readServerClock(): ClockReading {
  return currentAnchor ? readAnchor(currentAnchor) : estimateFromDeviceClock();
}
