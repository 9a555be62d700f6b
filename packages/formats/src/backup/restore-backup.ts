import { createInitialRecords } from '@all-one/domain/account';
import { pickFields } from '@all-one/domain/common';
import { schema } from '@all-one/domain/schema';
import {
  authorizeOperation,
  editRecord,
  isPrivateSpace,
  RECORD_ID_PATTERN,
  serializeKey,
  type CreateOperation,
  type Entity,
  type Fields,
  type Operation,
} from '@all-one/sync';
import { dequal } from 'dequal/lite';
import { ImportError } from '../import-error.ts';
import type { ItemSummary } from '../import/import-plan.ts';
import { undoCreation, type ImportSource, type PlanBuilder } from '../import/plan-builder.ts';
import { validateFields } from '../import/record-fields.ts';
import { forEachInSlices } from '../time-slices.ts';
import {
  BACKUP_ENTITIES,
  backupRecordType,
  readOwnedRows,
  splitCompoundId,
  type Backup,
  type BackupRecord,
} from './backup-format.ts';
import { NEWER_VERSION_MESSAGE, parseBackup } from './parse-backup.ts';

/** A user id is part of every space id, and those also occur inside other ids and in fields. */
function replaceUserId(value: unknown, oldId: string, newId: string): unknown {
  if (Array.isArray(value)) return value.map((item) => replaceUserId(item, oldId, newId));
  if (typeof value === 'object' && value !== null) {
    const copy: Record<string, unknown> = { ...value };
    for (const name of Object.keys(copy)) copy[name] = replaceUserId(copy[name], oldId, newId);
    return copy;
  }
  if (typeof value !== 'string' || !value.includes(oldId) || !RECORD_ID_PATTERN.test(value)) return value;
  return splitCompoundId(value)
    .map((segment) => (segment === oldId ? newId : segment))
    .join('');
}

function buildCreation(entity: Entity, { spaceId, id, parentId, fields }: BackupRecord): CreateOperation {
  return { type: 'update', mode: 'create', entity: entity.name, spaceId, id, parentId, fields };
}

/** "workoutSet" becomes "Workout set". */
function describeEntity(name: string): string {
  return name
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
    .replace(/^./, (letter) => letter.toUpperCase());
}

function summarizeRecord({ entity, fields }: CreateOperation): ItemSummary {
  const title = fields.name ?? fields.title ?? fields.note;
  return title && typeof title === 'string'
    ? { title, detail: describeEntity(entity) }
    : { title: describeEntity(entity) };
}

/** What the account holds now, by key, as the operations that would create it. */
async function readAccount(plan: PlanBuilder): Promise<Map<string, CreateOperation>> {
  const recordsByKey = new Map<string, CreateOperation>();
  for (const entity of BACKUP_ENTITIES) {
    await forEachInSlices(await readOwnedRows(plan.environment, entity), (row) => {
      const creation = buildCreation(entity, { ...row, fields: pickFields(entity, row) as Fields });
      recordsByKey.set(serializeKey(creation), creation);
    });
  }
  return recordsByKey;
}

/** The keys of the settings and budget that sign-up created. None once any budget, calendar or list is in use. */
function listReplaceableKeys(
  plan: PlanBuilder,
  storedByKey: ReadonlyMap<string, CreateOperation>,
): Set<string> {
  const initialRecords = createInitialRecords(plan.environment.context, {
    currency: 'USD',
    weightUnit: 'kg',
    distanceUnit: 'km',
  });
  const initialKeys = new Set(initialRecords.map(serializeKey));
  for (const [key, { spaceId }] of storedByKey) {
    if (!isPrivateSpace(spaceId) && !initialKeys.has(key)) return new Set();
  }
  return initialKeys;
}

// Replacements and removals go first: after an interruption the account is in use, and a second run only adds.

function planReplacement(
  plan: PlanBuilder,
  entity: Entity,
  stored: CreateOperation,
  restored: CreateOperation,
): void {
  validateFields(entity, restored.fields);
  plan.prependChange({
    kind: 'update',
    summary: summarizeRecord(restored),
    operations: [editRecord(entity, stored, restored.fields)],
    undoOperations: [editRecord(entity, stored, stored.fields)],
  });
}

function planRemoval(plan: PlanBuilder, stored: CreateOperation): void {
  plan.prependChange({
    kind: 'remove',
    summary: summarizeRecord(stored),
    operations: [undoCreation(stored)],
    undoOperations: [stored],
  });
}

type RecordAdder = (entity: Entity, creation: CreateOperation, parentKey: string | null) => void;

/**
 * A new record below the root of its space is one item with its descendants, such as a workout with its sets.
 * Queued transactions then do not depend on each other, so confirming one does not replay the rest.
 */
function createRecordAdder(plan: PlanBuilder): RecordAdder {
  const itemOperationsByKey = new Map<string | null, Operation[]>();
  return (entity, creation, parentKey) => {
    const parentOperations = itemOperationsByKey.get(parentKey);
    const operations = parentOperations ?? [creation];
    if (parentOperations) plan.addDescendant(parentOperations, creation);
    else plan.addItem(summarizeRecord(creation), operations);
    if (!entity.shareable && schema.listChildEntities(entity.name).length > 0)
      itemOperationsByKey.set(serializeKey(creation), operations);
  };
}

async function planRestore(plan: PlanBuilder, { ownerId, records }: Backup): Promise<void> {
  const { userId } = plan.environment.context;
  const storedByKey = await readAccount(plan);
  const replaceableKeys = listReplaceableKeys(plan, storedByKey);
  if (replaceableKeys.size === 0)
    plan.notices.push('This account is already in use, so only what it lacks is added.');
  const restoredKeys = new Set<string>();
  const addRecord = createRecordAdder(plan);

  function planRecord(entity: Entity, record: unknown): void {
    const ownRecord = replaceUserId(record, ownerId, userId);
    if (!backupRecordType.allows(ownRecord)) throw new ImportError('It is damaged.');
    if (Object.keys(ownRecord.fields).some((name) => !entity.fieldNames.has(name)))
      throw new ImportError(NEWER_VERSION_MESSAGE);
    const creation = buildCreation(entity, ownRecord);
    authorizeOperation(entity, creation, { userId, isMemberOf: () => false });
    const parentKey =
      entity.parent && serializeKey({ ...creation, entity: entity.parent.name, id: creation.parentId ?? '' });
    if (parentKey && !restoredKeys.has(parentKey)) throw new ImportError('What it belongs to is missing.');

    const key = serializeKey(creation);
    const stored = storedByKey.get(key);
    if (!stored) addRecord(entity, creation, parentKey);
    else if (!replaceableKeys.has(key) || dequal(stored.fields, creation.fields))
      plan.addExisting(summarizeRecord(creation));
    else planReplacement(plan, entity, stored, creation);
    restoredKeys.add(key);
  }

  for (const entity of BACKUP_ENTITIES) {
    const getLocation = (_: unknown, index: number): string => `${describeEntity(entity.name)} ${index + 1}`;
    await plan.readItems(records[entity.name] ?? [], getLocation, (record) => planRecord(entity, record));
  }
  // Starter categories that the user had deleted.
  for (const key of replaceableKeys) {
    const stored = storedByKey.get(key);
    if (stored?.parentId && !restoredKeys.has(key)) planRemoval(plan, stored);
  }
}

export async function recognizeBackup(blocks: readonly string[]): Promise<ImportSource | null> {
  if (!/^\s*(?:\{|\[\s*\{)/.test(blocks[0] ?? '')) return null;
  const backup = await parseBackup(blocks);
  return { formatName: 'All One backup', module: 'backup', fillPlan: (plan) => planRestore(plan, backup) };
}
