import { act, fireEvent, render, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { RootErrorBoundary } from '@/components/navigation/root-error-boundary';
import { syncAllCommunities } from '@/stores/content/sync';
import { followCommunity } from '@/stores/follows/actions';
import { setCommunityAlerts } from '@/stores/notifications/actions';
import { deleteCommunity } from '@server/communities/service';
import { setUpAppState } from '@test/fakes/app-state';
import { launchApp, setUpPhoneTests } from '@test/phone/phone-app';
import { createTestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

const setAppState = setUpAppState();
const context = setUpPhoneTests();

async function launchAsFollower(permission) {
  context.pushService.setPermission(permission);
  await followCommunity(context.village.community);
  await launchApp();
}

async function followNewton() {
  const newton = await createTestCommunity(context.server, { name: 'Newton' });
  await followCommunity(newton.community);
  return newton;
}

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

test('Acceptance check 3: a blocked bell offers "Open phone settings", which opens them', async () => {
  jest.mocked(Linking.openSettings).mockResolvedValue();
  await launchAsFollower('blocked');

  await pressControl('button', 'Alerts blocked');
  await pressControl('button', 'Open phone settings');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('the bell is off when the only followed community has been deleted', async () => {
  await launchAsFollower('on');
  deleteCommunity(context.server.context, context.village.community.id);
  await act(syncAllCommunities);

  await pressControl('button', 'Alerts off');

  expect(screen.getByText('No alerts can arrive')).toBeVisible();
});

test('the bell is recomputed on return from settings', async () => {
  await launchAsFollower('blocked');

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
])('when the prompt answers %s, the offer goes and the bell says "%s"', async (promptResult, expectedLabel) => {
  context.pushService.promptResult = promptResult;
  await launchAsFollower('off');

  await pressControl('button', 'Enable alerts');

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  expect(screen.queryByText('Hear about emergencies')).toBeNull();
});

test('a Follow is registered while permission is blocked, with alerts on and news off', async () => {
  await launchAsFollower('blocked');

  const { id } = context.village.community;
  expect(context.pushService).toMatchObject({
    isRegistered: true,
    tags: [id],
    preferences: { [id]: { alertsOn: true, newsOn: false } },
  });
});

test('the news switch writes every community’s preference', async () => {
  await followNewton();
  await launchAsFollower('on');

  await pressControl('button', 'Alerts on');
  await pressControl('switch', /News and events/);

  expect(Object.values(context.pushService.preferences)).toMatchObject([{ newsOn: true }, { newsOn: true }]);
});

test('with every community off, "Enable alerts" turns on the current one', async () => {
  const newton = await followNewton();
  await launchAsFollower('on');
  await pressControl('button', 'Alerts on');
  await pressControl('switch', /Newton/);
  await pressControl('switch', /Test Village/);

  await pressControl('button', 'Enable alerts');

  expect(context.pushService.preferences).toMatchObject({
    [newton.community.id]: { alertsOn: false },
    [context.village.community.id]: { alertsOn: true },
  });
});

test('Home says when a green bell does not cover this community', async () => {
  await followNewton();
  await launchAsFollower('on');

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
  await launchAsFollower('off');

  await pressControl('button', 'Enable alerts');
  await pressControl('button', 'Turn on Instant alerts');
  await pressControl('button', 'Open battery settings');

  expect(instantAlerts.setEnabled).toHaveBeenLastCalledWith(true);
  expect(instantAlerts.openBatterySettings).toHaveBeenCalled();
});

test('with no connection, the sheet says so and a test fails', async () => {
  context.pushService.deliveryStatus = { mode: 'periodic', isConnected: false };
  await launchAsFollower('on');

  await pressControl('button', 'Alerts on');
  await pressControl('button', 'Send me a test');

  expect(screen.getByText('Not connected just now')).toBeOnTheScreen();
  expect(screen.getByText(/The test did not get through/)).toBeOnTheScreen();
});

test('an alert that is pushed twice and then synced reaches Home and notifies once', async () => {
  const { admin, path } = context.village;
  await launchAsFollower('on');
  const { body: alert } = await admin.client.post(`${path}/alerts`).send(VALID_INPUTS.alerts).expect(201);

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
  const { body: item } = await newton.admin.client.post(`${newton.path}/events`).send(VALID_INPUTS.events).expect(201);
  await syncAllCommunities();
  context.pushService.launchTarget = { communityId: newton.community.id, kind: 'events', itemId: item.id };

  await launchAsFollower('on');

  expect(await screen.findByText(item.description)).toBeOnTheScreen();
});

test('the error screen reports the error, says to call 999 and offers a retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const error = new Error('Render failed.');
  const retry = jest.fn();
  render(<RootErrorBoundary error={error} retry={retry} />);

  await pressControl('button', 'Try again');

  expect(screen.getByText('If a life is at risk, call 999.')).toBeOnTheScreen();
  expect(consoleError).toHaveBeenCalledWith(error);
  expect(retry).toHaveBeenCalled();
  consoleError.mockRestore();
});
