import { dequal } from 'dequal/lite';
import { authorizeOperation, type Actor } from './authorize.ts';
import type { Entity } from './entity.ts';
import { getSpaceOwnerId, getSpaceRoot } from './ids.ts';
import { memberEntity } from './member.ts';
import type { CreateOperation, DeleteOperation, Operation } from './protocol.ts';
import { RecordLayer } from './record-layer.ts';
import { isLive, type Fields, type RecordKey, type RecordReader, type StoredRecord } from './record.ts';
import { RejectionError } from './rejection.ts';
import type { Schema } from './schema.ts';
import { mergeValidFields } from './validate.ts';

export interface StampedTransaction {
  /** Becomes the deletion mark of all that the transaction deletes. */
  readonly id: string;
  readonly stamp: number;
  /** Becomes the deletion time of all that the transaction deletes. Defaults to `stamp`. */
  readonly appliedAt?: number;
  readonly operations: readonly Operation[];
}

interface ApplyContext {
  readonly schema: Schema;
  readonly actor: Actor;
  readonly transaction: StampedTransaction;
  readonly layer: RecordLayer;
}

/**
 * Returns the records that `transaction` changes, or throws a `RejectionError`. It modifies nothing,
 * so a transaction applies whole or not at all. Device, server and in-memory store all call it.
 */
export function applyTransaction(
  schema: Schema,
  reader: RecordReader,
  actor: Actor,
  transaction: StampedTransaction,
): StoredRecord[] {
  const context = { schema, actor, transaction, layer: new RecordLayer(reader) };
  for (const operation of transaction.operations) {
    const entity = schema.findEntity(operation.entity);
    if (!entity) throw new RejectionError('invalid', 'Operation names an unknown entity');
    authorizeOperation(entity, operation, actor);
    applyOperation(context, entity, operation);
  }
  return context.layer.listOwnRecords();
}

/** Returns the key of the parent that a record of `entity` must have, or null if it has none. */
export function getParentKey(
  entity: Entity,
  { spaceId, parentId }: Pick<StoredRecord, 'spaceId' | 'parentId'>,
): RecordKey | null {
  const parentEntity = entity === memberEntity ? getSpaceRoot(spaceId)?.entity : entity.parent?.name;
  return parentEntity ? { spaceId, entity: parentEntity, id: parentId ?? '' } : null;
}

function applyOperation(context: ApplyContext, entity: Entity, operation: Operation): void {
  if (operation.type === 'delete') return applyDelete(context, entity, operation);
  if (operation.type === 'link') {
    if (!Object.keys(entity.references).includes(operation.field)) {
      throw new RejectionError('invalid', `Link names a field that is not a reference of "${entity.name}"`);
    }
    return applyEdit(context, entity, operation, { [operation.field]: operation.targetId });
  }
  if (operation.mode === 'create') return applyCreate(context, entity, operation);
  if (operation.mode === 'edit') return applyEdit(context, entity, operation, operation.fields);
  if (operation.mode === 'erase') return applyErase(context, operation);
  return applyRestore(context, entity, operation);
}

function requireRecord({ layer }: ApplyContext, key: RecordKey): StoredRecord {
  const record = layer.getRecord(key);
  if (!record) throw new RejectionError('not-found', `No "${key.entity}" has the given id`);
  return record;
}

function stampFields(fields: Fields, stamp: number): Record<string, number> {
  return Object.fromEntries(Object.keys(fields).map((name) => [name, stamp]));
}

function applyCreate(context: ApplyContext, entity: Entity, operation: CreateOperation): void {
  const fields = mergeValidFields(entity, {}, operation.fields);
  const existing = context.layer.getRecord(operation);
  const mayRevive = operation.revive && !operation.automatic;
  if (existing && (existing.deletionMark === null || !mayRevive)) return;

  const parentKey = getParentKey(entity, existing ?? operation);
  const parent = parentKey && requireRecord(context, parentKey);
  context.layer.putRecord({
    spaceId: operation.spaceId,
    entity: entity.name,
    id: operation.id,
    parentId: parent?.id ?? null,
    // Under an erased parent, the content could never be restored.
    fields: parent?.fields === null ? null : fields,
    // A revived record is stamped, so that edits from before its deletion lose.
    stamps: existing ? stampFields(fields, context.transaction.stamp) : {},
    addedBy: context.actor.userId,
    // A child that arrives after its parent's deletion joins that deletion.
    deletionMark: parent?.deletionMark ?? null,
    deletedAt: parent?.deletedAt ?? null,
  });
}

function applyEdit(context: ApplyContext, entity: Entity, key: RecordKey, changes: Fields): void {
  const record = requireRecord(context, key);
  if (!isLive(record)) return;

  const { stamp } = context.transaction;
  const isSuperseded = (name: string): boolean =>
    entity.fieldNames.has(name) && (record.stamps[name] ?? 0) > stamp;
  const winningChanges = Object.fromEntries(Object.entries(changes).filter(([name]) => !isSuperseded(name)));
  if (Object.keys(winningChanges).length === 0) return;

  context.layer.putRecord({
    ...record,
    fields: mergeValidFields(entity, record.fields, winningChanges),
    stamps: { ...record.stamps, ...stampFields(winningChanges, stamp) },
  });
}

/** Lists `root` and its descendants, down to but without those for which `isIncluded` is false. */
function listSubtree(
  context: ApplyContext,
  root: StoredRecord,
  isIncluded: (record: StoredRecord) => boolean = () => true,
): StoredRecord[] {
  const children = context.schema
    .listChildEntities(root.entity)
    .flatMap((childEntity) => context.layer.listChildren(root, childEntity.name))
    .filter(isIncluded);
  return [root, ...children.flatMap((child) => listSubtree(context, child, isIncluded))];
}

function applyDelete(context: ApplyContext, entity: Entity, operation: DeleteOperation): void {
  const record = context.layer.getRecord(operation);
  if (!isLive(record)) return;
  const fields = { ...entity.defaults, ...record.fields };
  if (!Object.entries(operation.condition ?? {}).every(([name, value]) => dequal(fields[name], value)))
    return;

  const { id, stamp, appliedAt = stamp } = context.transaction;
  for (const descendant of listSubtree(context, record, isLive)) {
    context.layer.putRecord({
      ...descendant,
      // A restored item comes back unshared.
      fields: descendant.entity === memberEntity.name ? null : descendant.fields,
      deletionMark: id,
      deletedAt: appliedAt,
    });
  }
  if (operation.purge && getSpaceOwnerId(record.spaceId) === context.actor.userId)
    applyErase(context, operation);
}

function applyErase(context: ApplyContext, key: RecordKey): void {
  const record = context.layer.getRecord(key);
  // Another device may have restored the record since.
  if (!record || record.deletionMark === null) return;
  for (const descendant of listSubtree(context, record)) {
    if (descendant.fields) context.layer.putRecord({ ...descendant, fields: null });
  }
}

function applyRestore(context: ApplyContext, entity: Entity, key: RecordKey): void {
  const record = requireRecord(context, key);
  if (record.deletionMark === null) return;
  if (!record.fields)
    throw new RejectionError('not-found', `Content of the deleted "${entity.name}" was erased`);
  const parentKey = getParentKey(entity, record);
  if (parentKey && !isLive(context.layer.getRecord(parentKey))) {
    throw new RejectionError('not-found', `Parent of the "${entity.name}" to restore is deleted`);
  }
  const wasDeletedWithRecord = ({ deletionMark, fields }: StoredRecord): boolean =>
    deletionMark === record.deletionMark && fields !== null;
  for (const descendant of listSubtree(context, record, wasDeletedWithRecord))
    context.layer.putRecord({ ...descendant, deletionMark: null, deletedAt: null });
}
