import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import fc from 'fast-check';

import { HOUR_MS } from '../../common/durations';
import { expandRecurrence, getMaxRecurrenceDate, RECURRENCE_FREQUENCIES } from '../recurrence';

const TIME_ZONE = 'Europe/London';

function buildRange(startsAt: string, durationMs = HOUR_MS) {
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString() };
}

test.each([
  ['weekly', false, '2027-01-05', '2027-01-19', ['01-05', '01-12', '01-19']],
  ['fortnightly', false, '2027-01-05', '2027-02-15', ['01-05', '01-19', '02-02']],
  ['monthly', false, '2027-01-05', '2027-04-30', ['01-05', '02-02', '03-02', '04-06']],
  ['monthly', false, '2027-01-26', '2027-03-31', ['01-26', '02-23', '03-23']],
  ['monthly', true, '2027-01-26', '2027-03-31', ['01-26', '02-23', '03-30']],
  ['monthly', false, '2027-03-30', '2027-06-30', ['03-30', '04-27', '05-25', '06-29']],
] as const)('repeats %s (last weekday: %s) from %s to %s', (frequency, useLastWeekday, date, until, expectedDates) => {
  const ranges = expandRecurrence(buildRange(`${date}T12:00:00.000Z`), { frequency, until, useLastWeekday }, TIME_ZONE);

  expect(ranges.map(({ startsAt }) => startsAt.slice(5, 10))).toEqual(expectedDates);
});

test('an occurrence in the hour that the clocks skip still ends after it starts', () => {
  const recurrence = { frequency: 'weekly', until: '2027-03-28', useLastWeekday: false } as const;

  const [, occurrence] = expandRecurrence(buildRange('2027-03-21T00:45:00.000Z', HOUR_MS / 2), recurrence, TIME_ZONE);

  expect(Date.parse(occurrence.endsAt) - Date.parse(occurrence.startsAt)).toBe(HOUR_MS / 2);
});

test('every occurrence in a year keeps the local weekday and time', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.integer({ min: 3, max: 23 }),
      fc.constantFrom(...RECURRENCE_FREQUENCIES),
      (day, hour, frequency) => {
        const first = buildRange(new Date(Date.UTC(2027, 0, day, hour)).toISOString());
        const until = getMaxRecurrenceDate(first.startsAt, TIME_ZONE);

        const ranges = expandRecurrence(first, { frequency, until, useLastWeekday: false }, TIME_ZONE);

        expect(ranges.length).toBeGreaterThanOrEqual(12);
        expect(new Set(ranges.map(({ startsAt }) => formatInTimeZone(startsAt, TIME_ZONE, 'EEE HH:mm'))).size).toBe(1);
      }
    ),
    { numRuns: 25 }
  );
});
