import { parseDatedLine } from '@all-one/domain/date-phrases';
import { PRIORITIES, type PlanItem } from '@all-one/domain/plan';
import { ImportError, quoteValue } from '../import-error.ts';
import { createDateReader, type DateReader } from '../import/date-reader.ts';
import { createIdDeriver } from '../import/derived-ids.ts';
import type { ImportSource, PlanBuilder } from '../import/plan-builder.ts';
import { getCell, iterateCells, type CsvRow } from '../text/csv.ts';
import { parseDate } from '../text/dates.ts';
import { findNamedTable, type NamedTable } from '../text/named-columns.ts';
import { parsePlainNumber } from '../text/numbers.ts';
import { normalizeWords } from '../text/words.ts';
import { buildTaskText, planTasks, type SourceTask } from './plan-tasks.ts';

const COLUMN_PATTERNS = {
  type: /^type$/,
  content: /^content$/,
  description: /^description$/,
  priority: /^priority$/,
  indent: /^indent$/,
  date: /^date$/,
  deadline: /^deadline$/,
};
type TodoistTable = NamedTable<keyof typeof COLUMN_PATTERNS>;
type Schedule = Pick<PlanItem, 'deadline' | 'repeat'>;

const PLACEHOLDER_TITLE = 'Task';

/** Todoist exports a date as the user typed it, such as "every! 3 days". Null if it is not wholly understood. */
function readSchedule(plan: PlanBuilder, text: string, readDate: DateReader): Schedule | null {
  if (/\d{4}|\d[./]\d+[./]\d/.test(text) && parseDate(text)) {
    const { date, time } = readDate(text);
    return { deadline: { date, time: time?.slice(0, 5) ?? null }, repeat: null };
  }
  const phrase = text
    .normalize('NFKC')
    .replace(/!|\.$/g, '')
    .replace(/^ev /i, 'every ')
    .replace('workday', 'weekday');
  const line = text ? parseDatedLine(`${PLACEHOLDER_TITLE} ${phrase}`, { now: plan.environment.now }) : null;
  // "1/2" could be in either order.
  if (line?.title !== PLACEHOLDER_TITLE || text.includes('/')) return null;
  const { date, time, rule } = line;
  return {
    deadline: { date, time },
    repeat: rule ? { rule, startDate: date, anchor: text.includes('!') ? 'completion' : 'schedule' } : null,
  };
}

function getRowType(row: CsvRow | undefined, { columns }: TodoistTable): string {
  return row ? normalizeWords(getCell(row, columns.type)) : '';
}

/** The "note" rows below a task. An attachment is reduced to its address. */
function listComments(table: TodoistTable, taskIndex: number): string[] {
  const comments: string[] = [];
  for (let index = taskIndex + 1; getRowType(table.rows[index], table) === 'note'; index += 1) {
    const content = getCell(table.rows[index]!, table.columns.content);
    const fileUrl = /"file_url": ?"([^"]+)"/.exec(content)?.[1]?.replaceAll('\\/', '/') ?? '';
    comments.push(content.replace(/\[\[file [^]*\]\]/, () => fileUrl).trim());
  }
  return comments;
}

async function planTodoist(plan: PlanBuilder, table: TodoistTable): Promise<void> {
  const { rows, columns } = table;
  const readDate = await createDateReader(plan, iterateCells(rows, columns.date, columns.deadline));
  const deriveId = createIdDeriver();
  const unreadDates: string[] = [];
  let section = '';
  let latestRootId: string | null = null;

  const tasks = await plan.readRows(rows, (row, index): SourceTask | undefined => {
    const type = getRowType(row, table);
    if (type === 'section') section = getCell(row, columns.content);
    if (['section', 'note', 'meta', 'reminder'].includes(type)) return undefined;
    if (type !== 'task') throw new ImportError('It is not a task, a section or a note.');

    const [dateCell, deadlineCell] = [getCell(row, columns.date), getCell(row, columns.deadline)];
    const dueText = dateCell || deadlineCell;
    const schedule = readSchedule(plan, dueText, readDate);
    if (dueText && !schedule) unreadDates.push(dueText);
    const text = buildTaskText(getCell(row, columns.content), [
      getCell(row, columns.description),
      ...listComments(table, index),
      dueText && !schedule ? `Due: ${dueText}` : '',
      dateCell && deadlineCell && `Deadline: ${deadlineCell}`,
      section && `Section: ${section}`,
    ]);

    const rootId = (parsePlainNumber(getCell(row, columns.indent)) ?? 1) > 1 ? latestRootId : null;
    // The file has no ids and no creation dates.
    const id = deriveId('todoist', text.title, normalizeWords(section), rootId);
    latestRootId = rootId ?? id;
    const priority =
      PRIORITIES.find((level) => level === parsePlainNumber(getCell(row, columns.priority))) ?? 3;
    return {
      number: row.number,
      id,
      rootId,
      fields: { ...text, deadline: null, repeat: null, ...schedule, priority, completedAt: null },
    };
  });

  if (unreadDates[0]) {
    plan.notices.push(
      `Dates like ${quoteValue(unreadDates[0])} can't be read (${unreadDates.length} in all). They are kept in the tasks' notes.`,
    );
  }
  await planTasks(plan, tasks);
}

export function recognizeTodoist(rows: readonly CsvRow[]): ImportSource | null {
  const table = findNamedTable(rows, COLUMN_PATTERNS, ['type', 'priority', 'indent'], { content: 'CONTENT' });
  return (
    table && { formatName: 'Todoist tasks', module: 'plan', fillPlan: (plan) => planTodoist(plan, table) }
  );
}
