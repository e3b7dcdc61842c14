import * as storageModule from '@/lib/storage';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/common/durations';

import type * as ServerClock from '../server-clock';

const SERVER_TIME_MS = Date.parse('2027-01-08T10:00:00.000Z');

/** A fresh copy of the module, as a new process would have. */
function launchClock(deviceTimeMs: number) {
  jest.setSystemTime(deviceTimeMs);
  let clock: typeof ServerClock;
  jest.isolateModules(() => {
    // Shares the real storage module between launches, which would otherwise each get an empty one.
    jest.doMock('@/lib/storage', () => storageModule);
    clock = jest.requireActual('../server-clock');
  });
  return clock;
}

function launchAndSync(deviceTimeMs = SERVER_TIME_MS) {
  const clock = launchClock(deviceTimeMs);
  clock.recordServerTime(new Date(SERVER_TIME_MS).toISOString());
  return clock;
}

beforeEach(() => {
  jest.useFakeTimers();
  storageModule.storage.clearAll();
});

test('changing the device clock while the app is open has no effect', () => {
  const clock = launchAndSync();
  jest.setSystemTime(SERVER_TIME_MS + DAY_MS);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(clock.readServerClock()).toEqual({ nowMs: SERVER_TIME_MS + MINUTE_MS, isReliable: true });
});

test.each([DAY_MS, -DAY_MS])('a device clock that is %i ms out is corrected after an offline relaunch', (errorMs) => {
  launchAndSync(SERVER_TIME_MS + errorMs);
  const clock = launchClock(SERVER_TIME_MS + errorMs + HOUR_MS);
  expect(clock.readServerClock()).toEqual({ nowMs: SERVER_TIME_MS + HOUR_MS, isReliable: true });
});

test.each([
  ['reset to 1970', 0],
  ['set back a day', SERVER_TIME_MS - DAY_MS],
  ['set years ahead', SERVER_TIME_MS + 4000 * DAY_MS],
])('a device clock %s gives the last server time, flagged as unreliable', (_description, deviceTimeMs) => {
  launchAndSync();
  expect(launchClock(deviceTimeMs).readServerClock()).toEqual({ nowMs: SERVER_TIME_MS, isReliable: false });
});

test('a resume accounts for the time that the phone slept', () => {
  const clock = launchAndSync();
  jest.setSystemTime(SERVER_TIME_MS + 3 * DAY_MS);
  expect(clock.estimateFromDeviceClock()).toEqual({ nowMs: SERVER_TIME_MS + 3 * DAY_MS, isReliable: true });
});

test('correcting a device clock that was ahead takes effect on resume', () => {
  launchAndSync();
  const clock = launchClock(SERVER_TIME_MS + 2 * DAY_MS);
  clock.readServerClock();
  jest.setSystemTime(SERVER_TIME_MS + HOUR_MS);
  expect(clock.estimateFromDeviceClock()).toEqual({ nowMs: SERVER_TIME_MS + HOUR_MS, isReliable: true });
});

test('a late response does not move the clock back', () => {
  const clock = launchAndSync();
  clock.recordServerTime(new Date(SERVER_TIME_MS - 5 * SECOND_MS).toISOString());
  expect(clock.readServerClock().nowMs).toBe(SERVER_TIME_MS);
});

test('a correction of the server clock is accepted', () => {
  const clock = launchAndSync();
  clock.recordServerTime(new Date(SERVER_TIME_MS - DAY_MS).toISOString());
  expect(clock.readServerClock().nowMs).toBe(SERVER_TIME_MS - DAY_MS);
});
