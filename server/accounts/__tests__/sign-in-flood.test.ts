import crypto from 'node:crypto';

import { setUpCommunityFixture } from '@test/server/community-fixture';
import { TEST_PASSWORD } from '@test/server/fixtures';

const WRONG_PASSWORD = 'not the password';
/** Two running hashes, a full queue and one request more. */
const FLOOD_REQUEST_COUNT = 103;

const fixture = setUpCommunityFixture({ settings: { trustedProxyCount: 1, logLevel: 'silent' } });

afterEach(() => jest.restoreAllMocks());

/** Holds every hash until `resumeHashing`. To keep the test quick, `WRONG_PASSWORD` is then hashed at minimal cost. */
function pauseHashing() {
  const { scrypt } = crypto;
  let resumeHashing;
  const resumed = new Promise((resolve) => (resumeHashing = resolve));
  const spy = jest.spyOn(crypto, 'scrypt').mockImplementation(async (password, salt, keyLength, cost, callback) => {
    await resumed;
    scrypt(password, salt, keyLength, password === WRONG_PASSWORD ? { N: 2 } : cost, callback);
  });
  return { resumeHashing, listHashedPasswords: () => spy.mock.calls.map(([password]) => password) };
}

/** Fills the queue from `floodAddresses`, signs in from `managerAddress`, then sends one more flood request. */
async function signInDuringFlood(managerAddress: string, floodAddresses: string[]) {
  const { resumeHashing, listHashedPasswords } = pauseHashing();
  const pendingResponses = new Set();

  function postLogin(address: string, email: string, password: string) {
    const request = fixture.server.anonymous.post('/auth/login').set('X-Forwarded-For', address);
    const response = Promise.resolve(request.send({ email, password })).finally(() =>
      pendingResponses.delete(response)
    );
    pendingResponses.add(response);
    return response;
  }

  function postFloodRequest(index: number) {
    void postLogin(floodAddresses[index % floodAddresses.length], `guess${index}@example.org`, WRONG_PASSWORD);
  }

  for (let index = 0; index < FLOOD_REQUEST_COUNT; index++) postFloodRequest(index);
  // While hashing is paused, the only responses are rejections by the full queue, one for each arrival.
  await Promise.race(pendingResponses);
  const managerResponse = postLogin(managerAddress, fixture.admin.email, TEST_PASSWORD);
  await Promise.race(pendingResponses);
  postFloodRequest(FLOOD_REQUEST_COUNT);
  await Promise.race(pendingResponses);

  resumeHashing();
  await Promise.all(pendingResponses);
  return { response: await managerResponse, hashedPasswords: listHashedPasswords() };
}

test('a manager signs in while two other addresses fill the hashing queue', async () => {
  const { response } = await signInDuringFlood('192.0.2.1', ['198.51.100.1', '198.51.100.2']);

  expect(response.body).toMatchObject({ account: { id: fixture.admin.id } });
});

test('behind flooding addresses, a manager waits only for the two running hashes', async () => {
  const { hashedPasswords } = await signInDuringFlood('192.0.2.2', ['198.51.100.3', '198.51.100.4']);

  expect(hashedPasswords.indexOf(TEST_PASSWORD)).toBe(2);
});

test('with one request from each of many addresses, a manager also waits for the one that came later', async () => {
  const floodAddresses = Array.from({ length: FLOOD_REQUEST_COUNT + 1 }, (_item, index) => `203.0.113.${index}`);

  const { hashedPasswords } = await signInDuringFlood('192.0.2.3', floodAddresses);

  expect(hashedPasswords.indexOf(TEST_PASSWORD)).toBe(3);
});
