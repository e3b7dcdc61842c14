import fc from 'fast-check';

import { formatCoordinates, parseCoordinates } from '../parse-coordinates';

test.each([
  '57.2, -3.07',
  ' 57.2,-3.07\n',
  '57.2\t-3.07',
  '(57.2000000, −3.0700000)',
  '57,2; -3,07',
  '57,2000, -3,0700',
  '57.20000° N, 3.07000° W',
  '3.07w 57.2n',
  'N 57.2 W 3.07',
  `57°12'00.0"N 3°04'12.0"W`,
  '57° 12′ 0″ N, 3° 4′ 12″ W',
  `N 57° 12.000' W 3° 4.200'`,
  'geo:57.2,-3.07?z=15',
  'geo:0,0?q=57.2,-3.07(Hall)',
  'https://www.google.com/maps/@57.2,-3.07,15z',
  'https://www.google.com/maps/place/Hall/@57.3,-3.2,15z/data=!4m6!8m2!3d57.2!4d-3.07',
  'https://maps.apple.com/?ll=57.2%2C-3.07&q=Hall',
  'https://www.openstreetmap.org/?mlat=57.2&mlon=-3.07#map=15/57.3/-3.2',
  'https://www.openstreetmap.org/#map=15/57.2/-3.07',
  'https://www.bing.com/maps?cp=57.2%7E-3.07&lvl=15',
])('parses %j', (text) => {
  expect(formatCoordinates(parseCoordinates(text))).toBe('57.2, -3.07');
});

test.each([
  '',
  '57.2',
  '57,2',
  'AB36 8UX',
  'NJ 355 125',
  '91, 0',
  '0, 181',
  '57.2, -3.07, 12',
  '57.2 N, 3.07 S',
  `57°61'N 3°04'W`,
  'https://maps.app.goo.gl/a1b2',
])('rejects %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a formatted position parses back to within its precision', () => {
  const createDegreesArbitrary = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lng) => {
      expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 5),
        lng: expect.closeTo(lng, 5),
      });
    })
  );
});
