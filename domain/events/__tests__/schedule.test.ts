import fc from 'fast-check';

import { buildEvent } from '@test/builders/content';

import { DAY_MS, HOUR_MS } from '../../common/durations';
import {
  describeLocation,
  describeSchedule,
  getEventState,
  groupEventsByDay,
  selectListedEvents,
  selectNextEvents,
} from '../schedule';

const LONDON = 'Europe/London';
const NOW_MS = Date.parse('2027-01-08T10:00Z');

function buildEventAt(startHours: number, endHours: number, overrides = {}) {
  const toTimestamp = (hours: number) => new Date(NOW_MS + hours * HOUR_MS).toISOString();
  return buildEvent({ startsAt: toTimestamp(startHours), endsAt: toTimestamp(endHours), ...overrides });
}

function listDateKeys(events, nowMs = NOW_MS, timeZone = LONDON) {
  return groupEventsByDay(events, nowMs, timeZone).map((day) => day.dateKey);
}

test.each([
  ['upcoming', buildEventAt(1, 2)],
  ['in_progress', buildEventAt(0, 1)],
  ['ended', buildEventAt(-1, 0)],
  ['cancelled', buildEventAt(0, 1, { status: 'cancelled' })],
])('an event can be %s', (expectedState, event) => {
  expect(getEventState(event, NOW_MS)).toBe(expectedState);
});

test('an event is listed until 24 hours after it ends', () => {
  const events = [buildEventAt(-1, 0)];
  expect(selectListedEvents(events, NOW_MS + DAY_MS)).toEqual(events);
  expect(selectListedEvents(events, NOW_MS + DAY_MS + 1)).toEqual([]);
});

test('the next three events exclude an ended one and keep a cancelled one', () => {
  const expected = [buildEventAt(-1, 1), buildEventAt(2, 3, { status: 'cancelled' }), buildEventAt(4, 5)];
  const events = [buildEventAt(-3, -2), ...expected, buildEventAt(6, 7)].reverse();
  expect(selectNextEvents(events, NOW_MS)).toEqual(expected);
});

describe('grouping by day', () => {
  test('an event in progress moves with today', () => {
    const events = [buildEventAt(-72, 72)];
    expect(listDateKeys(events)).toEqual(['2027-01-08']);
    expect(listDateKeys(events, NOW_MS + DAY_MS)).toEqual(['2027-01-09']);
  });

  test('an ended several-day event is under its last day', () => {
    expect(listDateKeys([buildEventAt(-120, -10)])).toEqual(['2027-01-07']);
  });

  test('days follow the given time zone', () => {
    const events = [buildEvent({ startsAt: '2027-06-30T23:30Z', endsAt: '2027-07-01T00:30Z' })];
    expect(listDateKeys(events)).toEqual(['2027-07-01']);
    expect(listDateKeys(events, NOW_MS, 'UTC')).toEqual(['2027-06-30']);
  });

  test('each listed event appears once, under ascending days', () => {
    const range = fc.tuple(fc.integer({ min: -200, max: 200 }), fc.integer({ min: 1, max: 100 }));
    fc.assert(
      fc.property(fc.array(range), (ranges) => {
        const events = ranges.map(([start, duration]) => buildEventAt(start, start + duration));
        const expectedIds = events.filter((_, index) => ranges[index][0] + ranges[index][1] >= -24).map(({ id }) => id);
        const days = groupEventsByDay(events, NOW_MS, LONDON);
        const dateKeys = days.map((day) => day.dateKey);

        expect(days.flatMap((day) => day.events.map(({ id }) => id)).sort()).toEqual(expectedIds.sort());
        expect(dateKeys).toEqual([...new Set(dateKeys)].sort());
      })
    );
  });
});

test.each([
  ['a morning', '2027-01-08T10:30Z', '2027-01-08T12:00Z', false, 'Fri 8 Jan, 10:30am to 12 noon'],
  ['a long day ending at midnight', '2027-01-08T09:00Z', '2027-01-09T00:00Z', false, 'Fri 8 Jan, 9am to midnight'],
  ['a late night', '2027-01-08T20:00Z', '2027-01-09T01:00Z', false, 'Fri 8 Jan, 8pm to 1am'],
  ['a weekend', '2027-01-08T19:00Z', '2027-01-10T16:00Z', false, 'Fri 8 Jan, 7pm to Sun 10 Jan, 4pm'],
  ['three whole days', '2027-01-08T00:00Z', '2027-01-11T00:00Z', true, 'Fri 8 Jan to Sun 10 Jan'],
  ['the 23-hour day in spring', '2027-03-28T00:00Z', '2027-03-28T23:00Z', true, 'Sun 28 Mar, all day'],
  ['the 25-hour day in autumn', '2027-10-30T23:00Z', '2027-11-01T00:00Z', true, 'Sun 31 Oct, all day'],
  ['a night across the spring change', '2027-03-27T20:00Z', '2027-03-28T02:00Z', false, 'Sat 27 Mar, 8pm to 3am'],
  ['a night across the autumn change', '2027-10-30T19:00Z', '2027-10-31T03:00Z', false, 'Sat 30 Oct, 8pm to 3am'],
])('describes %s', (_name, startsAt, endsAt, allDay, expected) => {
  expect(describeSchedule({ startsAt, endsAt, allDay }, LONDON).summary).toBe(expected);
});

test.each([
  [null, undefined, null],
  ['The green', undefined, 'The green'],
  [null, { name: 'Hall' }, 'Hall'],
  ['back room', { name: 'Hall' }, 'Hall, back room'],
  ['Behind the hall', { name: 'Hall' }, 'Behind the hall'],
])('location %p at place %p reads %p', (locationText, place, expected) => {
  expect(describeLocation({ locationText }, place)).toBe(expected);
});
