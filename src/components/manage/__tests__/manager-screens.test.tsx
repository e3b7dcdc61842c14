import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { signIn } from '@/api/manage/accounts';
import { clearLocalSession } from '@/api/stored-session';
import { useConnectivityStore } from '@/stores/connectivity';
import { enterText, pressButton } from '@test/phone/actions';
import { launchApp, launchAsManager, setUpPhoneTests } from '@test/phone/phone-app';
import { createTestOperator, getLinkToken, TEST_PASSWORD } from '@test/server/fixtures';

jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  ...jest.requireActual('@test/fakes/expo-secure-store'),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const context = setUpPhoneTests();

beforeEach(clearLocalSession);

test('an admin signs in and sends an alert from the dashboard', async () => {
  await launchApp('/manage');
  await enterText('Email address', context.village.admin.email);
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Sign in');

  await pressButton('Send an alert');
  const templateChip = await screen.findByRole('radio', { name: 'Power cut' });
  await fireEventAsync.press(templateChip);
  await pressButton('Review and send');
  await pressButton('Send now');

  expect(await screen.findByText('When it was sent')).toBeOnTheScreen();
});

test('the QR card is captured and handed to the share sheet as a file URL', async () => {
  jest
    .mocked(captureRef)
    .mockResolvedValue(Platform.select({ ios: '/cache/join.png', android: 'file:///cache/join.png' }));
  await launchAsManager(context, 'admin');
  await pressButton(/Community settings/);

  await pressButton('Share as an image');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file:///cache/join.png',
      expect.objectContaining({ mimeType: 'image/png' })
    )
  );
  expect(captureRef).toHaveBeenCalledWith({ current: expect.anything() }, expect.objectContaining({ format: 'png' }));
});

test('the poster is handed to the print dialog', async () => {
  await launchAsManager(context, 'admin', '/settings');

  await pressButton('Print the poster');

  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(jest.mocked(printAsync).mock.calls[0][0].html).toContain('/c/testvillage');
});

test('leaving a changed form asks first', async () => {
  await launchAsManager(context, 'admin', '/settings');
  await pressButton(/Details and logo/);
  await enterText('Community name', 'Upper Test Village');

  await pressButton('Back');
  await pressButton('Discard changes');

  expect(await screen.findByText('Help residents to join')).toBeOnTheScreen();
});

test('leaving with a typed invitation email asks first', async () => {
  await launchAsManager(context, 'admin');
  await pressButton(/^Members/);
  await enterText('Their email address', 'clerk@example.org');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Change password is disabled offline, with the reason', async () => {
  await signIn({ email: context.village.admin.email, password: TEST_PASSWORD });
  await launchApp('/manage/account');
  await screen.findByLabelText('Current password');

  await act(async () => useConnectivityStore.setState({ isOnline: false }));

  expect(screen.getByRole('button', { name: 'Change password' })).toBeDisabled();
  expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
});

test('an admin gets a link for a new member', async () => {
  await launchAsManager(context, 'admin', '/members');
  await enterText('Their email address', 'clerk@example.org');

  await pressButton('Create invitation link');

  expect(await screen.findByText(/\/manage\/invitation#/)).toBeOnTheScreen();
});

test('an invitation link names its community', async () => {
  const { admin, path } = context.village;
  const { body } = await admin.client.post(`${path}/members`).send({ invitedEmail: 'clerk@example.org' });

  await launchApp(`/manage/invitation#${getLinkToken(body.invitationUrl)}`);

  expect(await screen.findByText('Help to run Test Village')).toBeOnTheScreen();
});

test.each([
  ['/manage/operator/communities', 'Test Village'],
  ['/manage/operator/communities/new', 'First admin'],
  ['/manage/operator/accounts', 'Editor of Test Village'],
  ['/manage/account', 'Current password'],
  ['/manage/reset-password#unknown', 'This link no longer works'],
])('%s renders for the operator', async (path, expectedText) => {
  const { email } = await createTestOperator(context.server);
  await signIn({ email, password: TEST_PASSWORD });

  await launchApp(path);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
