import { setTimeout as sleep } from 'node:timers/promises';
import { transactionEntity } from '@all-one/domain/money';
import { deleteRecord, editRecord, readRows, selectAll } from '@all-one/sync';
import { expect } from 'vitest';
import { waitUntil } from '../support/device.ts';
import { buildSpending } from '../support/money-records.ts';

const EDIT_INTERVAL_MS = 50;
/** Above the longest back-off. */
export const RECOVERY_TIMEOUT_MS = 60_000;

/** Keeps every device adding, editing and deleting in one shared budget, and knows what must result. */
export class EditLoad {
  editCount = 0;
  #expectedNotesById = {};
  #isStopped = false;
  #devices;
  #budget;
  #loops;

  constructor(devices, budget) {
    this.#devices = devices;
    this.#budget = budget;
    this.#loops = devices.map((device) => this.#editUntilStopped(device));
  }

  /** Resolves once a new record from `sender` has reached `receiver`, with no help from the test. */
  async waitForDelivery(sender, receiver, timeoutMs = RECOVERY_TIMEOUT_MS) {
    const { id } = await this.#addRecord(sender);
    const liveQuery = receiver.store.query(selectAll(transactionEntity, this.#budget.spaceId));
    const unsubscribe = liveQuery.subscribe(() => {});
    await waitUntil(
      () => liveQuery.getSnapshot()?.some((row) => row.id === id),
      'an edit is delivered',
      timeoutMs,
    );
    unsubscribe();
  }

  async stopEditing() {
    this.#isStopped = true;
    await Promise.all(this.#loops);
  }

  async expectEveryEditOnEveryDevice() {
    await this.stopEditing();
    const pollOptions = { timeout: RECOVERY_TIMEOUT_MS, interval: 100 };
    for (const device of this.#devices) {
      await expect.poll(() => device.getStatus().pendingCount, pollOptions).toBe(0);
      await expect.poll(() => this.#readNotesById(device), pollOptions).toEqual(this.#expectedNotesById);
      expect(device.rejections).toEqual([]);
    }
  }

  async #readNotesById({ store }) {
    const rows = await readRows(store, selectAll(transactionEntity, this.#budget.spaceId));
    return Object.fromEntries(rows.map(({ id, note }) => [id, note]));
  }

  async #saveEdit(device, operation) {
    await device.transact(operation);
    this.editCount += 1;
    if (operation.type === 'delete') delete this.#expectedNotesById[operation.id];
    else this.#expectedNotesById[operation.id] = operation.fields.note;
    await sleep(EDIT_INTERVAL_MS);
    return operation;
  }

  #addRecord(device) {
    return this.#saveEdit(device, buildSpending(device.context, { note: 'Added' }, { parent: this.#budget }));
  }

  async #editUntilStopped(device) {
    for (let index = 0; !this.#isStopped; index += 1) {
      const record = await this.#addRecord(device);
      await this.#saveEdit(device, editRecord(transactionEntity, record, { note: `Edit ${index}` }));
      if (index % 4 === 0) await this.#saveEdit(device, deleteRecord(transactionEntity, record));
    }
  }
}
