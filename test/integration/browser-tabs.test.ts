import 'fake-indexeddb/auto';
import { transactionEntity } from '@all-one/domain/money';
import { schema } from '@all-one/domain/schema';
import { sendFriendRequest } from '@all-one/domain/social';
import { deleteRecord, readRows, selectAll } from '@all-one/sync';
import { createNetworkTransport, SyncClient } from '@all-one/sync/client';
import { createWebTabCoordinator, openIndexedDbStorage } from '@all-one/sync/client/web';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openDevice, setUpServer } from '../support/backend.ts';
import { insertUser } from '../support/insert-user.ts';
import { buildSpending } from '../support/money-records.ts';

const server = setUpServer();
let phone, leaderTab, followerTab, isOnline;

async function openTab() {
  const { id, token } = phone.user;
  const network = createNetworkTransport(server.url, () => token);
  const sendRequest = (...parameters) =>
    isOnline ? network.sendRequest(...parameters) : Promise.reject(new Error('Simulated network failure'));
  const tab = await SyncClient.open({
    schema,
    userId: id,
    storage: await openIndexedDbStorage(id),
    tabs: createWebTabCoordinator(id),
    getTime: Date.now,
    transport: { ...network, sendRequest },
  });
  onTestFinished(() => tab.close());
  await expect.poll(() => tab.status.getSnapshot().isInitialized).toBe(true);
  return tab;
}

const readNotes = async (store) =>
  (await readRows(store, selectAll(transactionEntity))).map(({ note }) => note);
const addSpending = (tab, note) => tab.transact([buildSpending(phone.context, { note })]);

beforeEach(async () => {
  isOnline = true;
  phone = await openDevice(await insertUser(server));
  leaderTab = await openTab();
  followerTab = await openTab();
});

test("the leader sends a follower's edit", async () => {
  await addSpending(followerTab, 'From follower');
  await expect.poll(() => readNotes(phone.store)).toEqual(['From follower']);
});

test('a follower sees what the leader downloads', async () => {
  await addSpending(phone.store, 'From phone');
  await expect.poll(() => readNotes(followerTab)).toEqual(['From phone']);
});

test.each(['leader', 'follower'])(
  'simultaneous offline edits in two tabs all arrive when the %s closes first',
  async (first) => {
    isOnline = false;
    const notes = Array.from({ length: 20 }, (_, index) => `Edit ${index}`);
    await Promise.all(notes.map((note, index) => addSpending(index % 2 ? leaderTab : followerTab, note)));
    for (const tab of first === 'leader' ? [leaderTab, followerTab] : [followerTab, leaderTab])
      await tab.close();
    isOnline = true;
    await openTab();
    await expect.poll(() => readNotes(phone.store)).toEqual(notes);
  },
);

test('a follower takes over syncing when the leader closes', async () => {
  await leaderTab.close();
  await addSpending(followerTab, 'After takeover');
  await expect.poll(() => readNotes(phone.store)).toEqual(['After takeover']);
});

test("the leader does not commit an open tab's deferred delete", async () => {
  const record = buildSpending(phone.context, { note: 'Swiped' });
  await followerTab.transact([record]);
  await followerTab.transactDeferred([deleteRecord(transactionEntity, record)]);
  await addSpending(leaderTab, 'Later');
  await expect.poll(() => readNotes(phone.store)).toEqual(['Swiped', 'Later']);
});

test('a rejection that arrives before any screen listens is reported to the first that does', async () => {
  await leaderTab.transact(sendFriendRequest(phone.context, { ...phone.user, id: 'unknown' }));
  await leaderTab.syncNow();
  const listener = vi.fn();
  leaderTab.subscribeToRejections(listener);
  expect(listener).toHaveBeenCalledWith([expect.objectContaining({ reason: 'not-found' })]);
});
