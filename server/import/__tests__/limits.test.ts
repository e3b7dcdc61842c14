import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { buildFeature } from '@test/builders/geojson';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { buildCsvFile, buildGeoJsonUpload, buildXlsxFile, postImport } from '@test/server/import-files';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const PLACE_ROWS = [
  ['Name', 'Lat', 'Lng'],
  ['Hall', 57.2, -3.07],
];
const POINT_FEATURE = buildFeature({ name: 'Hall' }, 'Point', [-3.07, 57.2]);

const fixture = setUpCommunityFixture();

function postFile(file) {
  return postImport(fixture, 'places', file, { category: 'other' });
}

function buildLongCsvFile(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Site ${index},57.2,-3.07`);
  return buildCsvFile('Title', 'Name,Lat,Lng', ...rows);
}

async function buildWorkbookWithExtraRow(rowXml: string) {
  const file = await buildXlsxFile({ Sites: PLACE_ROWS });
  const entries = unzipSync(file.buffer);
  const sheetXml = strFromU8(entries[SHEET_PATH]).replace('</sheetData>', `${rowXml}</sheetData>`);
  return { ...file, buffer: Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) })) };
}

describe('CSV', () => {
  test('saves 5,000 rows', async () => {
    await postFile(buildLongCsvFile(5000)).expect(200);

    expect(await fixture.listPublicItems('places')).toHaveLength(5000);
  });

  test('refuses 5,001 rows', async () => {
    await postFile(buildLongCsvFile(5001)).expect(413, /more than 5,000 rows/);
  });

  test('refuses a file over 10 MB', async () => {
    await postFile({ name: 'list.csv', buffer: Buffer.alloc(10 * 1024 * 1024 + 1, 'a') }).expect(413, /10 MB/);
  });
});

describe('Excel', () => {
  test('refuses a small workbook that inflates beyond 20 MB', async () => {
    const bytes = zipSync({ 'xl/sharedStrings.xml': new Uint8Array(21 * 1024 * 1024) }, { level: 1 });

    await postFile({ name: 'list.xlsx', buffer: Buffer.from(bytes) }).expect(413, /20 MB once opened/);
  });

  test.each([
    ['A', 25_001],
    ['XFD', 1000],
    ['XFD', 1_048_576],
  ])('refuses a value in cell %s%i by its address', async (column, row) => {
    const file = await buildWorkbookWithExtraRow(`<row r="${row}"><c r="${column}${row}"><v>1</v></c></row>`);

    await postFile(file).expect(413, new RegExp(`too large to read: its values reach cell ${column}${row}`));
  });

  test('counts the rows of all sheets together', async () => {
    const rows = [...PLACE_ROWS, ...Array(13_000).fill([]), ['Footnote']];

    await postFile(await buildXlsxFile({ North: rows, South: rows })).expect(413, /reach cell A13003/);
  });

  test.each(['<c r="XFD100000" s="0"/>', '<c r="XFD100000" s="0"></c>'])(
    'ignores the empty cell %s',
    async (cellXml) => {
      await postFile(await buildWorkbookWithExtraRow(`<row r="100000">${cellXml}</row>`)).expect(200);
    }
  );

  test('reads the next file after one exhausts the worker’s heap', async () => {
    // The range check does not decode character references, so this address reaches the reader.
    const file = await buildWorkbookWithExtraRow('<row r="1048576"><c r="XF&#68;1048576"><v>1</v></c></row>');
    await postFile(file).expect(413, /This file is too large to read/);

    await postFile(buildLongCsvFile(1)).expect(200);
  });
});

describe('GeoJSON', () => {
  test('accepts 5,000 features', async () => {
    await postFile(buildGeoJsonUpload(...Array(5000).fill(POINT_FEATURE))).expect(200);
  });

  test('refuses 5,001 features', async () => {
    await postFile(buildGeoJsonUpload(...Array(5001).fill(POINT_FEATURE))).expect(413, /more than 5,000 rows/);
  });

  test('stops at the row limit, before a syntax error later in the file', async () => {
    const buffer = Buffer.from(`{"features":[${'{},'.repeat(100_000)}invalid`);

    await postFile({ name: 'list.geojson', buffer }).expect(413, /more than 5,000 rows/);
  });

  test('stops at the column limit, before a syntax error later in the file', async () => {
    const properties = Array.from({ length: 501 }, (_, index) => `"column${index}":1`).join();
    const buffer = Buffer.from(`{"features":[{"properties":{${properties},invalid`);

    await postFile({ name: 'list.geojson', buffer }).expect(413, /more than 500 columns/);
  });

  test('refuses deep nesting', async () => {
    await postFile({ name: 'list.geojson', buffer: Buffer.from('['.repeat(100_000)) }).expect(
      413,
      /more than 20 levels/
    );
  });
});
