import fc from 'fast-check';

import { repairPhoneNumber } from '../contact-row';
import { parseCoordinateCells, parsePositionCell } from '../coordinates';
import { parsePlaceCategory } from '../place-row';

const EXPECTED_POSITION = { lat: expect.closeTo(57.2, 9), lng: expect.closeTo(-3.07, 9) };

test.each([
  ['57.2', '−3.07'],
  ['57,2', '-3,07'],
  ['5.72E+01', '-3.07E+00'],
  ['57.2° n', '3.07° w'],
  [`57°12'N`, `3°04'12"W`],
])('parses the cells %s and %s', (latText, lngText) => {
  expect(parseCoordinateCells(latText, lngText)).toEqual(EXPECTED_POSITION);
});

test.each(['', 'about 3.07', '3.07-', '(3.07)', '3.07 N', '3.070.1', '0x10', 'Infinity'])(
  'rejects the longitude "%s"',
  (text) => expect(parseCoordinateCells('57.2', text).lng).toBeNaN()
);

test.each(['57.2, -3.07', '57,2; -3,07', 'POINT (-3.07 57.2)'])('parses the single cell %s', (text) => {
  expect(parsePositionCell(text)).toEqual(EXPECTED_POSITION);
});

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
