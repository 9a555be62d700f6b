import { on, once } from 'node:events';
import { generateId, PROTOCOL_VERSION, SOCKET_PATH, SYNC_PATH } from '@all-one/sync';
import WebSocket from 'ws';
import { generateClientAddress, sendRequest } from './server.ts';

// These speak the protocol directly, and so bypass the client's own checks.

/** A new outbox's first request, with one transaction per list of operations. */
export function buildSyncRequest(operationLists = [], overrides = {}) {
  const transactions = operationLists.map((operations, index) => ({
    id: generateId(),
    number: index + 1,
    editedAt: 0,
    minStamp: 0,
    operations,
  }));
  return {
    protocolVersion: PROTOCOL_VERSION,
    outboxId: generateId(),
    sentAt: 0,
    transactions,
    cursors: {},
    ...overrides,
  };
}

export function sendOverHttp(server, token, body) {
  return sendRequest(server, 'POST', SYNC_PATH, { token, body });
}

export async function openSocket(server, options = {}) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, {
    headers: { 'x-forwarded-for': generateClientAddress() },
    ...options,
  });
  const closeCode = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  const messages = on(socket, 'message', { close: ['close'] });

  /** Resolves with the reply, or with the HTTP status that the close code stands for. */
  async function sendMessage(message) {
    socket.send(typeof message === 'string' ? message : JSON.stringify(message));
    for (let next = await messages.next(); !next.done; next = await messages.next()) {
      const reply = JSON.parse(next.value[0]);
      if (reply.type !== 'changed') return reply;
    }
    return { type: 'closed', status: (await closeCode) - 4000 };
  }

  return { socket, closeCode, sendMessage };
}

export async function openAuthenticatedSocket(server, token) {
  const connection = await openSocket(server);
  return {
    ...connection,
    greeting: await connection.sendMessage({ type: 'authenticate', token: token ?? '' }),
  };
}

export async function sendOverSocket(server, token, request) {
  const { socket, greeting, sendMessage } = await openAuthenticatedSocket(server, token);
  const reply = greeting.type === 'ready' ? await sendMessage({ type: 'sync', request }) : greeting;
  socket.terminate();
  return reply;
}

/** Returns "applied" or the reason for rejection of each transaction, or the status of a refused request. */
export function listOutcomes({ transactions }, { status, body }) {
  if (status !== 200) return transactions.map(() => status);
  return transactions.map(
    ({ number }) => body.rejections.find((rejection) => rejection.number === number)?.reason ?? 'applied',
  );
}

export async function sendTransactions(server, { token }, operationLists) {
  const request = buildSyncRequest(operationLists);
  return listOutcomes(request, await sendOverHttp(server, token, request));
}

/** For set-up: throws unless every transaction is applied. */
export async function commitTransactions(server, user, operationLists) {
  const outcomes = await sendTransactions(server, user, operationLists);
  if (outcomes.some((outcome) => outcome !== 'applied'))
    throw new Error(`Set-up failed with outcomes ${outcomes}`);
}
