import { addDays, convertDateToUtcMs, generateOrdersAfter } from '@all-one/domain/common';
import {
  addPlanItem,
  buildStepId,
  planItemEntity,
  planStepEntity,
  PRIORITIES,
  type ItemFormValues,
} from '@all-one/domain/plan';
import { buildRule, PRESET_RULES } from '@all-one/domain/recurrence';
import {
  createRecord,
  type CommandContext,
  type InputOf,
  type Operation,
  type RecordRef,
} from '@all-one/sync';
import type { SampleBuilder, SampleOptions } from './sample-options.ts';

const DONE_ITEMS_PER_DAY = { typical: 1.2, heavy: 10_000 / 3650 };
const NOON_MS = 12 * 3_600_000;

const DONE_TITLES = [
  'Book a haircut',
  'Post the parcel',
  'Reply to the landlord',
  'Send the meter reading',
  'Back up the laptop',
  'Order printer ink',
  'Collect the prescription',
  'Clean the oven',
  'Pump up the bike tyres',
  'Submit expenses',
  'Do the seminar reading',
  'Cancel the free trial',
];
const DONE_PROJECT_TITLES = ['Clear out the shed', 'Prepare the presentation', 'Sort the photos'];
const DONE_STEP_TITLES = ['Make a list', 'Set aside an afternoon', 'Finish off'];

/** `dayOffset` is the deadline in days from today. */
interface SampleStep {
  readonly title: string;
  readonly dayOffset?: number;
  readonly isDone?: boolean;
}

interface SampleItem extends Partial<ItemFormValues> {
  readonly title: string;
  readonly dayOffset?: number;
  readonly steps?: readonly SampleStep[];
}

const OPEN_ITEMS: readonly SampleItem[] = [
  { title: 'Return library books', dayOffset: -1 },
  { title: 'Call the dentist', dayOffset: 0, priority: 1 },
  { title: 'Put the bins out', dayOffset: 0, time: '20:00', rule: PRESET_RULES.weekly },
  {
    title: 'Water the plants',
    dayOffset: 1,
    rule: buildRule({ frequency: 'daily', interval: 4 }),
    anchor: 'completion',
  },
  { title: 'Statistics problem set', type: 'assignment', dayOffset: 2, time: '12:00', priority: 2 },
  {
    title: 'History essay',
    type: 'assignment',
    dayOffset: 9,
    time: '17:00',
    priority: 1,
    notes: '2,500 words with footnotes. Submit as a PDF.',
    steps: [
      { title: 'Choose a question', isDone: true },
      { title: 'Read three sources', isDone: true },
      { title: 'Write the outline', dayOffset: 0 },
      { title: 'First draft', dayOffset: 5 },
      { title: 'Proofread' },
    ],
  },
  { title: 'Careers fair', type: 'event', dayOffset: 12, time: '14:00' },
  { title: 'Test the smoke alarm', dayOffset: 18, rule: PRESET_RULES.monthly },
  {
    title: 'Plan the summer trip',
    type: 'project',
    dayOffset: 45,
    steps: [
      { title: 'Agree dates', isDone: true },
      { title: 'Book trains' },
      { title: 'Find somewhere to stay' },
    ],
  },
  { title: 'Renew passport', priority: 2, notes: 'Needs a new photo.' },
  { title: 'Fix the wobbly shelf' },
];

function getNoonTime(date: string): number {
  return convertDateToUtcMs(date) + NOON_MS;
}

function createSteps(
  context: CommandContext,
  item: RecordRef,
  steps: readonly Omit<InputOf<typeof planStepEntity>, 'order'>[],
): Operation[] {
  const orders = generateOrdersAfter([], steps.length);
  return steps.map((step, index) =>
    createRecord(
      context,
      planStepEntity,
      { ...step, order: orders[index]! },
      { parent: item, id: buildStepId(item.id, context.generateId()) },
    ),
  );
}

function createDoneItem({ context, random }: SampleOptions, date: string): Operation[] {
  const isProject = random.pickInteger(1, 20) === 1;
  const completedAt = getNoonTime(date);
  const item = createRecord(context, planItemEntity, {
    type: isProject ? 'project' : 'task',
    title: random.pickItem(isProject ? DONE_PROJECT_TITLES : DONE_TITLES),
    priority: random.pickItem(PRIORITIES),
    deadline: { date, time: null },
    completedAt,
  });
  const steps = isProject ? DONE_STEP_TITLES.map((title) => ({ title, completedAt })) : [];
  return [item, ...createSteps(context, item, steps)];
}

function createOpenItem(
  { context, today }: SampleOptions,
  { dayOffset, steps = [], ...values }: SampleItem,
): Operation[] {
  const date = dayOffset === undefined ? null : addDays(today, dayOffset);
  const item = addPlanItem(context, { ...values, date }, today);
  const stepFields = steps.map((step) => ({
    title: step.title,
    deadline: step.dayOffset === undefined ? null : { date: addDays(today, step.dayOffset), time: null },
    completedAt: step.isDone ? getNoonTime(addDays(today, -2)) : null,
  }));
  return [item, ...createSteps(context, item, stepFields)];
}

export const buildPlanSample: SampleBuilder = (options) => {
  const { today, dayCount, density } = options;
  const doneCount = Math.round(dayCount * DONE_ITEMS_PER_DAY[density]);
  const doneDates = Array.from({ length: doneCount }, (_, index) =>
    addDays(today, Math.floor((index * dayCount) / doneCount) - dayCount),
  );
  return [
    ...doneDates.flatMap((date) => createDoneItem(options, date)),
    ...OPEN_ITEMS.flatMap((item) => createOpenItem(options, item)),
  ];
};
