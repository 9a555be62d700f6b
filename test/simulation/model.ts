import { getKey, getOwnerId, ModelRejection, RecordModel } from './record-model.ts';
import { SocialModel } from './social-model.ts';

const RETENTION_MS = 30 * 86_400_000;
const COLLABORATOR_KINDS = { item: ['edit', 'link'], content: ['create', 'edit', 'link', 'delete'] };

/** What the server should hold. It recognises a retry by the transaction's id, not by a counter. */
export class Model {
  records = new RecordModel();
  social = new SocialModel();
  /** By transaction id: "applied", "superseded" or the reason for its rejection. */
  outcomes = new Map();
  #lastStampByOutbox = new Map();

  addUser(userId, initialOperations) {
    this.social.userIds.add(userId);
    for (const operation of initialOperations) this.records.create(operation, { userId });
  }

  /** Returns how many of the request's transactions arrived for the first time. */
  receiveRequest(userId, { transactions, outboxId, sentAt }, arrivedAt) {
    const newTransactions = transactions.filter(({ id }) => !this.outcomes.has(id));
    for (const { id, editedAt, minStamp, operations } of newTransactions) {
      const correctedTime = Math.min(arrivedAt, editedAt + (arrivedAt - sentAt));
      const stamp = Math.max(correctedTime, minStamp, this.#lastStampByOutbox.get(outboxId) ?? 0);
      this.#lastStampByOutbox.set(outboxId, stamp);
      this.outcomes.set(id, 'applied');
      const onSuperseded = () => this.outcomes.set(id, 'superseded');
      try {
        this.#applyTransaction(operations, { id, userId, stamp, arrivedAt, onSuperseded });
      } catch (error) {
        if (!(error instanceof ModelRejection)) throw error;
        this.outcomes.set(id, error.message);
      }
    }
    return newTransactions.length;
  }

  deleteUser(userId) {
    this.social.deleteUser(userId);
    for (const record of this.records.listRecords()) {
      if (getOwnerId(record.spaceId) === userId) this.records.recordsByKey.delete(getKey(record));
      else if (record.addedBy === userId) this.records.updateRecord(record, { addedBy: null });
    }
  }

  eraseExpiredContent(now) {
    for (const record of this.records.listRecords())
      if (record.deletion?.arrivedAt < now - RETENTION_MS)
        this.records.updateRecord(record, { fields: null });
  }

  #findItem(spaceId) {
    const [, entity, id] = spaceId.split('~');
    return this.records.recordsByKey.get(getKey({ spaceId, entity, id }));
  }

  #applyTransaction(operations, transaction) {
    const { userId } = transaction;
    const [first] = operations;
    if (first.entity === 'friendship') return this.social.applyFriendshipOperation(userId, first);
    if (first.entity === 'member')
      return this.social.applyMemberOperation(userId, first, this.#findItem(first.spaceId));

    const draft = new RecordModel(this.records.recordsByKey);
    for (const operation of operations) {
      const kind = operation.mode ?? operation.type;
      if (!this.#isAllowed(userId, kind, operation)) throw new ModelRejection('forbidden');
      draft[kind](operation, transaction);
    }
    this.records = draft;
    this.social.endShares(({ spaceId }) => this.#findItem(spaceId).deletion);
  }

  #isAllowed(userId, kind, { spaceId, entity }) {
    if (getOwnerId(spaceId) === userId) return true;
    const target = spaceId.split('~')[1] === entity ? 'item' : 'content';
    return this.social.hasAccess(userId, spaceId) && COLLABORATOR_KINDS[target].includes(kind);
  }
}
