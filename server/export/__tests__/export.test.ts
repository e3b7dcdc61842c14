import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { contactValuesSchema, placeValuesSchema } from '@domain/import/schema';
import { PLACE_CATEGORIES } from '@domain/places/schema';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity } from '@test/server/fixtures';
import { createPlainImage } from '@test/server/images';
import { buildCsvFile, postImport } from '@test/server/import-files';

const fixture = setUpCommunityFixture();

async function downloadEntries({ admin, path } = fixture) {
  const response = await admin.client.get(`${path}/export`).responseType('blob').expect(200);
  return unzipSync(response.body);
}

function getWorkbook(entries, name) {
  return { name, buffer: Buffer.from(entries[name]) };
}

test('names the download after the community and the date', async () => {
  await fixture.admin.client
    .get(`${fixture.path}/export`)
    .expect('Content-Type', 'application/zip')
    .expect('Content-Disposition', `attachment; filename=${fixture.community.slug}-2027-01-08.zip`);
});

test.each([
  ['news', { status: 'draft' }],
  ['events', { startsAt: '2020-01-01T10:00:00Z', endsAt: '2020-01-01T11:00:00Z' }],
  ['alerts', { state: 'draft' }],
  ['places', {}],
  ['contacts', {}],
  ['guidance', {}],
])('holds %s, including %j', async (kind, overrides) => {
  const item = await fixture.createItem(kind, overrides);

  expect(JSON.parse(strFromU8((await downloadEntries())[`data/${kind}.json`]))).toContainEqual(item);
});

test('holds each picture at the path of its URL', async () => {
  const upload = fixture.admin.client.post(`${fixture.path}/media`);
  const { url } = (await upload.attach('file', await createPlainImage().png().toBuffer(), 'hall.png')).body;
  await fixture.createItem('news', { imageUrl: url });

  const entries = await downloadEntries();

  expect(Buffer.from(entries[url.slice(1)])).toEqual((await fixture.server.anonymous.get(url)).body);
});

test('holds nothing of another community', async () => {
  await fixture.createItem('news');

  const entries = await downloadEntries(await createTestCommunity(fixture.server));

  expect(strFromU8(entries['data/news.json'])).toBe('[]');
});

test('stores text that starts with = as a string, not a formula', async () => {
  await fixture.createItem('contacts', { name: '=SUM(1,2)' });

  const workbook = unzipSync((await downloadEntries())['contacts.xlsx']);

  expect(strFromU8(workbook['xl/sharedStrings.xml'])).toContain('=SUM(1,2)');
  expect(strFromU8(workbook['xl/worksheets/sheet1.xml'])).not.toMatch(/<f[ >]/);
});

test('splits more than 5,000 contacts into files that can be imported', async () => {
  const rows = Array.from({ length: 5000 }, (_, index) => `Club ${index},Clubs`);
  await postImport(fixture, 'contacts', buildCsvFile('Name,Category', ...rows)).expect(200);
  await fixture.createItem('contacts');

  const { body } = await postImport(fixture, 'contacts', getWorkbook(await downloadEntries(), 'contacts-2.xlsx'));

  expect(body.items).toMatchObject([{ name: 'Surgery', outcome: 'existing' }]);
});

describe('round trip', () => {
  const text = fc.oneof(
    fc.constantFrom('=1+1', '+44', '-', '@home', "'007", '007', 'NA', '24/7', 'Name', 'a\nb\tc', '<b>&amp;', '_x0041_'),
    fc.constantFrom('e\u0301', 'a\u00a0b'),
    fc.string({ unit: 'grapheme', maxLength: 8 }).map((value) => `a${value}`)
  );
  const place = fc.record({
    name: text,
    category: fc.constantFrom(...PLACE_CATEGORIES),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.oneof(fc.double({ min: -180, max: 180, noNaN: true }), fc.constant(-0.0000012345678901234567)),
    accessNotes: fc.option(text),
    openingHours: fc.option(text),
    confirmDistance: fc.constant(true),
  });
  const contact = fc.record({
    name: text,
    category: text,
    phone: fc.constantFrom(null, '01632960123', '+447700900123', '+44 (0)1632 960123', '1632960123', '9601234'),
    web: fc.constantFrom(null, 'http://example.org/?a=1&b=2'),
    description: fc.option(text),
  });

  test.each([
    ['places', place, placeValuesSchema],
    ['contacts', contact, contactValuesSchema],
  ])('exported %s import into another community unchanged', async (kind, arbitraryInput, valuesSchema) => {
    const listValues = async ({ path }) =>
      valuesSchema.array().parse((await fixture.server.anonymous.get(`${path}/${kind}`)).body.items);
    const arbitraryInputs = fc.uniqueArray(arbitraryInput, { minLength: 5, selector: ({ name }) => name.trim() });

    await fc.assert(
      fc.asyncProperty(arbitraryInputs, async (inputs) => {
        const source = await createTestCommunity(fixture.server);
        const target = await createTestCommunity(fixture.server);
        for (const input of inputs) await source.admin.client.post(`${source.path}/${kind}`).send(input).expect(201);
        const workbook = getWorkbook(await downloadEntries(source), `${kind}.xlsx`);

        await postImport(target, kind, workbook, { confirmDistance: 'true' }).expect(200);

        expect(await listValues(target)).toEqual(await listValues(source));
      }),
      { numRuns: 10 }
    );
  });
});
