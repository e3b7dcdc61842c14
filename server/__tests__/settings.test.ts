import { loadSettings } from '../settings';

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(loadSettings({ PORT: '' })).toMatchObject({ host: '127.0.0.1', port: 3000, trustedProxyCount: 0 });
});

test('by default one address may hold 5,000 live connections', () => {
  expect(loadSettings({}).maxLiveConnectionsPerAddress).toBe(5000);
});

test('URLs are reduced to their origin', () => {
  const settings = loadSettings({ PUBLIC_URL: 'https://Example.org/', SENTRY_DSN: 'https://key@sentry.example.org/1' });

  expect(settings).toMatchObject({ publicUrl: 'https://example.org', sentryOrigin: 'https://sentry.example.org' });
});

test.each([
  ['PORT', 'http'],
  ['PUBLIC_URL', 'example.org'],
  ['PUBLIC_URL', 'https://example.org/village'],
  ['TRUST_PROXY', 'true'],
  ['LIVE_CONNECTIONS_PER_ADDRESS', '0'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => loadSettings({ [name]: value })).toThrow(name);
});
