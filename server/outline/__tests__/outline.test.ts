import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { OUTLINE_LIMITS, OUTLINE_MAX_FILE_BYTES } from '@domain/outline/input';
import { decodePaths } from '@domain/outline/path-encoding';
import {
  buildFeature,
  buildGeoJsonFile,
  buildPositions,
  STREET_FEATURE,
  STREET_FILE,
  TEST_CENTRE,
} from '@test/builders/geojson';
import { setUpCommunityFixture } from '@test/server/community-fixture';

import { buildOutline } from '../build-outline';

const CREDIT = '© OpenStreetMap contributors';
const ROAD = { highway: 'residential' };
const SQUARE = buildPositions('0,0 100,0 100,100 0,100 0,0');

function convertFeatures(features: unknown[], origin = TEST_CENTRE) {
  return buildOutline({ source: buildGeoJsonFile(features), origin, credit: CREDIT }).features;
}

describe('routes', () => {
  const fixture = setUpCommunityFixture();

  function uploadFile(file: Buffer, credit = CREDIT) {
    return fixture.admin.client
      .put(`${fixture.path}/outline`)
      .field('credit', credit)
      .attach('file', file, 'export.geojson');
  }

  async function getOutline() {
    return (await fixture.server.anonymous.get(`${fixture.path}/outline`).expect(200)).body.outline;
  }

  test('residents receive an uploaded outline with its credit', async () => {
    expect(await getOutline()).toBeNull();
    await uploadFile(STREET_FILE).expect(200);
    expect(await getOutline()).toEqual({
      credit: CREDIT,
      origin: TEST_CENTRE,
      features: [{ kind: 'street', name: 'High Street', paths: '-400,0 800,0' }],
    });
  });

  test('a preview saves nothing', async () => {
    const { body } = await uploadFile(STREET_FILE).query({ preview: true }).expect(200);
    expect(body.outline.features).toHaveLength(1);
    expect(await getOutline()).toBeNull();
  });

  test('removal replaces the cached outline', async () => {
    await uploadFile(STREET_FILE).expect(200);
    await getOutline();
    await fixture.admin.client.delete(`${fixture.path}/outline`).expect(204);
    expect(await getOutline()).toBeNull();
  });

  test('a blank credit is refused', async () => {
    const { body } = await uploadFile(STREET_FILE, ' ').expect(400);
    expect(body.error.fields).toHaveProperty('credit');
  });

  test('a byte order mark and a trailing newline are accepted', async () => {
    await uploadFile(Buffer.from(`\ufeff${STREET_FILE}\r\n`)).expect(200);
  });

  test('a file over the size limit is refused', async () => {
    await uploadFile(Buffer.alloc(OUTLINE_MAX_FILE_BYTES + 1)).expect(413, /20 MB/);
  });

  test('a refused file leaves the saved outline in place', async () => {
    const { body } = await uploadFile(STREET_FILE).expect(200);
    await uploadFile(STREET_FILE.subarray(0, -2)).expect(400);
    expect(await getOutline()).toEqual(body.outline);
  });

  const buildRoadFile = (json: string) => buildGeoJsonFile([buildFeature(ROAD, 'LineString', JSON.parse(json))]);

  test.each([
    ['an empty file', Buffer.alloc(0), /could not be read/],
    ['OpenStreetMap XML', Buffer.from('<?xml version="1.0"?><osm/>'), /could not be read/],
    ['raw Overpass data', Buffer.from('{"elements":[]}'), /not raw data/],
    ['deep nesting', Buffer.from('['.repeat(100_000)), /nested more than 20/],
    ['250,001 features', buildGeoJsonFile(Array(250_001).fill({})), /more than 250,000 features/],
    ['only points', buildGeoJsonFile([buildFeature(ROAD, 'Point', [-3, 57])]), /no roads, paths or water/],
    ['text coordinates', buildRoadFile('[["a","b"]]'), /damaged coordinates/],
    ['swapped coordinates', buildRoadFile('[[57.2,-3.07],[57.21,-3.07]]'), /within 10 km/],
    ['Web Mercator coordinates', buildRoadFile('[[-341750,7801100],[-341700,7801100]]'), /WGS 84/],
    ['Irish Grid', buildGeoJsonFile([STREET_FEATURE], { crs: { properties: { name: 'EPSG:29902' } } }), /WGS 84/],
  ])('%s is refused with its cause', async (_name, file, expectedMessage) => {
    const { body } = await uploadFile(file).expect(400);
    expect(body.error.fields.file).toMatch(expectedMessage);
  });

  test('any file gives either finite paths or a 400 on the file field', async () => {
    const position = fc.oneof(fc.constantFrom(...SQUARE, [0, 0], [180, 90], [7e5, 13e5]), fc.constantFrom(...SQUARE));
    const path = fc.array(position, { maxLength: 6 });
    const geometry = fc.oneof(
      fc.tuple(fc.constant('LineString'), path),
      fc.tuple(fc.constantFrom('MultiLineString', 'Polygon'), fc.array(path)),
      fc.tuple(fc.constant('MultiPolygon'), fc.array(fc.array(path))),
      fc.tuple(fc.constantFrom('LineString', 'Polygon', 'MultiPolygon'), fc.oneof(path, fc.jsonValue()))
    );
    const feature = fc
      .tuple(fc.oneof(fc.constantFrom(ROAD, { natural: 'water' }, { tags: null }), fc.jsonValue()), geometry)
      .map(([properties, [type, coordinates]]) => buildFeature(properties, type, coordinates));
    const file = fc.oneof(
      fc.array(fc.oneof(feature, fc.jsonValue())).map((features) => buildGeoJsonFile(features)),
      fc.json().map((json) => Buffer.from(json)),
      fc
        .tuple(fc.nat(STREET_FILE.length - 1), fc.nat(255))
        .map(([index, byte]) => Buffer.from(STREET_FILE).fill(byte, index, index + 1))
    );

    const property = fc.asyncProperty(file, async (source) => {
      const { status, body } = await uploadFile(source).query({ preview: true });
      if (status === 200) for (const { paths } of body.outline.features) expect(paths).toMatch(/^[-\d,; ]+$/);
      else expect([status, Object.keys(body.error.fields)]).toEqual([400, ['file']]);
    });
    await fc.assert(property, { numRuns: 150 });
  });
});

describe('conversion', () => {
  test.each([
    [{ highway: 'primary', ref: 'A944' }, 'main_road', 'A944'],
    [{ tags: { highway: 'footway' } }, 'path', undefined],
    [{ waterway: 'stream', name: ' Mill\nBurn ' }, 'stream', 'Mill Burn'],
    [{ class: 'B Road', name1: null, roadNumber: 'B973' }, 'main_road', 'B973'],
    [{ road_function: 'Local Road', name_1: 'Lôn Isaf' }, 'street', 'Lôn Isaf'],
    [{ CLASSIFICA: 'Restricted Local Access Road', DISTNAME: 'Back Lane' }, 'track', 'Back Lane'],
    [{ form: 'inlandRiver', watercourse_name: 'River Don' }, 'river', 'River Don'],
  ])('a line with %j is a %s', (properties, kind, name) => {
    expect(convertFeatures([buildFeature(properties)])).toMatchObject([{ kind, name }]);
  });

  test.each([
    [{ natural: 'water' }, 'lake'],
    [{ FEATCODE: 15999 }, 'woodland'],
    [{ building: 'house' }, 'building'],
    [ROAD, 'street'],
  ])('a polygon with %j is a %s', (properties, kind) => {
    expect(convertFeatures([buildFeature(properties, 'Polygon', [SQUARE])])).toMatchObject([{ kind }]);
  });

  test('British National Grid is converted to within 5 m', () => {
    // Caister water tower, in both coordinate systems.
    const origin = { lat: 52.658007833, lng: 1.716073972 };
    const line = [651409.8, 651509.8].map((easting) => [easting, 313177.45]);
    const [{ paths }] = convertFeatures([buildFeature(ROAD, 'LineString', line)], origin);
    const [[start]] = decodePaths(paths);
    expect(Math.hypot(start.x, start.y)).toBeLessThan(5);
  });

  test('a line is clipped 10 km from the centre', () => {
    const features = convertFeatures([buildFeature(ROAD, 'LineString', buildPositions('0,0 30000,0'))]);
    expect(features[0].paths).toBe('0,0 10000,0');
  });

  test('pieces of one road are joined, whichever way they run', () => {
    const pieces = ['0,0 50,0', '90,0 50,0', '-30,0 0,0'].map(buildPositions);
    const features = convertFeatures([buildFeature(ROAD, 'MultiLineString', pieces)]);
    expect(features[0].paths).toBe('-30,0 30,0 50,0 40,0');
  });

  test('an island winds against its lake', () => {
    const island = buildPositions('40,40 60,40 60,60 40,60 40,40');
    const features = convertFeatures([buildFeature({ natural: 'water' }, 'Polygon', [SQUARE, island])]);
    expect(features[0].paths).toBe('0,0 0,-100 100,0 0,100 -100,0;40,-40 20,0 0,-20 -20,0 0,20');
  });

  test('a dense file loses outlying streets until it fits in 100 KB compressed', () => {
    const calculateNoise = (seed: number) => (Math.sin(seed) * 1e4) % 1;
    const streets = Array.from({ length: 4000 }, (_, index) => {
      const [east, north] = [calculateNoise(index) * 9000, calculateNoise(index + 0.5) * 9000];
      const offsets = Array.from({ length: 16 }, (_, step) =>
        [east + calculateNoise(east + step) * 200, north + calculateNoise(north + step) * 200].join()
      );
      return buildFeature(ROAD, 'LineString', buildPositions(offsets.join(' ')));
    });
    const features = convertFeatures([STREET_FEATURE, ...streets]);
    expect(gzipSync(JSON.stringify(features)).length).toBeLessThan(OUTLINE_LIMITS.compressedBytes);
    expect(decodePaths(features[1].paths).length).toBeLessThan(streets.length / 2);
    expect(features[0]).toMatchObject({ name: 'High Street', paths: '-400,0 800,0' });
  });
});
