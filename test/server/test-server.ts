import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';
import supertest from 'supertest';

import type { Session } from '@domain/accounts/schema';
import type { ServerContext } from '@server/context';
import { createServer } from '@server/create-server';
import { loadSettings, type Settings } from '@server/settings';

export type ApiClient = ReturnType<typeof supertest.agent>;

export interface TestServerOptions {
  settings?: Partial<Settings>;
  /** Freezes the clock at this ISO timestamp. By default it follows real time. */
  startTime?: string;
  logger?: Logger;
}

export interface TestServer {
  url: string;
  context: ServerContext;
  /** A client with no credentials. */
  anonymous: ApiClient;
  createClient: (session?: Pick<Session, 'accessToken'>) => ApiClient;
  advanceClock: (durationMs: number) => void;
  close: () => Promise<void>;
}

/** Starts the real server on a free loopback port, with an in-memory database unless `settings` names a file. */
export async function startTestServer({ settings, startTime, logger }: TestServerOptions = {}): Promise<TestServer> {
  const httpServer = http.createServer();
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  let clockOffsetMs = 0;
  const server = createServer(
    { ...loadSettings({ PUBLIC_URL: url, LOG_LEVEL: 'error' }), databaseFile: ':memory:', ...settings },
    { now: () => (startTime ? Date.parse(startTime) : Date.now()) + clockOffsetMs, logger }
  );
  httpServer.on('request', server.app).on('upgrade', server.handleUpgrade);

  function createClient(session?: Pick<Session, 'accessToken'>): ApiClient {
    const client = supertest.agent(url);
    return session ? client.auth(session.accessToken, { type: 'bearer' }) : client;
  }

  return {
    url,
    context: server.context,
    // A new client each time, so that no cookie carries over.
    get anonymous() {
      return createClient();
    },
    createClient,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    async close() {
      const closed = once(httpServer.close(), 'close');
      httpServer.closeAllConnections();
      server.close();
      await closed;
    },
  };
}
