import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getLinkingURL, openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { httpClient } from '@/api/common/client';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity } from '@/stores/follows/actions';
import { getFollows } from '@/stores/follows/store';
import { MAX_FOLLOWED_COMMUNITIES } from '@domain/subscriptions/input';
import { deleteCommunity } from '@server/communities/service';
import { buildCommunity } from '@test/builders/content';
import { setUpAppState } from '@test/fakes/app-state';
import { pressButton } from '@test/phone/actions';
import { nodeHttpAdapter } from '@test/phone/http-adapter';
import { connectNetwork, disconnectNetwork } from '@test/phone/network';
import { launchApp, setUpPhoneTests } from '@test/phone/phone-app';
import { createTestCommunity } from '@test/server/fixtures';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  openSettings: jest.fn(async () => undefined),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const context = setUpPhoneTests();
const setAppState = setUpAppState();

afterEach(() => {
  jest.clearAllMocks();
});

function queryCamera() {
  return screen.UNSAFE_queryByType('CameraView');
}

async function openScanner(permission) {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(permission);
  await launchApp();
  await pressButton('Scan QR');
}

async function openViewfinder() {
  await openScanner(GRANTED);
  await screen.findByRole('button', { name: 'Turn torch on' });
}

function scanCodes(...codes: string[]) {
  const { onBarcodeScanned } = queryCamera().props;
  act(() => codes.forEach((data) => onBarcodeScanned({ type: 'qr', data })));
}

async function launchFromLink(url: string) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  // With no path, the router asks the operating system for the launch URL.
  await launchApp(null);
}

describe('camera states', () => {
  test('the permission is requested after its explanation', async () => {
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(GRANTED);
    await openScanner(UNASKED);
    await screen.findByText(/No picture is saved/);
    expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

    await pressButton('Use the camera');

    expect(await screen.findByLabelText('Camera view')).toBeVisible();
  });

  test('a blocked camera opens settings', async () => {
    await openScanner(BLOCKED);

    await pressButton('Open phone settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a blocked camera offers search', async () => {
    await openScanner(BLOCKED);

    expect(await screen.findByRole('button', { name: 'Search by name or postcode area' })).toBeVisible();
  });

  test('the camera starts on return from settings', async () => {
    await openScanner(BLOCKED);
    await screen.findByText('The camera is turned off for Bellcote');
    jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(GRANTED);

    await act(async () => setAppState('active'));

    expect(await screen.findByLabelText('Camera view')).toBeVisible();
  });

  test('a camera that cannot start is reported', async () => {
    await openViewfinder();

    act(() => queryCamera().props.onMountError({ message: 'Camera could not be started' }));

    expect(screen.getByText('No camera available')).toBeVisible();
  });

  test('the torch button turns the torch on', async () => {
    await openViewfinder();

    await pressButton('Turn torch on');

    expect(queryCamera().props.enableTorch).toBe(true);
  });
});

describe('scanning', () => {
  test('only the first community code is handled, after any other codes', async () => {
    await openViewfinder();
    scanCodes('https://other.example');
    expect(screen.getByText('Not a community code')).toBeVisible();

    scanCodes('cr-join:testvillage', 'cr-join:another-village');

    expect(await screen.findByRole('heading', { name: 'Test Village' })).toBeVisible();
  });

  test('the camera stops while the preview covers it', async () => {
    await openViewfinder();

    scanCodes('cr-join:testvillage');
    await screen.findByRole('button', { name: 'Follow' });

    expect(queryCamera()).toBeNull();
  });

  test('Follow opens Home with no join screen left in the stack', async () => {
    await openViewfinder();
    scanCodes('cr-join:testvillage');

    await pressButton('Follow');
    await act(syncAllCommunities);

    expect(await screen.findByText('No upcoming events yet')).toBeVisible();
    expect(router.canGoBack()).toBe(false);
  });
});

describe('links from a cold start', () => {
  test.each(['cr-join:testvillage', 'bellcote://join/testvillage', '{server}/c/testvillage'])(
    '%s opens the preview and follows nothing',
    async (link) => {
      await launchFromLink(link.replace('{server}', context.server.url));

      expect(await screen.findByRole('button', { name: 'Follow' })).toBeVisible();
      expect(getFollows()).toEqual([]);
    }
  );

  test('a malformed join link is explained', async () => {
    await launchFromLink('cr-join:test village');

    expect(await screen.findByText('Not a community code')).toBeVisible();
  });
});

describe('preview', () => {
  test('a deleted community is no longer available', async () => {
    deleteCommunity(context.server.context, context.village.community.id);

    await launchApp('/join/testvillage');

    expect(await screen.findByText('This community is no longer available')).toBeVisible();
  });

  test('a lookup without a connection is retried with the same slug', async () => {
    disconnectNetwork();
    await launchApp('/join/testvillage');
    await screen.findByText('No connection');
    connectNetwork();

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'Test Village' })).toBeVisible();
  });

  test('Follow is refused at the limit of followed communities', async () => {
    for (let index = 0; index < MAX_FOLLOWED_COMMUNITIES; index += 1) {
      await followCommunity(buildCommunity({ id: randomUUID(), slug: `village-${index}` }));
    }

    await launchApp('/join/testvillage');

    expect(await screen.findByText(/the most allowed/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Follow' })).toBeDisabled();
  });

  test('a followed community opens without a connection', async () => {
    await followCommunity(context.village.community);
    disconnectNetwork();
    await launchApp('/join/testvillage');

    await pressButton('Open');
    await act(syncAllCommunities);

    expect(await screen.findByText('No news yet')).toBeVisible();
  });
});

test('a late response to an earlier search is ignored', async () => {
  await createTestCommunity(context.server, { name: 'Newton' });
  let releaseFirstResponse;
  httpClient.defaults.adapter = async (config) => {
    const response = await nodeHttpAdapter(config);
    if (config.params?.q === '') await new Promise((resolve) => (releaseFirstResponse = resolve));
    return response;
  };
  await launchApp('/search');
  await waitFor(() => expect(releaseFirstResponse).toBeDefined());
  fireEvent.changeText(screen.getByRole('searchbox'), 'newton');
  await screen.findByText('1 community');

  await act(async () => releaseFirstResponse());

  expect(screen.getByText('1 community')).toBeVisible();
});
