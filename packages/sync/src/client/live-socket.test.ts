import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { LiveSocket } from './live-socket.ts';

const POSITION = { epoch: 'epoch', cursors: { space: 4 } };
const IDLE_REQUEST = { ...POSITION, transactions: [] };
let webSocket, liveSocket;

const receiveMessage = (message) => webSocket.onmessage({ data: JSON.stringify(message) });

beforeEach(() => {
  vi.useFakeTimers();
  webSocket = { close() {} };
  vi.stubGlobal('WebSocket', function WebSocket() {
    return webSocket;
  });
  liveSocket = new LiveSocket(
    'ws://localhost',
    () => 'token',
    () => {},
  );
  receiveMessage({ type: 'changed', changes: { since: POSITION, body: 'announced' } });
});

afterEach(() => {
  liveSocket.close();
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test('a socket that the server has answered outlives the connect timeout', () => {
  vi.runOnlyPendingTimers();
  expect(liveSocket.isReady).toBe(true);
});

test('announced changes answer one request from their position', () => {
  expect(liveSocket.takeAnnouncedResponse(IDLE_REQUEST)).toEqual({ status: 200, body: 'announced' });
  expect(liveSocket.takeAnnouncedResponse(IDLE_REQUEST)).toBeUndefined();
});

test.each([
  ['has other cursors', { cursors: { space: 3 } }],
  ['has another epoch', { epoch: null }],
  ['uploads a transaction', { transactions: [{}] }],
])('announced changes do not answer a request that %s', (_difference, overrides) => {
  expect(liveSocket.takeAnnouncedResponse({ ...IDLE_REQUEST, ...overrides })).toBeUndefined();
});

test('a later announcement makes the announced changes stale', () => {
  receiveMessage({ type: 'changed' });
  expect(liveSocket.takeAnnouncedResponse(IDLE_REQUEST)).toBeUndefined();
});
