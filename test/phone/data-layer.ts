import { setImmediate } from 'node:timers/promises';

import { httpClient } from '@/api/common/client';
import { storage } from '@/lib/storage';
import { setAppServices } from '@/services/app-services';
import { reloadPersistedStores } from '@/stores/common/persisted-store';
import { cancelSync } from '@/stores/content/sync';
import { getFollows } from '@/stores/follows/store';
import type { Community } from '@domain/communities/schema';
import { FakeContentServer } from '@test/fakes/fake-content-server';
import { FakePushService } from '@test/fakes/fake-push-service';

import { removeStorageLimit } from './storage-quota';

/** Discards running syncs and the stores' memory, as ending the process would, and loads from storage. */
export function simulateRelaunch() {
  getFollows().forEach(({ communityId }) => cancelSync(communityId));
  reloadPersistedStores();
}

/** Resets the stores to a fresh install, connected to a new fake server that holds `communities`. */
export function resetDataLayer(communities: Community[]) {
  removeStorageLimit();
  storage.clearAll();
  simulateRelaunch();

  const server = new FakeContentServer(communities);
  httpClient.defaults.adapter = server.adapter;
  setAppServices({ serverUrl: 'https://bellcote.test', pushService: new FakePushService() });
  return server;
}

/** Runs every sync until it ends or waits on a delayed response. */
export async function flushPromises() {
  await setImmediate();
}
