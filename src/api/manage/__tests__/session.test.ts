import { storage } from '@/lib/storage';
import { setAppServices } from '@/services/app-services';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { secureValues } from '@test/fakes/expo-secure-store';
import { FakePushService } from '@test/fakes/fake-push-service';
import { nodeHttpAdapter } from '@test/phone/http-adapter';
import { createTestAccount, TEST_PASSWORD } from '@test/server/fixtures';
import { startTestServer, type TestServer } from '@test/server/test-server';

import { ConnectionError } from '../../common/api-error';
import { httpClient } from '../../common/client';
import { eraseStoredSession, hasStoredSession, sessionStore } from '../../stored-session';
import { reloadProfile, signIn } from '../accounts';
import { refreshSession } from '../client';

jest.mock('expo-secure-store', () => jest.requireActual('@test/fakes/expo-secure-store'));

let server: TestServer;
const refreshAdapter = jest.fn();

beforeEach(async () => {
  server = await startTestServer();
  setAppServices({ serverUrl: server.url, pushService: new FakePushService() });
  refreshAdapter.mockReset().mockImplementation(nodeHttpAdapter);
  httpClient.defaults.adapter = (config) => (config.url === '/auth/refresh' ? refreshAdapter : nodeHttpAdapter)(config);

  const { email } = await createTestAccount(server);
  await signIn({ email, password: TEST_PASSWORD });
  // Every test starts with an access token that the server considers expired.
  server.advanceClock(16 * MINUTE_MS);
});

afterEach(() => server.close());

test('plain storage holds neither token', () => {
  const storedText = storage
    .getAllKeys()
    .map((key) => storage.getString(key))
    .join();
  const [refreshToken] = secureValues.values();

  expect(storedText).not.toContain(refreshToken);
  expect(storedText).not.toContain(sessionStore.getState().accessToken.value);
});

test('a relaunch restores the session from the secure store', async () => {
  const { profile } = sessionStore.getState();
  sessionStore.setState(sessionStore.getInitialState());

  await refreshSession();

  expect(sessionStore.getState().profile).toEqual(profile);
});

test('concurrent requests share one refresh', async () => {
  await Promise.all([reloadProfile(), reloadProfile(), reloadProfile()]);

  expect(refreshAdapter).toHaveBeenCalledTimes(1);
});

test.each([
  ['a lost response', (config) => nodeHttpAdapter(config).then(() => Promise.reject(new Error('Network Error')))],
  ['a proxy’s own 401', async (config) => ({ config, status: 401, headers: {}, data: '<h1>Log in to the Wi-Fi</h1>' })],
])('%s during a refresh keeps the session', async (_name, failingAdapter) => {
  refreshAdapter.mockImplementationOnce(failingAdapter);
  await expect(reloadProfile()).rejects.toBeInstanceOf(ConnectionError);

  await expect(reloadProfile()).resolves.toMatchObject({ memberships: [] });
});

test('the server’s refusal of the refresh token ends the session', async () => {
  server.advanceClock(91 * DAY_MS);

  await expect(reloadProfile()).rejects.toMatchObject({ code: 'session_expired' });

  expect(hasStoredSession()).toBe(false);
  expect(secureValues.size).toBe(0);
});

test('a refresh that completes after erasing does not sign back in', async () => {
  refreshAdapter.mockImplementationOnce((config) => nodeHttpAdapter(config).finally(eraseStoredSession));

  await refreshSession();

  expect(sessionStore.getState().profile).toBeNull();
  expect(secureValues.size).toBe(0);
});

test('a request is abandoned if the app was suspended during its token refresh', async () => {
  const nowSpy = jest.spyOn(Date, 'now');
  const resumeNextDay = () => nowSpy.mockReturnValue(Date.now() + DAY_MS);
  refreshAdapter.mockImplementationOnce((config) => nodeHttpAdapter(config).finally(resumeNextDay));

  const request = reloadProfile().finally(() => nowSpy.mockRestore());

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
});

test('a request is abandoned if the refresh returns another account', async () => {
  const firstSession = sessionStore.getState();
  const { email } = await createTestAccount(server);
  await signIn({ email, password: TEST_PASSWORD });
  // Browser tabs share the refresh token but not this store.
  sessionStore.setState(firstSession);

  await expect(reloadProfile()).rejects.toThrow('The account changed');
});
