import { execFileSync } from 'node:child_process';

import { countCalendarDays, formatDateTime } from '../date-format';

const LONDON = 'Europe/London';

test.each([
  ['2027-01-08T00:00:00Z', 'Fri 8 Jan, 12am'],
  ['2027-03-28T00:59:00Z', 'Sun 28 Mar, 12:59am'],
  ['2027-03-28T01:00:00Z', 'Sun 28 Mar, 2am'],
  ['2027-06-30T23:30:00Z', 'Thu 1 Jul, 12:30am'],
  ['2027-10-31T00:30:00Z', 'Sun 31 Oct, 1:30am'],
  ['2027-10-31T01:30:00Z', 'Sun 31 Oct, 1:30am'],
])('formats %s in London as %s', (timestamp, expectedText) => {
  expect(formatDateTime(timestamp, LONDON)).toBe(expectedText);
});

test('counts a 25-hour day as one calendar date', () => {
  expect(countCalendarDays('2027-10-30T23:00:00Z', '2027-10-31T23:59:00Z', LONDON)).toBe(0);
});

test('formats a time that the device time zone skips', () => {
  // A child process, because Jest cannot change TZ. New York has no 02:30 on this date.
  const modulePath = JSON.stringify(require.resolve('../date-format'));
  const script = `require(${modulePath}).formatTime('2027-03-14T02:30:00Z', '${LONDON}')`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
    env: { ...process.env, TZ: 'America/New_York' },
    encoding: 'utf8',
  });

  expect(output.trim()).toBe('2:30am');
});
