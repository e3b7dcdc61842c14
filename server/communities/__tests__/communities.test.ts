import { randomUUID } from 'node:crypto';

import { communityOverviewSchema } from '@domain/communities/manager-schema';
import { NATIONS } from '@domain/communities/schema';
import { guidanceInputSchema } from '@domain/guidance/input';
import { getStarterGuidance } from '@domain/guidance/starter-guidance';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { buildCommunityInput, createTestOperator, getLinkToken } from '@test/server/fixtures';

const fixture = setUpCommunityFixture();
let operator;

beforeEach(async () => {
  operator = await createTestOperator(fixture.server);
});

function postCommunity(overrides = {}) {
  return operator.client.post('/communities').send(buildCommunityInput(overrides));
}

test('a community is found by ID', async () => {
  const { community, server } = fixture;

  await server.anonymous.get(`/communities/${community.id}`).expect(200, community);
});

test('a community is found by its slug in any case', async () => {
  const { community, server } = fixture;

  await server.anonymous.get(`/communities/${community.slug.toUpperCase()}`).expect(200, community);
});

test.each(NATIONS)('a new community in %s starts with that nation’s guidance, valid for editing', async (nation) => {
  const { body: community } = await postCommunity({ nation }).expect(201);

  const { body } = await fixture.server.anonymous.get(`/communities/${community.id}/guidance`);

  expect(body.items.map((topic) => guidanceInputSchema.parse(topic))).toMatchObject(getStarterGuidance(nation));
});

test('the first admin has no access until they redeem the link', async () => {
  const { editor } = fixture;
  const { body: created } = await postCommunity({ adminEmail: editor.email }).expect(201);
  await editor.client.get(`/communities/${created.id}/members`).expect(403);

  await editor.client
    .post('/invitations/accept')
    .send({ token: getLinkToken(created.invitationUrl) })
    .expect(200);

  await editor.client.get(`/communities/${created.id}/members`).expect(200);
});

test('a retried create makes no second community', async () => {
  const input = { id: randomUUID(), slug: 'newton', name: 'Newton' };

  await postCommunity(input).expect(201);
  await postCommunity(input).expect(200);

  expect((await fixture.server.anonymous.get('/communities?q=newton')).body.items).toHaveLength(1);
});

test.each(['Upper', 'two words', '-edge', 'a--b', '11111111-1111-4111-8111-111111111111'])(
  'refuses the slug %s',
  async (slug) => {
    await postCommunity({ slug, adminEmail: 'admin@example.org' }).expect(400, /"slug"/);
  }
);

test('a slug never changes', async () => {
  const { body } = await fixture.putCommunity({ slug: 'other' }).expect(200);

  expect(body.slug).toBe(fixture.community.slug);
});

test('a deleted community’s slug is never reused', async () => {
  await operator.client.delete(fixture.path).expect(204);

  await postCommunity({ slug: fixture.community.slug }).expect(409, /slug_taken/);
});

test('a renamed community is found by its new name only', async () => {
  await fixture.putCommunity({ name: 'Strathdon' }).expect(200);

  await fixture.server.anonymous.get('/communities?q=strathdon').expect(200, /Strathdon/);
  await fixture.server.anonymous.get('/communities?q=test').expect(200, { items: [] });
});

test('a stale update is refused', async () => {
  const { body: saved } = await fixture.putCommunity({ name: 'First' }).expect(200);

  await fixture.putCommunity({ name: 'Second' }).expect(409, /version_conflict/);

  await fixture.server.anonymous.get(fixture.path).expect(200, saved);
});

test('a retried update returns the saved community', async () => {
  const { body: saved } = await fixture.putCommunity({ name: 'First' }).expect(200);

  await fixture.putCommunity({ name: 'First' }).expect(200, saved);
});

test('changing the nation updates starter guidance, except topics that a manager has saved', async () => {
  const [firstTopic] = await fixture.listPublicItems('guidance');
  await fixture.putItem('guidance', firstTopic, { steps: ['Our own step.'] }).expect(200);

  await fixture.putCommunity({ nation: 'northern_ireland' }).expect(200);

  expect(await fixture.listPublicItems('guidance')).toMatchObject([
    { steps: ['Our own step.'] },
    ...getStarterGuidance('northern_ireland').slice(1),
  ]);
});

test('the overview counts what the set-up checklist needs', async () => {
  await fixture.createItem('news', { status: 'draft' });
  await fixture.createItem('places');
  await fixture.createItem('guidance');

  expect(communityOverviewSchema.parse(await fixture.getOverview())).toMatchObject({
    role: 'admin',
    counts: { news: 0, places: 1, editedGuidance: 1, members: 2, admins: 1, invitations: 0 },
  });
});
