import fc from 'fast-check';

import { createTestCommunity } from '@test/server/fixtures';
import { startTestServer, type TestServer } from '@test/server/test-server';

const COMMUNITIES = [
  ['Strathdon', 'Aberdeenshire, AB36'],
  ['Torry', 'Aberdeen, AB3'],
  ['Newton', 'Powys, LD3'],
  ['Newton', 'Suffolk, CO10'],
  ['Maiden Newton', 'Dorset, DT2'],
  ['Newtonmore', 'Highland, PH20'],
  ['Tŷ’n-y-Groes', 'Ynys Môn, LL32'],
  ['St Margaret’s Hope', 'Sørvágur, KW17'],
];

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  for (const [name, area] of COMMUNITIES) await createTestCommunity(server, { name, area });
});
afterEach(() => server.close());

async function searchAllPages(q: string) {
  const names = [];
  let cursor;
  do {
    const { body } = await server.anonymous.get('/communities').query({ q, cursor }).expect(200);
    names.push(...body.items.map(({ name }) => name));
    cursor = body.nextCursor;
  } while (cursor);
  return names;
}

test.each([
  ['AB', ['Strathdon', 'Torry']],
  ['AB36', ['Strathdon']],
  ['ab36 8ux', ['Strathdon']],
  ['AB3', ['Torry', 'Strathdon']],
  ['newton', ['Newton', 'Newton', 'Maiden Newton', 'Newtonmore']],
  ['Newton, Dorset', ['Maiden Newton']],
  ['strath-don', ['Strathdon']],
  ['tyn y groes', ['Tŷ’n-y-Groes']],
  ['tynygroes', ['Tŷ’n-y-Groes']],
  ['MON', ['Tŷ’n-y-Groes']],
  ["st. margaret's", ['St Margaret’s Hope']],
  ['sorvagur', ['St Margaret’s Hope']],
  ['%', []],
])('"%s" finds %j', async (query, expectedNames) => {
  expect(await searchAllPages(query)).toEqual(expectedNames);
});

test('an empty query lists every community by name', async () => {
  expect(await searchAllPages('')).toEqual(COMMUNITIES.map(([name]) => name).sort());
});

test('pages hold every phrase match once, then every match of the separate words', async () => {
  const phraseNames = Array.from({ length: 30 }, (_value, index) => `Long Marsh ${index + 10}`);
  const wordNames = Array.from({ length: 30 }, (_value, index) => `Long Green Marsh ${index + 10}`);
  for (const name of [...wordNames, ...phraseNames]) await createTestCommunity(server, { name });

  expect(await searchAllPages('long marsh')).toEqual([...phraseNames, ...wordNames]);
});

test('a community is found at every stage of typing its name', async () => {
  const name = fc.string({ unit: fc.constantFrom(...'abNŵôø’- '), maxLength: 20 }).map((text) => `K${text}`.trim());
  await fc.assert(
    fc.asyncProperty(name, fc.integer({ min: 1, max: 21 }), async (communityName, typedLength) => {
      await createTestCommunity(server, { name: communityName });

      expect(await searchAllPages(communityName.slice(0, typedLength).toUpperCase())).toContain(communityName);
    }),
    { numRuns: 40 }
  );
});

test('any text is a valid query', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (q) => {
      await server.anonymous.get('/communities').query({ q }).expect(200);
    })
  );
});
