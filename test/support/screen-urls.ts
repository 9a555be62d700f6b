import { eventEntity, savedEventEntity } from '@all-one/domain/calendar';
import { exerciseEntity, templateEntity, workoutEntity } from '@all-one/domain/fitness';
import { mealEntryEntity, savedMealEntity } from '@all-one/domain/meals';
import { billEntity, billTermsEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { planItemEntity, planStepEntity } from '@all-one/domain/plan';
import { shoppingItemEntity, shoppingListEntity } from '@all-one/domain/shopping';
import { watchItemEntity, watchListEntity } from '@all-one/domain/watch';

/** The entity of each screen that shows one record. One that is missing here shows "Not here", and fails. */
const RECORD_ENTITIES = {
  '/calendar/event': eventEntity,
  '/calendar/saved-event': savedEventEntity,
  '/calendar/stamp': savedEventEntity,
  '/fitness/add-exercise': workoutEntity,
  '/fitness/add-template-exercise': templateEntity,
  '/fitness/exercise': exerciseEntity,
  '/fitness/finish': workoutEntity,
  '/fitness/schedule-template': templateEntity,
  '/fitness/schedule-workout': workoutEntity,
  '/fitness/session': workoutEntity,
  '/fitness/template': templateEntity,
  '/fitness/workout': workoutEntity,
  '/fitness/workout-details': workoutEntity,
  '/meals/meal': mealEntryEntity,
  '/meals/saved-meal': savedMealEntity,
  '/money/bill': billEntity,
  '/money/category': categoryEntity,
  '/money/occurrence': billTermsEntity,
  '/money/transaction': transactionEntity,
  '/plan/edit-item': planItemEntity,
  '/plan/item': planItemEntity,
  '/plan/step': planStepEntity,
  '/shopping/aisles': shoppingListEntity,
  '/shopping/history': shoppingListEntity,
  '/shopping/item': shoppingItemEntity,
  '/shopping/list': shoppingListEntity,
  '/watch/edit-title': watchItemEntity,
  '/watch/item': watchItemEntity,
  '/watch/list': watchListEntity,
};

/** Every workout screen accepts a done workout, and Groceries is the sample's longest list. */
function isPreferredRecord({ status, name }) {
  return status === 'done' || name === 'Groceries';
}

/** Adds the parameters of one of the device's records, where the screen needs one. */
export async function buildScreenUrl(device, path) {
  if (!(path in RECORD_ENTITIES)) return path;
  const rows = await device.readAll(RECORD_ENTITIES[path]);
  const { spaceId, id, parentId, startDate } = rows.find(isPreferredRecord) ?? rows[0];
  const specialParams = {
    '/calendar/stamp': { savedId: id },
    '/money/occurrence': { spaceId, id: parentId, date: startDate },
  };
  return `${path}?${new URLSearchParams(specialParams[path] ?? { spaceId, id })}`;
}
