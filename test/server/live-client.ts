import { once } from 'node:events';

import { WebSocket } from 'ws';

import { LIVE_PATH, type LiveMessage, liveMessageSchema } from '@domain/live/messages';

interface LiveClient {
  socket: WebSocket;
  /** Returns the messages that the server has sent since the previous call. */
  drainMessages: () => Promise<LiveMessage[]>;
}

export async function connectLiveClient(
  serverUrl: string,
  communityIds: string[],
  headers: Record<string, string> = {}
): Promise<LiveClient> {
  const url = `${serverUrl.replace(/^http/, 'ws')}${LIVE_PATH}?communities=${communityIds.join(',')}`;
  const socket = new WebSocket(url, { headers });
  const payloads: string[] = [];
  socket.on('message', (data) => payloads.push(data.toString()));
  await once(socket, 'open');

  return {
    socket,
    async drainMessages() {
      // Frames arrive in order, so the pong follows every earlier message.
      socket.ping();
      await once(socket, 'pong');
      return payloads.splice(0).map((payload) => liveMessageSchema.parse(JSON.parse(payload)));
    },
  };
}
