// Each command takes the scope that `World` builds, and returns the operations of one transaction.
import * as calendar from '@all-one/domain/calendar';
import * as fitness from '@all-one/domain/fitness';
import * as meals from '@all-one/domain/meals';
import * as money from '@all-one/domain/money';
import { setMuted } from '@all-one/domain/notifications';
import * as plan from '@all-one/domain/plan';
import { setReminderLead } from '@all-one/domain/reminders';
import { updateSettings } from '@all-one/domain/settings';
import * as shopping from '@all-one/domain/shopping';
import * as watch from '@all-one/domain/watch';
import { buildPounds } from '../support/money-records.ts';
import { buildValidFields } from '../support/valid-records.ts';

const TODAY = '2027-01-05';
const NEXT_WEEK = '2027-01-12';
const WEEKLY_RULE = 'FREQ=WEEKLY';

const moneyCommands = {
  addBudget: ({ context, text }) => money.addBudget(context, { name: text, currency: 'GBP' }),
  addTransaction: async ({ context, text, pickRow }) =>
    money.addTransaction(context, await pickRow(money.budgetEntity), {
      amount: buildPounds(500),
      date: TODAY,
      note: text,
    }),
  setCategoryLimit: async ({ context, random, pickRow }) =>
    money.setCategoryLimit(
      context,
      await pickRow(money.categoryEntity),
      '2027-01',
      buildPounds(random.getInteger(9000)),
    ),
  async addBill({ context, text, pickRow }) {
    const { effectiveDate, ...schedule } = buildValidFields(money.billTermsEntity);
    return money.addBill(context, await pickRow(money.budgetEntity), { name: text, ...schedule }, TODAY);
  },
};

const shoppingCommands = {
  addShoppingList: ({ context, text }) => shopping.addShoppingList(context, text),
  async addShoppingItems(scope) {
    const draft = { name: scope.random.pickItem(['Milk', 'Eggs', 'Bread']), quantity: '2' };
    return shopping.addShoppingItems(scope.context, await pickShoppingTarget(scope), [draft]);
  },
  setItemsChecked: async ({ random, pickRow }) =>
    shopping.setItemsChecked([await pickRow(shopping.shoppingItemEntity)], random.getBoolean(75)),
  clearCheckedItems: async (scope) =>
    shopping.clearCheckedItems(scope.context, await pickShoppingTarget(scope)),
  moveItemToList: async ({ context, pickRow }) =>
    shopping.moveItemToList(
      context,
      await pickRow(shopping.shoppingItemEntity),
      await pickRow(shopping.shoppingListEntity),
    ),
};

async function pickShoppingTarget({ pickRow, readAll, readChildren }) {
  const list = await pickRow(shopping.shoppingListEntity);
  const items = await readChildren(shopping.shoppingItemEntity, list);
  return { list, items, products: await readAll(shopping.productEntity) };
}

const mealCommands = {
  async addMeal({ context, random, text, readAll }) {
    const mealPlan = random.pickItem(await readAll(meals.mealPlanEntity));
    return meals.addMeal(context, mealPlan, { name: text, date: TODAY, slot: 'lunch' });
  },
  updateMeal: async ({ context, text, pickRow }) =>
    meals.updateMeal(
      context,
      await pickRow(meals.mealEntryEntity),
      { name: text },
      await pickRow(meals.mealPlanEntity),
    ),
  repeatWeek: async ({ context, pickRow, readAll }) =>
    meals.repeatWeek(
      context,
      [await pickRow(meals.mealEntryEntity)],
      2,
      await readAll(meals.mealEntryEntity),
    ),
};

const calendarCommands = {
  async addEvent({ context, random, text, readAll }) {
    const calendars = calendar.listTargetCalendars(await readAll(calendar.calendarEntity), context.userId);
    const timing = { startDate: TODAY, endDate: TODAY, time: null };
    return calendar.addEvent(context, random.pickItem(calendars).spaceId, {
      title: text,
      timing,
      repeat: WEEKLY_RULE,
    });
  },
  editOccurrences: async (scope) =>
    calendar.editOccurrences(scope.context, await pickOccurrenceTarget(scope), { title: scope.text }),
  deleteOccurrences: async (scope) =>
    calendar.deleteOccurrences(scope.context, await pickOccurrenceTarget(scope)),
};

async function pickOccurrenceTarget({ random, pickRow, readChildren }) {
  const isWeekly = ({ repeat, timing }) => repeat === WEEKLY_RULE && timing.startDate === TODAY;
  const event = await pickRow(calendar.eventEntity, isWeekly);
  const series = { event, exceptions: await readChildren(calendar.eventExceptionEntity, event) };
  return { series, date: NEXT_WEEK, scope: random.pickItem(['single', 'following', 'all']) };
}

const planCommands = {
  addPlanItem: ({ context, random, text }) => [
    plan.addPlanItem(
      context,
      { title: text, date: TODAY, rule: random.pickItem([WEEKLY_RULE, null]) },
      TODAY,
    ),
  ],
  addStep: async (scope) =>
    plan.addStep(scope.context, await pickPlanEntry(scope), { title: scope.text, deadline: null }, TODAY),
  toggleEntry: async (scope) => plan.toggleEntry(scope.context, await pickPlanEntry(scope), TODAY).operations,
};

async function pickPlanEntry({ pickRow, readChildren }) {
  const item = await pickRow(plan.planItemEntity);
  return plan.buildItemEntry(item, await readChildren(plan.planStepEntity, item));
}

const fitnessCommands = {
  startWorkout({ context }) {
    const drafts = [{ exerciseId: 'squat', name: 'Squat', kind: 'strength', sets: [{ reps: 5 }, {}] }];
    const localTime = { epochMs: context.getTime(), timeZone: 'Europe/London', date: TODAY, time: '18:00' };
    return fitness.startWorkout(context, { type: 'empty' }, drafts, localTime);
  },
  async addSet({ context, pickRow, readChildren }) {
    const entry = await pickRow(fitness.workoutExerciseEntity);
    const [block] = fitness.buildBlocks([entry], await readChildren(fitness.workoutSetEntity, entry), []);
    return fitness.addSet(context, fitness.WORKOUT_CONTENT, block);
  },
  async finishWorkout({ context, pickRow, readAll, readChildren }) {
    const workout = await pickRow(fitness.workoutEntity, ({ status }) => status === 'active');
    const entries = await readChildren(fitness.workoutExerciseEntity, workout);
    const blocks = fitness.buildBlocks(entries, await readAll(fitness.workoutSetEntity), []);
    return fitness.finishWorkout(context, workout, blocks, { rating: 4 });
  },
  deleteWorkout: async ({ pickRow }) => fitness.deleteWorkout(await pickRow(fitness.workoutEntity)),
};

const watchCommands = {
  addWatchList: ({ context, text }) => watch.addWatchList(context, text),
  async addTitles({ context, random, text, pickRow, readChildren }) {
    const list = await pickRow(watch.watchListEntity);
    const title = { externalId: `sample-${random.getInteger(3)}`, title: text, type: 'movie' };
    return watch.addTitles(context, list, await readChildren(watch.watchItemEntity, list), [title]);
  },
  markWatched: async ({ pickRow }) => watch.markWatched(await pickRow(watch.watchItemEntity), TODAY),
  setStars: async ({ context, random, pickRow }) =>
    watch.setStars(context, await pickRow(watch.watchItemEntity), 1 + random.getInteger(5)),
};

const settingsCommands = {
  updateSettings: ({ context, random }) =>
    updateSettings(context, { kcalTarget: 1 + random.getInteger(3000) }),
  setReminderLead: ({ context, random }) => setReminderLead(context, 'default', random.getInteger(60)),
  setMuted: async ({ context, random, pickRow }) =>
    setMuted(context, await pickRow(money.budgetEntity), random.getBoolean()),
};

/** The first command of each module needs no existing record. */
export const MODULE_COMMANDS = [
  moneyCommands,
  shoppingCommands,
  mealCommands,
  calendarCommands,
  planCommands,
  fitnessCommands,
  watchCommands,
  settingsCommands,
];
