import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@domain/common/durations';
import { SUBSCRIPTION_SECRET_HEADER } from '@domain/subscriptions/input';
import { setUpCommunityFixture } from '@test/server/community-fixture';

import { runMaintenance } from '../../maintenance';
import { MAX_TAG_COUNT } from '../store';

const fixture = setUpCommunityFixture();
const [SECRET, OTHER_SECRET] = [randomUUID(), randomUUID()];

function createDevice(secret: string) {
  return fixture.server.createClient().set(SUBSCRIPTION_SECRET_HEADER, secret);
}

function putSubscription(secret: string, body: object = {}) {
  return createDevice(secret)
    .put('/subscriptions')
    .send({ tags: [fixture.community.id], ...body });
}

test('each device counts once, with its latest preference', async () => {
  await putSubscription(SECRET).expect(204);
  await putSubscription(OTHER_SECRET).expect(204);
  await putSubscription(OTHER_SECRET, { preferences: { [fixture.community.id]: { alertsOn: false } } }).expect(204);

  expect(await fixture.getOverview()).toMatchObject({ followerCount: 2, alertsOnCount: 1 });
});

test('an unchanged repeat writes no rows', async () => {
  const countChanges = () => fixture.server.context.database.selectNumber('SELECT total_changes()');
  await putSubscription(SECRET).expect(204);
  const changeCount = countChanges();

  await putSubscription(SECRET).expect(204);

  expect(countChanges()).toBe(changeCount);
});

test('omitting a tag removes it', async () => {
  await putSubscription(SECRET).expect(204);

  await putSubscription(SECRET, { tags: [randomUUID()] }).expect(204);

  expect((await fixture.getOverview()).followerCount).toBe(0);
});

test('a subscription to no known community is not stored', async () => {
  await putSubscription(SECRET, { tags: [randomUUID()] }).expect(204);

  expect(fixture.server.context.database.selectRows('SELECT * FROM subscriptions')).toEqual([]);
});

test('at the server’s limit, only known devices can subscribe', async () => {
  const { database } = fixture.server.context;
  database.execute(
    `WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT ${MAX_TAG_COUNT - 1})
     INSERT INTO subscriptions SELECT value, '2027-01-08' FROM numbers`
  );
  database.execute('INSERT INTO subscription_tags SELECT @id, secret_hash, 1, 0 FROM subscriptions', fixture.community);
  await putSubscription(SECRET).expect(204);

  await putSubscription(OTHER_SECRET).expect(409, /up to 200,000 followers/);
  await putSubscription(SECRET, { preferences: { [fixture.community.id]: { alertsOn: false } } }).expect(204);
});

test('deleting is idempotent and affects only that device', async () => {
  await putSubscription(SECRET).expect(204);
  await putSubscription(OTHER_SECRET).expect(204);

  await createDevice(SECRET).delete('/subscriptions').expect(204);
  await createDevice(SECRET).delete('/subscriptions').expect(204);

  expect((await fixture.getOverview()).followerCount).toBe(1);
});

test('a short secret is refused', async () => {
  await putSubscription('short').expect(400);
});

test('only a hash of the secret and the day are stored', async () => {
  await putSubscription(SECRET).expect(204);

  expect(fixture.server.context.database.selectRows('SELECT * FROM subscriptions')).toEqual([
    { secret_hash: expect.not.stringContaining(SECRET), last_seen_date: '2027-01-08' },
  ]);
});

test('a subscription is dropped after a year unseen', async () => {
  await putSubscription(SECRET).expect(204);
  await putSubscription(OTHER_SECRET).expect(204);
  fixture.server.advanceClock(366 * DAY_MS);
  await putSubscription(SECRET).expect(204);

  runMaintenance(fixture.server.context);

  expect((await fixture.getOverview()).followerCount).toBe(1);
});

test('a test notification reaches only the device that asked', async () => {
  const [ownLive, otherLive] = [await fixture.openLiveConnection(), await fixture.openLiveConnection()];
  ownLive.socket.send(JSON.stringify({ type: 'identify', secret: SECRET }));
  otherLive.socket.send(JSON.stringify({ type: 'identify', secret: OTHER_SECRET }));
  for (const live of [ownLive, otherLive]) expect(await live.drainMessages()).toMatchObject([{ type: 'identified' }]);

  await createDevice(SECRET).post('/subscriptions/test').expect(200, { connectionCount: 1 });

  expect(await ownLive.drainMessages()).toMatchObject([{ type: 'test' }]);
  expect(await otherLive.drainMessages()).toEqual([]);
});
