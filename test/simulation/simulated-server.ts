import assert from 'node:assert/strict';
import { createInitialRecords } from '@all-one/domain/account';
import { deleteAccount } from '@all-one/server/accounts/delete-account';
import { eraseExpiredTombstones } from '@all-one/server/sync/erase-tombstones';
import { createSyncServices, handleSyncRequest, serializeResponse } from '@all-one/server/sync/exchange';
import { selectRecords } from '@all-one/server/sync/record-table';
import { decodeWireRecord } from '@all-one/sync';
import { insertAccount, REGIONAL_DEFAULTS } from '../support/insert-user.ts';
import { Model } from './model.ts';
import { getOwnerId } from './record-model.ts';

/** The real server logic on PostgreSQL, without HTTP or sessions. Every event also goes to the model. */
export class SimulatedServer {
  model = new Model();
  requestCount = 0;
  repeatedTransactionCount = 0;
  #writeCount = 0;
  #services;
  #syncServices;

  constructor(database, clock) {
    const getTime = () => clock.time;
    this.#services = {
      database,
      getTime,

      bus: { publish: (_type, userIds) => (this.#writeCount += userIds.length) },
      pushQueue: { addEvents() {} },
    };
    this.#syncServices = createSyncServices(this.#services);
  }

  async addUser(user) {
    await insertAccount(this.#services, user);
    const context = { userId: user.id, getTime: this.#services.getTime };
    this.model.addUser(user.id, createInitialRecords(context, REGIONAL_DEFAULTS));
  }

  async deleteUser({ id, email }) {
    await deleteAccount(this.#services, { userId: id, email });
    this.model.deleteUser(id);
  }

  async eraseExpiredContent() {
    await eraseExpiredTombstones(this.#services);
    this.model.eraseExpiredContent(this.#services.getTime());
  }

  readRecords() {
    return selectRecords(this.#services.database).execute();
  }

  /** Returns the response's body. */
  async receiveRequest(userId, request) {
    const newCount = this.model.receiveRequest(userId, request, this.#services.getTime());
    this.requestCount += 1;
    this.repeatedTransactionCount += request.transactions.length - newCount;

    const previousWriteCount = this.#writeCount;
    const body = JSON.parse(serializeResponse(await handleSyncRequest(this.#syncServices, userId, request)));
    assert(
      newCount > 0 || this.#writeCount === previousWriteCount,
      'A repeated transaction was applied again',
    );
    this.#assertMayReceive(userId, body);
    return body;
  }

  /** A copy that the network held back, and whose sender no longer waits for the response. */
  async receiveLateRequest(userId, request) {
    if (!this.model.social.userIds.has(userId)) return;
    // The server refuses it if later requests have overtaken it.
    await this.receiveRequest(userId, request).catch((error) => {
      if (error.code !== 'OUTBOX_MISMATCH') throw error;
    });
  }

  #assertMayReceive(userId, { spaces }) {
    for (const { id, records } of spaces) {
      assert(
        this.model.social.hasAccess(userId, id),
        `A user received a space without access: ${userId}, ${id}`,
      );
      const hasDeletedContent = records
        .map((record) => decodeWireRecord(id, record))
        .some(({ deletionMark, fields }) => deletionMark && fields);
      assert(
        getOwnerId(id) === userId || !hasDeletedContent,
        `A collaborator received deleted content of ${id}`,
      );
    }
  }
}
