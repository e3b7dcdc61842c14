import { readdirSync } from 'node:fs';
import path from 'node:path';

import { normalizePhoneNumber } from '@domain/contacts/phone-number';
import { EVENT_CATEGORIES } from '@domain/events/schema';
import { calculateDistanceMetres } from '@domain/places/geometry';
import { PLACE_CATEGORIES } from '@domain/places/schema';
import { signIn } from '@test/server/fixtures';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';
import { startTestServer } from '@test/server/test-server';

import logins from '../../logins.json';
import { seedDatabase, seedDemoContent } from '../seed/seed-demo-content';

// The weekly series spans the spring clock change from this date.
const SEED_TIME = '2027-03-20T10:30:00.000Z';

const dataDirectory = setUpTemporaryDirectories()();
let seededFileNames;
let server;

beforeAll(async () => {
  await seedDemoContent(dataDirectory, () => Date.parse(SEED_TIME));
  seededFileNames = readdirSync(dataDirectory);
  const databaseFile = path.join(dataDirectory, 'bellcote.sqlite');
  server = await startTestServer({ settings: { databaseFile }, startTime: SEED_TIME });
});

afterAll(() => server.close());

async function listItems(slug, kind) {
  const response = await server.anonymous.get(`/communities/${slug}/${kind}`).expect(200);
  return response.body.items;
}

test('a seeded directory holds one closed database file', () => {
  expect(seededFileNames).toEqual(['bellcote.sqlite']);
});

test.each([
  ['guidance', 9],
  ['news', 0],
  ['events', 0],
  ['places', 0],
  ['contacts', 0],
  ['alerts', 0],
])('testvillage lists %s with %i items', async (kind, expectedCount) => {
  expect(await listItems('testvillage', kind)).toHaveLength(expectedCount);
});

test.each(['admin', 'editor'])('the %s login has that role in Glenorrin and testvillage only', async (role) => {
  const session = await signIn(server, logins[role].email, logins[role].password);
  const { body: profile } = await server.createClient(session).get('/auth/me');

  expect(profile.memberships).toMatchObject([
    { role, community: { slug: 'glenorrin' } },
    { role, community: { slug: 'testvillage' } },
  ]);
});

test('the operator login can list accounts', async () => {
  const session = await signIn(server, logins.operator.email, logins.operator.password);
  const response = await server.createClient(session).get('/accounts');

  expect(response.body.items).toHaveLength(3);
});

test('every news picture is described and served as WebP', async () => {
  const illustratedItems = (await listItems('glenorrin', 'news')).filter((item) => item.imageUrl);

  expect(illustratedItems).toHaveLength(10);
  for (const { imageUrl, imageDescription } of illustratedItems) {
    expect(imageDescription).not.toBeNull();
    await server.anonymous.get(imageUrl).expect(200).expect('Content-Type', 'image/webp');
  }
});

test.each([
  ['events', EVENT_CATEGORIES],
  ['places', PLACE_CATEGORIES],
])('Glenorrin has %s of every category', async (kind, categories) => {
  const items = await listItems('glenorrin', kind);

  expect(new Set(items.map((item) => item.category))).toEqual(new Set(categories));
});

test('one event is in progress at the time of seeding', async () => {
  const events = await listItems('glenorrin', 'events');

  expect(events.filter((event) => event.startsAt <= SEED_TIME && event.endsAt > SEED_TIME)).toHaveLength(1);
});

test('the weekly series starts at local noon on both sides of a clock change', async () => {
  const occurrences = (await listItems('glenorrin', 'events')).filter((event) => event.seriesId);

  expect(occurrences.slice(0, 2).map((event) => event.startsAt)).toEqual([
    '2027-03-24T12:00:00.000Z',
    '2027-03-31T11:00:00.000Z',
  ]);
});

test('an all-day event on the day of a clock change covers that local day', async () => {
  const event = (await listItems('glenorrin', 'events')).find(({ allDay }) => allDay);

  expect(event).toMatchObject({ startsAt: '2027-03-28T00:00:00.000Z', endsAt: '2027-03-28T23:00:00.000Z' });
});

test('all but two places lie within 900 m of the centre', async () => {
  const places = await listItems('glenorrin', 'places');
  const distances = places.map((place) => calculateDistanceMetres({ lat: 57.2, lng: -3.07 }, place));

  expect(distances.filter((distance) => distance > 900)).toEqual([expect.closeTo(1500, -2), expect.closeTo(1500, -2)]);
});

test('Glenorrin has one active alert', async () => {
  const alerts = await listItems('glenorrin', 'alerts');

  expect(alerts.filter((alert) => alert.state === 'sent')).toMatchObject([{ title: 'Power cut east of the Square' }]);
});

test('the all-clear links back through an update to the original alert', async () => {
  const alerts = await listItems('glenorrin', 'alerts');
  const findReplacedAlert = ({ replacesId }) => alerts.find((alert) => alert.id === replacesId);
  const update = findReplacedAlert(alerts.find((alert) => alert.type === 'all_clear'));

  expect([update, findReplacedAlert(update)]).toMatchObject([
    { type: 'update', state: 'withdrawn' },
    { type: 'alert', state: 'withdrawn' },
  ]);
});

test.each(['glenorrin', 'port-na-ron'])(
  'contacts in %s use only numbers that Ofcom reserves for drama',
  async (slug) => {
    const dramaNumberPattern = /^(01632960|07700900|03069990|02896496)\d{3}$/;
    const phoneNumbers = (await listItems(slug, 'contacts')).flatMap((contact) => contact.phone ?? []);

    expect(phoneNumbers.length).toBeGreaterThan(0);
    for (const phone of phoneNumbers) expect(normalizePhoneNumber(phone)).toMatch(dramaNumberPattern);
  }
);

test('seeding a database that has content writes nothing', async () => {
  const countChanges = () => server.context.database.selectNumber('SELECT total_changes()');
  const initialChangeCount = countChanges();

  await seedDatabase(server.context);

  expect(countChanges()).toBe(initialChangeCount);
});

test('a seed that fails on the last community leaves the database empty', async () => {
  const emptyServer = await startTestServer();
  const { database } = emptyServer.context;
  database.execute("INSERT INTO used_slugs (slug) VALUES ('port-na-ron')");

  try {
    await expect(seedDatabase(emptyServer.context)).rejects.toMatchObject({ code: 'slug_taken' });
    expect(database.selectRows('SELECT id FROM accounts UNION ALL SELECT id FROM communities')).toEqual([]);
  } finally {
    await emptyServer.close();
  }
});
