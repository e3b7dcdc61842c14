import fc from 'fast-check';

import { repairPhoneNumber } from '../contact-row';
import { parseDegrees, splitCoordinatePair } from '../coordinates';
import { parsePlaceCategory } from '../place-row';

test.each(['-3.07', '-3,07', '−3.07', '-3.07E+00', '3.07 W', '3.07° w', '-3.07W', `3°04'12"W`, '-3° 4.2′'])(
  'parses the longitude %s',
  (text) => expect(parseDegrees(text, 'lng')).toBeCloseTo(-3.07, 9)
);

test.each(['', 'about 3.07', '3.07-', '(3.07)', '3.07 N', '-3.07 E', '3.070.1', '0x10', 'Infinity'])(
  'rejects the longitude "%s"',
  (text) => expect(parseDegrees(text, 'lng')).toBeNaN()
);

test.each(['57.2, -3.07', '57.2,-3.07', '(57.2 -3.07)', '57,2; -3,07', '57.2°N 3.07°W', 'POINT (-3.07 57.2)'])(
  'splits the coordinate pair %s',
  (text) => {
    const { lat, lng } = splitCoordinatePair(text);
    expect([parseDegrees(lat, 'lat'), parseDegrees(lng, 'lng')]).toEqual([57.2, -3.07]);
  }
);

test.each([
  ['AED', 'defibrillator'],
  ['Community defibrilator', 'defibrillator'],
  ['meeting_point', 'meeting_point'],
  ['Assembly Point', 'meeting_point'],
  ['WARM-HUBS', 'warm_space'],
  ['Rest centre', 'shelter'],
  ['Bus shelter', undefined],
])('reads the category %s as %s', (text, expected) => expect(parsePlaceCategory(text)).toBe(expected));

test.each([
  ['1632960123', '01632960123'],
  ['7700900123.0', '07700900123'],
  ['447700900123', '+447700900123'],
])('restores the phone number %s to %s, with a note', (text, phone) => {
  expect(repairPhoneNumber(text)).toEqual({ phone, note: expect.stringContaining('put back') });
});

test.each(['4.4E+11', '4,47701E+11', '447701000000', '1630000000', '8001111', '35312345678', '-9617110'])(
  'rejects the damaged phone number %s',
  (text) => expect(repairPhoneNumber(text).error).toMatch(/Format the column as Text/)
);

test('a UK number stored as a numeric value is either restored exactly or rejected', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^0[1-9][0-9]{6,9}$/), (original) => {
      const { phone, error } = repairPhoneNumber(String(Number(original)));
      expect(error !== undefined || phone === original).toBe(true);
    })
  );
});
