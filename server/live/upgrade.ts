import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocketServer } from 'ws';
import { z } from 'zod/v3';

import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@domain/common/error-codes';
import { idInputSchema } from '@domain/common/input';
import { LIVE_PATH } from '@domain/live/messages';
import { MAX_FOLLOWED_COMMUNITIES } from '@domain/subscriptions/input';

import type { LiveHub } from './live-hub';

const MAX_PAYLOAD_BYTES = 1024;
const MAX_CONNECTION_COUNT = 50_000;

// Unknown IDs are accepted, so that one deleted community does not disconnect a device from its others.
const communityIdsSchema = z.array(idInputSchema).max(MAX_FOLLOWED_COMMUNITIES);

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

function refuseUpgrade(socket: Duplex, code: ErrorCode, message: string): void {
  const status = ERROR_STATUS_BY_CODE[code];
  const headers = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json`;
  socket.on('error', () => socket.destroy());
  socket.end(`${headers}\r\n\r\n${JSON.stringify({ error: { code, message } })}`, () => socket.destroy());
}

export function createUpgradeHandler(hub: LiveHub): UpgradeHandler {
  const server = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_PAYLOAD_BYTES });

  return (request, socket, head) => {
    const [pathname, queryString] = (request.url ?? '').split('?', 2);
    if (pathname !== LIVE_PATH) {
      // Node routes every request with an Upgrade header here, including an HTTP client's offer of h2c.
      refuseUpgrade(socket, 'invalid_input', `Only ${LIVE_PATH} accepts an Upgrade header. Use plain HTTP/1.1`);
      return;
    }

    const communities = new URLSearchParams(queryString).get('communities') ?? '';
    const { data: communityIds } = communityIdsSchema.safeParse(communities.split(',').filter(Boolean));
    if (!communityIds) {
      refuseUpgrade(socket, 'invalid_input', `communities must list at most ${MAX_FOLLOWED_COMMUNITIES} community IDs`);
    } else if (hub.totalConnectionCount >= MAX_CONNECTION_COUNT) {
      refuseUpgrade(socket, 'server_busy', `The limit of ${MAX_CONNECTION_COUNT} live connections is reached`);
    } else {
      server.handleUpgrade(request, socket, head, (webSocket) => hub.addConnection(webSocket, communityIds));
    }
  };
}
