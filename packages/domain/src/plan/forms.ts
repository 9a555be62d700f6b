import {
  createRecord,
  editRecord,
  type CommandContext,
  type CreateOperation,
  type Operation,
} from '@all-one/sync';
import { type } from 'arktype';
import { dateType, timeType } from '../common/index.ts';
import { findFirstOccurrence, repeatRuleType } from '../recurrence/index.ts';
import {
  planItemDetailsType,
  planItemEntity,
  planStepEntity,
  planTextType,
  type Deadline,
  type PlanItem,
  type PlanStep,
} from './entities.ts';

// Forms have a field for each part of a deadline and of a repeat. Records store each as one value.

const deadlineFormType = type({ date: dateType.or('null'), time: timeType.or('null') });

export const stepFormType = planTextType.merge(deadlineFormType);

export const itemFormType = planItemDetailsType
  .merge(deadlineFormType)
  .merge({ rule: repeatRuleType.or('null'), anchor: "'schedule' | 'completion'" });

export type DeadlineFormValues = typeof deadlineFormType.infer;
export type StepFormValues = typeof stepFormType.infer;
export type ItemFormValues = typeof itemFormType.infer;

export const DEFAULT_ITEM_VALUES: ItemFormValues = {
  title: '',
  notes: '',
  type: 'task',
  priority: 3,
  date: null,
  time: null,
  rule: null,
  anchor: 'schedule',
};

export function convertToStepValues({ title, notes, deadline }: PlanStep | PlanItem): StepFormValues {
  return { title, notes, date: deadline?.date ?? null, time: deadline?.time ?? null };
}

export function convertToItemValues(item: PlanItem): ItemFormValues {
  return {
    ...convertToStepValues(item),
    type: item.type,
    priority: item.priority,
    rule: item.repeat?.rule ?? null,
    anchor: item.repeat?.anchor ?? 'schedule',
  };
}

/** A time without a date is on `today`. */
export function buildDeadline({ date, time }: DeadlineFormValues, today: string): Deadline | null {
  return date === null && time === null ? null : { date: date ?? today, time };
}

/** A repeat without a date is first due on its first occurrence from `today`. */
function buildSchedule(values: ItemFormValues, today: string): Pick<PlanItem, 'deadline' | 'repeat'> {
  const { rule, anchor, time } = values;
  if (rule === null) return { deadline: buildDeadline(values, today), repeat: null };
  const date = values.date ?? findFirstOccurrence(rule, today) ?? today;
  return { deadline: { date, time }, repeat: { rule, startDate: date, anchor } };
}

/** The returned operation is also the new item's `RecordRef`. */
export function addPlanItem(
  context: CommandContext,
  input: Pick<ItemFormValues, 'title'> & Partial<ItemFormValues>,
  today: string,
): CreateOperation {
  const values = { ...DEFAULT_ITEM_VALUES, ...input };
  const { title, notes, priority } = values;
  return createRecord(context, planItemEntity, {
    title,
    notes,
    priority,
    type: values.type,
    ...buildSchedule(values, today),
  });
}

/** Writes only what `changes` touches. A new date restarts the repeat from that date. */
export function editPlanItem(item: PlanItem, changes: Partial<ItemFormValues>, today: string): Operation {
  const { date, time, rule, anchor, ...details } = changes;
  const { deadline, repeat } = buildSchedule({ ...convertToItemValues(item), ...changes }, today);
  const isDeadlineChanged = deadline?.date !== item.deadline?.date || time !== undefined;
  const isRepeatChanged =
    rule !== undefined || (repeat !== null && (date !== undefined || anchor !== undefined));
  return editRecord(planItemEntity, item, {
    ...details,
    ...(isDeadlineChanged && { deadline }),
    ...(isRepeatChanged && { repeat }),
  });
}

export function editPlanStep(step: PlanStep, changes: Partial<StepFormValues>, today: string): Operation {
  const { date, time, ...text } = changes;
  const deadline = buildDeadline({ ...convertToStepValues(step), ...changes }, today);
  const isDeadlineChanged = date !== undefined || time !== undefined;
  return editRecord(planStepEntity, step, { ...text, ...(isDeadlineChanged && { deadline }) });
}
