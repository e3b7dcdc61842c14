import fc from 'fast-check';

import { buildPlace } from '@test/builders/content';
import { offsetTestCentre, TEST_CENTRE } from '@test/builders/geojson';

import { calculateCompassDirection, calculateDistanceMetres, projectCoordinates, unprojectPoint } from '../geometry';
import { findNearestDefibrillators, sortPlacesByDistance } from '../nearest';

const arbitraryOrigin = fc.record({ lat: fc.integer({ min: -61, max: 61 }), lng: fc.integer({ min: -180, max: 180 }) });
const arbitraryMetres = fc.integer({ min: -35_000, max: 35_000 });
const arbitraryPoint = fc.record({ x: arbitraryMetres, y: arbitraryMetres });

test('projection inverts unprojection, across the antimeridian too', () => {
  fc.assert(
    fc.property(arbitraryOrigin, arbitraryPoint, (origin, point) => {
      const result = projectCoordinates(origin, unprojectPoint(origin, point));
      expect(result).toEqual({ x: expect.closeTo(point.x), y: expect.closeTo(point.y) });
    })
  );
});

test('projected distance is within 1.5% of great-circle distance', () => {
  fc.assert(
    fc.property(arbitraryOrigin, arbitraryPoint, (origin, point) => {
      const expected = calculateDistanceMetres(origin, unprojectPoint(origin, point));
      expect(Math.abs(Math.hypot(point.x, point.y) - expected)).toBeLessThanOrEqual(expected * 0.015 + 0.001);
    })
  );
});

test.each([
  [-10, 100, 'n'],
  [100, 100, 'ne'],
  [100, 0, 'e'],
  [10, -100, 's'],
  [-10, -100, 's'],
  [-100, -100, 'sw'],
  [-100, 100, 'nw'],
])('%d m east and %d m north is direction %s', (east, north, expected) => {
  expect(calculateCompassDirection(TEST_CENTRE, offsetTestCentre(east, north))).toBe(expected);
});

test('places are sorted nearest first', () => {
  const places = [900, 100, 400].map((east) => buildPlace(offsetTestCentre(east, 0)));
  expect(sortPlacesByDistance(places, TEST_CENTRE).map(({ distanceMetres }) => Math.round(distanceMetres))).toEqual([
    100, 400, 900,
  ]);
});

test.each(['out_of_service', 'closed'] as const)('a defibrillator that is %s is never offered', (status) => {
  const working = buildPlace({ category: 'defibrillator', ...offsetTestCentre(900, 0) });
  const places = [buildPlace({ category: 'defibrillator', status, ...TEST_CENTRE }), buildPlace(), working];
  expect(findNearestDefibrillators(places, TEST_CENTRE).map(({ place }) => place)).toEqual([working]);
});
