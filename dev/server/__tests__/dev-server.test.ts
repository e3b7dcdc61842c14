import { once } from 'node:events';
import http from 'node:http';
import path from 'node:path';

import supertest from 'supertest';
import { WebSocket, WebSocketServer } from 'ws';

import { connectLiveClient } from '@test/server/live-client';

import logins from '../../logins.json';
import { sendDemoAlert } from '../demo-alert';
import { loadDevSettings } from '../dev-settings';
import { createFaultSwitch, FAULT_ROUTE } from '../fault-switch';
import { startDevServer } from '../start-dev-server';
import { buildStartupMessage } from '../startup-message';

const HOST = '127.0.0.1';
const NEWS_PATH = '/communities/glenorrin/news';

const faultSwitch = createFaultSwitch();
let fakeMetro;
let devServer;
let serverUrl;
let client;

async function startFakeMetro() {
  const server = http.createServer((request, response) => {
    if (request.url === '/connection-reset') request.socket.destroy();
    else response.end(`metro ${request.url}`);
  });
  new WebSocketServer({ server }).on('connection', (socket, request) => socket.send(`metro ${request.url}`));
  await once(server.listen(0, HOST), 'listening');
  return server;
}

beforeAll(async () => {
  fakeMetro = await startFakeMetro();
  const settings = { ...loadDevSettings({ HOST, PORT: '0' }), databaseFile: ':memory:' };
  devServer = await startDevServer(settings, { faultSwitch, metroUrl: `http://${HOST}:${fakeMetro.address().port}` });
  serverUrl = `http://${HOST}:${devServer.port}`;
  client = supertest(serverUrl);
});

afterEach(() => faultSwitch.clearFault());

afterAll(async () => {
  await devServer.close();
  await once(fakeMetro.close(), 'close');
});

describe('fault switch', () => {
  test.each([
    ['403', 'forbidden'],
    ['404', 'not_found'],
    ['429', 'rate_limited'],
  ])('a %s fault returns the error code %s', async (type, code) => {
    faultSwitch.setFault({ type });

    expect(await client.get(NEWS_PATH)).toMatchObject({ status: Number(type), body: { error: { code } } });
  });

  test('a timeout fault sends no response', async () => {
    faultSwitch.setFault({ type: 'timeout' });

    await expect(client.get(NEWS_PATH).timeout(200)).rejects.toMatchObject({ code: 'ECONNABORTED' });
  });

  test('pathIncludes limits a fault to matching paths', async () => {
    faultSwitch.setFault({ type: '404', pathIncludes: '/events' });

    await client.get('/communities/glenorrin/events').expect(404);
    await client.get(NEWS_PATH).expect(200);
  });

  test('method limits a fault to matching requests', async () => {
    faultSwitch.setFault({ type: '429', method: 'post' });

    await client.post(NEWS_PATH).expect(429);
    await client.get(NEWS_PATH).expect(200);
  });

  test('a fault does not affect the web app', async () => {
    faultSwitch.setFault({ type: '403' });

    await client.get('/prepare').expect(200);
  });

  test('PUT sets a fault', async () => {
    await client.put(FAULT_ROUTE).send({ type: '403' }).expect(204);

    await client.get(NEWS_PATH).expect(403);
  });

  test('DELETE clears a fault', async () => {
    faultSwitch.setFault({ type: 'timeout' });

    await client.delete(FAULT_ROUTE).expect(204);

    await client.get(NEWS_PATH).expect(200);
  });

  test('an unknown fault type is refused with the valid types', async () => {
    const response = await client.put(FAULT_ROUTE).send({ type: '500' }).expect(400);

    expect(response.body.error.fields).toEqual({ type: 'Expected one of 403, 404, 429, timeout' });
  });
});

describe('Metro proxy', () => {
  test.each(['/', '/contacts', '/index.bundle?platform=web'])('forwards %s', async (url) => {
    await client.get(url).expect(200, `metro ${url}`);
  });

  test('adds no Content-Security-Policy', async () => {
    const response = await client.get('/');

    expect(response.headers).not.toHaveProperty('content-security-policy');
  });

  test('forwards a WebSocket', async () => {
    const socket = new WebSocket(`ws://${HOST}:${devServer.port}/hot`);
    const [message] = await once(socket, 'message');
    socket.close();

    expect(String(message)).toBe('metro /hot');
  });

  test('returns a self-reloading page while Metro is unreachable', async () => {
    await client.get('/connection-reset').expect(503).expect('Refresh', '2');
  });
});

describe('demo alert', () => {
  test('reaches a follower on the live channel', async () => {
    const { body: community } = await client.get('/communities/testvillage');
    const liveClient = await connectLiveClient(serverUrl, [community.id]);

    const { id } = await sendDemoAlert({ host: HOST, port: devServer.port }, 'testvillage');

    const alertMessages = (await liveClient.drainMessages()).filter((message) => message.type === 'alert');
    expect(alertMessages).toMatchObject([{ alert: { id, severity: 'urgent' } }]);
  });

  test('reports the reason for a refusal', async () => {
    await expect(sendDemoAlert({ host: HOST, port: devServer.port }, 'port-na-ron')).rejects.toThrow(
      "403: You don't have permission"
    );
  });
});

describe('startup', () => {
  test('an empty DATA_DIR never selects the release data directory', () => {
    expect(loadDevSettings({ DATA_DIR: '' }).databaseFile).toBe(path.resolve('dev/data/bellcote.sqlite'));
  });

  test.each([
    'http://localhost:3000',
    'cr-join:glenorrin',
    ...Object.values(logins).map(({ email, password }) => `${email} / ${password}`),
  ])('the message includes %s', async (expectedText) => {
    expect(await buildStartupMessage(loadDevSettings({}))).toContain(expectedText);
  });
});
