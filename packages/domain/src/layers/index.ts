import { upsertRecord, type CommandContext, type Operation, type RecordRef } from '@all-one/sync';
import { calendarPreferenceEntity, type CalendarPreference } from '../calendar/entities.ts';
import { buildAllDaySpan, type CalendarItem, type LocalSpan } from '../calendar/items.ts';
import { convertToWallMs, MS_PER_MINUTE } from '../calendar/wall-time.ts';
import { convertDateToUtcMs, type ColorName } from '../common/index.ts';
import type { WorkoutOccurrence } from '../fitness/index.ts';
import { MEAL_SLOTS, type MealEntry } from '../meals/entities.ts';
import type { ModuleName } from '../modules/index.ts';
import type { MoneyTransaction } from '../money/index.ts';
import type { Deadline, PlanEntry } from '../plan/index.ts';

export const LAYER_NAMES = ['deadlines', 'workouts', 'bills', 'meals'] as const;
export type LayerName = (typeof LAYER_NAMES)[number];

interface Layer {
  readonly label: string;
  readonly module: ModuleName;
  readonly color: ColorName;
  readonly icon: string;
  readonly isHiddenByDefault?: true;
}

export const LAYERS: Readonly<Record<LayerName, Layer>> = {
  deadlines: { label: 'Deadlines', module: 'plan', color: 'purple', icon: 'flag-outline' },
  workouts: { label: 'Planned workouts', module: 'fitness', color: 'orange', icon: 'dumbbell' },
  bills: { label: 'Bills', module: 'money', color: 'green', icon: 'wallet-outline' },
  // Several a day would crowd the events out of a month.
  meals: {
    label: 'Meals',
    module: 'meals',
    color: 'yellow',
    icon: 'silverware-fork-knife',
    isHiddenByDefault: true,
  },
};

export type LayerSource =
  | { readonly layer: 'deadlines'; readonly entry: PlanEntry }
  | { readonly layer: 'workouts'; readonly occurrence: WorkoutOccurrence }
  | { readonly layer: 'bills'; readonly entry: MoneyTransaction }
  | { readonly layer: 'meals'; readonly entry: MealEntry };

/** Computed on the device and never stored, so sharing a calendar cannot reveal it. */
export interface LayerItem extends CalendarItem {
  readonly source: LayerSource;
}

export function isLayerItem(item: CalendarItem): item is LayerItem {
  return 'source' in item;
}

function getPreferenceId(layer: LayerName): string {
  return `layer:${layer}`;
}

export function listAvailableLayers(modules: readonly ModuleName[]): LayerName[] {
  return LAYER_NAMES.filter((layer) => modules.includes(LAYERS[layer].module));
}

export function isLayerHidden(preferences: readonly CalendarPreference[], layer: LayerName): boolean {
  const preference = preferences.find(({ id }) => id === getPreferenceId(layer));
  return preference?.isHidden ?? Boolean(LAYERS[layer].isHiddenByDefault);
}

export function setLayerHidden(context: CommandContext, layer: LayerName, isHidden: boolean): Operation[] {
  return upsertRecord(context, calendarPreferenceEntity, { isHidden }, { id: getPreferenceId(layer) });
}

function buildItem(
  source: LayerSource,
  { spaceId, id }: RecordRef,
  content: LocalSpan & Pick<CalendarItem, 'title' | 'detail'>,
  sortIndex = 0,
): LayerItem {
  const { color, icon } = LAYERS[source.layer];
  // Items with the same span sort by key, and "~" puts these after the events.
  const key = `~${LAYER_NAMES.indexOf(source.layer)}/${sortIndex}/${spaceId}/${id}`;
  return { ...content, key, color, icon, isReadOnly: true, source };
}

function buildDeadlineSpan({ date, time }: Deadline): LocalSpan {
  if (time === null) return buildAllDaySpan(date);
  const minute = (convertToWallMs(date, time) - convertDateToUtcMs(date)) / MS_PER_MINUTE;
  return { isAllDay: false, startDate: date, endDate: date, startMinute: minute, endMinute: minute };
}

export function buildDeadlineItems(entries: readonly PlanEntry[]): LayerItem[] {
  return entries.flatMap((entry) =>
    entry.deadline
      ? buildItem({ layer: 'deadlines', entry }, entry, {
          ...buildDeadlineSpan(entry.deadline),
          title: entry.title,
          detail: 'Due',
        })
      : [],
  );
}

export function buildWorkoutItems(occurrences: readonly WorkoutOccurrence[]): LayerItem[] {
  return occurrences.map((occurrence) => {
    const { id, date, plan } = occurrence;
    return buildItem(
      { layer: 'workouts', occurrence },
      { spaceId: plan.spaceId, id },
      { ...buildAllDaySpan(date), title: plan.name, detail: 'Workout' },
    );
  });
}

/** Leaves out those of `entries` that are not bills to pay. */
export function buildBillItems(
  entries: readonly MoneyTransaction[],
  formatAmount: (amount: MoneyTransaction['amount']) => string,
): LayerItem[] {
  return entries
    .filter(({ billId, kind }) => billId !== null && kind !== 'income')
    .map((entry) =>
      buildItem({ layer: 'bills', entry }, entry, {
        ...buildAllDaySpan(entry.date),
        title: entry.note || 'Bill',
        detail: formatAmount(entry.amount),
      }),
    );
}

export function buildMealItems(
  entries: readonly MealEntry[],
  formatSlot: (slot: MealEntry['slot']) => string,
): LayerItem[] {
  return entries.map((entry) =>
    buildItem(
      { layer: 'meals', entry },
      entry,
      { ...buildAllDaySpan(entry.date), title: entry.name, detail: formatSlot(entry.slot) },
      MEAL_SLOTS.indexOf(entry.slot),
    ),
  );
}
