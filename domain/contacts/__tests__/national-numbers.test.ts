import { NATIONS } from '../../communities/schema';
import { getNationalNumber, getNationalNumbers } from '../national-numbers';

test.each([
  // id, England, Scotland, Wales, Northern Ireland
  ['emergency', '999', '999', '999', '999'],
  ['power', '105', '105', '105', '03457 643 643'],
  ['gas', '0800 111 999', '0800 111 999', '0800 111 999', '0800 002 001'],
  ['medical', '111', '111', '111', null],
  ['flood', '0345 988 1188', '0345 988 1188', '0345 988 1188', '0300 2000 100'],
  ['water', null, '0800 0778 778', null, '03457 440088'],
  ['police', '101', '101', '101', '101'],
  ['samaritans', '116 123', '116 123', '116 123', '116 123'],
])('the %s number is correct for each nation', (id, ...expectedNumbers) => {
  expect(NATIONS.map((nation) => getNationalNumber(nation, id).phone)).toEqual(expectedNumbers);
});

test.each(NATIONS)('999 is first in %s', (nation) => {
  expect(getNationalNumbers(nation)[0].phone).toBe('999');
});

test('an entry without a number says whom to call', () => {
  const entries = NATIONS.flatMap((nation) => getNationalNumbers(nation)).filter((entry) => entry.phone === null);

  expect(entries.map((entry) => entry.description)).toEqual(Array(3).fill(expect.stringMatching(/call (your|the)/)));
});

test('Northern Ireland lists no service of Great Britain', () => {
  expect(JSON.stringify(getNationalNumbers('northern_ireland'))).not.toMatch(/\b105\b|\b111\b|Floodline|NHS/);
});
