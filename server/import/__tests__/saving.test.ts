import { setUpCommunityFixture } from '@test/server/community-fixture';
import { buildCsvFile, buildXlsxFile, postImport } from '@test/server/import-files';

const fixture = setUpCommunityFixture();

function importPlaces(rows, fields = {}) {
  return postImport(fixture, 'places', buildCsvFile('Name,Category,Lat,Lng,Notes,Hours', ...rows), fields);
}

function importContacts(rows, fields = {}) {
  return postImport(fixture, 'contacts', buildCsvFile('Organisation,Type,Tel. No,Website', ...rows), fields);
}

async function getOutcomes(request) {
  return (await request.expect(200)).body.items.map(({ outcome }) => outcome);
}

describe('places', () => {
  const HALL_ROW = 'Hall,AED,57.2,-3.07,Porch';

  test('a preview saves nothing', async () => {
    expect(await getOutcomes(importPlaces([HALL_ROW]).query({ preview: true }))).toEqual(['new']);
    expect(await fixture.listPublicItems('places')).toEqual([]);
  });

  test('a save reaches a resident who has already read the list', async () => {
    await fixture.listPublicItems('places');

    const { body } = await importPlaces([HALL_ROW]).expect(200);

    expect(await fixture.listPublicItems('places')).toMatchObject([{ id: body.items[0].id, accessNotes: 'Porch' }]);
  });

  test('one invalid row prevents the whole save', async () => {
    const { body } = await importPlaces([HALL_ROW, ',AED,57.2,-3.07']).expect(400);

    expect(body).toMatchObject({ error: { code: 'invalid_input' }, problems: [{ row: 3, field: 'name' }] });
    expect(await fixture.listPublicItems('places')).toEqual([]);
  });

  test('full storage partway through saves nothing', async () => {
    const { connection } = fixture.server.context.database;
    fixture.server.context.logger.level = 'silent';
    connection.pragma(`max_page_count = ${Number(connection.pragma('page_count', { simple: true })) + 5}`);

    await importPlaces(Array.from({ length: 500 }, (_, index) => `Site ${index},AED,57.2,-3.07`)).expect(507);

    expect(await fixture.listPublicItems('places')).toEqual([]);
  });

  test('a preview refuses rows that would exceed the community’s limit', async () => {
    fixture.server.context.database.execute(
      `WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter WHERE value < 10000)
       INSERT INTO places (id, community_id, version, updated_at, name, category, lat, lng)
       SELECT value, @communityId, 1, '', value, 'other', 57, -3 FROM counter`,
      { communityId: fixture.community.id }
    );

    await importPlaces([HALL_ROW])
      .query({ preview: true })
      .expect(409, /up to 10,000 places/);
  });

  test('importing again changes nothing', async () => {
    await importPlaces([HALL_ROW]).expect(200);
    const revisions = await fixture.getRevisions();

    expect(await getOutcomes(importPlaces([HALL_ROW, HALL_ROW]))).toEqual(['existing', 'repeated']);
    expect(await fixture.getRevisions()).toEqual(revisions);
  });

  test('keeps rows of the same name that differ in notes, position or category', async () => {
    await importPlaces([HALL_ROW]).expect(200);
    const rows = ['Hall,AED,57.2,-3.07,Gym', 'Hall,AED,57.2003,-3.07,Porch', 'Hall,Shelter,57.2,-3.07,Porch', HALL_ROW];

    expect(await getOutcomes(importPlaces(rows))).toEqual(['new', 'new', 'new', 'existing']);
    expect(await getOutcomes(importPlaces(rows))).toEqual(Array(4).fill('existing'));
  });

  test.each([
    ['keep', 'different', [{ accessNotes: 'Porch', version: 1 }]],
    ['update', 'updated', [{ accessNotes: 'Side door', openingHours: 'Always', lat: 57.20002, version: 2 }]],
    ['add', 'new', [{ accessNotes: 'Porch' }, { accessNotes: 'Side door' }]],
  ])('onConflict=%s makes a changed row %s', async (onConflict, outcome, expectedPlaces) => {
    await importPlaces([`${HALL_ROW},Always`]).expect(200);

    expect(await getOutcomes(importPlaces(['HALL,AED,57.20002,-3.07,Side door,'], { onConflict }))).toEqual([outcome]);
    expect(await fixture.listPublicItems('places')).toMatchObject(expectedPlaces);
  });

  test('an update keeps the place’s status', async () => {
    const { body } = await importPlaces([HALL_ROW]).expect(200);
    await fixture.editor.client
      .put(`${fixture.path}/places/${body.items[0].id}/status`)
      .send({ status: 'closed' })
      .expect(200);

    await importPlaces(['Hall,AED,57.2,-3.07,Gym'], { onConflict: 'update' }).expect(200);

    expect(await fixture.listPublicItems('places')).toMatchObject([{ accessNotes: 'Gym', status: 'closed' }]);
  });

  test('a place over 50 km away is saved only with confirmDistance', async () => {
    const { body } = await importPlaces(['Hall,AED,57.2,3.07']).expect(400);
    expect(body.problems).toMatchObject([{ row: 2, code: 'place_too_far', message: expect.stringMatching(/370 km/) }]);

    expect(await getOutcomes(importPlaces(['Hall,AED,57.2,3.07'], { confirmDistance: 'true' }))).toEqual(['new']);
  });

  test('the form’s category applies only to rows with a blank or unknown one', async () => {
    const rows = [HALL_ROW, 'Inn,,57.2,-3.07', 'Library,Books,57.2,-3.07'];

    const { body } = await importPlaces(rows, { category: 'warm_space' }).expect(200);

    expect(body.items).toMatchObject([
      { category: 'defibrillator' },
      { category: 'warm_space' },
      { category: 'warm_space', note: expect.stringContaining('“Books”') },
    ]);
  });

  test('asks once for a category when neither the file nor the form has one', async () => {
    const { body } = await importPlaces(['Inn,,57.2,-3.07', 'Shop,,57.2,-3.07']).expect(400);

    expect(body.problems).toMatchObject([{ row: null, field: 'category' }]);
  });
});

describe('contacts', () => {
  test('are added after those stored, in the file’s order', async () => {
    await fixture.createItem('contacts');

    await importContacts(['Vet,Animals,01632 960111,vet.example', 'Joiner,Trades']).expect(200);

    expect(await fixture.listPublicItems('contacts')).toMatchObject([
      { name: 'Surgery', sortOrder: 0 },
      { name: 'Vet', phone: '01632 960111', web: 'https://vet.example', sortOrder: 1 },
      { name: 'Joiner', phone: null, sortOrder: 2 },
    ]);
  });

  test('follow the form’s rules', async () => {
    const { body } = await importContacts(['Police,Safety,101', 'Vet,Animals,,ftp://vet.example']).expect(400);

    expect(body.problems).toMatchObject([
      { row: 2, message: 'Tel. No “101”: Enter a phone number with 7 to 15 digits.' },
      { row: 3, field: 'web' },
    ]);
  });

  test('regain the leading zero of a numeric Excel cell', async () => {
    const file = await buildXlsxFile({
      List: [
        ['Name', 'Phone'],
        ['Vet', 1632960111],
      ],
    });

    await postImport(fixture, 'contacts', file, { category: 'Animals' }).expect(200);

    expect(await fixture.listPublicItems('contacts')).toMatchObject([{ category: 'Animals', phone: '01632960111' }]);
  });

  test('are not saved with a number in scientific notation', async () => {
    await importContacts(['Vet,Animals,4.4E+11']).expect(400, /lost digits/);
  });

  test('are not duplicated by a number written another way', async () => {
    await importContacts(['Vet,Animals,01632 960111']).expect(200);

    expect(await getOutcomes(importContacts(['Vet,Animals,1632960111']))).toEqual(['existing']);
  });

  test('flag a row that may be a footnote', async () => {
    const { body } = await importContacts(['Updated in May'], { category: 'Clubs' }).query({ preview: true });

    expect(body.items[0].note).toMatch(/only a name/);
  });

  test('take a name from two columns, and the mobile where there is no other phone', async () => {
    const file = buildCsvFile('First name,Surname,Phone,Mobile', 'Ann,Reid,,07700 900123');

    const { body } = await postImport(fixture, 'contacts', file, { category: 'Wardens' }).expect(200);

    expect(body.items).toMatchObject([{ name: 'Ann Reid', phone: '07700 900123' }]);
  });
});
