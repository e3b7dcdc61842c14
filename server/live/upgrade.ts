import { type IncomingMessage, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import proxyAddress from 'proxy-addr';
import { WebSocketServer } from 'ws';
import { z } from 'zod/v3';

import { ERROR_STATUS_BY_CODE, type ErrorCode } from '@domain/common/error-codes';
import { idInputSchema } from '@domain/common/input';
import { LIVE_PATH } from '@domain/live/messages';
import { MAX_FOLLOWED_COMMUNITIES } from '@domain/subscriptions/input';

import type { ServerContext } from '../context';
import { isPublicAddress } from '../http/public-address';
import { getClientKey } from '../http/rate-limit';

const MAX_PAYLOAD_BYTES = 1024;
const MAX_CONNECTION_COUNT = 50_000;
const RETRY_AFTER_SECONDS = 30;

// Unknown IDs are accepted, so that one deleted community does not disconnect a device from its others.
const communityIdsSchema = z.array(idInputSchema).max(MAX_FOLLOWED_COMMUNITIES);

export type UpgradeHandler = (request: IncomingMessage, socket: Duplex, head: Buffer) => void;

function refuseUpgrade(socket: Duplex, code: ErrorCode, message: string): void {
  const status = ERROR_STATUS_BY_CODE[code];
  const headers = [`HTTP/1.1 ${status} ${STATUS_CODES[status]}`, 'Connection: close', 'Content-Type: application/json'];
  if (code === 'rate_limited') headers.push(`Retry-After: ${RETRY_AFTER_SECONDS}`);
  socket.on('error', () => socket.destroy());
  socket.end(`${headers.join('\r\n')}\r\n\r\n${JSON.stringify({ error: { code, message } })}`, () => socket.destroy());
}

export function createUpgradeHandler({ liveHub: hub, settings }: ServerContext): UpgradeHandler {
  const addressLimit = settings.maxLiveConnectionsPerAddress;
  const server = new WebSocketServer({ noServer: true, clientTracking: false, maxPayload: MAX_PAYLOAD_BYTES });

  return (request, socket, head) => {
    const [pathname, queryString] = (request.url ?? '').split('?', 2);
    if (pathname !== LIVE_PATH) {
      // Node routes every request with an Upgrade header here, including an HTTP client's offer of h2c.
      refuseUpgrade(socket, 'invalid_input', `Only ${LIVE_PATH} accepts an Upgrade header. Use plain HTTP/1.1`);
      return;
    }

    // Express never sees an upgrade, so `request` has no `ip`.
    const ip = proxyAddress(request, (_address, hopIndex) => hopIndex < settings.trustedProxyCount);
    const clientKey = getClientKey({ ip });
    // An internal address may be a proxy that carries every device.
    const isAddressAtLimit = hub.countClientConnections(clientKey) >= addressLimit && isPublicAddress(ip);

    const communities = new URLSearchParams(queryString).get('communities') ?? '';
    const { data: communityIds } = communityIdsSchema.safeParse(communities.split(',').filter(Boolean));
    if (!communityIds) {
      refuseUpgrade(socket, 'invalid_input', `communities must list at most ${MAX_FOLLOWED_COMMUNITIES} community IDs`);
    } else if (isAddressAtLimit) {
      refuseUpgrade(socket, 'rate_limited', `The limit of ${addressLimit} live connections per address is reached`);
    } else if (hub.totalConnectionCount >= MAX_CONNECTION_COUNT) {
      refuseUpgrade(socket, 'server_busy', `The limit of ${MAX_CONNECTION_COUNT} live connections is reached`);
    } else {
      server.handleUpgrade(request, socket, head, (webSocket) => hub.addConnection(webSocket, communityIds, clientKey));
    }
  };
}
