import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { migrateStoredValue } from '@/lib/storage/migrations';
import { CACHE_KINDS, getRecordKey } from '@/services/content-cache';
import { DAY_MS } from '@domain/common/durations';
import { buildAlert, buildCommunity, buildGuidanceTopic, buildTimestamp, COMMUNITY_ID } from '@test/builders/content';
import { type FakeContentServer, type Fault, FAULTS } from '@test/fakes/fake-content-server';
import { flushPromises, resetDataLayer, simulateRelaunch } from '@test/phone/data-layer';
import { limitStorage, removeStorageLimit } from '@test/phone/storage-quota';

import { getCheckedKeys, toggleStep } from '../../checklists';
import { followCommunity, unfollowCommunity } from '../../follows/actions';
import { getFollow } from '../../follows/store';
import { receiveAlert } from '../receive-alert';
import { getContentEntry, saveContent, useContentStore } from '../store';
import { syncCommunity } from '../sync';
import { getSyncStatus } from '../sync-status';
import versionOneStorage from './storage-version-1.json';

const community = buildCommunity();
let server: FakeContentServer;

beforeEach(() => {
  server = resetDataLayer([community]);
});

describe('following', () => {
  test('fetches alerts and guidance before anything else', async () => {
    server.delayedRoute = 'guidance';
    void followCommunity(community);
    await flushPromises();
    expect(server.requestedRoutes).toEqual(['sync', 'alerts', 'guidance']);
  });

  test('gives every request a 10 s timeout', async () => {
    const adapter = jest.fn(server.adapter);
    httpClient.defaults.adapter = adapter;
    await followCommunity(community);
    expect(new Set(adapter.mock.calls.map(([config]) => config.timeout))).toEqual(new Set([10_000]));
  });

  test('stores every kind', async () => {
    await followCommunity(community);
    simulateRelaunch();
    expect(CACHE_KINDS.filter((kind) => getContentEntry(COMMUNITY_ID, kind)?.isStored)).toEqual(CACHE_KINDS);
  });

  test('a response that arrives after an unfollow is discarded', async () => {
    server.delayedRoute = 'guidance';
    const firstSync = followCommunity(community);
    await flushPromises();
    unfollowCommunity(COMMUNITY_ID);
    server.releaseResponses();
    await firstSync;
    expect(getContentEntry(COMMUNITY_ID, 'guidance')).toBeUndefined();
    expect(storage.getAllKeys()).toEqual(['clock']);
  });

  test('a follow that did not fit is stored by a later sync', async () => {
    limitStorage(0);
    await followCommunity(community);
    removeStorageLimit();
    await syncCommunity(COMMUNITY_ID);
    simulateRelaunch();
    expect(getContentEntry(COMMUNITY_ID, 'guidance').data).toHaveLength(1);
  });
});

describe('with a synced community', () => {
  beforeEach(async () => {
    server.publishItems(COMMUNITY_ID, 'news', 50);
    await followCommunity(community);
    server.requestedRoutes.length = 0;
  });

  test('a sync with nothing changed makes one request and stores the new sync time', async () => {
    const previousSyncedAt = getContentEntry(COMMUNITY_ID, 'guidance').syncedAt;
    await syncCommunity(COMMUNITY_ID);
    simulateRelaunch();
    expect(server.requestedRoutes).toEqual(['sync']);
    expect(getContentEntry(COMMUNITY_ID, 'guidance').syncedAt > previousSyncedAt).toBe(true);
  });

  describe.each(['sync', 'guidance'])('a fault on the %s route', (route) => {
    test.each(Object.keys(FAULTS) as Fault[])(
      '%s is reported, and keeps the content and its sync time',
      async (name) => {
        const expected = getContentEntry(COMMUNITY_ID, 'guidance');
        server.publishItems(COMMUNITY_ID, 'guidance', 2);
        server.fault = { name, route };
        await syncCommunity(COMMUNITY_ID);
        expect(getSyncStatus(COMMUNITY_ID).failure).not.toBeNull();

        simulateRelaunch();
        expect(getContentEntry(COMMUNITY_ID, 'guidance')).toEqual(expected);
        expect(getFollow(COMMUNITY_ID).isDeleted).toBe(false);
      }
    );
  });

  test('a failing kind does not block the others', async () => {
    server.publishItems(COMMUNITY_ID, 'alerts', 2);
    const expected = server.publishItems(COMMUNITY_ID, 'events', 2);
    server.fault = { name: 'serverError', route: 'alerts' };
    await syncCommunity(COMMUNITY_ID);
    expect(getContentEntry(COMMUNITY_ID, 'events').data).toEqual(expected);
  });

  test('a failure is reported while later requests are still pending', async () => {
    server.publishItems(COMMUNITY_ID, 'alerts', 2);
    server.publishItems(COMMUNITY_ID, 'news', 2);
    server.fault = { name: 'offline', route: 'alerts' };
    server.delayedRoute = 'news';
    void syncCommunity(COMMUNITY_ID);
    await flushPromises();
    expect(getSyncStatus(COMMUNITY_ID)).toEqual({ isSyncing: true, failure: 'offline' });
  });

  test('a deleted community is flagged and keeps its guidance', async () => {
    server.communities = [];
    await syncCommunity(COMMUNITY_ID);
    simulateRelaunch();
    expect(getFollow(COMMUNITY_ID).isDeleted).toBe(true);
    expect(getContentEntry(COMMUNITY_ID, 'guidance').data).toHaveLength(1);
  });

  test('a slow response does not replace a newer list from another tab', async () => {
    server.publishItems(COMMUNITY_ID, 'guidance', 2);
    server.delayedRoute = 'guidance';
    const slowSync = syncCommunity(COMMUNITY_ID);
    await flushPromises();
    const newerRecord = { data: [buildGuidanceTopic()], revision: 'newer', syncedAt: buildTimestamp(DAY_MS) };
    saveContent(COMMUNITY_ID, 'guidance', newerRecord);
    server.releaseResponses();
    await slowSync;
    expect(getContentEntry(COMMUNITY_ID, 'guidance')).toMatchObject(newerRecord);
  });

  test('an alert that arrives after its own update is saved as withdrawn', () => {
    server.fault = { name: 'offline' };
    const original = buildAlert();
    receiveAlert(buildAlert({ type: 'update', replacesId: original.id }));
    receiveAlert(original);
    expect(getContentEntry(COMMUNITY_ID, 'alerts').data).toContainEqual({ ...original, state: 'withdrawn' });
  });

  describe('when storage is full', () => {
    beforeEach(() => limitStorage(0));

    test('old news is evicted to store guidance', async () => {
      server.publishItems(COMMUNITY_ID, 'guidance', 10);
      await syncCommunity(COMMUNITY_ID);
      expect(getContentEntry(COMMUNITY_ID, 'news').isStored).toBe(false);

      simulateRelaunch();
      expect(getContentEntry(COMMUNITY_ID, 'guidance').data).toHaveLength(10);
      expect(getContentEntry(COMMUNITY_ID, 'news').data).toEqual(server.getItems(COMMUNITY_ID, 'news').slice(0, 25));
    });

    test('a list that cannot fit is shown from memory and evicts nothing', async () => {
      const items = server.publishItems(COMMUNITY_ID, 'places', 200);
      await syncCommunity(COMMUNITY_ID);
      expect(getContentEntry(COMMUNITY_ID, 'places')).toMatchObject({ data: items, isStored: false });

      simulateRelaunch();
      expect(getContentEntry(COMMUNITY_ID, 'places').data).toHaveLength(1);
      expect(getContentEntry(COMMUNITY_ID, 'news').data).toHaveLength(50);
    });
  });

  describe('when storage is damaged', () => {
    const newsKey = getRecordKey(COMMUNITY_ID, 'news');

    test('only the damaged record is dropped', () => {
      const expected = { ...useContentStore.getState()[COMMUNITY_ID], news: undefined };
      storage.set(newsKey, storage.getString(newsKey).slice(0, 100));
      simulateRelaunch();
      expect(useContentStore.getState()[COMMUNITY_ID]).toEqual(expected);
    });

    test('only the damaged item is dropped, until the next sync', async () => {
      storage.set(newsKey, storage.getString(newsKey).replace('"title"', '"damaged"'));
      simulateRelaunch();
      expect(getContentEntry(COMMUNITY_ID, 'news').data).toHaveLength(49);

      await syncCommunity(COMMUNITY_ID);
      expect(getContentEntry(COMMUNITY_ID, 'news').data).toHaveLength(50);
    });
  });

  test('unfollowing removes the checked steps', () => {
    const [topic] = getContentEntry(COMMUNITY_ID, 'guidance').data;
    toggleStep(topic, 'During: Move upstairs.');
    expect(getCheckedKeys(topic)).toHaveLength(1);

    unfollowCommunity(COMMUNITY_ID);
    simulateRelaunch();
    expect(getCheckedKeys(topic)).toEqual([]);
  });
});

describe('the storage format', () => {
  // Installed apps hold this data. If this test fails, add a migration; never edit the fixture.
  test('everything stored in format version 1 still loads', () => {
    Object.entries(versionOneStorage).forEach(([key, value]) => storage.set(key, JSON.stringify(value)));
    simulateRelaunch();

    // A record that lost an item would have a null revision.
    expect(CACHE_KINDS.filter((kind) => getContentEntry(COMMUNITY_ID, kind)?.revision === 'r1')).toEqual(CACHE_KINDS);
    const guidance = getContentEntry(COMMUNITY_ID, 'guidance');
    expect(guidance.syncedAt).toBe('2027-01-08T12:00:00.000Z');
    expect(getCheckedKeys(guidance.data[0])).toEqual(['Before: Pack your medicines.']);
  });

  test.each([
    [1, 'value+2+3'],
    [2, 'value+3'],
    [3, 'value'],
  ])('a value stored at version %i gets only the later migrations, in order', (version, expected) => {
    const migrations = [2, 3].map((target) => (_key: string, value: unknown) => `${value}+${target}`);
    expect(migrateStoredValue('key', { version, value: 'value' }, migrations)).toBe(expected);
  });
});
