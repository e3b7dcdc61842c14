import '@/lib/i18n';

import { ExpoRoot } from 'expo-router';
import { act, cleanup, configure, getMockContext, render } from 'expo-router/testing-library';

import { storeSession } from '@/api/stored-session';
import { storage } from '@/lib/storage';
import { setAppServices } from '@/services/app-services';
import { reloadPersistedStores } from '@/stores/common/persisted-store';
import { useConnectivityStore } from '@/stores/connectivity';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity } from '@/stores/follows/actions';
import { startAlertDelivery } from '@/stores/notifications/start-delivery';
import { useNotificationsStore } from '@/stores/notifications/store';
import { FakePushService } from '@test/fakes/fake-push-service';
import { createTestCommunity, signIn, type TestCommunity } from '@test/server/fixtures';
import { startTestServer, type TestServer } from '@test/server/test-server';

import { connectNetwork } from './network';

export interface PhoneTestContext {
  server: TestServer;
  /** `testvillage`, not yet followed. */
  village: TestCommunity;
  pushService: FakePushService;
}

/** Gives each test in the file a fresh install and its own real server. Read the result inside tests only. */
export function setUpPhoneTests(): PhoneTestContext {
  const context = {} as PhoneTestContext;
  let stopAlertDelivery: () => void;
  // A lazy screen is transformed on first use, which is slow when Jest's cache is cold.
  configure({ asyncUtilTimeout: 90_000 });

  beforeEach(async () => {
    connectNetwork();
    context.server = await startTestServer();
    context.village = await createTestCommunity(context.server, { slug: 'testvillage' });
    context.pushService = new FakePushService();
    setAppServices({ serverUrl: context.server.url, pushService: context.pushService });
    stopAlertDelivery = startAlertDelivery();
  });

  afterEach(async () => {
    cleanup();
    stopAlertDelivery();
    useNotificationsStore.setState(useNotificationsStore.getInitialState(), true);
    useConnectivityStore.setState({ isOnline: true });
    storage.clearAll();
    reloadPersistedStores();
    await context.server.close();
  });

  return context;
}

/** Renders the real routes at `path`, on real timers, and waits for the launch sync. */
export async function launchApp(path = '/') {
  const result = render(<ExpoRoot context={getMockContext('src/app')} location={path} />);
  await act(syncAllCommunities);
  // FlashList sets state in the frame after its first layout.
  await act(() => new Promise(requestAnimationFrame));
  return result;
}

export async function launchAsFollower({ community }: TestCommunity, path?: string) {
  await followCommunity(community);
  await launchApp(path);
}

/** Signs in as the village's `role` and opens `subpath` of its manager area. */
export async function launchAsManager({ server, village }: PhoneTestContext, role: 'admin' | 'editor', subpath = '') {
  await storeSession(await signIn(server, village[role].email));
  await launchApp(`/manage/${village.community.id}${subpath}`);
}
