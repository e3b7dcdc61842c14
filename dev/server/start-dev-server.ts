import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

import express from 'express';

import { SERVER_PATH_PATTERN } from '@domain/common/server-paths';
import { createServer } from '@server/create-server';
import { createErrorHandler } from '@server/http/error-handler';
import type { Settings } from '@server/settings';

import { FAULT_ROUTE, type FaultSwitch, rejectFaultRequest } from './fault-switch';
import { createMetroProxy } from './metro-proxy';
import { seedDatabase } from './seed/seed-demo-content';

export interface DevServerOptions {
  faultSwitch?: FaultSwitch;
  /** When set, the web app comes from Metro instead of `settings.webDirectory`. */
  metroUrl?: string;
}

export interface DevServer {
  port: number;
  close: () => Promise<void>;
}

/** Starts the real server, after seeding its database if that is empty. */
export async function startDevServer(
  settings: Settings,
  { faultSwitch, metroUrl }: DevServerOptions = {}
): Promise<DevServer> {
  const server = createServer(settings);
  const metroProxy = metroUrl ? createMetroProxy(metroUrl) : undefined;

  const app = express().disable('x-powered-by');
  if (faultSwitch) app.use(faultSwitch.middleware);
  else app.all(FAULT_ROUTE, rejectFaultRequest);
  // Mounted before the real app, whose Content-Security-Policy would block Metro's development scripts.
  if (metroProxy) app.use(metroProxy);
  app.use(server.app);
  app.use(createErrorHandler(server.context.logger));

  const httpServer = http.createServer(app).on('upgrade', (request, socket, head) => {
    if (metroProxy && !SERVER_PATH_PATTERN.test(request.url ?? '')) metroProxy.upgrade(request, request.socket, head);
    else server.handleUpgrade(request, socket, head);
  });

  try {
    await seedDatabase(server.context);
    await once(httpServer.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    server.close();
    throw error;
  }

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      const closed = once(httpServer.close(), 'close');
      httpServer.closeAllConnections();
      server.close();
      await closed;
    },
  };
}
