import fc from 'fast-check';

import { offsetTestCentre, TEST_CENTRE } from '@test/builders/geojson';

import { createBounds } from '../../map/bounds';
import { decodePaths, encodePaths } from '../path-encoding';
import { buildPathData, decodeShapes } from '../shapes';

function decodeStreet(paths: string, centre = TEST_CENTRE) {
  return decodeShapes({ credit: '', origin: TEST_CENTRE, features: [{ kind: 'street', paths }] }, centre);
}

test('decoding inverts encoding', () => {
  const path = fc.array(fc.record({ x: fc.integer(), y: fc.integer() }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(path, { minLength: 1 }), (paths) => {
      expect(decodePaths(encodePaths(paths))).toEqual(paths);
    })
  );
});

test('streets keep their coordinates when the community’s centre moves', () => {
  const [{ points }] = decodeStreet('0,0 50,0', offsetTestCentre(300, 0));
  expect(points[0].x).toBeCloseTo(-300);
});

test('only the segments that cross the view are drawn', () => {
  const shapes = decodeStreet('-900,0 400,0 1000,0 400,0');
  expect(buildPathData(shapes, { x: 0, y: 0, scale: 2 }, createBounds({ width: 100, height: 100 }))).toBe(
    'M-1000 0L1000 0'
  );
});
