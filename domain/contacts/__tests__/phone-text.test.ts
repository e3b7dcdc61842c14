import fc from 'fast-check';

import { NATIONS } from '../../communities/schema';
import { getStarterGuidance } from '../../guidance/starter-guidance';
import { getNationalNumbers } from '../national-numbers';
import { findPhoneNumbers, splitAtPhoneNumbers } from '../phone-text';

test.each([
  ['Call 105, or 999 if anyone is at risk.', ['105', '999']],
  ['Ring NHS 24 on 111.', ['111']],
  ['Power cut line: 105', ['105']],
  ['Dial 999 or 112', ['999', '112']],
  ['Samaritans (116 123)', ['116 123']],
  ['Gas: 0800 111 999 7 days a week', ['0800 111 999']],
  ['Gas: 0800 111 999 24 hours a day', ['0800 111 999']],
  ['Ask Morag (01632 960123).', ['01632 960123']],
  ['Hall: (01632) 960-123', ['(01632) 960-123']],
  ['+44 (0)20 7946 0018 or 07700900123', ['+44 (0)20 7946 0018', '07700900123']],
])('finds the phone numbers in "%s"', (text, expected) => {
  expect(findPhoneNumbers(text)).toEqual(expected);
});

test.each([
  'The key is at 105 High Street.',
  'Call in at 101 Main Road or 111 Mill Lane.',
  'Call at number 105.',
  'We call on 101 volunteers each winter.',
  'Report a rise of 101 to 105 centimetres.',
  'It costs £105, or £1,999 fitted.',
  'The flood of 1999 reached 1.105 m.',
  'Take the A105 or the 101 bus.',
  'Open 0900-1700 from 01-02-2027 10:00.',
  'Reference 9901632960123.',
  'See https://example.org/01632960123',
])('finds no phone number in "%s"', (text) => {
  expect(findPhoneNumbers(text)).toEqual([]);
});

test.each(NATIONS)('finds exactly the national numbers in the starter guidance of %s', (nation) => {
  const phones = getNationalNumbers(nation).flatMap((number) => number.phone ?? []);
  const phonePattern = new RegExp(phones.join('|'), 'g');
  for (const step of getStarterGuidance(nation).flatMap((topic) => topic.steps)) {
    expect([step, findPhoneNumbers(step)]).toEqual([step, [...new Set(step.match(phonePattern))]]);
  }
});

test('the segments join back into the original text', () => {
  const token = fc.oneof(fc.constantFrom('call ', '999', '0800 111 999', ' or ', '(', '+44'), fc.string());
  fc.assert(
    fc.property(fc.array(token), (tokens) => {
      const segments = splitAtPhoneNumbers(tokens.join(''));
      expect(segments.map((segment) => segment.text).join('')).toBe(tokens.join(''));
    })
  );
});
