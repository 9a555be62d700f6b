import { eventEntity } from '@all-one/domain/calendar';
import { workoutSetEntity } from '@all-one/domain/fitness';
import { mealEntryEntity } from '@all-one/domain/meals';
import { transactionEntity } from '@all-one/domain/money';
import { addPlanItem, planItemEntity } from '@all-one/domain/plan';
import { shoppingItemEntity } from '@all-one/domain/shopping';
import { watchItemEntity } from '@all-one/domain/watch';
import { screen } from '@testing-library/react-native';
import { buildLift, createFitnessDriver, SQUAT } from '../support/fitness-records.ts';
import { fillField, measureRows, pressButton, pressControl } from './support/interactions';
import { createPhone, TODAY } from './support/launch-app';

let phone;
beforeEach(async () => {
  phone = await createPhone();
});

async function createList(name) {
  await pressButton('New list');
  await fillField('Name', name);
  await pressButton('Save');
}

test('Home adds a task from the add line', async () => {
  await phone.openUrl('/add');
  await fillField('Add anything', 'Post letter');
  await pressButton('Add');
  expect(await phone.readAll(planItemEntity)).toMatchObject([{ title: 'Post letter' }]);
});

test('Money adds a transaction', async () => {
  await phone.openUrl('/money');
  await pressButton('Add transaction');
  await fillField('Amount', '12.50');
  await pressControl('radio', 'Food');
  await pressButton('Save');
  expect(await phone.readAll(transactionEntity)).toMatchObject([{ categoryId: 'food', date: TODAY }]);
  expect(screen.getByRole('img', { name: 'Spending by category: Food £12.50' })).toBeOnTheScreen();
});

test('Plan adds a task with a typed date', async () => {
  await phone.openUrl('/plan');
  await fillField('Add a task', 'Pay rent tomorrow');
  await pressButton('Add');
  expect(await phone.readAll(planItemEntity)).toMatchObject([{ title: 'Pay rent' }]);
  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
});

test('Calendar adds an event', async () => {
  await phone.openUrl('/calendar');
  await pressButton('New event');
  await fillField('Title', 'Dentist');
  await pressButton('Save');
  expect(await phone.readAll(eventEntity)).toMatchObject([
    { title: 'Dentist', timing: { startDate: TODAY } },
  ]);
});

test('Calendar shows a later occurrence of a repeating event', async () => {
  await phone.openUrl('/calendar');
  await pressButton('New event');
  await fillField('Title', 'Choir');
  await pressButton(/^Repeat/);
  await pressControl('radio', 'Weekly');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: /January 20, 1 event/ })).toBeOnTheScreen();
});

test('Calendar announces a deadline apart from events', async () => {
  const values = { type: 'task', title: 'Pay rent', date: '2027-01-20', time: null, rule: null };
  await phone.store.transact([addPlanItem(phone.context, values, TODAY)]);
  await phone.openUrl('/calendar');
  expect(screen.getByRole('button', { name: /January 20, 0 events, 1 other item/ })).toBeOnTheScreen();
});

test('Fitness starts a workout and logs a set', async () => {
  await createFitnessDriver(phone).createTemplate([[SQUAT]], 'Legs');
  await phone.openUrl('/fitness');
  await pressButton('Start Legs');
  await fillField('Squat set 1 weight', '60');
  await fillField('Squat set 1 reps', '5');
  await pressControl('checkbox', 'Log Squat set 1');
  expect(await phone.readAll(workoutSetEntity)).toMatchObject([buildLift(60, 5, { isCompleted: true })]);
});

test('Meals fills a slot', async () => {
  await phone.openUrl('/meals');
  await pressButton('Add lunch on Monday');
  await fillField('Meal name', 'Lentil soup');
  await fillField('Calories', '600');
  await pressButton('Save');
  expect(await phone.readAll(mealEntryEntity)).toMatchObject([{ name: 'Lentil soup', kcal: 600 }]);
});

test('Shopping adds an item and ticks it', async () => {
  await phone.openUrl('/shopping');
  await createList('Party');
  await fillField('Add an item', 'Milk');
  await pressButton('Add');
  await measureRows();
  await pressControl('checkbox', 'Milk');
  expect(await phone.readAll(shoppingItemEntity)).toMatchObject([{ name: 'Milk', checked: true }]);
  expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
});

test('Watch adds a title by hand while offline', async () => {
  await phone.openUrl('/watch');
  await createList('Film night');
  await pressButton('Add');
  await pressButton('Add by hand');
  await fillField('Title', 'Harbour Lights');
  await pressButton('Add to list');
  expect(await phone.readAll(watchItemEntity)).toMatchObject([{ title: 'Harbour Lights' }]);
});
