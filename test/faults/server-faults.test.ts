import { budgetEntity } from '@all-one/domain/money';
import { createRecord } from '@all-one/sync';
import pg from 'pg';
import { afterAll, afterEach, beforeAll, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.ts';
import { startNetworkLink } from '../e2e/support/network-link.ts';
import { generateDatabaseUrl, runSqlScript } from '../support/database-dumps.ts';
import { makeFriends, shareItem, TestDevice, waitUntil } from '../support/device.ts';
import { buildSpending } from '../support/money-records.ts';
import { buildSyncRequest, commitTransactions, openAuthenticatedSocket } from '../support/sync-requests.ts';
import { EditLoad, RECOVERY_TIMEOUT_MS } from './edit-load.ts';
import { ServerProcess } from './server-process.ts';

/** `npm run test:faults` makes it 20. */
const KILL_COUNT = Number(process.env.KILL_COUNT ?? 1);
const MAX_MEMORY_GROWTH_BYTES = 20 * 1024 * 1024;

vi.setConfig({ testTimeout: (KILL_COUNT + 3) * RECOVERY_TIMEOUT_MS });

const databaseUrl = generateDatabaseUrl();
let databaseLink, servers, devices, load, startUpMemory;

/** Devices alternate between the two servers. */
const getDeviceOn = (server) => devices[servers.indexOf(server)];

beforeAll(async () => {
  await createDatabaseIfMissing(databaseUrl);
  const linkedUrl = new URL(databaseUrl);
  databaseLink = await startNetworkLink(Number(linkedUrl.port || 5432), linkedUrl.hostname);
  linkedUrl.host = new URL(databaseLink.url).host;
  servers = [new ServerProcess(linkedUrl.href), new ServerProcess(linkedUrl.href)];
  await Promise.all(servers.map((server) => server.start()));

  devices = [];
  for (const server of servers) {
    const user = await server.insertUser();
    for (let index = 0; index < 3; index += 1)
      devices.push(await TestDevice.open({ ...user, serverUrl: servers[devices.length % 2].url }));
  }
  await makeFriends(devices[0], devices.at(-1));
  startUpMemory = await servers[0].measureMemory();
});

afterAll(async () => {
  await Promise.all(devices.map((device) => device.close()));
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  databaseLink.close();
  await dropDatabase(databaseUrl);
});

beforeEach(async () => {
  const budget = createRecord(devices[0].context, budgetEntity, { name: 'Household', currency: 'GBP' });
  await devices[0].transact(budget);
  await shareItem(devices[0], budget, devices.at(-1));
  for (const device of devices) await device.sync();
  load = new EditLoad(devices, budget);
  await load.waitForDelivery(devices[0], devices[1]);
});

afterEach(async () => {
  await load.stopEditing();
  for (const server of servers)
    expect((await server.measureMemory()) - startUpMemory).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
});

test(`no edit is lost over ${KILL_COUNT} SIGKILL of a server`, async () => {
  for (let index = 0; index < KILL_COUNT; index += 1) {
    const [target, survivor] = index % 2 === 0 ? servers : servers.toReversed();
    await target.stop('SIGKILL');
    await target.start();
    await load.waitForDelivery(getDeviceOn(target), getDeviceOn(survivor));
  }
  await load.expectEveryEditOnEveryDevice();
  console.info(`kills=${KILL_COUNT} devices=${devices.length} edits=${load.editCount}`);
});

test('on SIGTERM a server exits with code 0, and no edit is lost', async () => {
  expect(await servers[0].stop('SIGTERM')).toBe(0);
  await servers[0].start();
  await load.expectEveryEditOnEveryDevice();
});

async function interruptDatabase() {
  databaseLink.setCut(true);
  await waitUntil(
    () => devices.every((device) => device.getStatus().connection === 'offline'),
    'every device is offline',
  );
  databaseLink.setCut(false);
}

test('no edit is lost with the loss of every database connection', async () => {
  await interruptDatabase();
  await load.expectEveryEditOnEveryDevice();
});

test('both servers outlive the loss of the database in the middle of a job', async () => {
  const lockHolder = new pg.Client(databaseUrl);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  // Only push jobs read this table.
  await lockHolder.query('begin; lock table push_tokens');
  const selectWaiters = "select from pg_locks where relation = 'push_tokens'::regclass and not granted";
  await waitUntil(async () => (await lockHolder.query(selectWaiters)).rowCount > 0, 'a job is running');
  await interruptDatabase();
  expect(servers.map((server) => server.isRunning)).toEqual([true, true]);
});

async function countListeners(expression = '*') {
  const output = await runSqlScript(
    databaseUrl,
    `select count(${expression}) from pg_stat_activity
     where datname = current_database() and query = 'listen all_one'`,
  );
  return Number(output);
}

test('an edit made while LISTEN is down reaches an idle device on the other server before its heartbeat', async () => {
  await load.expectEveryEditOnEveryDevice();
  await expect.poll(() => countListeners()).toBe(servers.length);
  expect(await countListeners('pg_terminate_backend(pid)')).toBe(servers.length);
  await load.waitForDelivery(devices[0], devices[1], 15_000);
});

test("a socket that stops reading is dropped, without growing the server's memory or delaying others", async () => {
  const user = await servers[0].insertUser();
  const largeRecords = Array.from({ length: 50 }, () => [
    buildSpending(user.context, { note: 'x'.repeat(20_000) }),
  ]);
  await commitTransactions(servers[0], user, largeRecords);
  const initialMemory = await servers[0].measureMemory();

  const { socket } = await openAuthenticatedSocket(servers[0], user.token);
  socket.on('error', () => {}).pause();
  socket.send(JSON.stringify({ type: 'sync', request: buildSyncRequest() }));
  let peakGrowth = 0;
  await waitUntil(
    async () => {
      for (let index = 0; index < 10_000; index += 1) socket.ping('x'.repeat(125));
      peakGrowth = Math.max(peakGrowth, (await servers[0].measureMemory()) - initialMemory);
      return socket.readyState !== socket.OPEN;
    },
    'the server drops the socket',
    RECOVERY_TIMEOUT_MS,
  );

  expect(peakGrowth).toBeLessThan(MAX_MEMORY_GROWTH_BYTES);
  await load.expectEveryEditOnEveryDevice();
  console.info(`stalledReaderPeakGrowthMB=${(peakGrowth / 1024 / 1024).toFixed(1)}`);
});
