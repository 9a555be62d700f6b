import { isSupportedTimeZone } from '@all-one/domain/calendar';
import type { Deadline, Priority } from '@all-one/domain/plan';
import { isValidRule } from '@all-one/domain/recurrence';
import { createDateReader, type DateReader } from '../import/date-reader.ts';
import { createIdDeriver } from '../import/derived-ids.ts';
import { convertToEpochMs, formatDateTime } from '../import/instants.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getCell, iterateCells, type CsvRow } from '../text/csv.ts';
import { findNamedTable, type NamedTable } from '../text/named-columns.ts';
import { parsePlainNumber } from '../text/numbers.ts';
import { normalizeWords } from '../text/words.ts';
import { indexInSlices, mapInSlices } from '../time-slices.ts';
import { buildTaskText, planTasks, type SourceTask } from './plan-tasks.ts';

const COLUMN_PATTERNS = {
  list: /^list name$/,
  title: /^title$/,
  tags: /^tags$/,
  content: /^content$/,
  due: /^due date$/,
  repeat: /^repeat$/,
  priority: /^priority$/,
  status: /^status$/,
  created: /^created time$/,
  completed: /^completed time$/,
  zone: /^timezone$/,
  isAllDay: /^is all day$/,
  taskId: /^task ?id$/,
  parentId: /^parent ?id$/,
};
type ColumnName = keyof typeof COLUMN_PATTERNS;
type CellGetter = (name: ColumnName) => string;

const PRIORITIES_BY_LEVEL: Readonly<Record<number, Priority>> = { 5: 1, 3: 2 };
const MAX_NESTING_DEPTH = 20;

/** TickTick writes every time in UTC. */
function readInstant(cell: string, readDate: DateReader): number {
  const { date, time } = readDate(cell);
  return convertToEpochMs(date, time ?? '12:00:00', 'UTC');
}

/** An all-day date is stored as midnight in the task's own zone. */
function readDeadline(getValue: CellGetter, readDate: DateReader, deviceZone: string): Deadline | null {
  if (!getValue('due')) return null;
  const { date, time } = readDate(getValue('due'));
  if (time === null) return { date, time };
  const zone = isSupportedTimeZone(getValue('zone')) ? getValue('zone') : deviceZone;
  const dateTime = formatDateTime(readInstant(getValue('due'), readDate), zone);
  return {
    date: dateTime.slice(0, 10),
    time: normalizeWords(getValue('isAllDay')) === 'true' ? null : dateTime.slice(11, 16),
  };
}

function readFields(plan: PlanBuilder, getValue: CellGetter, readDate: DateReader): SourceTask['fields'] {
  const { now } = plan.environment;
  const status = parsePlainNumber(getValue('status')) ?? 0;
  const deadline = readDeadline(getValue, readDate, now.timeZone);
  const rule = getValue('repeat').replace(/^RRULE:|;TT_\w+=[^;]*/g, '');
  const isRepeating = deadline !== null && status === 0 && isValidRule(rule);
  const completionCell = getValue('completed') || getValue('created');
  const readCompletion = (): number => (completionCell ? readInstant(completionCell, readDate) : now.epochMs);
  const labels = [
    status < 0 && "Marked “Won't do” in TickTick",
    status === 0 && rule && !isRepeating && `Repeat: ${rule}`,
    !['', 'Inbox'].includes(getValue('list')) && `List: ${getValue('list')}`,
    getValue('tags') && `Tags: ${getValue('tags')}`,
  ];
  return {
    ...buildTaskText(getValue('title'), [getValue('content'), labels.filter(Boolean).join('\n')]),
    priority: PRIORITIES_BY_LEVEL[parsePlainNumber(getValue('priority')) ?? 0] ?? 3,
    deadline,
    repeat: isRepeating ? { rule, startDate: deadline.date, anchor: 'schedule' } : null,
    completedAt: status > 0 ? readCompletion() : null,
  };
}

async function planTickTick(plan: PlanBuilder, { rows, columns }: NamedTable<ColumnName>): Promise<void> {
  const dateCells = iterateCells(rows, columns.due, columns.created, columns.completed);
  const readDate = await createDateReader(plan, dateCells);
  const deriveId = createIdDeriver();
  const tasks = await plan.readRows(rows, (row) => {
    const getValue: CellGetter = (name) => getCell(row, columns[name]);
    const fields = readFields(plan, getValue, readDate);
    // taskId only numbers the rows of one export, so it cannot identify a task in the next.
    const created = getValue('created') ? readDate(getValue('created')) : null;
    const id = deriveId(created?.date ?? 'ticktick', created?.time?.slice(0, 5) ?? null, fields.title);
    return { number: row.number, id, fields, key: getValue('taskId'), parentKey: getValue('parentId') };
  });

  const tasksByKey = await indexInSlices(
    tasks.filter(({ key }) => key),
    ({ key }) => key,
  );
  /** Null at the top level, and in a cycle of parents. */
  function findRootId(parentKey: string, depth = 0): string | null {
    const parent = tasksByKey.get(parentKey);
    if (!parent || depth > MAX_NESTING_DEPTH) return null;
    return tasksByKey.has(parent.parentKey) ? findRootId(parent.parentKey, depth + 1) : parent.id;
  }
  await planTasks(
    plan,
    await mapInSlices(tasks, (task) => ({ ...task, rootId: findRootId(task.parentKey) })),
  );
}

export function recognizeTickTick(rows: readonly CsvRow[]): ImportSource | null {
  const table = findNamedTable(rows, COLUMN_PATTERNS, ['list', 'status'], { title: 'Title' });
  return (
    table && { formatName: 'TickTick tasks', module: 'plan', fillPlan: (plan) => planTickTick(plan, table) }
  );
}
