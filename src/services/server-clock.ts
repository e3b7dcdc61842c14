import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/lib/storage';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';

export interface ClockReading {
  nowMs: number;
  /** False when the device clock is plainly wrong. `nowMs` is then only a lower bound. */
  isReliable: boolean;
}

const CLOCK_KEY = 'clock';
const BACKWARD_TOLERANCE_MS = 5 * MINUTE_MS;
const FORWARD_TOLERANCE_MS = 30 * DAY_MS;

const savedClockSchema = z.object({ serverTimeMs: z.number(), offsetMs: z.number() });

let anchor: (ClockReading & { monotonicMs: number }) | undefined;

function setAnchor(reading: ClockReading): ClockReading {
  anchor = { ...reading, monotonicMs: performance.now() };
  return reading;
}

export function recordServerTime(serverTime: string): void {
  const serverTimeMs = Date.parse(serverTime);
  setAnchor({ nowMs: serverTimeMs, isReliable: true });
  writeStoredValue(CLOCK_KEY, { serverTimeMs, offsetMs: serverTimeMs - Date.now() });
}

/**
 * Estimates the server's time from the device clock and the saved offset. Needed at launch and on resume,
 * because the monotonic clock restarts with the process and pauses while a phone sleeps.
 */
export function estimateFromDeviceClock(): ClockReading {
  const savedClock = readStoredValue(CLOCK_KEY, savedClockSchema);
  if (!savedClock) return setAnchor({ nowMs: Date.now(), isReliable: true });

  const lowerBoundMs = anchor ? readServerClock().nowMs : savedClock.serverTimeMs;
  const estimateMs = Date.now() + savedClock.offsetMs;
  const isReliable =
    estimateMs > lowerBoundMs - BACKWARD_TOLERANCE_MS && estimateMs < lowerBoundMs + FORWARD_TOLERANCE_MS;
  return setAnchor({ nowMs: isReliable ? Math.max(estimateMs, lowerBoundMs) : lowerBoundMs, isReliable });
}

/** The server's time, advanced monotonically, so changing the device's date has no effect while the app is open. */
export function readServerClock(): ClockReading {
  if (!anchor) return estimateFromDeviceClock();
  return { nowMs: Math.round(anchor.nowMs + performance.now() - anchor.monotonicMs), isReliable: anchor.isReliable };
}
