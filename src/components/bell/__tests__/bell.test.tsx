import { act, render, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { RootErrorBoundary } from '@/components/navigation/root-error-boundary';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity } from '@/stores/follows/actions';
import { setCommunityAlerts } from '@/stores/notifications/actions';
import { deleteCommunity } from '@server/communities/service';
import { setUpAppState } from '@test/fakes/app-state';
import { pressButton, pressControl } from '@test/phone/actions';
import { launchAsFollower, setUpPhoneTests } from '@test/phone/phone-app';
import { createTestCommunity } from '@test/server/fixtures';
import { publishItem } from '@test/server/publish-item';

const setAppState = setUpAppState();
const context = setUpPhoneTests();

async function launchWithPermission(permission) {
  context.pushService.setPermission(permission);
  await launchAsFollower(context.village);
}

async function followNewton() {
  const newton = await createTestCommunity(context.server, { name: 'Newton' });
  await followCommunity(newton.community);
  return newton;
}

test('Acceptance check 3: a blocked bell offers "Open phone settings", which opens them', async () => {
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await launchWithPermission('blocked');

  await pressButton('Alerts blocked');
  await pressButton('Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the bell is off when the only followed community has been deleted', async () => {
  await launchWithPermission('on');
  deleteCommunity(context.server.context, context.village.community.id);
  await act(syncAllCommunities);

  await pressButton('Alerts off');

  expect(screen.getByText('No alerts can arrive')).toBeVisible();
});

test('the bell is recomputed on return from settings', async () => {
  await launchWithPermission('blocked');

  context.pushService.permission = 'on';
  await act(async () => {
    setAppState('active');
    await syncAllCommunities();
  });

  expect(screen.getByRole('button', { name: 'Alerts on' })).toBeOnTheScreen();
});

test.each([
  ['on', 'Alerts on'],
  ['blocked', 'Alerts blocked'],
])(
  'when the prompt answers %s, the offer is dismissed and the bell is labelled "%s"',
  async (promptResult, expectedLabel) => {
    context.pushService.promptResult = promptResult;
    await launchWithPermission('off');

    await pressButton('Enable alerts');

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    expect(screen.queryByText('Hear about emergencies')).toBeNull();
  }
);

test('a Follow is registered while permission is blocked, with alerts on and news off', async () => {
  await launchWithPermission('blocked');

  const { id } = context.village.community;
  expect(context.pushService).toMatchObject({
    isRegistered: true,
    tags: [id],
    preferences: { [id]: { alertsOn: true, newsOn: false } },
  });
});

test('the news switch writes every community’s preference', async () => {
  await followNewton();
  await launchWithPermission('on');

  await pressButton('Alerts on');
  await pressControl('switch', /News and events/);

  expect(Object.values(context.pushService.preferences)).toMatchObject([{ newsOn: true }, { newsOn: true }]);
});

test('with every community off, "Enable alerts" turns on the current one', async () => {
  const newton = await followNewton();
  await launchWithPermission('on');
  await pressButton('Alerts on');
  await pressControl('switch', /Newton/);
  await pressControl('switch', /Test Village/);

  await pressButton('Enable alerts');

  expect(context.pushService.preferences).toMatchObject({
    [newton.community.id]: { alertsOn: false },
    [context.village.community.id]: { alertsOn: true },
  });
});

test('Home shows a notice when alerts are on only for another community', async () => {
  await followNewton();
  await launchWithPermission('on');

  await act(async () => setCommunityAlerts(context.village.community.id, false));

  expect(screen.getByRole('button', { name: 'Alerts on' })).toBeOnTheScreen();
  expect(screen.getByText('Alerts are off for this community')).toBeOnTheScreen();
});

test('enabling alerts leads on to Instant alerts and the battery exemption', async () => {
  const instantAlerts = {
    setEnabled: jest.fn(async () => undefined),
    isBatteryOptimized: async () => true,
    openBatterySettings: jest.fn(async () => undefined),
  };
  context.pushService.instantAlerts = instantAlerts;
  await launchWithPermission('off');

  await pressButton('Enable alerts');
  await pressButton('Turn on Instant alerts');
  await pressButton('Open battery settings');

  expect(instantAlerts.setEnabled).toHaveBeenLastCalledWith(true);
  expect(instantAlerts.openBatterySettings).toHaveBeenCalled();
});

describe('with no connection', () => {
  beforeEach(async () => {
    context.pushService.deliveryStatus = { mode: 'periodic', isConnected: false };
    await launchWithPermission('on');
    await pressButton('Alerts on');
  });

  test('the sheet reports the disconnection', () => {
    expect(screen.getByText('Not connected just now')).toBeOnTheScreen();
  });

  test('a test notification fails', async () => {
    await pressButton('Send me a test');

    expect(screen.getByText(/The test did not get through/)).toBeOnTheScreen();
  });
});

test('an alert that is pushed twice and then synced reaches Home and notifies once', async () => {
  await launchWithPermission('on');
  const alert = await publishItem(context.village, 'alerts');

  await act(async () => {
    context.pushService.emitAlert(alert);
    context.pushService.emitAlert(alert);
    await syncAllCommunities();
  });

  expect(screen.getByText('Bridge closed')).toBeOnTheScreen();
  expect(context.pushService.notifications).toMatchObject([{ id: alert.id }]);
});

test('a tap that launches the app opens an event from a community that is not selected', async () => {
  const newton = await followNewton();
  const item = await publishItem(newton, 'events');
  await syncAllCommunities();
  context.pushService.launchTarget = { communityId: newton.community.id, kind: 'events', itemId: item.id };

  await launchWithPermission('on');

  expect(await screen.findByText(item.description)).toBeOnTheScreen();
});

describe('the error screen', () => {
  const error = new Error('Render failed.');
  const retryRender = jest.fn();
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(<RootErrorBoundary error={error} retry={retryRender} />);
  });

  afterEach(() => consoleError.mockRestore());

  test('reports the error', () => {
    expect(consoleError).toHaveBeenCalledWith(error);
  });

  test('gives the emergency number', () => {
    expect(screen.getByText('If a life is at risk, call 999.')).toBeOnTheScreen();
  });

  test('offers a retry', async () => {
    await pressButton('Try again');

    expect(retryRender).toHaveBeenCalled();
  });
});
