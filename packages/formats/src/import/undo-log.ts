import { importUndoStepEntity, lastImportEntity } from '@all-one/domain/imports';
import { schema } from '@all-one/domain/schema';
import {
  createRecord,
  deleteRecord,
  readRows,
  selectChildren,
  type CommandContext,
  type DataStore,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import { dequal } from 'dequal/lite';
import { yieldIfDue } from '../time-slices.ts';
import type { ProgressListener } from './import-plan.ts';
import { splitIntoTransactions } from './transaction-size.ts';

/** Consecutive operations that differ only in their id. */
type OperationRun = [template: Omit<Operation, 'id'>, ids: string[]];

function encodeOperations(operations: readonly Operation[]): string {
  const runs: OperationRun[] = [];
  for (const { id, ...template } of operations) {
    const lastRun = runs.at(-1);
    if (lastRun && dequal(lastRun[0], template)) lastRun[1].push(id);
    else runs.push([template, [id]]);
  }
  return JSON.stringify(runs);
}

function decodeOperations(json: string): Operation[] {
  const runs: OperationRun[] = JSON.parse(json);
  return runs.flatMap(([template, ids]) => ids.map((id) => ({ ...template, id }) as Operation));
}

/** Returns the operations that record `undoOperations` under `lastImport`. */
export function createUndoSteps(
  context: CommandContext,
  lastImport: RecordRef,
  undoOperations: readonly Operation[],
): Operation[] {
  // Reversed, because steps are undone last first.
  return splitIntoTransactions(undoOperations)
    .reverse()
    .map((part) =>
      createRecord(
        context,
        importUndoStepEntity,
        { operationsJson: encodeOperations(part) },
        { parent: lastImport },
      ),
    );
}

function isSpaceDeletion({ type, entity }: Operation): boolean {
  return type === 'delete' && schema.findEntity(entity)?.shareable === true;
}

async function hasChildren(store: DataStore, parent: Operation): Promise<boolean> {
  const childEntities = schema.listChildEntities(parent.entity);
  const children = await Promise.all(
    childEntities.map((entity) => readRows(store, selectChildren(entity, parent))),
  );
  return children.some((rows) => rows.length > 0);
}

/** Reverses as much of the import as was stored. If it is interrupted, it can be run again. */
export async function undoImport(
  store: DataStore,
  lastImport: RecordRef,
  onProgress?: ProgressListener,
): Promise<void> {
  const steps = [...(await readRows(store, selectChildren(importUndoStepEntity, lastImport)))].reverse();
  for (const [index, step] of steps.entries()) {
    const operations = decodeOperations(step.operationsJson);
    await store.transact([
      ...operations.filter((operation) => !isSpaceDeletion(operation)),
      deleteRecord(importUndoStepEntity, step, { purge: true }),
    ]);
    // A budget, calendar or list stays if the user has added to it or shared it since the import.
    for (const deletion of operations.filter(isSpaceDeletion)) {
      if (!(await hasChildren(store, deletion))) await store.transact([deletion]);
    }
    onProgress?.((index + 1) / steps.length);
    await yieldIfDue();
  }
  await store.transact([deleteRecord(lastImportEntity, lastImport, { purge: true })]);
}
