import { generateOrdersAfter, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, formatCount } from '@all-one/domain/common';
import {
  buildStepId,
  getStepKey,
  isDone,
  MAX_STEP_COUNT,
  planItemEntity,
  planStepEntity,
  type PlanItem,
  type PlanStep,
} from '@all-one/domain/plan';
import { createRecord, selectAll, type CommandContext, type Operation, type RecordRef } from '@all-one/sync';
import { ImportError } from '../import-error.ts';
import type { ItemSummary } from '../import/import-plan.ts';
import { undoCreation, type PlanBuilder } from '../import/plan-builder.ts';
import { cleanText, truncateText } from '../text/words.ts';
import { groupInSlices, indexInSlices, readRowsInSlices } from '../time-slices.ts';

export interface SourceTask {
  /** Of its row. */
  readonly number: number;
  readonly id: string;
  /** The id of its outermost ancestor, or null for a top-level task. */
  readonly rootId: string | null;
  readonly fields: Pick<PlanItem, 'title' | 'notes' | 'priority' | 'deadline' | 'repeat' | 'completedAt'>;
}

/** A title that is too long continues in the notes. */
export function buildTaskText(
  titleCell: string,
  paragraphs: readonly string[],
): Pick<PlanItem, 'title' | 'notes'> {
  const title = cleanText(titleCell);
  if (!title) throw new ImportError('It has no title.');
  const notes = [title.length > MAX_NAME_LENGTH ? title : '', ...paragraphs].filter(Boolean).join('\n\n');
  return {
    title: truncateText(title, MAX_NAME_LENGTH),
    notes: truncateText(notes.normalize('NFC'), MAX_NOTE_LENGTH),
  };
}

function summarizeTask({ fields }: SourceTask, stepCount = 0): ItemSummary {
  const details = [isDone(fields) && 'Done', stepCount > 0 && formatCount(stepCount, 'step')];
  return { title: fields.title, date: fields.deadline?.date, detail: details.filter(Boolean).join(' · ') };
}

function createSteps(
  context: CommandContext,
  item: RecordRef,
  siblings: readonly PlanStep[],
  tasks: readonly SourceTask[],
): Operation[] {
  return generateOrdersAfter(siblings, tasks.length).map((order, index) => {
    const {
      id,
      fields: { priority, repeat, ...fields },
    } = tasks[index]!;
    return createRecord(
      context,
      planStepEntity,
      { ...fields, order },
      { parent: item, id: buildStepId(item.id, id) },
    );
  });
}

export async function planTasks(plan: PlanBuilder, tasks: readonly SourceTask[]): Promise<void> {
  const { store, context } = plan.environment;
  const itemsById = await indexInSlices(
    await readRowsInSlices(store, selectAll(planItemEntity)),
    ({ id }) => id,
  );
  const storedSteps = await readRowsInSlices(store, selectAll(planStepEntity));
  const stepsByItemId = await groupInSlices(storedSteps, ({ parentId }) => parentId);
  const stepsByKey = await indexInSlices(storedSteps, ({ parentId, id }) => getStepKey(parentId!, id));
  const tasksByRootId = await groupInSlices(tasks, ({ rootId }) => rootId);

  function addTask(task: SourceTask, steps: readonly SourceTask[]): void {
    const item = createRecord(context, planItemEntity, task.fields, { id: task.id });
    plan.addItem(summarizeTask(task, steps.length), [item, ...createSteps(context, item, [], steps)]);
  }

  await plan.readRows(tasksByRootId.get(null) ?? [], (task) => {
    const stored = itemsById.get(task.id);
    const siblings = stepsByItemId.get(task.id) ?? [];
    const subtasks = (tasksByRootId.get(task.id) ?? []).filter(
      ({ id }) => !itemsById.has(id) && !stepsByKey.has(id),
    );
    // Steps cannot repeat, and they decide whether their item is done. Subtasks that do not fit become items.
    const candidates = subtasks
      .filter(({ fields }) => !fields.repeat)
      .slice(0, Math.max(0, MAX_STEP_COUNT - siblings.length));
    const keepsState =
      [...siblings, ...candidates.map(({ fields }) => fields)].every(isDone) ===
      isDone(stored ?? task.fields);
    const steps = keepsState ? candidates : [];

    if (!stored) addTask(task, steps);
    else if (steps.length === 0) plan.addExisting(summarizeTask(task));
    else {
      const operations = createSteps(context, stored, siblings, steps);
      plan.addChange({
        kind: 'update',
        summary: summarizeTask(task, steps.length),
        operations,
        undoOperations: operations.map(undoCreation),
      });
    }
    for (const subtask of subtasks) if (!steps.includes(subtask)) addTask(subtask, []);
  });
}
