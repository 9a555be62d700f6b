import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import { createNameType, dateType, noteType, orderType, timestampType, timeType } from '../common/index.ts';
import { repeatRuleType } from '../recurrence/rule-type.ts';

export const PLAN_ITEM_TYPES = ['task', 'assignment', 'project', 'event'] as const;
export const planItemTypeType = type.enumerated(...PLAN_ITEM_TYPES);

/** Highest first. */
export const PRIORITIES = [1, 2, 3] as const;

/** Sorts after every timestamp, so one range selects what is open and what was done since a given time. */
const OPEN_COMPLETION_KEY = 'open';

export function getCompletionKey({ completedAt }: { completedAt: number | null }): string {
  return completedAt === null ? OPEN_COMPLETION_KEY : String(completedAt).padStart(15, '0');
}

/** Wall-clock values with no zone: 17:00 is 17:00 wherever the device is. */
const deadlineType = type({ date: dateType, time: timeType.or('null') });

const repeatType = type({
  rule: repeatRuleType,
  /** The date that `rule` counts from. Postponing one occurrence does not change it. */
  startDate: dateType,
  anchor: "'schedule' | 'completion'",
});

export const planTextType = type({ title: createNameType('Enter a title'), notes: noteType.default('') });

export const planItemDetailsType = planTextType.merge({
  type: planItemTypeType.default('task'),
  priority: type.enumerated(...PRIORITIES).default(3),
});

const statusType = type({
  deadline: deadlineType.or('null').default(null),
  completedAt: timestampType.or('null').default(null),
});

/**
 * While an item has steps, they decide whether it is done, and its own `completedAt` is only a
 * copy for the index. Read the state from a `PlanEntry`.
 */
export const planItemEntity = defineEntity({
  name: 'planItem',
  fields: () =>
    planItemDetailsType.merge(statusType).merge({
      repeat: repeatType.or('null').default(null),
      /**
       * Set by the untick that deletes the next occurrence, and cleared by the tick that revives it. It
       * outlasts a concurrent tick, which cannot revive a record whose deletion it has not seen.
       */
      isReopened: 'boolean = false',
      /** The `completedAt` of the tick that brought this occurrence. Only undoing that tick deletes it. */
      previousCompletedAt: timestampType.or('null').default(null),
    }),
  indexes: { completion: (item) => (item.isReopened ? OPEN_COMPLETION_KEY : getCompletionKey(item)) },
});

export const planStepEntity = defineEntity({
  name: 'planStep',
  parent: planItemEntity,
  fields: () => planTextType.merge(statusType).merge({ order: orderType }),
  indexes: { completion: getCompletionKey },
});

export const planEntities = [planItemEntity, planStepEntity];

export type PlanItem = Row<typeof planItemEntity>;
export type PlanStep = Row<typeof planStepEntity>;
export type PlanItemType = PlanItem['type'];
export type Priority = PlanItem['priority'];
export type Deadline = typeof deadlineType.infer;
export type PlanRepeat = typeof repeatType.infer;
