import fc from 'fast-check';

import { buildPlace } from '@test/builders/content';
import { TEST_CENTRE } from '@test/builders/geojson';

import { containsBounds, createBounds, createSquareBounds, intersectsBounds, measureDistance } from '../bounds';
import {
  calculateGridMetres,
  createOverviewCamera,
  fitCommunityPoints,
  isPointVisible,
  MAX_GRID_PIXELS,
  MAX_SCALE,
  MIN_SCALE,
  revealPoint,
  STREET_SCALE,
  toWorldPoint,
  zoomCamera,
} from '../camera';
import { calculateCategoryRanges, clusterPins, createPins, getExpansionCamera, MARKER_SIZE } from '../clusters';
import { LabelLayout } from '../label-layout';
import { wrapLabelText } from '../label-text';

const VIEWPORT = { width: 390, height: 640 };

function createPointArbitrary(limit: number) {
  const coordinate = fc.integer({ min: -limit, max: limit });
  return fc.record({ x: coordinate, y: coordinate });
}

function listPairs<Item>(items: Item[]) {
  return items.flatMap((first, index) => items.slice(index + 1).map((second) => [first, second]));
}

const arbitraryScale = fc.integer({ min: 1, max: MAX_SCALE / MIN_SCALE }).map((multiple) => multiple * MIN_SCALE);
const arbitraryCamera = fc
  .tuple(createPointArbitrary(5000), arbitraryScale)
  .map(([point, scale]) => ({ ...point, scale }));

describe('camera', () => {
  test('zooming keeps the same world point under the focus', () => {
    fc.assert(
      fc.property(
        arbitraryCamera,
        fc.constantFrom(0.01, 0.5, 1.1, 100),
        createPointArbitrary(300),
        (camera, factor, focus) => {
          const zoomedPoint = toWorldPoint(zoomCamera(camera, factor, focus), focus);
          expect(measureDistance(zoomedPoint, toWorldPoint(camera, focus))).toBeCloseTo(0);
        }
      )
    );
  });

  test('fitting shows every point', () => {
    fc.assert(
      fc.property(fc.array(createPointArbitrary(50_000)), (points) => {
        const camera = fitCommunityPoints(points, VIEWPORT);
        expect(points.filter((point) => !isPointVisible(camera, VIEWPORT, point))).toEqual([]);
      })
    );
  });

  test('the scale bar is a round distance that fits', () => {
    fc.assert(
      fc.property(arbitraryScale, (scale) => {
        expect(String(calculateGridMetres(scale))).toMatch(/^[125]0+$/);
        expect(calculateGridMetres(scale) * scale).toBeLessThanOrEqual(MAX_GRID_PIXELS);
      })
    );
  });

  test('a user outside the opening view is brought into it', () => {
    const userPoint = { x: 4000, y: 0 };
    const camera = revealPoint(createOverviewCamera([], VIEWPORT), VIEWPORT, userPoint);
    expect(isPointVisible(camera, VIEWPORT, userPoint)).toBe(true);
  });

  test('a user 500 km away leaves the view on the community', () => {
    const camera = createOverviewCamera([], VIEWPORT);
    expect(revealPoint(camera, VIEWPORT, { x: 0, y: 500_000 })).toBe(camera);
  });
});

describe('clusters', () => {
  const arbitraryPins = fc.array(
    createPointArbitrary(300).map((point) => ({ place: buildPlace(), point })),
    { maxLength: 40, size: 'max' }
  );

  test('every pin belongs to exactly one cluster', () => {
    fc.assert(
      fc.property(arbitraryPins, arbitraryScale, (pins, scale) => {
        const clusteredIds = clusterPins(pins, scale).flatMap((cluster) => cluster.pins.map(({ place }) => place.id));
        expect(clusteredIds.sort()).toEqual(pins.map(({ place }) => place.id).sort());
      })
    );
  });

  test('touch targets never overlap', () => {
    fc.assert(
      fc.property(arbitraryPins, arbitraryScale, (pins, scale) => {
        const distances = listPairs(clusterPins(pins, scale)).map(([first, second]) =>
          measureDistance(first.point, second.point)
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SIZE / scale);
      })
    );
  });

  test('pressing a cluster either zooms in or lists its places', () => {
    fc.assert(
      fc.property(arbitraryPins, arbitraryCamera, (pins, camera) => {
        const cameras = clusterPins(pins, camera.scale).flatMap(
          (cluster) => getExpansionCamera(cluster, camera, VIEWPORT) ?? []
        );
        expect(cameras.filter(({ scale }) => scale <= camera.scale)).toEqual([]);
      })
    );
  });

  test('a defibrillator that is out of service does not name a cluster', () => {
    const places = [
      buildPlace({ category: 'defibrillator', status: 'out_of_service' }),
      buildPlace({ category: 'other' }),
    ];
    expect(clusterPins(createPins(places, TEST_CENTRE), 1)[0].place).toBe(places[1]);
  });
});

describe('labels', () => {
  const size = fc.record({ width: fc.integer({ min: 20, max: 140 }), height: fc.integer({ min: 14, max: 48 }) });
  const arbitraryLayout = fc
    .tuple(
      fc.array(fc.tuple(createPointArbitrary(300), size), { maxLength: 25, size: 'max' }),
      fc.array(fc.tuple(fc.array(createPointArbitrary(500), { maxLength: 4 }), size))
    )
    .map(([markerLabels, lineLabels]) => {
      const markers = markerLabels.map(([point]) => createSquareBounds(42, point));
      const layout = new LabelLayout(createBounds(VIEWPORT), markers);
      const labels = [
        ...markerLabels.map(([, labelSize], index) => layout.positionBesideMarker(markers[index], labelSize)),
        ...lineLabels.map(([points, labelSize]) => layout.positionAlongLine(points, labelSize)),
      ].filter(Boolean);
      return { markers, labels };
    });

  const hasOverlap = (boxes, otherBoxes) =>
    boxes.some((box) => otherBoxes.some((other) => intersectsBounds(box, other)));

  test.each([
    [
      'overlaps another',
      ({ labels }) => listPairs(labels).filter(([first, second]) => hasOverlap(first.boxes, second.boxes)),
    ],
    ['covers a marker', ({ labels, markers }) => labels.filter(({ boxes }) => hasOverlap(boxes, markers))],
    [
      'leaves the viewport',
      ({ labels }) =>
        labels.flatMap(({ boxes }) => boxes).filter((box) => !containsBounds(createBounds(VIEWPORT), box)),
    ],
    ['is upside down', ({ labels }) => labels.filter(({ angleDegrees }) => Math.abs(angleDegrees) > 90)],
  ])('no label %s', (_name, findViolations) => {
    fc.assert(
      fc.property(arbitraryLayout, (layout) => {
        expect(findViolations(layout)).toEqual([]);
      })
    );
  });

  test('a label moves beside a marker when there is no room below it', () => {
    const marker = createSquareBounds(42, { x: 0, y: 295 });
    const position = new LabelLayout(createBounds(VIEWPORT), [marker]).positionBesideMarker(marker, {
      width: 60,
      height: 16,
    });
    expect(position.centre).toEqual({ x: 53, y: 295 });
  });

  test('a street name follows the angle of its street', () => {
    const street = [100, -100].map((value) => ({ x: value, y: value }));
    const position = new LabelLayout(createBounds(VIEWPORT), []).positionAlongLine(street, { width: 60, height: 14 });
    expect(position.angleDegrees).toBeCloseTo(45);
  });

  test('a long name is wrapped to two lines with an ellipsis', () => {
    expect(wrapLabelText('Community Shop and Post Office on Main Street')).toEqual([
      'Community Shop',
      'and Post Office…',
    ]);
  });
});

test('a cluster’s ring is divided among its categories by count', () => {
  const places = ['shelter', 'defibrillator', 'shelter', 'shelter'].map((category) => buildPlace({ category }));

  expect(calculateCategoryRanges(createPins(places, TEST_CENTRE))).toEqual([
    { category: 'defibrillator', start: 0, end: 0.25 },
    { category: 'shelter', start: 0.25, end: 1 },
  ]);
});

describe('a crowded map', () => {
  const pins = Array.from({ length: 400 }, (_, index) => ({
    place: buildPlace(),
    point: { x: (index % 20) * 60, y: Math.floor(index / 20) * 60 },
  }));

  test('leaves space between its markers', () => {
    const scale = 0.2;
    const distances = listPairs(clusterPins(pins, scale)).map(
      ([first, second]) => measureDistance(first.point, second.point) * scale
    );

    expect(Math.min(...distances)).toBeGreaterThan(1.5 * MARKER_SIZE);
  });

  test('never merges markers as it zooms in', () => {
    const counts = Array.from({ length: 20 }, (_, step) => clusterPins(pins, 0.05 * 1.2 ** step).length);

    expect(counts).toEqual([...counts].sort((first, second) => first - second));
  });

  test('separates every pin that has room at street level', () => {
    expect(clusterPins(pins, STREET_SCALE)).toHaveLength(pins.length);
  });
});
