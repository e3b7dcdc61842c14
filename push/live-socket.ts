import { REQUEST_TIMEOUT_MS } from '@/api/common/client';
import { useConnectivityStore } from '@/stores/connectivity';
import { SECOND_MS } from '@domain/common/durations';
import {
  HEARTBEAT_INTERVAL_MS,
  type IdentifyMessage,
  type LiveMessage,
  liveMessageSchema,
} from '@domain/live/messages';
import { MAX_OFFLINE_RETRY_DELAY_MS } from '@domain/sync/jitter';

export const HEARTBEAT_TIMEOUT_MS = HEARTBEAT_INTERVAL_MS + 15 * SECOND_MS;
const BASE_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface LiveSocketOptions {
  getSecret: () => string;
  onMessage: (message: LiveMessage) => void;
  onConnectionChange: () => void;
  /** An attempt ended before any message arrived. */
  onConnectFailure: () => void;
}

/** Returns undefined for a message that this version does not understand. */
function parseMessage(data: string): LiveMessage | undefined {
  try {
    return liveMessageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}

/**
 * One WebSocket to the live channel, with a heartbeat timeout and jittered exponential backoff. It uses only the
 * `on…` handlers, because Hermes has no global Event, EventTarget or MessageEvent.
 */
export class LiveSocket {
  isConnected = false;

  private readonly options: LiveSocketOptions;
  private url: string | undefined;
  private socket: WebSocket | undefined;
  /** The silence timeout while there is a socket, and the retry delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private deadlineMs = 0;
  private failureCount = 0;

  constructor(options: LiveSocketOptions) {
    this.options = options;
  }

  /** Stays connected to `url`, or disconnects if it is undefined. */
  setUrl(url: string | undefined): void {
    if (url === this.url) return;
    this.url = url;
    this.connect();
  }

  /** Reconnects at once if there is no socket, or if its timeout passed while timers were suspended. */
  ensureConnected(): void {
    if (!this.socket || Date.now() > this.deadlineMs) this.connect();
  }

  private connect(): void {
    this.disconnect();
    if (!this.url) return;

    const socket = new WebSocket(this.url);
    socket.onopen = () => {
      const message: IdentifyMessage = { type: 'identify', secret: this.options.getSecret() };
      socket.send(JSON.stringify(message));
    };
    socket.onmessage = (event) => this.handleMessage(event.data);
    socket.onclose = () => this.scheduleReconnect();
    this.socket = socket;
    this.restartTimeout(REQUEST_TIMEOUT_MS);
  }

  private disconnect(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
    this.setConnected(false);
  }

  private handleMessage(data: string): void {
    this.restartTimeout(HEARTBEAT_TIMEOUT_MS);
    this.setConnected(true);
    const message = parseMessage(data);
    // Not on open, so that a server which accepts and then drops connections still gets backoff.
    if (message?.type === 'heartbeat') this.failureCount = 0;
    if (message) this.options.onMessage(message);
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.deadlineMs = Date.now() + timeoutMs;
    this.timer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    if (!this.isConnected) this.options.onConnectFailure();
    this.disconnect();
    const backoffMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    const maxDelayMs = useConnectivityStore.getState().isOnline ? backoffMs : MAX_OFFLINE_RETRY_DELAY_MS;
    this.failureCount += 1;
    this.timer = setTimeout(() => this.connect(), Math.random() * maxDelayMs);
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    this.options.onConnectionChange();
  }
}
