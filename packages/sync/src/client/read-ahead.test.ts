import { expect, test, vi } from 'vitest';
import { addReadAhead } from './read-ahead.ts';

const LAST_CURSOR = 2;

/** A server with one space, whose cursor advances by one per page. */
function createDownload() {
  const sendRequest = vi.fn(async ({ cursors }) => {
    const cursor = Math.min(cursors.space + 1, LAST_CURSOR);
    const spaces = [{ id: 'space', cursor, records: [] }];
    return { status: 200, body: { epoch: 'epoch', rejections: [], spaces, hasMore: cursor < LAST_CURSOR } };
  });
  const transport = addReadAhead({ sendRequest, disconnect() {} });
  const requestPage = (cursor, transactions = []) =>
    transport.sendRequest(
      { epoch: 'epoch', sentAt: cursor, cursors: { space: cursor }, transactions },
      { signal: new AbortController().signal },
    );
  return { sendRequest, transport, requestPage };
}

test('the next page is fetched before the client asks for it', async () => {
  const { sendRequest, requestPage } = createDownload();
  await requestPage(0);
  expect(sendRequest.mock.lastCall[0].cursors).toEqual({ space: 1 });
});

test('a page is fetched once', async () => {
  const { sendRequest, requestPage } = createDownload();
  await requestPage(0);
  expect((await requestPage(1)).body.spaces[0].cursor).toBe(2);
  expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('only a fresh response ends a download', async () => {
  const { requestPage } = createDownload();
  await requestPage(0);
  expect((await requestPage(1)).body.hasMore).toBe(true);
  expect((await requestPage(2)).body.hasMore).toBe(false);
});

test('a transaction made during a download reaches the server', async () => {
  const { sendRequest, requestPage } = createDownload();
  await requestPage(0);
  await requestPage(1, [{ number: 1 }]);
  expect(sendRequest.mock.lastCall[0].transactions).toEqual([{ number: 1 }]);
});

test('disconnecting aborts the fetch in progress', async () => {
  const { sendRequest, transport, requestPage } = createDownload();
  await requestPage(0);
  transport.disconnect();
  expect(sendRequest.mock.lastCall[1].signal.aborted).toBe(true);
});
