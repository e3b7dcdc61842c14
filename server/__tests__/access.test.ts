import { randomUUID } from 'node:crypto';

import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity, createTestMember, createTestOperator } from '@test/server/fixtures';

import { COMMUNITY_PATH } from '../http/route';
import { allRoutes } from '../routes';

const OPERATOR = ['operator'];
const ADMIN = ['admin'];
const MEMBERS = ['editor', 'admin'];
const SIGNED_IN = ['removedAdmin', 'foreignAdmin', 'editor', 'admin', 'operator'];
const ANYONE = ['anonymous', ...SIGNED_IN];

/** Who may call each route. `…` stands for `/communities/:communityId`. A new route needs a row here. */
const ALLOWED_CALLERS: Record<string, string[]> = {
  'GET /health': ANYONE,
  'GET /openapi.json': ANYONE,
  'GET /media/:fileName': ANYONE,
  'PUT /subscriptions': ANYONE,
  'DELETE /subscriptions': ANYONE,
  'POST /subscriptions/test': ANYONE,

  'GET /c/:slug': ANYONE,
  ...Object.fromEntries(CONTENT_KINDS.map((kind) => [`GET /c/:slug/${kind}`, ANYONE])),
  'GET /c/:slug/news/:itemId': ANYONE,
  'GET /c/:slug/events/:itemId': ANYONE,
  'GET /c/:slug/alerts/:itemId': ANYONE,
  'GET /c/:slug/guidance/:itemId': ANYONE,
  'GET /c/:slug/events.ics': ANYONE,
  'GET /c/:slug/events/:itemId/event.ics': ANYONE,
  'GET /c/:slug/alerts.atom': ANYONE,
  'GET /c/:slug/alerts/:itemId/cap.xml': ANYONE,
  'GET /c/:slug/alerts/:itemId/cancel.xml': ANYONE,

  'POST /auth/login': ANYONE,
  'POST /auth/refresh': ANYONE,
  'POST /auth/logout': ANYONE,
  'POST /auth/reset-password': ANYONE,
  'POST /auth/reset-password/preview': ANYONE,
  'GET /auth/me': SIGNED_IN,
  'POST /auth/change-password': SIGNED_IN,
  'POST /invitations/preview': ANYONE,
  'POST /invitations/register': ANYONE,
  'POST /invitations/accept': SIGNED_IN,
  'GET /accounts': OPERATOR,
  'POST /accounts/:accountId/reset-link': OPERATOR,
  'DELETE /accounts/:accountId': OPERATOR,

  'GET /communities': ANYONE,
  'POST /communities': OPERATOR,
  'GET …': ANYONE,
  'PUT …': [...ADMIN, ...OPERATOR],
  'DELETE …': OPERATOR,
  'GET …/sync': ANYONE,
  'GET …/outline': ANYONE,
  'PUT …/outline': ADMIN,
  'DELETE …/outline': ADMIN,
  'GET …/overview': [...MEMBERS, ...OPERATOR],
  'POST …/media': [...MEMBERS, ...OPERATOR],
  'GET …/members': [...ADMIN, ...OPERATOR],
  'POST …/members': [...ADMIN, ...OPERATOR],
  'PUT …/members/:memberId': [...ADMIN, ...OPERATOR],
  'DELETE …/members/:memberId': [...ADMIN, ...OPERATOR],

  'POST …/places/import': MEMBERS,
  'POST …/contacts/import': MEMBERS,
  'GET …/export': ADMIN,
  'PUT …/contacts/order': MEMBERS,
  'PUT …/guidance/order': MEMBERS,
  'PUT …/places/:itemId/status': MEMBERS,
  'POST …/alerts/:itemId/withdraw': ADMIN,
  ...Object.fromEntries(
    CONTENT_KINDS.flatMap((kind) => {
      const writers = kind === 'alerts' ? ADMIN : MEMBERS;
      return [
        [`GET …/${kind}`, ANYONE],
        [`GET …/${kind}/:itemId`, ANYONE],
        [`GET …/manage/${kind}`, MEMBERS],
        [`GET …/manage/${kind}/:itemId`, MEMBERS],
        [`POST …/${kind}`, writers],
        [`PUT …/${kind}/:itemId`, writers],
        [`DELETE …/${kind}/:itemId`, writers],
      ];
    })
  ),
};

const namedRoutes = allRoutes.map(
  (route) => [`${route.method.toUpperCase()} ${route.path.replace(COMMUNITY_PATH, '…')}`, route] as const
);

const fixture = setUpCommunityFixture();

function callRoute(client, { method, path }) {
  return client[method](path.replace(COMMUNITY_PATH, fixture.path).replace(/:\w+/g, randomUUID()));
}

async function createClients() {
  const { server, community, admin, editor, path } = fixture;
  const removedAdmin = await createTestMember(server, community.id, 'admin');
  const clients = {
    anonymous: server.anonymous,
    removedAdmin: removedAdmin.client,
    foreignAdmin: (await createTestCommunity(server)).admin.client,
    editor: editor.client,
    admin: admin.client,
    operator: (await createTestOperator(server)).client,
  };
  await admin.client.delete(`${path}/members/${removedAdmin.memberId}`).expect(204);
  return clients;
}

test('the table lists exactly the routes that the server has', () => {
  expect(namedRoutes.map(([name]) => name).sort()).toEqual(Object.keys(ALLOWED_CALLERS).sort());
});

test.each(namedRoutes)('%s admits only its callers', async (name, route) => {
  const admittedCallers = [];

  for (const [caller, client] of Object.entries(await createClients())) {
    const { status, body } = await callRoute(client, route);
    const refusal =
      caller === 'anonymous' ? { status: 401, code: 'unauthenticated' } : { status: 403, code: 'forbidden' };
    if (status !== refusal.status || body.error.code !== refusal.code) admittedCallers.push(caller);
    expect(status).toBeLessThan(500);
  }

  expect(admittedCallers).toEqual(ALLOWED_CALLERS[name]);
});

test('every route under a deleted community answers community_not_found, even if it was cached', async () => {
  const { client } = await createTestOperator(fixture.server);
  const communityRoutes = allRoutes.filter(({ path }) => path.startsWith(COMMUNITY_PATH));
  for (const kind of CONTENT_KINDS) await fixture.createItem(kind);
  for (const route of communityRoutes.filter(({ method }) => method === 'get')) await callRoute(client, route);

  await client.delete(fixture.path).expect(204);

  for (const route of communityRoutes)
    await callRoute(fixture.server.anonymous, route).expect(404, /community_not_found/);
});
