import NetInfo from '@react-native-community/netinfo';

import { MAX_BACKGROUND_JITTER_MS } from '@domain/sync/jitter';
import { buildAlert, buildCommunity, COMMUNITY_ID } from '@test/builders/content';
import { setUpAppState } from '@test/fakes/app-state';
import { flushPromises, resetDataLayer } from '@test/phone/data-layer';

import { useConnectivityStore } from '../../connectivity';
import { followCommunity } from '../../follows/actions';
import { startAutoSync } from '../auto-sync';
import { receiveAlert } from '../receive-alert';
import { getContentEntry } from '../store';
import { syncCommunity } from '../sync';

const community = buildCommunity();
const setAppState = setUpAppState();
let server;
let stopAutoSync;

async function setConnected(isConnected) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected });
  await flushPromises();
}

async function countSyncs(action) {
  server.requestedRoutes.length = 0;
  await action();
  await flushPromises();
  return server.requestedRoutes.filter((route) => route === 'sync').length;
}

function advancePastJitter() {
  jest.advanceTimersByTime(MAX_BACKGROUND_JITTER_MS);
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  server = resetDataLayer([community]);
  useConnectivityStore.setState({ isOnline: true });
  stopAutoSync = startAutoSync();
  await followCommunity(community);
});

afterEach(async () => {
  stopAutoSync();
  await countSyncs(advancePastJitter);
  jest.useRealTimers();
});

describe('when the network returns', () => {
  beforeEach(() => setConnected(false));

  test('a foreground app syncs at once', async () => {
    expect(await countSyncs(() => setConnected(true))).toBe(1);
  });

  test('a background app syncs after the jitter', async () => {
    setAppState('background');
    expect(await countSyncs(() => setConnected(true))).toBe(0);
    expect(await countSyncs(advancePastJitter)).toBe(1);
  });

  test('a resume ends the jitter', async () => {
    setAppState('background');
    await setConnected(true);
    setAppState('active');
    expect(useConnectivityStore.getState().isOnline).toBe(true);
  });

  test('a second outage during the jitter leaves the app offline', async () => {
    setAppState('background');
    await setConnected(true);
    await setConnected(false);
    advancePastJitter();
    expect(useConnectivityStore.getState().isOnline).toBe(false);
  });
});

describe('a live alert in the background', () => {
  beforeEach(() => setAppState('background'));

  test('is saved at once', () => {
    const alert = buildAlert();
    receiveAlert(alert);
    expect(getContentEntry(COMMUNITY_ID, 'alerts').data).toContainEqual(alert);
  });

  test('shares one delayed sync with the next alert', async () => {
    expect(await countSyncs(() => [buildAlert(), buildAlert()].forEach(receiveAlert))).toBe(0);
    expect(await countSyncs(advancePastJitter)).toBe(1);
  });

  test('restarts the sync that it interrupts at once', async () => {
    server.delayedRoute = 'sync';
    await countSyncs(() => void syncCommunity(COMMUNITY_ID));
    expect(await countSyncs(() => receiveAlert(buildAlert()))).toBe(1);
  });
});
