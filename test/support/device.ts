import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { schema } from '@all-one/domain/schema';
import { addMember, sendFriendRequest } from '@all-one/domain/social';
import { readRows, selectAll } from '@all-one/sync';
import { createNetworkTransport, createSingleTabCoordinator, SyncClient } from '@all-one/sync/client';
import { openNodeSqliteStorage } from './node-sqlite.ts';

export async function waitUntil(isSatisfied, description, timeoutMs = 90_000) {
  for (const deadline = Date.now() + timeoutMs; Date.now() < deadline; await sleep(2)) {
    if (await isSatisfied()) return;
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}

/** The real client on SQLite, with a network and a clock that a test controls. */
export class TestDevice {
  isOnline = true;
  /** While true, requests reach the server but their responses do not come back. */
  isDroppingResponses = false;
  clockOffsetMs = 0;
  rejections = [];
  /** `{ request, response }` of the first exchange since this was last cleared. */
  firstExchange;
  path = join(tmpdir(), `all-one-${randomUUID()}.db`);
  #requestCount = 0;
  #lastCompleteRequest = 0;

  static async open(user) {
    const device = new TestDevice();
    device.user = user;
    device.context = user.context;
    await device.#openStore();
    await device.sync();
    return device;
  }

  /** Goes online, and resolves once the outbox is empty and the replica is current. */
  async sync() {
    const previousRequestCount = this.#requestCount;
    this.isOnline = true;
    this.isDroppingResponses = false;
    this.store.reconnect();
    await waitUntil(
      () => this.#lastCompleteRequest > previousRequestCount && this.getStatus().pendingCount === 0,
      'the device has synced',
    );
    // Queues behind the write of the last response.
    await this.tabs.runExclusive(async () => {});
  }

  getStatus() {
    return this.store.status.getSnapshot();
  }

  transact(operations) {
    return this.store.transact([operations].flat());
  }

  readAll(entity) {
    return readRows(this.store, selectAll(entity));
  }

  /** Discards all that is in memory, as killing the app would. `changeFile` gets the store's path. */
  async restart(changeFile) {
    await this.store.close();
    await this.reopen(changeFile);
  }

  /** `restart` for a store that is already closed. */
  async reopen(changeFile) {
    await changeFile?.(this.path);
    await this.#openStore();
  }

  close() {
    return this.store.close({ erase: true });
  }

  async #openStore() {
    const network = createNetworkTransport(this.user.serverUrl, () => this.user.token);
    this.storage = await openNodeSqliteStorage(this.path);
    this.tabs = createSingleTabCoordinator();
    this.store = await SyncClient.open({
      schema,
      userId: this.user.id,
      storage: this.storage,
      tabs: this.tabs,
      getTime: () => Date.now() + this.clockOffsetMs,
      transport: {
        ...network,
        sendRequest: (request, options) => this.#sendRequest(network, request, options),
      },
    });
    this.store.subscribeToRejections((rejections) => this.rejections.push(...rejections));
  }

  async #sendRequest(network, request, options) {
    if (!this.isOnline) throw new Error('Simulated network failure');
    const requestNumber = ++this.#requestCount;
    const response = await network.sendRequest(request, options);
    if (this.isDroppingResponses || !this.isOnline) throw new Error('Simulated lost response');
    this.firstExchange ??= { request, response };
    if (response.status === 200 && !response.body.hasMore) this.#lastCompleteRequest = requestNumber;
    return response;
  }
}

export async function makeFriends(deviceA, deviceB) {
  await deviceA.transact(sendFriendRequest(deviceA.context, deviceB.user));
  await deviceA.sync();
  await deviceB.transact(sendFriendRequest(deviceB.context, deviceA.user));
  await deviceB.sync();
  await deviceA.sync();
}

export async function shareItem(ownerDevice, item, friendDevice) {
  await ownerDevice.transact(addMember(ownerDevice.context, item, friendDevice.user));
  await ownerDevice.sync();
  await friendDevice.sync();
}
