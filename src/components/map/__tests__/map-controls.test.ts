import fc from 'fast-check';

import { createSquareBounds, intersectsBounds, type Size } from '@domain/map/bounds';
import { type Camera, createOverviewCamera, fitCommunityPoints, toScreenPoint } from '@domain/map/camera';
import type { Point } from '@domain/places/geometry';

import { getControlBounds } from '../map-controls';
import { GLYPH_SIZE } from '../marker-glyphs';

const arbitraryCoordinate = fc.integer({ min: -5000, max: 5000 });
const arbitraryPoint = fc.record({ x: arbitraryCoordinate, y: arbitraryCoordinate });
const arbitraryViewport = fc.record({
  width: fc.integer({ min: 320, max: 1600 }),
  height: fc.integer({ min: 208, max: 1000 }),
});

function findCoveredPoints(points: Point[], camera: Camera, viewport: Size) {
  const [, zoomBounds] = getControlBounds(viewport, 2);
  return points.filter((point) =>
    intersectsBounds(createSquareBounds(GLYPH_SIZE, toScreenPoint(camera, point)), zoomBounds)
  );
}

test('no fitted pin is under the zoom buttons', () => {
  fc.assert(
    fc.property(fc.array(arbitraryPoint), arbitraryViewport, (points, viewport) => {
      expect(findCoveredPoints(points, fitCommunityPoints(points, viewport), viewport)).toEqual([]);
    })
  );
});

test('the opening view of a few pins has none under the zoom buttons', () => {
  fc.assert(
    fc.property(fc.array(arbitraryPoint, { maxLength: 4 }), arbitraryViewport, (points, viewport) => {
      expect(findCoveredPoints(points, createOverviewCamera(points, viewport), viewport)).toEqual([]);
    })
  );
});
