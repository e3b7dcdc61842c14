import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';

import { LIVE_PATH } from '@domain/live/messages';
import { connectLiveClient } from '@test/server/live-client';
import { startTestServer, type TestServer } from '@test/server/test-server';

let server: TestServer;

async function startServer(trustedProxyCount: number) {
  server = await startTestServer({ settings: { trustedProxyCount, maxLiveConnectionsPerAddress: 2 } });
}

function connectFrom(forwardedFor: string) {
  return connectLiveClient(server.url, [], { 'X-Forwarded-For': forwardedFor });
}

async function countAcceptedConnections(forwardedForHeaders: string[]) {
  await Promise.allSettled(forwardedForHeaders.map(connectFrom));
  return server.context.liveHub.totalConnectionCount;
}

afterEach(() => server.close());

test('with no trusted proxy, loopback is not limited', async () => {
  await startServer(0);

  expect(await countAcceptedConnections(Array(3).fill('192.0.2.1'))).toBe(3);
});

describe('behind one proxy', () => {
  beforeEach(() => startServer(1));

  test('a connection past the limit is refused with the limit', async () => {
    await Promise.all([connectFrom('192.0.2.1'), connectFrom('192.0.2.1')]);

    await server.anonymous
      .get(LIVE_PATH)
      .set({ Connection: 'Upgrade', Upgrade: 'websocket', 'X-Forwarded-For': '192.0.2.1' })
      .expect('Retry-After', '30')
      .expect(429, {
        error: { code: 'rate_limited', message: 'The limit of 2 live connections per address is reached' },
      });
  });

  test.each([
    ['different addresses', 3, ['192.0.2.1', '192.0.2.1', '192.0.2.2']],
    ['one private address', 3, Array(3).fill('10.0.0.1')],
    ['one IPv4-mapped private address', 3, Array(3).fill('::ffff:172.17.0.1')],
    ['an anonymised address', 3, Array(3).fill('unknown')],
    ['one IPv6 subnet', 2, ['2001:db8::1', '2001:db8::2', '2001:db8::3']],
    ['one address with untrusted earlier hops', 2, ['192.0.2.1', '10.0.0.1, 192.0.2.1', '192.0.2.2, 192.0.2.1']],
  ])('of three connections from %s, %i are accepted', async (_name, expectedCount, headers) => {
    expect(await countAcceptedConnections(headers)).toBe(expectedCount);
  });

  test.each([
    ['closes', (socket) => socket.close()],
    ['fails', (socket) => socket.send('x'.repeat(1025))],
  ])('a connection that %s frees exactly one slot', async (_name, endConnection) => {
    const [{ socket }] = await Promise.all([connectFrom('192.0.2.1'), connectFrom('192.0.2.1')]);

    endConnection(socket);
    await once(socket, 'close');
    while (server.context.liveHub.totalConnectionCount > 1) await setImmediate();

    expect(await countAcceptedConnections(['192.0.2.1', '192.0.2.1'])).toBe(2);
  });
});
