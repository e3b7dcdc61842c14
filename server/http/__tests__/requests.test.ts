import { once } from 'node:events';
import { connect } from 'node:net';

import { pino } from 'pino';

import { setUpCommunityFixture } from '@test/server/community-fixture';
import { signIn, TEST_PASSWORD } from '@test/server/fixtures';

import { allRoutes } from '../../routes';

const logLines: string[] = [];
const fixture = setUpCommunityFixture({ logger: pino({ level: 'debug' }, { write: (line) => logLines.push(line) }) });

test('logs hold no address, search text, password or token', async () => {
  const { server, editor } = fixture;
  const session = await signIn(server, editor.email);
  await server.createClient(session).get('/communities?q=strathdon').set('X-Forwarded-For', '192.0.2.1').expect(200);
  await server.anonymous.post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}"`).expect(400);

  const log = logLines.join('');

  expect(log).toContain('"route":"/communities"');
  const privateValues = [
    '127.0.0.1',
    '192.0.2.1',
    'strathdon',
    TEST_PASSWORD,
    session.accessToken,
    session.refreshToken,
  ];
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});

describe('an unexpected failure', () => {
  function requestFailingSearch() {
    fixture.server.context.database.execute('DROP TABLE community_search_terms');
    return fixture.server.anonymous.get('/communities?q=strathdon').expect(500, /internal_error/);
  }

  test('is logged without the search text', async () => {
    await requestFailingSearch();

    expect(logLines.join('')).toContain('no such table');
    expect(logLines.join('')).not.toContain('strathdon');
  });

  test('is hidden from the client', async () => {
    expect((await requestFailingSearch()).text).not.toContain('no such table');
  });
});

test('an oversized body is refused with the limit', async () => {
  await fixture.postItem('news', { bodyHtml: 'x'.repeat(300_000) }).expect(413, /256 KB/);
});

test.each([
  ['deeply nested', `{"steps":${'['.repeat(100_000)}${']'.repeat(100_000)}}`],
  ['very long', JSON.stringify({ steps: Array(130_000).fill(0) })],
])('a %s array is a short 400', async (_name, body) => {
  const response = await fixture.editor.client.post(`${fixture.path}/guidance`).type('json').send(body).expect(400);

  expect(response.text.length).toBeLessThan(5000);
});

test('a body that is not labelled as JSON is refused rather than ignored', async () => {
  await fixture.server.anonymous
    .post('/auth/logout')
    .type('form')
    .send('{"refreshToken":"token"}')
    .expect(400, /Content-Type: application\/json/);
});

test('a refusal arrives at once, and leaves the connection open until the upload ends', async () => {
  const body = Buffer.alloc(10_000_000);
  const socket = connect(Number(new URL(fixture.server.url).port), '127.0.0.1');
  const headers = ['Host: localhost', 'Connection: close', `Content-Length: ${body.length}`];
  socket.write(`POST ${fixture.path}/media HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  const [reply] = await once(socket, 'data');

  const writeError = await new Promise((resolve) => socket.on('error', resolve).write(body, resolve));

  expect(String(reply)).toMatch(/^HTTP\/1.1 401.*unauthenticated/s);
  expect(writeError).toBeFalsy();
});

test('a malformed path is a 400', async () => {
  await fixture.server.anonymous.get('/communities/%E0%A4/news').expect(400, /invalid_input/);
});

test('the OpenAPI document describes every route from its schemas', async () => {
  const { body } = await fixture.server.anonymous.get('/openapi.json').expect(200);

  expect(Object.values(body.paths).flatMap(Object.keys)).toHaveLength(allRoutes.length);
  expect(
    body.paths['/communities/{communityId}/alerts'].post.requestBody.content['application/json'].schema
  ).toMatchObject({
    required: ['severity', 'title', 'message'],
    properties: { title: { maxLength: 60 } },
  });
});
