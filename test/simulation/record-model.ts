// The merge rules, restated from docs/sync.md. It shares only the entity declarations with the product.
import { isDeepStrictEqual } from 'node:util';
import { schema } from '@all-one/domain/schema';

export class ModelRejection extends Error {}

export const getKey = ({ spaceId, entity, id }) => `${spaceId} ${entity} ${id}`;
export const getOwnerId = (spaceId) => spaceId.split('~')[0];

function validateFields(entityName, fields) {
  const { values } = schema.findEntity(entityName).validateFields(fields);
  if (!values) throw new ModelRejection('invalid');
  return values;
}

/** Users' records. Each method named for a kind of operation applies one, or throws a `ModelRejection`. */
export class RecordModel {
  constructor(recordsByKey = []) {
    this.recordsByKey = new Map(recordsByKey);
  }

  listRecords() {
    return [...this.recordsByKey.values()];
  }

  updateRecord(record, changes) {
    this.recordsByKey.set(getKey(record), { ...record, ...changes });
  }

  create({ spaceId, entity, id, parentId, fields, revive, automatic }, { userId, stamp }) {
    const validFields = validateFields(entity, fields);
    const existing = this.recordsByKey.get(getKey({ spaceId, entity, id }));
    if (existing && !(existing.deletion && revive && !automatic)) return;
    const record = { spaceId, entity, id, parentId: existing ? existing.parentId : parentId };
    const parent = this.#requireParent(record);
    this.updateRecord(record, {
      fields: parent && !parent.fields ? null : validFields,
      stamps: {},
      revivalStamp: existing ? stamp : 0,
      addedBy: userId,
      deletion: parent?.deletion,
    });
  }

  edit(operation, { stamp, onSuperseded }) {
    const record = this.#requireRecord(operation);
    const changes = Object.entries(operation.fields);
    const winners = changes.filter(
      ([name]) => !record.deletion && stamp >= (record.stamps[name] ?? record.revivalStamp),
    );
    if (winners.length < changes.length) onSuperseded();
    if (winners.length === 0) return;
    this.updateRecord(record, {
      fields: validateFields(record.entity, { ...record.fields, ...Object.fromEntries(winners) }),
      stamps: { ...record.stamps, ...Object.fromEntries(winners.map(([name]) => [name, stamp])) },
    });
  }

  link(operation, transaction) {
    this.edit({ ...operation, fields: { [operation.field]: operation.targetId } }, transaction);
  }

  delete(operation, { id, userId, arrivedAt }) {
    const record = this.recordsByKey.get(getKey(operation));
    if (!record || record.deletion) return;
    if (!isDeepStrictEqual({ ...record.fields, ...operation.condition }, { ...record.fields })) return;
    for (const member of this.#listSubtree(record))
      if (!member.deletion) this.updateRecord(member, { deletion: { id, arrivedAt } });
    if (operation.purge && getOwnerId(record.spaceId) === userId) this.erase(operation);
  }

  restore(operation) {
    const record = this.#requireRecord(operation);
    if (!record.deletion) return;
    if (!record.fields || this.#requireParent(record)?.deletion) throw new ModelRejection('not-found');
    for (const member of this.#listSubtree(record)) {
      const wasDeletedTogether = member.deletion?.id === record.deletion.id;
      if (wasDeletedTogether && member.fields && !this.#requireParent(member)?.deletion)
        this.updateRecord(member, { deletion: undefined });
    }
  }

  erase(operation) {
    const record = this.recordsByKey.get(getKey(operation));
    if (!record?.deletion) return;
    for (const member of this.#listSubtree(record)) this.updateRecord(member, { fields: null });
  }

  #requireRecord(key) {
    const record = this.recordsByKey.get(getKey(key));
    if (!record) throw new ModelRejection('not-found');
    return record;
  }

  #requireParent({ spaceId, entity, parentId }) {
    const { parent } = schema.findEntity(entity);
    return parent && this.#requireRecord({ spaceId, entity: parent.name, id: parentId });
  }

  /** Parents come before their children. */
  #listSubtree(root) {
    const children = this.listRecords().filter(
      ({ spaceId, entity, parentId }) =>
        spaceId === root.spaceId &&
        parentId === root.id &&
        schema.findEntity(entity).parent.name === root.entity,
    );
    return [root, ...children.flatMap((child) => this.#listSubtree(child))];
  }
}
