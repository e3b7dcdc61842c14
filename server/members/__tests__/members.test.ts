import { DAY_MS } from '@domain/common/durations';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestAccount, createTestOperator, getLinkToken, signIn } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

const fixture = setUpCommunityFixture();

function postInvitation(invitedEmail: string, role?: string) {
  return fixture.admin.client.post(`${fixture.path}/members`).send({ invitedEmail, role });
}

async function createInvitation(invitedEmail = 'new@example.org', role?: string) {
  const { body } = await postInvitation(invitedEmail, role).expect(201);
  return { memberId: body.id, url: body.invitationUrl, token: getLinkToken(body.invitationUrl) };
}

function postRegistration({ token }) {
  return fixture.server.anonymous.post('/invitations/register').send({ token, password: 'my own password' });
}

function getMemberPath({ memberId }) {
  return `${fixture.path}/members/${memberId}`;
}

describe('an invitation', () => {
  test('keeps its token in the fragment, which browsers do not send', async () => {
    const { url, token } = await createInvitation();

    expect(url).toBe(`${fixture.server.url}/manage/invitation#${token}`);
  });

  test('makes a new account an editor, once', async () => {
    const invitation = await createInvitation();

    const { body: session } = await postRegistration(invitation).expect(201);

    expect(session.memberships).toEqual([{ community: fixture.community, role: 'editor' }]);
    await postRegistration(invitation).expect(410);
  });

  test('expires after 7 days', async () => {
    const invitation = await createInvitation();

    fixture.server.advanceClock(7 * DAY_MS);

    await postRegistration(invitation).expect(410);
  });

  test('can be revoked', async () => {
    const invitation = await createInvitation();

    await fixture.admin.client.delete(getMemberPath(invitation)).expect(204);

    await postRegistration(invitation).expect(410);
  });

  test('is replaced by a second one to the same address', async () => {
    const invitation = await createInvitation();

    await createInvitation();

    await postRegistration(invitation).expect(410);
  });

  test('never sets an existing account’s password', async () => {
    const account = await createTestAccount(fixture.server);

    await postRegistration(await createInvitation(account.email)).expect(409, /account_exists/);

    await signIn(fixture.server, account.email);
  });

  test('is not used up by an account with another address', async () => {
    const { token } = await createInvitation();

    await fixture.admin.client
      .post('/invitations/accept')
      .send({ token })
      .expect(409, /wrong_account/);

    await postRegistration({ token }).expect(201);
  });

  test('cannot be sent to an active member', async () => {
    await postInvitation(fixture.admin.email).expect(409, /already_member/);
  });

  test('lets an operator send alerts once they are also an admin', async () => {
    const operator = await createTestOperator(fixture.server);
    const { token } = await createInvitation(operator.email, 'admin');
    await operator.client.post(`${fixture.path}/alerts`).send(VALID_INPUTS.alerts).expect(403);

    await operator.client.post('/invitations/accept').send({ token }).expect(200);

    await operator.client.post(`${fixture.path}/alerts`).send(VALID_INPUTS.alerts).expect(201);
  });
});

test('removal takes effect while the access token is still valid', async () => {
  const { client } = fixture.editor;
  await client.get(`${fixture.path}/manage/news`).expect(200);

  await fixture.admin.client.delete(getMemberPath(fixture.editor)).expect(204);

  await client.get(`${fixture.path}/manage/news`).expect(403);
});

test.each([
  ['is removed', (client) => client.delete(getMemberPath(fixture.admin)).expect(204)],
  ['is demoted', (client) => client.put(getMemberPath(fixture.admin)).send({ role: 'editor' }).expect(200)],
  ['loses their account', (client) => client.delete(`/accounts/${fixture.admin.id}`).expect(204)],
])('an admin who %s cannot return through a link that they issued', async (_name, revokeAdmin) => {
  const { client } = await createTestOperator(fixture.server);
  await client.put(getMemberPath(fixture.editor)).send({ role: 'admin' }).expect(200);
  const invitation = await createInvitation('second-address@example.org', 'admin');

  await revokeAdmin(client);

  await postRegistration(invitation).expect(410);
});

test('removing a member leaves the links that others issued', async () => {
  const invitation = await createInvitation();

  await fixture.admin.client.delete(getMemberPath(fixture.editor)).expect(204);

  await fixture.server.anonymous.post('/invitations/preview').send(invitation).expect(200);
});

test('a removed member can be invited back', async () => {
  await fixture.admin.client.delete(getMemberPath(fixture.editor)).expect(204);
  const { token } = await createInvitation(fixture.editor.email);

  await fixture.editor.client.post('/invitations/accept').send({ token }).expect(200);

  await fixture.editor.client.get(`${fixture.path}/manage/news`).expect(200);
});

test('the last admin cannot be removed or demoted, even with another invited', async () => {
  const { admin } = fixture;
  await createInvitation('second@example.org', 'admin');

  await admin.client.delete(getMemberPath(admin)).expect(409, /last_admin/);
  await admin.client
    .put(getMemberPath(admin))
    .send({ role: 'editor' })
    .expect(409, /last_admin/);
});

test('an admin can leave after making another admin', async () => {
  const { admin, editor } = fixture;
  await admin.client.put(getMemberPath(editor)).send({ role: 'admin' }).expect(200);

  await admin.client.delete(getMemberPath(admin)).expect(204);

  const { body } = await editor.client.get(`${fixture.path}/members`).expect(200);
  expect(body.items).toMatchObject([{ authSubject: editor.id, role: 'admin', status: 'active' }]);
});
