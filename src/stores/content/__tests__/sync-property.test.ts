import fc from 'fast-check';

import { storage } from '@/lib/storage';
import { readCacheRecord } from '@/services/content-cache';
import { CONTENT_KINDS, type ContentKind } from '@domain/sync/content-kinds';
import { buildCommunity } from '@test/builders/content';
import { type FakeContentServer, type Fault, FAULTS } from '@test/fakes/fake-content-server';
import { flushPromises, resetDataLayer, simulateRelaunch } from '@test/phone/data-layer';
import { limitStorage, removeStorageLimit } from '@test/phone/storage-quota';

import { followCommunity, unfollowCommunity } from '../../follows/actions';
import { getFollow, getFollows } from '../../follows/store';
import { getContentEntry } from '../store';
import { syncAllCommunities } from '../sync';

const COMMUNITIES = [buildCommunity(), buildCommunity({ id: '22222222-2222-4222-8222-222222222222', slug: 'other' })];
const ESSENTIAL_KINDS: ContentKind[] = ['alerts', 'guidance', 'contacts', 'places'];

const community = fc.constantFrom(...COMMUNITIES);
const route = fc.constantFrom('sync', 'community', ...CONTENT_KINDS);

// Repeated types are drawn more often.
const ACTION_TYPES = [
  ...(['follow', 'publish', 'publish', 'publish', 'sync', 'sync', 'sync', 'unfollow', 'relaunch'] as const),
  ...(['setFault', 'delayResponses', 'restoreNetwork', 'limitStorage', 'freeStorage'] as const),
];

const actionArbitrary = fc.record({
  type: fc.constantFrom(...ACTION_TYPES),
  community,
  kind: fc.constantFrom(...CONTENT_KINDS),
  itemCount: fc.integer({ min: 1, max: 10 }),
  fault: fc.constantFrom(...(Object.keys(FAULTS) as Fault[])),
  route: fc.option(route, { nil: undefined }),
  freeSize: fc.nat(1500),
});

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function applyAction(server: FakeContentServer, action: Action) {
  const handlers = {
    follow: () => followCommunity(action.community),
    unfollow: () => unfollowCommunity(action.community.id),
    publish: () => server.publishItems(action.community.id, action.kind, action.itemCount),
    sync: syncAllCommunities,
    relaunch: simulateRelaunch,
    setFault: () => (server.fault = { name: action.fault, route: action.route }),
    delayResponses: () => (server.delayedRoute = action.route),
    restoreNetwork: () => restoreNetwork(server),
    limitStorage: () => limitStorage(action.freeSize),
    freeStorage: removeStorageLimit,
  };
  void handlers[action.type]();
  await flushPromises();
}

function restoreNetwork(server: FakeContentServer) {
  server.fault = undefined;
  server.releaseResponses();
}

/** The index in the server's history of the list that `items` came from, or -1 for no list. */
function findVersion(server: FakeContentServer, items?: { id: string }[]) {
  return server.history.findIndex((list) => (list.items[0] as { id: string }).id === items?.[0]?.id);
}

function takeSnapshot(server: FakeContentServer) {
  return COMMUNITIES.flatMap(({ id: communityId }) =>
    CONTENT_KINDS.map((kind) => {
      const entry = getContentEntry(communityId, kind);
      const record = readCacheRecord(communityId, kind);
      const [memoryVersion, storedVersion] = [findVersion(server, entry?.data), findVersion(server, record?.data)];
      return { communityId, kind, entry, record, memoryVersion, storedVersion };
    })
  );
}

type ListState = ReturnType<typeof takeSnapshot>[number];

function expectContentRemoved({ communityId, entry }: ListState) {
  expect(entry).toBeUndefined();
  expect(storage.getAllKeys().filter((key) => key.includes(communityId))).toEqual([]);
}

function expectNoDataLoss(previous: ListState, current: ListState, action: Action) {
  const minimumVersion = action.type === 'relaunch' ? previous.storedVersion : previous.memoryVersion;
  expect(current.memoryVersion).toBeGreaterThanOrEqual(minimumVersion);
  if (ESSENTIAL_KINDS.includes(current.kind))
    expect(current.storedVersion).toBeGreaterThanOrEqual(previous.storedVersion);
}

function expectAccurateStatus(
  server: FakeContentServer,
  { communityId, kind, entry, record, memoryVersion }: ListState
) {
  if (!entry) return;
  if (entry.isStored) expect(JSON.stringify(record?.data)).toBe(JSON.stringify(entry.data));

  const newerList = server.history
    .slice(memoryVersion + 1)
    .find((list) => list.communityId === communityId && list.kind === kind);
  if (newerList) expect(Date.parse(entry.syncedAt)).toBeLessThan(Date.parse(newerList.publishedAt));
}

async function expectRecovery(server: FakeContentServer) {
  const follows = getFollows();
  removeStorageLimit();
  restoreNetwork(server);
  await syncAllCommunities();
  simulateRelaunch();

  for (const { communityId } of follows) {
    for (const kind of CONTENT_KINDS) {
      expect(getContentEntry(communityId, kind)?.data).toEqual(server.getItems(communityId, kind));
    }
  }
}

test('no mix of syncs, faults, full storage, unfollows and relaunches loses content or restores removed content', async () => {
  const property = fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 40, size: 'max' }), async (actions) => {
    const server = resetDataLayer(COMMUNITIES);
    await followCommunity(COMMUNITIES[0]);

    let previousSnapshot = takeSnapshot(server);
    for (const action of actions) {
      await applyAction(server, action);
      const snapshot = takeSnapshot(server);
      for (const [index, state] of snapshot.entries()) {
        if (getFollow(state.communityId)) {
          expectNoDataLoss(previousSnapshot[index], state, action);
          expectAccurateStatus(server, state);
        } else {
          expectContentRemoved(state);
        }
      }
      previousSnapshot = snapshot;
    }
    await expectRecovery(server);
  });
  await fc.assert(property, { numRuns: 80 });
});
