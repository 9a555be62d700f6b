import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { removeTokenSignature } from '@all-one/domain/account';
import { beforeAll, expect, test } from 'vitest';
import { setUpServer } from '../support/backend.ts';
import { waitUntil } from '../support/device.ts';
import { generateClientAddress, sendRequest, signUpUser } from '../support/server.ts';

const MARKER = 'typedmarker';

const logLines = [];
const server = setUpServer({
  optionalServices: ['sentry'],
  environment: { LOG_LEVEL: 'debug' },
  logStream: { write: (line) => logLines.push(line) },
});
const clientAddress = generateClientAddress();
let user;

function listLeakedValues(output) {
  return [MARKER, user.email, removeTokenSignature(user.token), clientAddress].filter((value) =>
    JSON.stringify(output).includes(value),
  );
}

beforeAll(async () => {
  user = await signUpUser(server, MARKER);
  // PostgreSQL's error for the failed cast quotes the name.
  await server.services.pool.query('alter table profiles add check (display_name::integer > 0) not valid');
  await sendRequest(server, 'PUT', `/api/account/profile?query=${MARKER}`, {
    token: user.token,
    clientAddress,
    body: { displayName: MARKER, handle: user.handle },
  });
  await waitUntil(() => server.sentryReceiver.requests.length > 0, 'the error has been reported');
});

test('a failed request is reported with its route, its stack and the user id', () => {
  const [event] = server.sentryReceiver.listEvents();
  expect(event).toMatchObject({ user: { id: user.id }, tags: { route: '/api/account/profile' } });
  expect(JSON.stringify(event.exception)).toContain('update-profile.ts');
});

test('the report holds nothing else about the user', () => {
  expect(listLeakedValues(server.sentryReceiver.requests)).toEqual([]);
});

test('the log records the failure and nothing about the user', () => {
  expect(logLines.join()).toContain('Request failed');
  expect(listLeakedValues(logLines)).toEqual([]);
});

test('an error that is logged without a text does not show its message', () => {
  server.services.logger.error(new RangeError(`${MARKER}\n    at ${MARKER} (file.ts:1:1)`));
  expect(logLines.at(-1)).toContain('RangeError');
  expect(logLines.at(-1)).not.toContain(MARKER);
});

function runFailingProcess(failureKind) {
  const script = fileURLToPath(new URL('../support/failing-process.ts', import.meta.url));
  return promisify(execFile)(process.execPath, [script, server.sentryReceiver.dsn, failureKind, MARKER]);
}

test('an uncaught exception is reported, and ends the process without printing its message', async () => {
  await expect(runFailingProcess('exception')).rejects.toMatchObject({
    code: 1,
    stderr: expect.not.stringContaining(MARKER),
  });
  expect(server.sentryReceiver.listEvents().at(-1).exception.values).toMatchObject([{ type: 'SyntaxError' }]);
});

test('an unhandled rejection is reported, and does not end the process', async () => {
  await expect(runFailingProcess('rejection')).resolves.toMatchObject({
    stderr: expect.not.stringContaining(MARKER),
  });
  expect(server.sentryReceiver.listEvents().at(-1).exception.values).toMatchObject([{ type: 'RangeError' }]);
});
