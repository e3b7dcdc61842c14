import type { RawData, WebSocket } from 'ws';

import { HEARTBEAT_INTERVAL_MS, identifyMessageSchema, type LiveMessage } from '@domain/live/messages';
import type { SyncManifest } from '@domain/sync/schema';

import { type Clock, getTimestamp } from '../lib/time';
import { hashToken } from '../lib/tokens';

const MAX_BUFFERED_BYTES = 64 * 1024;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const TEXT_FRAME = { binary: false };

type RevisionsLookup = (communityId: string) => SyncManifest['revisions'] | undefined;

interface Connection {
  socket: WebSocket;
  clientKey: string;
  /** Community IDs, and the hash of the subscription secret once the device has identified itself. */
  channels: string[];
  isIdentified: boolean;
  isAwaitingPong: boolean;
}

function parseIdentifySecret(data: RawData): string | undefined {
  try {
    return identifyMessageSchema.parse(JSON.parse(data.toString())).secret;
  } catch {
    return undefined;
  }
}

/** ws answers every ping, so a peer that pings without reading would otherwise queue pongs without bound. */
function dropPeerIfBacklogged(this: WebSocket): void {
  if (this.bufferedAmount > MAX_BUFFERED_BYTES) this.terminate();
}

/** Serialises `message` once. A reader that has fallen behind is dropped; it reconnects and syncs. */
function sendMessage(connections: Iterable<Connection>, message: LiveMessage): void {
  const payload = Buffer.from(JSON.stringify(message));
  for (const { socket } of connections) {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(payload, TEXT_FRAME);
  }
}

/** Open WebSocket connections, grouped by channel. A channel is a community ID or a subscription's secret hash. */
export class LiveHub {
  private readonly clock: Clock;
  private readonly findRevisions: RevisionsLookup;
  private readonly connections = new Set<Connection>();
  private readonly connectionsByChannel = new Map<string, Set<Connection>>();
  private readonly connectionCountsByClient = new Map<string, number>();
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);

  constructor(clock: Clock, findRevisions: RevisionsLookup) {
    this.clock = clock;
    this.findRevisions = findRevisions;
  }

  get totalConnectionCount(): number {
    return this.connections.size;
  }

  addConnection(socket: WebSocket, communityIds: string[], clientKey: string): void {
    const connection: Connection = { socket, clientKey, channels: [], isIdentified: false, isAwaitingPong: false };
    this.connections.add(connection);
    this.connectionCountsByClient.set(clientKey, this.countClientConnections(clientKey) + 1);
    for (const communityId of communityIds) {
      // A channel for an unknown ID would cost memory and never carry a message.
      const isKnown = this.connectionsByChannel.has(communityId) || this.findRevisions(communityId) !== undefined;
      if (isKnown) this.joinChannel(connection, communityId);
    }

    socket.on('message', (data) => this.identifyConnection(connection, data));
    socket.on('ping', dropPeerIfBacklogged);
    socket.on('pong', () => {
      connection.isAwaitingPong = false;
    });
    // After a protocol error, ws closes the socket itself.
    socket.on('error', () => this.removeConnection(connection));
    socket.on('close', () => this.removeConnection(connection));
  }

  countConnections(channel: string): number {
    return this.connectionsByChannel.get(channel)?.size ?? 0;
  }

  countClientConnections(clientKey: string): number {
    return this.connectionCountsByClient.get(clientKey) ?? 0;
  }

  broadcastMessage(channel: string, message: LiveMessage): void {
    sendMessage(this.connectionsByChannel.get(channel) ?? [], message);
  }

  /** Drops peers that missed the last ping. The JSON message exists because apps cannot observe ping frames. */
  sendHeartbeat(): void {
    for (const connection of this.connections) {
      if (connection.isAwaitingPong) connection.socket.terminate();
      else connection.socket.ping();
      connection.isAwaitingPong = true;
    }
    sendMessage(this.connections, { type: 'heartbeat', serverTime: getTimestamp(this.clock) });
  }

  close(): void {
    clearInterval(this.heartbeatTimer);
    this.connections.forEach(({ socket }) => socket.terminate());
  }

  private identifyConnection(connection: Connection, data: RawData): void {
    // ws delivers buffered frames after terminate(), when the database may already be closed.
    if (connection.socket.readyState !== connection.socket.OPEN) return;
    const secret = connection.isIdentified ? undefined : parseIdentifySecret(data);
    if (!secret) {
      connection.socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Expected at most one identify message');
      return;
    }
    const revisionEntries = connection.channels.flatMap((communityId) => {
      const revisions = this.findRevisions(communityId);
      return revisions ? [[communityId, revisions] as const] : [];
    });
    connection.isIdentified = true;
    this.joinChannel(connection, hashToken(secret));
    sendMessage([connection], { type: 'identified', revisions: Object.fromEntries(revisionEntries) });
  }

  private joinChannel(connection: Connection, channel: string): void {
    connection.channels.push(channel);
    const members = this.connectionsByChannel.get(channel) ?? new Set();
    this.connectionsByChannel.set(channel, members.add(connection));
  }

  private removeConnection(connection: Connection): void {
    // A socket that fails emits both `error` and `close`.
    if (!this.connections.delete(connection)) return;

    const remainingCount = this.countClientConnections(connection.clientKey) - 1;
    if (remainingCount > 0) this.connectionCountsByClient.set(connection.clientKey, remainingCount);
    else this.connectionCountsByClient.delete(connection.clientKey);

    for (const channel of connection.channels) {
      const members = this.connectionsByChannel.get(channel);
      members?.delete(connection);
      if (members?.size === 0) this.connectionsByChannel.delete(channel);
    }
  }
}
