import fc from 'fast-check';
import iconv from 'iconv-lite';

import { buildFeature } from '@test/builders/geojson';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { buildCsvFile, buildGeoJsonUpload, buildXlsxFile, postImport } from '@test/server/import-files';

const fixture = setUpCommunityFixture();

const CLEAN_CSV =
  'Name,Category,Latitude,Longitude,Notes\nCafé Môr,Warm space,57.2,-3.07,"Tea, £1"\nSt Mary’s,AED,57.21,-3.08,\n';
const EXPECTED_PLACES = [
  { name: 'Café Môr', category: 'warm_space', lat: 57.2, lng: -3.07, accessNotes: 'Tea, £1' },
  { name: 'St Mary’s', category: 'defibrillator', lat: 57.21, lng: -3.08, accessNotes: null },
];
const PLACE_ROWS = [
  ['Name', 'Category', 'Latitude', 'Longitude', 'Notes'],
  ...EXPECTED_PLACES.map((place) => Object.values(place)),
];

function postPreview(file, fields = {}) {
  return postImport(fixture, 'places', file, { category: 'other', ...fields }).query({ preview: true });
}

async function getPreview(file, fields = {}) {
  return (await postPreview(file, fields).expect(200)).body;
}

function encodeCleanFile(encoding, addBOM = false) {
  return { name: 'LIST.CSV', buffer: iconv.encode(CLEAN_CSV, encoding, { addBOM }) };
}

describe('CSV', () => {
  test.each([
    ['UTF-8', encodeCleanFile('utf8')],
    ['UTF-8 with a byte order mark', encodeCleanFile('utf8', true)],
    ['Windows-1252', encodeCleanFile('windows-1252')],
    ['UTF-16', encodeCleanFile('utf16le', true)],
    ['decomposed accents', buildCsvFile(CLEAN_CSV.normalize('NFD'))],
    ['mixed line endings', buildCsvFile(CLEAN_CSV.replace('\n', '\r\n'))],
    ['tabs', buildCsvFile(...PLACE_ROWS.map((row) => row.join('\t')))],
    [
      'a title, empty rows, semicolons and decimal commas',
      buildCsvFile(
        'Our places, winter, 2027',
        '',
        'NAME ;Type;Lat;Long;Notes',
        'Café Môr;Warm space;57,2;-3,07;Tea, £1',
        ';;;;',
        'St Mary’s;Defib;57,21;-3,08;'
      ),
    ],
    [
      'names under Location, and NA for a blank',
      buildCsvFile(
        'Location,Postcode,Notes,Type,Y,X',
        'Café Môr,AB36 8UX,"Tea, £1",Warm hub,57.2,-3.07',
        'St Mary’s,NA,NA,AED,57.21,-3.08'
      ),
    ],
    [
      'coordinates under Location',
      buildCsvFile(
        'Location,Site,Type,Notes',
        '"57.2, -3.07",Café Môr,Warm hub,"Tea, £1"',
        '"57.21, -3.08",St Mary’s,AED'
      ),
    ],
  ])('reads a file with %s', async (_description, file) => {
    expect(await getPreview(file)).toMatchObject({ items: EXPECTED_PLACES, problems: [] });
  });

  test('numbers problems as a spreadsheet numbers its rows', async () => {
    const file = buildCsvFile('Our places', '', 'Name,Lat,Lng', '"Two\nlines",57.2,-3.07', '', 'Hall,north,-3.07');

    expect((await getPreview(file)).problems).toEqual([
      { row: 6, field: 'lat', code: 'invalid_input', message: 'Lat “north”: Enter a latitude between −90 and 90.' },
    ]);
  });

  test.each([
    ['Name,Postcode\nHall,AB36 8UX', /postcodes but no latitude and longitude/],
    ['Name,Postcode,Lat,Lng\nHall,AB36 8UX,,', /postcodes but no latitude and longitude/],
    ['Name,Easting,Northing\nHall,335400,812600', /eastings and northings/],
    ['Name,X,Y\nHall,335400,812600', /eastings and northings/],
    ['Name,Lat,Lng\nHall,57,2,-3,07', /more values than there are headings/],
    ['Lat,Lng\n57.2,-3.07', /No names/],
  ])('names the cause for %j', async (text, pattern) => {
    expect((await getPreview(buildCsvFile(text))).problems).toMatchObject([
      { message: expect.stringMatching(pattern) },
    ]);
  });

  test('applies a corrected mapping to unknown headings', async () => {
    const file = buildCsvFile('Enw,Lledred,Hydred,Notes', 'Neuadd,57.2,-3.07,Private');

    const preview = await getPreview(file, { mapping: JSON.stringify({ name: 0, lat: 1, lng: 2, accessNotes: null }) });

    expect(preview.columns[0]).toEqual({ heading: 'Enw', example: 'Neuadd' });
    expect(preview.items).toMatchObject([{ name: 'Neuadd', lat: 57.2, lng: -3.07, accessNotes: null }]);
  });

  test.each(['{', '{"name":9}', '{"colour":0}'])('rejects the mapping %s', async (mapping) => {
    await postPreview(buildCsvFile(CLEAN_CSV), { mapping }).expect(400, /"mapping/);
  });
});

describe('Excel', () => {
  test('finds the sheet with the list, beneath its title', async () => {
    const file = await buildXlsxFile({ Cover: [['Council'], ['2027']], Sites: [['Our places'], [], ...PLACE_ROWS] });

    expect(await getPreview(file)).toMatchObject({
      sheet: 'Sites',
      headerRow: 3,
      items: EXPECTED_PLACES,
      problems: [],
    });
  });

  test('reads the sheet that the form names', async () => {
    const file = await buildXlsxFile({ North: PLACE_ROWS, South: PLACE_ROWS.slice(0, 2) });

    expect(await getPreview(file, { sheet: 'South' })).toMatchObject({
      sheets: ['North', 'South'],
      items: [EXPECTED_PLACES[0]],
    });
  });

  test('reports opening hours that became a date', async () => {
    const file = await buildXlsxFile({
      Sites: [
        ['Name', 'Lat', 'Lng', 'Hours'],
        ['Hall', 57.2, -3.07, new Date('2027-07-24')],
      ],
    });

    expect((await getPreview(file)).problems).toMatchObject([
      { row: 2, message: expect.stringMatching(/into a date/) },
    ]);
  });
});

describe('GeoJSON', () => {
  test('takes the position from the geometry, not from properties', async () => {
    const geometry = { type: 'Point', coordinates: [-3.07, 57.2, 310] };
    const file = buildGeoJsonUpload({ geometry, properties: { Location: 'Hall', Latitude: '1', Notes: null } });

    expect((await getPreview(file)).items).toMatchObject([{ row: 1, name: 'Hall', lat: 57.2, lng: -3.07 }]);
  });

  test('reads a file that is a single Feature', async () => {
    const buffer = Buffer.from(JSON.stringify(buildFeature({ name: 'Hall' }, 'Point', [-3.07, 57.2])));

    expect((await getPreview({ name: 'hall.geojson', buffer })).items).toMatchObject([{ name: 'Hall', lat: 57.2 }]);
  });

  test.each(['utf8', 'utf16le'])('reads %s with a byte order mark', async (encoding) => {
    const file = buildGeoJsonUpload(buildFeature({ name: 'Café Môr' }, 'Point', [-3.07, 57.2]));
    const buffer = iconv.encode(String(file.buffer), encoding, { addBOM: true });

    expect((await getPreview({ ...file, buffer })).items).toMatchObject([{ name: 'Café Môr' }]);
  });

  test('pins a building with a courtyard on the building', async () => {
    const buildSquare = (radius) =>
      [
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, -1],
      ].map(([x, y]) => [-3.07 + x * radius, 57.2 + y * radius]);
    const geometry = { type: 'MultiPolygon', coordinates: [[buildSquare(0.002), buildSquare(0.001)]] };

    const [{ lat, lng }] = (await getPreview(buildGeoJsonUpload({ geometry, properties: { name: 'School' } }))).items;

    const offset = Math.max(Math.abs(lat - 57.2), Math.abs(lng + 3.07));
    expect(offset).toBeGreaterThan(0.001);
    expect(offset).toBeLessThan(0.002);
  });

  test.each([
    null,
    {
      type: 'LineString',
      coordinates: [
        [-3, 57],
        [-3.1, 57.1],
      ],
    },
  ])('reports the geometry %j', async (geometry) => {
    const { problems } = await getPreview(buildGeoJsonUpload({ geometry, properties: { name: 'Burn' } }));

    expect(problems).toMatchObject([{ row: 1, message: expect.stringMatching(/not a single point or an area/) }]);
  });
});

test.each([
  ['list.xls', 'x', /old Excel file/],
  ['list.pdf', 'x', /Save it as CSV/],
  ['list.xlsx', 'x', /could not be opened/],
  ['list.csv', '', /empty/],
  ['list.csv', 'Name,Lat,Lng', /no rows/],
  ['list.csv', 'Name,Lat,Lng\n"Hall,57.2,-3.07\nShop,57.2,-3.07', /Row 2 has a quotation mark/],
  ['list.geojson', '{"features": [', /not valid GeoJSON/],
  ['list.json', '[]', /no list of features/],
])('refuses %s holding %j', async (name, text, pattern) => {
  await postPreview({ name, buffer: Buffer.from(text) }).expect(400, pattern);
});

test('answers a corrupted file of any format with a result or a client error', async () => {
  const ring = [
    [-3.07, 57.2],
    [-3.06, 57.2],
    [-3.06, 57.21],
    [-3.07, 57.2],
  ];
  const files = [
    buildCsvFile(CLEAN_CSV),
    encodeCleanFile('utf16le', true),
    await buildXlsxFile({ Sites: PLACE_ROWS }),
    buildGeoJsonUpload({ geometry: { type: 'Polygon', coordinates: [ring] }, properties: { name: 'Hall' } }),
  ];
  const insertion = fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc.constantFrom('"', ',', ';', '\n', '-', '0', 'e99', 'e-99', 'null', '[]').map((text) => Buffer.from(text))
  );

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...files),
      fc.noBias(fc.nat()),
      fc.nat(4),
      insertion,
      async (file, position, removedCount, bytes) => {
        const offset = position % file.buffer.length;
        const buffer = Buffer.concat([
          file.buffer.subarray(0, offset),
          bytes,
          file.buffer.subarray(offset + removedCount),
        ]);

        const { status } = await postImport(fixture, 'places', { ...file, buffer }, { category: 'other' });

        expect([200, 400, 413]).toContain(status);
      }
    ),
    { numRuns: 200 }
  );
});
