import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PAGE_STREAM_MEDIA_TYPE } from '../protocol.ts';
import { HttpChannel } from './http-channel.ts';

const LAST_CURSOR = 5;
let channel;

function serializePage(cursor) {
  const spaces = [{ id: 'space', cursor: Math.min(cursor, LAST_CURSOR) }];
  return JSON.stringify({ epoch: 'epoch', spaces, hasMore: cursor < LAST_CURSOR });
}

const buildStream = (...lines) =>
  new Response(`${lines.join('\n')}\n`, { headers: { 'content-type': PAGE_STREAM_MEDIA_TYPE } });

/** A server with one space, whose cursor advances by one per page. A stream has two pages. */
async function answerRequest(_url, { headers, body }) {
  const cursor = JSON.parse(body).cursors.space;
  return headers.accept.includes(PAGE_STREAM_MEDIA_TYPE)
    ? buildStream(serializePage(cursor + 1), serializePage(cursor + 2))
    : new Response(serializePage(cursor + 1));
}

async function requestPage(cursor, transactions = []) {
  const request = { epoch: 'epoch', cursors: { space: cursor }, transactions };
  return (await channel.sendRequest(request, new AbortController().signal)).body;
}

beforeEach(async () => {
  vi.stubGlobal('fetch', vi.fn(answerRequest));
  channel = new HttpChannel('http://localhost', () => 'token');
  await requestPage(0);
});

afterEach(() => vi.unstubAllGlobals());

test('the next page comes from the open stream', async () => {
  await requestPage(1);
  expect((await requestPage(2)).spaces[0].cursor).toBe(3);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('a download continues with a new request when its stream ends', async () => {
  await requestPage(1);
  await requestPage(2);
  expect((await requestPage(3)).spaces[0].cursor).toBe(4);
});

test('a download continues with a new request after its stream has failed', async () => {
  fetch.mockResolvedValueOnce(buildStream(serializePage(2), '{'));
  await requestPage(1);
  await expect(requestPage(2)).rejects.toThrow(SyntaxError);
  expect((await requestPage(2)).spaces[0].cursor).toBe(3);
});

test('a page that the client could not store is fetched again, alone', async () => {
  await requestPage(1);
  expect((await requestPage(1)).spaces[0].cursor).toBe(2);
  expect(fetch.mock.lastCall[1].headers.accept).toBe('application/json');
});

test('only a fresh response ends a download', async () => {
  for (const cursor of [1, 2, 3]) await requestPage(cursor);
  expect((await requestPage(4)).hasMore).toBe(true);
  expect((await requestPage(5)).hasMore).toBe(false);
});

test('a transaction made during a download reaches the server', async () => {
  await requestPage(1);
  await requestPage(2, [{ number: 1 }]);
  expect(JSON.parse(fetch.mock.lastCall[1].body).transactions).toEqual([{ number: 1 }]);
});

test('closing the stream aborts its fetch', async () => {
  await requestPage(1);
  channel.closeStream();
  expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});
