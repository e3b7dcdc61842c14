import jwt from 'jsonwebtoken';

import { sessionSchema } from '@domain/accounts/schema';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestOperator, getLinkToken, signIn, TEST_PASSWORD } from '@test/server/fixtures';

import { createSession } from '../sessions';

const NEW_PASSWORD = 'a different password';

const fixture = setUpCommunityFixture({ settings: { trustedProxyCount: 1 } });

function openSession() {
  return createSession(fixture.server.context, fixture.editor.id);
}

function postAnonymousRequest(path: string, body: object) {
  return fixture.server.anonymous.post(path).send(body);
}

function postRefresh({ refreshToken }) {
  return postAnonymousRequest('/auth/refresh', { refreshToken });
}

function getProfile(session) {
  return fixture.server.createClient(session).get('/auth/me');
}

describe('signing in', () => {
  test('ignores the case and padding of the address', async () => {
    const session = await signIn(fixture.server, ` ${fixture.editor.email.toUpperCase()} `);

    expect(session.account.id).toBe(fixture.editor.id);
  });

  test('lists memberships', async () => {
    const session = await signIn(fixture.server, fixture.editor.email);

    expect(sessionSchema.parse(session).memberships).toEqual([{ community: fixture.community, role: 'editor' }]);
  });

  test('answers a wrong password and an unknown address alike', async () => {
    const { body } = await postAnonymousRequest('/auth/login', { email: fixture.editor.email, password: 'x' }).expect(
      401
    );

    await postAnonymousRequest('/auth/login', { email: 'nobody@example.org', password: 'x' }).expect(401, body);
  });

  function postLogin(address: string, email: string, password: string) {
    return postAnonymousRequest('/auth/login', { email, password }).set('X-Forwarded-For', address);
  }

  test('throttled retries for one account do not lock out others at the same client address', async () => {
    for (let count = 0; count < 70; count++) await postLogin('192.0.2.1', fixture.editor.email, '');

    await postLogin('192.0.2.1', fixture.admin.email, TEST_PASSWORD).expect(200);
  });

  test('ten failures throttle only that pair of client address and account', async () => {
    await Promise.all(Array.from({ length: 10 }, () => postLogin('192.0.2.1', fixture.admin.email, 'x').expect(401)));

    await postLogin('192.0.2.1', fixture.admin.email, 'x').expect(429).expect('Retry-After', /^\d+$/);
    await postLogin('192.0.2.2', fixture.admin.email, TEST_PASSWORD).expect(200);
    await postLogin('192.0.2.1', fixture.editor.email, TEST_PASSWORD).expect(200);
  });

  test('a browser refreshes and signs out with only the cookie', async () => {
    const browser = fixture.server.createClient();
    const { body: session } = await browser
      .post('/auth/login')
      .send({ email: fixture.editor.email, password: TEST_PASSWORD })
      .expect('Set-Cookie', /Path=\/auth;.*HttpOnly; SameSite=Strict/);

    await browser.post('/auth/refresh').expect(200);
    await browser.post('/auth/logout').expect(204);

    await browser.post('/auth/refresh').expect(401);
    await postRefresh(session).expect(401);
  });
});

describe('tokens', () => {
  test('an access token lasts 15 minutes', async () => {
    const session = openSession();
    fixture.server.advanceClock(15 * MINUTE_MS - 1000);
    await getProfile(session).expect(200);

    fixture.server.advanceClock(1000);

    await getProfile(session).expect(401, /unauthenticated/);
  });

  test('an access token signed with another key is refused', async () => {
    const accessToken = jwt.sign(jwt.decode(openSession().accessToken), 'another key');

    await getProfile({ accessToken }).expect(401);
  });

  test('a refresh token survives a lost response, until its successor is used', async () => {
    const first = openSession();
    await postRefresh(first).expect(200);

    const { body: second } = await postRefresh(first).expect(200);
    await postRefresh(second).expect(200);

    await postRefresh(first).expect(401, /session_expired/);
  });

  test('a refresh token expires after 90 days unused', async () => {
    const session = openSession();

    fixture.server.advanceClock(90 * DAY_MS);

    await postRefresh(session).expect(401);
  });

  test('signing out revokes the access token too', async () => {
    const session = openSession();

    await postAnonymousRequest('/auth/logout', { refreshToken: session.refreshToken }).expect(204);

    await getProfile(session).expect(401);
  });

  test('the database holds no password, refresh token or invitation token', async () => {
    const { refreshToken } = openSession();
    const { body } = await fixture.admin.client.post(`${fixture.path}/members`).send({ invitedEmail: 'a@example.org' });

    const databaseBytes = fixture.server.context.database.connection.serialize();

    const secrets = [TEST_PASSWORD, refreshToken, getLinkToken(body.invitationUrl)];
    expect(secrets.filter((secret) => databaseBytes.includes(secret))).toEqual([]);
  });
});

describe('changing a password', () => {
  function postPasswordChange(session, currentPassword: string) {
    return fixture.server
      .createClient(session)
      .post('/auth/change-password')
      .send({ currentPassword, newPassword: NEW_PASSWORD });
  }

  test('needs the current password', async () => {
    await postPasswordChange(openSession(), 'wrong').expect(400, /currentPassword/);
  });

  test('signs out other devices only', async () => {
    const [current, other] = [openSession(), openSession()];

    await postPasswordChange(current, TEST_PASSWORD).expect(204);

    await postRefresh(current).expect(200);
    await postRefresh(other).expect(401);
    await signIn(fixture.server, fixture.editor.email, NEW_PASSWORD);
  });
});

describe('the operator', () => {
  let operator;

  beforeEach(async () => {
    operator = await createTestOperator(fixture.server);
  });

  async function issueResetInput() {
    const { body } = await operator.client.post(`/accounts/${fixture.editor.id}/reset-link`).expect(201);
    return { token: getLinkToken(body.resetUrl), password: NEW_PASSWORD };
  }

  test('issues a reset link that works once', async () => {
    const input = await issueResetInput();

    const responses = await Promise.all(
      [input, input].map((body) => postAnonymousRequest('/auth/reset-password', body))
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410]);
  });

  test('issues a reset link that revokes earlier sessions', async () => {
    const earlierSession = openSession();

    await postAnonymousRequest('/auth/reset-password', await issueResetInput()).expect(200);

    await postRefresh(earlierSession).expect(401);
  });

  test('issues a reset link that does not grant the operator role', async () => {
    await postAnonymousRequest('/auth/reset-password', await issueResetInput()).expect(200);

    expect((await signIn(fixture.server, fixture.editor.email, NEW_PASSWORD)).account.isOperator).toBe(false);
  });

  test('issues a reset link that expires after 24 hours', async () => {
    const input = await issueResetInput();

    fixture.server.advanceClock(DAY_MS);

    await postAnonymousRequest('/auth/reset-password', input).expect(410);
  });

  test('frees an address by deleting its account', async () => {
    const session = openSession();
    await operator.client.get('/accounts?q=EDITOR').expect(200, new RegExp(fixture.editor.id));

    await operator.client.delete(`/accounts/${fixture.editor.id}`).expect(204);

    await getProfile(session).expect(401);
    await operator.client.get('/accounts?q=EDITOR').expect(200, { items: [] });
  });

  test('cannot delete a community’s last admin', async () => {
    await operator.client.delete(`/accounts/${fixture.admin.id}`).expect(409, /last_admin/);
  });

  test('cannot delete their own account', async () => {
    await operator.client.delete(`/accounts/${operator.id}`).expect(409, /own_account/);
  });
});
