import {
  calendarEntity,
  convertToWallMs,
  convertWallToEpochMs,
  eventEntity,
  eventExceptionEntity,
  listOccurrences,
  type EventTiming,
} from '@all-one/domain/calendar';
import { exerciseEntity, workoutEntity, workoutSetEntity } from '@all-one/domain/fitness';
import {
  convertToDecimal,
  getFractionDigits,
  transactionEntity,
  type TransactionKind,
} from '@all-one/domain/money';
import { buildItemEntries, isDone, planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { schema } from '@all-one/domain/schema';
import { watchItemEntity } from '@all-one/domain/watch';
import { readRows, selectAll, type DataStore, type Entity, type Row } from '@all-one/sync';

/** `to` is exclusive. */
interface DateWindow {
  readonly from: string;
  readonly to: string;
}

function readAll<E extends Entity>(store: DataStore, entity: E): Promise<readonly Row<E>[]> {
  return readRows(store, selectAll(entity));
}

function findDateBounds(rows: readonly { date: string | null }[]): object {
  const dates = rows.map(({ date }) => date).sort();
  return { first: dates[0], last: dates.at(-1) };
}

async function summarizeMoney(store: DataStore): Promise<object> {
  const transactions = await readAll(store, transactionEntity);
  const currencies = [...new Set(transactions.map(({ amount }) => amount.currency))].sort();
  const sumAmounts = (...kinds: TransactionKind[]): string =>
    transactions
      .reduce(
        (sum, { kind, amount }) => (kinds.includes(kind) ? sum + Number(convertToDecimal(amount)) : sum),
        0,
      )
      .toFixed(Math.max(2, ...currencies.map(getFractionDigits)));
  return {
    rows: transactions.length,
    spent: sumAmounts('spending', 'transfer'),
    received: sumAmounts('income', 'refund'),
    currencies,
    ...findDateBounds(transactions),
  };
}

async function summarizeFitness(store: DataStore): Promise<object> {
  const workouts = await readAll(store, workoutEntity);
  return {
    workouts: workouts.length,
    sets: (await readAll(store, workoutSetEntity)).length,
    exercises: (await readAll(store, exerciseEntity)).length,
    ...findDateBounds(workouts),
  };
}

/** A date for an all-day event, and otherwise an instant in UTC, which a floating time is taken to be. */
function formatStart({ startDate, time }: EventTiming): string {
  if (!time) return startDate;
  const epochMs = convertWallToEpochMs(convertToWallMs(startDate, time.start), time.zone ?? 'UTC');
  return new Date(epochMs + (time.seconds?.start ?? 0) * 1000).toISOString().replace('.000', '');
}

async function summarizeCalendar(store: DataStore, window?: DateWindow): Promise<object> {
  const events = await readAll(store, eventEntity);
  if (!window) return { events: events.length };
  const rows = {
    events,
    calendars: await readAll(store, calendarEntity),
    exceptions: await readAll(store, eventExceptionEntity),
  };
  const starts = listOccurrences(rows, window, 'UTC').map(({ timing }) => formatStart(timing));
  return {
    events: events.length,
    starts: starts.filter((start) => start >= window.from && start < window.to).sort(),
  };
}

async function summarizePlan(store: DataStore): Promise<object> {
  const steps = await readAll(store, planStepEntity);
  const tasks = [...buildItemEntries(await readAll(store, planItemEntity), steps), ...steps];
  return {
    tasks: tasks.length,
    done: tasks.filter(isDone).length,
    withDeadline: tasks.filter(({ deadline }) => deadline).length,
  };
}

async function summarizeWatch(store: DataStore): Promise<object> {
  const items = await readAll(store, watchItemEntity);
  return { titles: items.length, watched: items.filter(({ watched }) => watched).length };
}

async function summarizeBackup(store: DataStore): Promise<object> {
  const counts = await Promise.all(
    schema.entities.map(async (entity) => [entity.name, (await readAll(store, entity)).length]),
  );
  return { records: Object.fromEntries(counts.filter(([, count]) => count)) };
}

export const SUMMARIZERS = {
  money: summarizeMoney,
  fitness: summarizeFitness,
  calendar: summarizeCalendar,
  plan: summarizePlan,
  watch: summarizeWatch,
  backup: summarizeBackup,
};
