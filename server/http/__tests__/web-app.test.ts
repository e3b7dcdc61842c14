import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { setUpTemporaryDirectories } from '@test/server/temporary-directory';
import { startTestServer, type TestServer } from '@test/server/test-server';

const INDEX_HTML = '<!doctype html><title>Bellcote</title>';
const HASHED_SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';

const webDirectory = setUpTemporaryDirectories()();
let server: TestServer;

beforeAll(async () => {
  const files = { 'index.html': INDEX_HTML, 'sw.js': '// worker', [HASHED_SCRIPT]: '// app' };
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(webDirectory, name), content);
    writeFileSync(path.join(webDirectory, `${name}.br`), brotliCompressSync(content));
    writeFileSync(path.join(webDirectory, `${name}.gz`), gzipSync(content));
  }
  server = await startTestServer({ settings: { webDirectory } });
});
afterAll(() => server.close());

test.each(['/', '/prepare/flooding', '/contacts', '/manage/invitation'])('%s gets the app', async (url) => {
  await server.anonymous
    .get(url)
    .expect('Cache-Control', 'no-cache')
    .expect('Content-Type', /html/)
    .expect(200, INDEX_HTML);
});

test.each(['/auth/unknown', '/media/unknown', '/live', '/missing.js', '/assets/missing'])(
  '%s is a 404',
  async (url) => {
    await server.anonymous.get(url).expect(404, /not_found/);
  }
);

test('a POST to an app route is a 404', async () => {
  await server.anonymous
    .post('/prepare')
    .expect('Content-Type', /json/)
    .expect(404, /not_found/);
});

test('a hashed asset is precompressed and immutable', async () => {
  await server.anonymous
    .get(`/${HASHED_SCRIPT}`)
    .set('Accept-Encoding', 'gzip, br')
    .expect('Content-Encoding', 'br')
    .expect('Cache-Control', /immutable/);
});

test('the service worker is revalidated on every load', async () => {
  await server.anonymous.get('/sw.js').expect('Cache-Control', 'no-cache').expect(200);
});

test('by default the policy allows no inline script and no other host', async () => {
  const { headers } = await server.anonymous.get('/');

  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers['content-security-policy']).not.toContain('https:');
});

test('by default the headers do not require HTTPS', async () => {
  const { headers } = await server.anonymous.get('/');

  expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(headers['strict-transport-security']).toBeUndefined();
});

test('the policy allows Google Maps and Sentry when they are configured', async () => {
  const settings = { webDirectory, isGoogleMapsEnabled: true, sentryOrigin: 'https://sentry.example.org' };
  const configuredServer = await startTestServer({ settings });

  const { headers } = await configuredServer.anonymous.get('/');
  await configuredServer.close();

  expect(headers['content-security-policy']).toMatch(/script-src [^;]*maps\.googleapis\.com/);
  expect(headers['content-security-policy']).toMatch(/connect-src [^;]*sentry\.example\.org/);
});
