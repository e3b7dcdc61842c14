import fc from 'fast-check';

import {
  calculateShiftedEnd,
  createLocalEventSchema,
  listRepeatDates,
  type LocalEventValues,
  toLocalEventValues,
} from '../form-values';
import { decodeFromUtc } from '../local-date-time';
import type { CommunityEvent } from '../schema';
import { expandToWholeDays } from '../time-range';

const LONDON = 'Europe/London';

function parseValues(overrides: Partial<LocalEventValues>, timeZone = LONDON) {
  const values = toLocalEventValues(undefined, timeZone, Date.UTC(2027, 0, 8));
  return createLocalEventSchema(timeZone).safeParse({ ...values, title: 'Quiz', ...overrides });
}

function buildRange(date: string, startTime: string, endTime: string) {
  return { startsAt: { date, time: startTime }, endsAt: { date, time: endTime } };
}

test.each([
  ['2027-03-27', '2027-03-27T19:00:00.000Z'],
  ['2027-03-28', '2027-03-28T18:00:00.000Z'],
  ['2027-10-30', '2027-10-30T18:00:00.000Z'],
  ['2027-10-31', '2027-10-31T19:00:00.000Z'],
])('7pm on %s is stored as %s', (date, expectedTimestamp) => {
  expect(parseValues(buildRange(date, '19:00', '21:00')).data?.startsAt).toBe(expectedTimestamp);
});

test('a time that a clock change skips is refused', () => {
  expect(parseValues(buildRange('2027-03-28', '01:30', '04:00')).error?.issues).toMatchObject([
    { path: ['startsAt'], message: expect.stringContaining('clocks go forward') },
  ]);
});

test.each([
  [{ date: '', time: '19:00' }, 'Choose when it starts'],
  [{ date: '2027-01-09', time: '' }, 'Choose when it starts'],
  [{ date: '0027-01-09', time: '19:00' }, 'Choose a year between 2000 and 2099'],
])('the start %j is refused with "%s"', (startsAt, message) => {
  expect(parseValues({ startsAt }).error?.issues[0]).toMatchObject({ path: ['startsAt'], message });
});

test('a stored event reopens with the dates and times that were entered', () => {
  const dates = fc.date({ min: new Date('2027-01-01'), max: new Date('2027-12-31'), noInvalidDate: true });
  const timeZones = fc.constantFrom(LONDON, 'Pacific/Auckland', 'America/Los_Angeles');
  fc.assert(
    fc.property(dates, timeZones, fc.boolean(), (date, timeZone, allDay) => {
      const range = buildRange(decodeFromUtc(date).date, '10:00', '12:00');
      const input = parseValues({ ...range, allDay }, timeZone).data!;
      const event = { ...input, ...(allDay && expandToWholeDays(input, timeZone)) } as unknown as CommunityEvent;
      expect(toLocalEventValues(event, timeZone, 0)).toMatchObject(range);
    }),
    { examples: ['2027-03-28', '2027-10-31'].map((date) => [new Date(date), LONDON, true]) }
  );
});

test('moving an overnight event keeps its length', () => {
  const range = { startsAt: { date: '2027-01-08', time: '20:00' }, endsAt: { date: '2027-01-09', time: '01:00' } };
  expect(calculateShiftedEnd(range, { date: '2027-01-31', time: '21:30' })).toEqual({
    date: '2027-02-01',
    time: '02:30',
  });
});

test.each([
  ['monthly', ['2027-02-23', '2027-03-23']],
  ['monthly_last', ['2027-02-23', '2027-03-30']],
] as const)('the %s rule from a fourth and last Tuesday gives %j', (rule, expectedDates) => {
  const timestamps = listRepeatDates('2027-02-23T12:00:00.000Z', { rule, until: '2027-03-31' });
  expect(timestamps.map((timestamp) => timestamp.slice(0, 10))).toEqual(expectedDates);
});
