import { transactionEntity } from '@all-one/domain/money';
import { schema } from '@all-one/domain/schema';
import { addMember, sendFriendRequest } from '@all-one/domain/social';
import { deleteRecord, SYNC_PATH } from '@all-one/sync';
import * as fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending, getPersonalBudget } from '../support/money-records.ts';
import { buildSyncRequest, openAuthenticatedSocket } from '../support/sync-requests.ts';
import { buildEveryKindOfOperation } from '../support/valid-records.ts';

/** As JSON text, because `JSON.stringify` cannot produce some of them. */
const HOSTILE_VALUES = [
  ...['"a\\u0000b"', '"\\ud800"', '"\\udc00x"', '""', '"__proto__"', '"constructor"', '"toString"', '"~~"'],
  ...['"9999-12-31"', '"0000-00-00"', '"2027-02-30"', '"\'); --"', '"{a,\\"b}"', `"${'x'.repeat(30_000)}"`],
  ...['1e999', '-1e999', '1e308', '1e-320', '9007199254740991', '9007199254740993', '-9007199254740991'],
  ...['-1', '-0', '0.5', '253402300799999', 'null', 'true', '[]', '[null]', '{}'],
  ...['{"__proto__":{"isPolluted":true}}', '{"constructor":{"prototype":{"isPolluted":true}}}'],
  ...['{"toString":1,"valueOf":1,"toJSON":1}', '{"constructor":null}', '{"\\u0000":1}', '{"length":1e9}'],
  '['.repeat(20_000) + ']'.repeat(20_000),
];
const PLACEHOLDER = 'REPLACED_VALUE';

const server = setUpServer();
const userEntities = schema.entities.filter((entity) => !entity.serverManaged);
const valueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...HOSTILE_VALUES) },
  fc.json({ maxDepth: 2 }),
);
let user;

beforeEach(async () => {
  user = await insertUser(server);
});

function listPaths(value) {
  const children = typeof value === 'object' && value ? Object.entries(value) : [];
  return [[], ...children.flatMap(([key, child]) => listPaths(child).map((path) => [key, ...path]))];
}

/** Returns the JSON text of `value` with `valueJson` at `path`. */
function replaceAtPath(value, path, valueJson) {
  if (path.length === 0) return valueJson;
  const copy = structuredClone(value);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = PLACEHOLDER;
  return JSON.stringify(copy).replaceAll(`"${PLACEHOLDER}"`, () => valueJson);
}

async function postText(body) {
  const headers = { authorization: `Bearer ${user.token}`, 'content-type': 'application/json' };
  const response = await fetch(server.url + SYNC_PATH, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

async function sendTextOverSocket(text) {
  const { socket, sendMessage } = await openAuthenticatedSocket(server, user.token);
  return sendMessage(text).finally(() => socket.terminate());
}

function expectHandled({ status }) {
  expect(status).toSatisfy((code) => code === 200 || (code >= 400 && code < 500));
  expect({}.isPolluted).toBeUndefined();
}

test.each([
  ['HTTP', (request) => request, postText],
  ['the socket', (request) => ({ type: 'sync', request }), sendTextOverSocket],
])(
  'a request over %s with any value anywhere gets a 200 or a 4xx',
  async (_channel, wrapRequest, sendText) => {
    const buildMessage = () =>
      wrapRequest(buildSyncRequest([[]], { epoch: null, lastNumber: 1, cursors: { [user.id]: 0 } }));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(buildMessage())),
        valueArbitrary,
        async (path, valueJson) =>
          expectHandled(await sendText(replaceAtPath(buildMessage(), path, valueJson))),
      ),
      { numRuns: 150 },
    );
  },
);

test('a transaction with any value anywhere never blocks the one behind it, nor a download', async () => {
  const friend = await insertUser(server, 'User B');
  const builders = [
    ...userEntities.map((entity) => () => buildEveryKindOfOperation(user.context, entity)),
    () => sendFriendRequest(user.context, friend),
    () => addMember(user.context, getPersonalBudget(user.context), friend),
  ];
  const mutationArbitrary = fc.tuple(fc.nat(builders.length - 1), fc.nat(), valueArbitrary);
  // The socket's JSON parser, unlike HTTP's, lets `__proto__` through.
  const { socket, sendMessage } = await openAuthenticatedSocket(server, user.token);
  let cursors = {};

  await fc.assert(
    fc.asyncProperty(fc.array(mutationArbitrary, { maxLength: 150, size: 'max' }), async (mutations) => {
      const request = buildSyncRequest([...mutations.map(() => PLACEHOLDER), [buildSpending(user.context)]], {
        cursors,
      });
      const operationTexts = mutations.map(([builderIndex, pathIndex, valueJson]) => {
        const operations = builders[builderIndex]();
        const paths = listPaths(operations).slice(1);
        return replaceAtPath(operations, paths[pathIndex % paths.length], valueJson);
      });
      const text = JSON.stringify({ type: 'sync', request });
      const { status, body } = await sendMessage(
        text.replaceAll(`"${PLACEHOLDER}"`, () => operationTexts.shift()),
      );
      expect(status).toBe(200);
      expect(body.rejections.map(({ number }) => number)).not.toContain(request.transactions.length);
      cursors = Object.fromEntries(body.spaces.map(({ id, cursor }) => [id, cursor]));
    }),
    { numRuns: 30, endOnFailure: true },
  );
  socket.terminate();

  expect({}.isPolluted).toBeUndefined();
  expect((await (await openDevice(user)).readAll(transactionEntity)).length).toBeGreaterThanOrEqual(30);
});

test.each(['', '{', '\0', 'null', '[]'])('the text %j gets a 400 on both channels', async (text) => {
  expect([(await postText(text)).status, (await sendTextOverSocket(text)).status]).toEqual([400, 400]);
});

test("a device does not queue a key for which the server's parser would refuse the whole request", async () => {
  const device = await openDevice(user);
  const deletion = deleteRecord(transactionEntity, buildSpending(user.context));
  await expect(
    device.transact({ ...deletion, condition: JSON.parse('{"__proto__":1}') }),
  ).rejects.toMatchObject({
    reason: 'invalid',
  });
});
