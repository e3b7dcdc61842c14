import path from 'node:path';

import { CONTENT_KINDS } from '@domain/sync/content-kinds';
import { SYNC_KINDS, syncManifestSchema } from '@domain/sync/schema';
import { setUpCommunityFixture, START_TIME } from '@test/server/community-fixture';
import { createTestCommunity } from '@test/server/fixtures';
import { VALID_INPUTS } from '@test/server/inputs';
import { setUpTemporaryDirectories } from '@test/server/temporary-directory';
import { startTestServer } from '@test/server/test-server';

const fixture = setUpCommunityFixture();
const createDirectory = setUpTemporaryDirectories();

test('the manifest is under 1 KB with its headers', async () => {
  const response = await fixture.server.anonymous.get(`${fixture.path}/sync`).expect('Cache-Control', 'no-store');

  expect(syncManifestSchema.parse(response.body).serverTime).toBe(START_TIME);
  expect(JSON.stringify(response.headers).length + response.text.length).toBeLessThan(600);
});

test.each(CONTENT_KINDS)('a write to %s changes only that revision', async (kind) => {
  const before = await fixture.getRevisions();

  await fixture.createItem(kind);

  const after = await fixture.getRevisions();
  expect(SYNC_KINDS.filter((candidate) => before[candidate] !== after[candidate])).toEqual([kind]);
});

test.each(CONTENT_KINDS)('%s answers 304 until it changes', async (kind) => {
  const url = `${fixture.path}/${kind}`;
  const { headers } = await fixture.server.anonymous.get(url).expect(200);
  await fixture.server.anonymous.get(url).set('If-None-Match', headers.etag).expect(304);

  await fixture.createItem(kind);

  await fixture.server.anonymous.get(url).set('If-None-Match', headers.etag).expect(200);
});

test.each([
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['br;q=0, gzip', 'gzip'],
  ['identity', undefined],
])('Accept-Encoding "%s" gets the same list as %s', async (acceptEncoding, expectedEncoding) => {
  const items = await fixture.listPublicItems('guidance');

  const response = await fixture.server.anonymous
    .get(`${fixture.path}/guidance`)
    .set('Accept-Encoding', acceptEncoding);

  expect(response.headers['content-encoding']).toBe(expectedEncoding);
  expect(response.body).toEqual({ items });
});

test('a write through another database connection invalidates the cached list', async () => {
  const settings = { databaseFile: path.join(createDirectory(), 'shared.sqlite') };
  const [reader, writer] = [await startTestServer({ settings }), await startTestServer({ settings })];
  try {
    const village = await createTestCommunity(writer);
    await reader.anonymous.get(`${village.path}/news`).expect(200, { items: [] });

    const { body: item } = await village.editor.client.post(`${village.path}/news`).send(VALID_INPUTS.news);

    await reader.anonymous.get(`${village.path}/news`).expect(200, { items: [item] });
  } finally {
    await Promise.all([reader.close(), writer.close()]);
  }
});
