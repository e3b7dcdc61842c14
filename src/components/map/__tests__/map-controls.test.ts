import fc from 'fast-check';

import { createSquareBounds, intersectsBounds } from '@domain/map/bounds';
import { fitCommunityPoints, toScreenPoint } from '@domain/map/camera';

import { getControlBounds } from '../map-controls';
import { GLYPH_SIZE } from '../marker-glyphs';

const arbitraryCoordinate = fc.integer({ min: -5000, max: 5000 });
const arbitraryPoints = fc.array(fc.record({ x: arbitraryCoordinate, y: arbitraryCoordinate }));
const arbitraryViewport = fc.record({
  width: fc.integer({ min: 320, max: 1600 }),
  height: fc.integer({ min: 340, max: 1000 }),
});

test('no fitted pin is under the zoom buttons', () => {
  fc.assert(
    fc.property(arbitraryPoints, arbitraryViewport, (points, viewport) => {
      const camera = fitCommunityPoints(points, viewport);
      const [, zoomBounds] = getControlBounds(viewport, 2);

      const pinBounds = points.map((point) => createSquareBounds(GLYPH_SIZE, toScreenPoint(camera, point)));

      expect(pinBounds.filter((bounds) => intersectsBounds(bounds, zoomBounds))).toEqual([]);
    })
  );
});
