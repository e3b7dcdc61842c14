import { REQUEST_TIMEOUT_MS } from '@/api/common/client';
import { useConnectivityStore } from '@/stores/connectivity';
import { HOUR_MS } from '@domain/common/durations';
import { HEARTBEAT_INTERVAL_MS } from '@domain/live/messages';

import { HEARTBEAT_TIMEOUT_MS, LiveSocket } from '../live-socket';

const HEARTBEAT = { type: 'heartbeat', serverTime: '2027-01-08T10:00:00.000Z' };

let sockets;
let liveSocket;
let onMessage;

function receiveText(data) {
  sockets.at(-1).onmessage({ data });
}

function measureReconnectDelay() {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  useConnectivityStore.setState({ isOnline: true });
  sockets = [];
  globalThis.WebSocket = class {
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  onMessage = jest.fn();
  liveSocket = new LiveSocket({
    getSecret: () => 'secret',
    onMessage,
    onConnectionChange: jest.fn(),
    onConnectFailure: jest.fn(),
  });
  liveSocket.setUrl('ws://127.0.0.1/live');
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('heartbeats keep the socket open', () => {
  for (let count = 0; count < 5; count += 1) {
    receiveText(JSON.stringify(HEARTBEAT));
    jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
  }

  expect(sockets[0].close).not.toHaveBeenCalled();
  expect(liveSocket.isConnected).toBe(true);
});

test('a socket that misses a heartbeat is replaced', () => {
  receiveText(JSON.stringify(HEARTBEAT));

  jest.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS + 1000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a connection attempt that hangs is retried', () => {
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS + 1000);

  expect(sockets).toHaveLength(2);
});

test('the retry delay is a random fraction of a limit that doubles up to 30 s', () => {
  expect(Array.from({ length: 6 }, measureReconnectDelay)).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('the retry limit is 2 minutes while the device reports no network', () => {
  useConnectivityStore.setState({ isOnline: false });

  expect(measureReconnectDelay()).toBe(60_000);
});

test('ensureConnected keeps a healthy socket', () => {
  receiveText(JSON.stringify(HEARTBEAT));

  liveSocket.ensureConnected();

  expect(sockets).toHaveLength(1);
});

test('ensureConnected replaces a socket that timed out while timers were suspended', () => {
  receiveText(JSON.stringify(HEARTBEAT));
  jest.setSystemTime(Date.now() + HOUR_MS);

  liveSocket.ensureConnected();

  expect(sockets).toHaveLength(2);
});

test('malformed and unknown messages are ignored', () => {
  ['<html>', '{"type":"future"}', JSON.stringify(HEARTBEAT)].forEach(receiveText);

  expect(onMessage.mock.calls).toEqual([[HEARTBEAT]]);
});

test('clearing the URL closes the socket permanently', () => {
  liveSocket.setUrl(undefined);
  jest.advanceTimersByTime(HOUR_MS);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
