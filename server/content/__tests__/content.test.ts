import { randomUUID } from 'node:crypto';

import { GUIDANCE_LIMITS } from '@domain/guidance/input';
import { CONTENT_KINDS, itemSchemas } from '@domain/sync/content-kinds';
import { setUpCommunityFixture } from '@test/server/community-fixture';
import { createTestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';

const fixture = setUpCommunityFixture();

describe.each([
  ['news', 'title'],
  ['events', 'title'],
  ['places', 'name'],
  ['contacts', 'name'],
  ['guidance', 'title'],
] as const)('%s', (kind, textField) => {
  test('the cached public list gains a created item', async () => {
    const initialItems = await fixture.listPublicItems(kind);

    const item = await fixture.createItem(kind);

    expect(await fixture.listPublicItems(kind)).toEqual([...initialItems, itemSchemas[kind].parse(item)]);
  });

  test('the cached public list reflects an update', async () => {
    const item = await fixture.createItem(kind);
    await fixture.listPublicItems(kind);

    await fixture.putItem(kind, item, { [textField]: 'Changed' }).expect(200);

    expect(await fixture.listPublicItems(kind)).toContainEqual({ ...item, [textField]: 'Changed', version: 2 });
  });

  test('the cached public list loses a deleted item', async () => {
    const initialItems = await fixture.listPublicItems(kind);
    const item = await fixture.createItem(kind);
    await fixture.listPublicItems(kind);

    await fixture.deleteItem(kind, item).expect(204);

    expect(await fixture.listPublicItems(kind)).toEqual(initialItems);
  });

  test('a retried create returns the first item', async () => {
    const item = await fixture.createItem(kind, { id: randomUUID() });
    fixture.server.advanceClock(1000);

    await fixture.postItem(kind, { id: item.id }).expect(200, item);
  });

  test('a stale save is refused', async () => {
    const item = await fixture.createItem(kind);
    await fixture.putItem(kind, item, { [textField]: 'First' }).expect(200);

    await fixture.putItem(kind, item, { [textField]: 'Second' }).expect(409, /version_conflict/);

    expect(await fixture.listPublicItems(kind)).toContainEqual({ ...item, [textField]: 'First', version: 2 });
  });

  test('a retried save returns the saved item', async () => {
    const item = await fixture.createItem(kind);
    const { body: saved } = await fixture.putItem(kind, item, { [textField]: 'First' }).expect(200);

    await fixture.putItem(kind, item, { [textField]: 'First' }).expect(200, saved);
  });

  test('invalid input names the field', async () => {
    const response = await fixture.postItem(kind, { [textField]: '  ' }).expect(400);

    expect(Object.keys(response.body.error.fields)).toEqual([textField]);
  });

  test('a manager’s search ignores case and accents', async () => {
    await fixture.createItem(kind);
    const item = await fixture.createItem(kind, { [textField]: 'Tŷ Glyndŵr' });

    await fixture.editor.client.get(`${fixture.path}/manage/${kind}?q=GLYNDWR`).expect(200, { items: [item] });
  });

  test('a manager’s search is not cacheable', async () => {
    await fixture.editor.client
      .get(`${fixture.path}/manage/${kind}?q=hall`)
      .expect(200)
      .expect('Cache-Control', 'no-store');
  });
});

test.each(CONTENT_KINDS)('another community’s admin cannot reach %s through their own path', async (kind) => {
  const item = await fixture.createItem(kind);
  const { admin, path } = await createTestCommunity(fixture.server);

  await admin.client.get(`${path}/${kind}/${item.id}`).expect(404);
  await admin.client.get(`${path}/manage/${kind}/${item.id}`).expect(404);
  await admin.client.put(`${path}/${kind}/${item.id}`).send(VALID_INPUTS[kind]).expect(404);
  await admin.client.delete(`${path}/${kind}/${item.id}`).expect(404);
  await admin.client
    .post(`${path}/${kind}`)
    .send(item)
    .expect(409, /id_conflict/);
});

test.each([
  ['news', { status: 'draft' }],
  ['events', { status: 'draft' }],
  ['alerts', { state: 'draft' }],
] as const)('a draft in %s is visible only through the manager routes', async (kind, draftFields) => {
  const revisions = await fixture.getRevisions();
  const live = await fixture.openLiveConnection();

  const draft = await fixture.createItem(kind, draftFields);

  await fixture.admin.client.get(`${fixture.path}/${kind}`).expect(200, { items: [] });
  await fixture.admin.client.get(`${fixture.path}/${kind}/${draft.id}`).expect(404);
  await fixture.editor.client.get(`${fixture.path}/manage/${kind}`).expect(200, { items: [draft] });
  expect(await fixture.getRevisions()).toEqual(revisions);
  expect(await live.drainMessages()).toEqual([]);
});

test('a create retried with a correction saves the correction', async () => {
  const { id } = await fixture.createItem('news');

  await fixture.postItem('news', { id, title: 'Corrected' }).expect(200);

  expect(await fixture.listPublicItems('news')).toMatchObject([{ id, title: 'Corrected' }]);
});

test('a delayed create does not undo a later edit', async () => {
  const item = await fixture.createItem('news');
  await fixture.putItem('news', item, { title: 'Edited' }).expect(200);

  await fixture.postItem('news', { id: item.id }).expect(409);
});

test('a PUT that omits the status does not publish a draft', async () => {
  const draft = await fixture.createItem('news', { status: 'draft' });

  await fixture.putItem('news', draft, { status: undefined, version: undefined }).expect(200);

  expect(await fixture.listPublicItems('news')).toEqual([]);
});

test('text is trimmed and cleaned', async () => {
  const contact = await fixture.createItem('contacts', { name: ' <b>Café</b> 🔔\u0000\ud800 ' });

  expect(contact.name).toBe('<b>Café</b> 🔔');
});

test('blank optional text becomes null', async () => {
  expect((await fixture.createItem('contacts', { description: ' ' })).description).toBeNull();
});

test('a create beyond the community’s limit is rolled back', async () => {
  const starterCount = (await fixture.listPublicItems('guidance')).length;
  for (let count = starterCount; count < GUIDANCE_LIMITS.count; count++) await fixture.createItem('guidance');

  await fixture.postItem('guidance').expect(409, /item_limit_reached/);

  expect(await fixture.listPublicItems('guidance')).toHaveLength(GUIDANCE_LIMITS.count);
});

describe.each(['contacts', 'guidance'] as const)('reordering %s', (kind) => {
  function putOrder(ids: string[]) {
    return fixture.editor.client.put(`${fixture.path}/${kind}/order`).send({ ids });
  }

  test('moves the listed items among their own positions', async () => {
    const [first, second, third] = [
      await fixture.createItem(kind),
      await fixture.createItem(kind),
      await fixture.createItem(kind),
    ];

    await putOrder([third.id, first.id]).expect(204);

    const items = await fixture.listPublicItems(kind);
    expect(items.slice(-3).map(({ id }) => id)).toEqual([third.id, second.id, first.id]);
  });

  test('is refused when an item no longer exists', async () => {
    await putOrder([randomUUID()]).expect(409);
  });
});

test('a contact added after the highest sortOrder can be saved as it was read', async () => {
  await fixture.createItem('contacts', { sortOrder: 1_000_000 });

  await fixture.putItem('contacts', await fixture.createItem('contacts')).expect(200);
});
