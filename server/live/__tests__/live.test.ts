import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';
import { connectLiveClient } from '@test/server/live-client';

const ABNORMAL_CLOSE_CODE = 1006;

const fixture = setUpCommunityFixture();

async function waitForCloseCode(socket) {
  const [code] = await once(socket, 'close');
  return code;
}

test('a connection receives each change of its own communities once', async () => {
  const { id } = fixture.community;
  const follower = await connectLiveClient(fixture.server.url, [id, id, randomUUID()]);
  const nonFollower = await connectLiveClient(fixture.server.url, [randomUUID()]);

  await fixture.createItem('contacts');

  expect(await follower.drainMessages()).toEqual([{ type: 'changed', communityId: id, kinds: ['contacts'] }]);
  expect(await nonFollower.drainMessages()).toEqual([]);
});

test('a responsive peer keeps receiving heartbeats with the server time', async () => {
  const live = await fixture.openLiveConnection();

  for (let count = 0; count < 3; count++) {
    fixture.server.context.liveHub.sendHeartbeat();
    expect(await live.drainMessages()).toEqual([{ type: 'heartbeat', serverTime: START_TIME }]);
    // A second round trip ensures that the server has read the pong.
    await live.drainMessages();
  }
});

test('a peer that misses a ping is dropped', async () => {
  const { socket } = await fixture.openLiveConnection();

  fixture.server.context.liveHub.sendHeartbeat();
  fixture.server.context.liveHub.sendHeartbeat();

  expect(await waitForCloseCode(socket)).toBe(ABNORMAL_CLOSE_CODE);
});

test('a slow reader is dropped', async () => {
  const { socket } = await fixture.openLiveConnection();
  const { id: communityId } = fixture.community;
  const largeMessage = { type: 'changed', communityId, kinds: Array(100_000).fill('news') } as const;

  // The client shares this event loop, so it reads nothing until the loop ends.
  for (let count = 0; count < 50; count++) fixture.server.context.liveHub.broadcastMessage(communityId, largeMessage);

  expect(await waitForCloseCode(socket)).toBe(ABNORMAL_CLOSE_CODE);
});

test('a peer that pings without reading is dropped', async () => {
  const { socket } = await fixture.openLiveConnection();
  const { liveHub } = fixture.server.context;
  const payload = Buffer.alloc(125);
  socket.on('error', () => undefined).pause();

  for (let batch = 0; batch < 500 && liveHub.totalConnectionCount > 0; batch++) {
    for (let count = 0; count < 1000; count++) socket.ping(payload);
    await setImmediate();
  }

  expect(liveHub.totalConnectionCount).toBe(0);
  socket.terminate();
});

test('an upgrade of another route is refused with the reason', async () => {
  await fixture.server.anonymous
    .get('/health')
    .set({ Connection: 'Upgrade', Upgrade: 'h2c' })
    .expect(400, /plain HTTP/);
});

test('an unknown community ID gets no channel', async () => {
  const unknownId = randomUUID();

  await connectLiveClient(fixture.server.url, [unknownId]);

  expect(fixture.server.context.liveHub.countConnections(unknownId)).toBe(0);
});

test.each([
  ['a malformed ID', ['not-an-id']],
  ['more than 50 IDs', Array.from({ length: 51 }, () => randomUUID())],
])('refuses %s', async (_name, communityIds) => {
  await expect(connectLiveClient(fixture.server.url, communityIds)).rejects.toThrow('400');
});

test.each([
  ['an unknown message', '{', 1008],
  ['a message over 1 KB', 'x'.repeat(1025), 1009],
])('closes a connection that sends %s', async (_name, payload, expectedCode) => {
  const { socket } = await fixture.openLiveConnection();

  socket.send(payload);

  expect(await waitForCloseCode(socket)).toBe(expectedCode);
});

test('identifying returns the revisions of each community that exists', async () => {
  const live = await connectLiveClient(fixture.server.url, [fixture.community.id, randomUUID()]);

  live.socket.send(JSON.stringify({ type: 'identify', secret: randomUUID() }));

  const revisions = { [fixture.community.id]: await fixture.getRevisions() };
  expect(await live.drainMessages()).toEqual([{ type: 'identified', revisions }]);
});
