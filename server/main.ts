import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SECOND_MS } from '@domain/common/durations';

import { createServer } from './create-server';
import { createHttpServer } from './http/http-server';
import { exitWithError } from './lib/errors';
import { loadSettings } from './settings';

// Sized for every device reconnecting at once. The kernel caps it at net.core.somaxconn.
const LISTEN_BACKLOG = 16_384;
const SHUTDOWN_TIMEOUT_MS = 5 * SECOND_MS;

async function runServer(): Promise<void> {
  const settings = loadSettings(process.env);
  const server = createServer(settings);
  const { logger, liveHub } = server.context;
  // The listeners stay attached, because npm forwards a Ctrl-C that the terminal has already delivered.
  const stopSignal = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const httpServer = createHttpServer(server.app).on('upgrade', (request, socket, head) => {
    if (httpServer.listening) server.handleUpgrade(request, socket, head);
    else socket.destroy();
  });
  await once(httpServer.listen({ port: settings.port, host: settings.host, backlog: LISTEN_BACKLOG }), 'listening');
  const { port } = httpServer.address() as AddressInfo;
  logger.info({ host: settings.host, port, publicUrl: settings.publicUrl }, 'listening');

  await stopSignal;
  logger.info('shutting down');
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  liveHub.close();
  await once(httpServer.close(), 'close');
  clearTimeout(shutdownTimer);
  server.close();
}

runServer().catch(exitWithError);
