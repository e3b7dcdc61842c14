import { HOUR_MS } from '@domain/common/durations';
import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';

const fixture = setUpCommunityFixture();

test.each([
  ['bodyHtml', '<h2>Fish</h2><p>&amp; chips</p>'],
  ['summary', 'Fish & chips'],
])('%s derives from the sanitised body', async (field, expected) => {
  const item = await fixture.createItem('news', { bodyHtml: '<h1>Fish</h1><p>&amp; chips<script>x()</script></p>' });

  expect(item[field]).toBe(expected);
});

test('only the first publication sets publishedAt and is announced', async () => {
  const live = await fixture.openLiveConnection();
  let item = await fixture.createItem('news', { status: 'draft' });

  for (const status of ['published', 'published', 'draft', 'published']) {
    item = (await fixture.putItem('news', item, { status }).expect(200)).body;
    fixture.server.advanceClock(HOUR_MS);
  }

  expect(item.publishedAt).toBe(START_TIME);
  const announcements = (await live.drainMessages()).filter(({ type }) => type === 'announcement');
  expect(announcements).toMatchObject([{ kind: 'news', reason: 'published', itemId: item.id }]);
});

test('returning an item to draft removes it from the public list', async () => {
  const item = await fixture.createItem('news');
  expect(await fixture.listPublicItems('news')).toHaveLength(1);

  await fixture.putItem('news', item, { status: 'draft' }).expect(200);

  expect(await fixture.listPublicItems('news')).toEqual([]);
});

test.each(['news', 'manage/news'])('%s pages newest first, unaffected by an insert between pages', async (listPath) => {
  const expectedIds = [];
  for (let index = 0; index < 52; index++) expectedIds.unshift((await fixture.createItem('news')).id);
  const url = `${fixture.path}/${listPath}`;

  const { body: firstPage } = await fixture.editor.client.get(url);
  await fixture.createItem('news');
  const { body: secondPage } = await fixture.editor.client.get(url).query({ cursor: firstPage.nextCursor });

  expect(firstPage.items).toHaveLength(50);
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(expectedIds);
  expect(secondPage.nextCursor).toBeUndefined();
});

test('an invalid cursor is refused', async () => {
  await fixture.server.anonymous.get(`${fixture.path}/news?cursor=invalid`).expect(400, /"cursor"/);
});
