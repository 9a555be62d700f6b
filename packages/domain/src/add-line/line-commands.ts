import type { CommandContext, Operation, RecordRef } from '@all-one/sync';
import {
  addEvent,
  buildTimedTiming,
  getDefaultCalendarSpaceId,
  type EventTiming,
} from '../calendar/index.ts';
import { addDays, normalizeText, type LocalTime } from '../common/index.ts';
import type { DatedLine } from '../date-phrases/index.ts';
import { addMeal, type KnownMeal } from '../meals/index.ts';
import { addTransaction, findCategoryOfNote, type NoteSuggestion } from '../money/index.ts';
import { addPlanItem } from '../plan/index.ts';
import { addShoppingItems, type ShoppingTarget } from '../shopping/index.ts';
import type { InterpretedLine } from './interpret-line.ts';

const DEFAULT_EVENT_DURATION_MIN = 60;

/** Where each kind goes. A calendar, plan or list that is undefined is created. */
export interface LineTargets {
  readonly budget: RecordRef;
  readonly earlierNotes: readonly NoteSuggestion[];
  readonly calendar: RecordRef | undefined;
  readonly mealPlan: RecordRef | undefined;
  readonly knownMeals: readonly KnownMeal[];
  readonly shopping: ShoppingTarget;
}

export function buildLineTiming({ date, time, endTime }: DatedLine, zone: string): EventTiming {
  if (time === null) return { startDate: date, endDate: date, time: null };
  if (endTime === null) return buildTimedTiming(date, time, DEFAULT_EVENT_DURATION_MIN, zone);
  return {
    startDate: date,
    endDate: endTime < time ? addDays(date, 1) : date,
    time: { start: time, end: endTime, zone },
  };
}

/** Null if the line needs a screen to complete it: a title search, or spending with no amount. */
export function saveLine(
  context: CommandContext,
  line: InterpretedLine,
  targets: LineTargets,
  now: LocalTime,
): Operation[] | null {
  switch (line.kind) {
    case 'money': {
      const { amount, note, date } = line;
      return (
        amount &&
        addTransaction(context, targets.budget, {
          amount,
          note,
          date,
          categoryId: findCategoryOfNote(targets.earlierNotes, note),
        })
      );
    }
    case 'calendar': {
      const spaceId = targets.calendar?.spaceId ?? getDefaultCalendarSpaceId(context.userId);
      return addEvent(context, spaceId, {
        title: line.title,
        timing: buildLineTiming(line, now.timeZone),
        repeat: line.rule,
      });
    }
    case 'meals': {
      const { name, date, slot } = line;
      const knownMeal = targets.knownMeals.find(
        ({ normalizedName }) => normalizedName === normalizeText(name),
      );
      return addMeal(context, targets.mealPlan, { ...knownMeal?.details, name, date, slot });
    }
    case 'plan':
      return [addPlanItem(context, line, now.date)];
    case 'shopping':
      return addShoppingItems(context, targets.shopping, line.items);
    case 'watch':
      return null;
  }
}
