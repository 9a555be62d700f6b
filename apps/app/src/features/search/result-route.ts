import {
  calendarEntity,
  eventEntity,
  eventExceptionEntity,
  savedEventEntity,
} from '@all-one/domain/calendar';
import { addDays } from '@all-one/domain/common';
import {
  exerciseEntity,
  templateEntity,
  templateExerciseEntity,
  workoutEntity,
  workoutExerciseEntity,
} from '@all-one/domain/fitness';
import { mealEntryEntity, mealPlanEntity, savedMealEntity } from '@all-one/domain/meals';
import { billEntity, budgetEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { findNextOccurrence } from '@all-one/domain/recurrence';
import { shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { watchItemEntity, watchListEntity } from '@all-one/domain/watch';
import type { Entity, Row } from '@all-one/sync';

/** `params` add to, or replace, the record's own `spaceId` and `id`. */
type RouteBuilder<E extends Entity = Entity> = (
  row: Row<E>,
  today: string,
) => { pathname: string; params?: Record<string, string> };

function defineRoute<E extends Entity>(
  entity: E,
  route: string | RouteBuilder<NoInfer<E>>,
): [Entity, RouteBuilder] {
  return [
    entity,
    (row, today) => (typeof route === 'string' ? { pathname: route } : route(row as Row<E>, today)),
  ];
}

function defineParentRoute(entity: Entity, pathname: string): [Entity, RouteBuilder] {
  return defineRoute(entity, ({ parentId }) => ({ pathname, params: { id: parentId! } }));
}

/** The screen that a search result opens. */
export const RESULT_ROUTES = new Map([
  defineRoute(planItemEntity, '/plan/item'),
  defineParentRoute(planStepEntity, '/plan/item'),
  defineRoute(calendarEntity, '/calendar/calendars'),
  defineRoute(savedEventEntity, '/calendar/saved-event'),
  defineRoute(eventEntity, ({ repeat, timing: { startDate } }, today) => {
    const nextDate = repeat && findNextOccurrence(repeat, startDate, addDays(today, -1));
    return { pathname: '/calendar/event', params: { date: nextDate ?? startDate } };
  }),
  defineRoute(eventExceptionEntity, ({ parentId, date }) => ({
    pathname: '/calendar/event',
    params: { id: parentId!, date },
  })),
  defineRoute(budgetEntity, '/money'),
  defineRoute(categoryEntity, '/money/category'),
  defineRoute(billEntity, '/money/bill'),
  defineRoute(transactionEntity, '/money/transaction'),
  defineRoute(templateEntity, '/fitness/template'),
  defineRoute(exerciseEntity, '/fitness/exercise'),
  defineRoute(workoutEntity, ({ status }) => ({
    pathname: status === 'active' ? '/fitness/session' : '/fitness/workout',
  })),
  defineParentRoute(templateExerciseEntity, '/fitness/template'),
  defineParentRoute(workoutExerciseEntity, '/fitness/workout'),
  defineRoute(mealPlanEntity, '/meals/plans'),
  defineRoute(savedMealEntity, '/meals/saved-meal'),
  defineRoute(mealEntryEntity, '/meals/meal'),
  defineRoute(shoppingListEntity, '/shopping/list'),
  defineRoute(shoppingItemEntity, '/shopping/item'),
  defineRoute(watchListEntity, '/watch/list'),
  defineRoute(watchItemEntity, '/watch/item'),
]);
