import type { Entity, Row } from '@all-one/sync';
import { calendarEntity, eventEntity, savedEventEntity } from '../calendar/entities.ts';
import { exerciseEntity, templateEntity, workoutEntity } from '../fitness/entities.ts';
import { mealEntryEntity, mealPlanEntity, savedMealEntity } from '../meals/entities.ts';
import type { ModuleName } from '../modules/index.ts';
import {
  billEntity,
  budgetEntity,
  categoryEntity,
  transactionEntity,
  type MoneyTransaction,
} from '../money/entities.ts';
import { planItemEntity, planStepEntity, type PlanItem, type PlanStep } from '../plan/entities.ts';
import { shoppingItemEntity, shoppingListEntity } from '../shopping/entities.ts';
import { watchItemEntity, watchListEntity } from '../watch/entities.ts';

export interface RecordDescription {
  /** If empty, the kind's label is shown. */
  readonly title: string;
  /** Further text that search matches. */
  readonly details?: readonly string[];
  readonly date?: string | null;
  readonly status?: string | false;
  readonly payment?: Pick<MoneyTransaction, 'kind' | 'amount'>;
}

/** How an entity's records are shown outside their module. */
export interface RecordKind {
  readonly entity: Entity;
  readonly module: ModuleName;
  readonly label: string;
  /** Returns null for a record that means nothing to the user. */
  readonly describeRow: (row: Row) => RecordDescription | null;
}

export interface DescribedRecord {
  readonly kind: RecordKind;
  readonly row: Row;
  readonly description: RecordDescription;
}

export function defineKind<E extends Entity>(
  module: ModuleName,
  label: string,
  entity: E,
  describeRow: (row: Row<NoInfer<E>>) => RecordDescription | null,
): RecordKind {
  return { module, label, entity, describeRow: (row) => describeRow(row as Row<E>) };
}

export function describeRecord(kind: RecordKind, row: Row): DescribedRecord | null {
  const description = kind.describeRow(row);
  return description && { kind, row, description };
}

export function describeByName({ name }: { name: string }): RecordDescription {
  return { title: name };
}

function describePlanRow({ title, notes, deadline, completedAt }: PlanItem | PlanStep): RecordDescription {
  return { title, details: [notes], date: deadline?.date, status: completedAt !== null && 'Done' };
}

/** What both search and Recently deleted list. Within a module, search results follow this order. */
export const RECORD_KINDS: readonly RecordKind[] = [
  defineKind('plan', 'Task', planItemEntity, describePlanRow),
  defineKind('plan', 'Step', planStepEntity, describePlanRow),
  defineKind('calendar', 'Calendar', calendarEntity, describeByName),
  defineKind('calendar', 'Saved event', savedEventEntity, ({ title, place, notes }) => ({
    title,
    details: [place, notes],
  })),
  defineKind('calendar', 'Event', eventEntity, ({ title, place, notes, timing, repeat }) => ({
    title,
    details: [place, notes],
    ...(repeat ? { status: 'Repeats' } : { date: timing.startDate }),
  })),
  defineKind('money', 'Budget', budgetEntity, describeByName),
  defineKind('money', 'Category', categoryEntity, describeByName),
  defineKind('money', 'Bill', billEntity, ({ name, endDate }) => ({
    title: name,
    status: endDate !== null && 'Ended',
  })),
  defineKind('money', 'Transaction', transactionEntity, (row) => ({
    title: row.note,
    date: row.date,
    payment: row,
  })),
  defineKind('fitness', 'Template', templateEntity, describeByName),
  defineKind('fitness', 'Exercise', exerciseEntity, (row) => (row.mergedIntoId ? null : describeByName(row))),
  defineKind('fitness', 'Workout', workoutEntity, ({ name, note, date, status }) => ({
    title: name,
    details: [note],
    date,
    status: status === 'planned' && 'Planned',
  })),
  defineKind('meals', 'Meal plan', mealPlanEntity, describeByName),
  defineKind('meals', 'Saved meal', savedMealEntity, ({ name, ingredients, note }) => ({
    title: name,
    details: [ingredients, note],
  })),
  defineKind('meals', 'Meal', mealEntryEntity, ({ name, ingredients, note, date }) => ({
    title: name,
    details: [ingredients, note],
    date,
  })),
  defineKind('shopping', 'Shopping list', shoppingListEntity, describeByName),
  defineKind('shopping', 'Shopping item', shoppingItemEntity, ({ name, note, checked }) => ({
    title: name,
    details: [note],
    status: checked && 'Ticked',
  })),
  defineKind('watch', 'Watch list', watchListEntity, describeByName),
  defineKind('watch', 'Title', watchItemEntity, ({ title, year, note, watched }) => ({
    title,
    details: [year, note],
    status: watched && 'Watched',
  })),
];
