import { PRESET_RULES } from '@all-one/domain/recurrence';
import { createPlanDriver } from '../support/plan-records.ts';
import { expect, setOffline, test, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  dragHandleTo,
  getButton,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const getDateChip = (page) => page.getByRole('button', { name: /^Remove / });
const getGroupHeading = (page, name) => page.getByRole('heading', { name, exact: true });

/** Each of `items` is the arguments of `addItem`. */
async function openSeededPlan(page, device, ...items) {
  const plan = createPlanDriver(device, TODAY);
  for (const item of items) await plan.addItem(...item);
  await device.sync();
  await page.goto('/plan');
  return plan;
}

async function addSteps(page, titles) {
  await getField(page, 'Add a step').tap();
  for (const title of titles) await page.keyboard.type(`${title}\n`);
}

test('acceptance 5: a project shows 67% after two of three steps, and is done after the third', async ({
  page,
}) => {
  await page.goto('/plan');
  await tapButton(page, 'Add task');
  await getField(page, 'Title').fill('Move house');
  await chooseOption(page, 'Project');
  await tapButton(page, 'Save');
  await getRow(page, 'Move house').tap();
  await addSteps(page, ['Pack', 'Hire a van', 'Unpack']);

  await getCheckbox(page, 'Pack').tap();
  await getCheckbox(page, 'Hire a van').tap();
  await expect(getVisibleText(page, '67%')).toBeVisible();
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Move house')).toContainText('67%');
  await expect(getCheckbox(page, 'Move house')).not.toBeChecked();

  await getRow(page, 'Move house').tap();
  await getCheckbox(page, 'Unpack').tap();
  await tapButton(page, 'Back');
  await expect(getRow(page, 'Move house')).toContainText('100%');
  await expect(getCheckbox(page, 'Move house')).toBeChecked();
});

test('a task with a deadline takes two taps, and dismissing a date keeps its word', async ({
  page,
  device,
}) => {
  const plan = await openSeededPlan(page, device);
  await getField(page, 'Add a task').tap();
  await page.keyboard.type('Essay draft friday 5pm');
  await expect(getDateChip(page)).toContainText('Fri 15 Jan, 17:00');
  await tapButton(page, 'Add');

  await page.keyboard.type('Pay rent tomorrow');
  await getDateChip(page).tap();
  await page.keyboard.press('Enter');
  await expect.poll(plan.readOpenEntries).toMatchObject([
    { title: 'Essay draft', deadline: { date: '2027-01-15', time: '17:00' } },
    { title: 'Pay rent tomorrow', deadline: null },
  ]);
});

test('one tap ticks a task, which stays in view and is later under Done', async ({ page, device }) => {
  const plan = await openSeededPlan(page, device, [{ title: 'Post letter' }]);
  await getCheckbox(page, 'Post letter').tap();
  await expect.poll(plan.readOpenEntries).toEqual([]);
  await expect(getCheckbox(page, 'Post letter')).toBeChecked();

  await page.reload();
  await tapButton(page, 'Show done items');
  await expect(getCheckbox(page, 'Post letter')).toBeChecked();
});

test('two taps postpone a task, and one moves all that is overdue to today', async ({ page, device }) => {
  const overdueItems = ['First', 'Second', 'Third'].map((title) => [{ title, date: '2027-01-11' }]);
  const plan = await openSeededPlan(page, device, ...overdueItems);
  await tapButton(page, 'Postpone First');
  await getRow(page.getByRole('dialog'), 'Tomorrow').tap();
  await tapButton(page, 'Move all to today');

  await expect(getGroupHeading(page, 'Overdue')).toBeHidden();
  await expect
    .poll(async () => (await plan.readOpenEntries()).map(({ deadline }) => deadline.date))
    .toEqual(['2027-01-14', TODAY, TODAY]);
});

test('the type filter narrows the list and sets the type of a new item', async ({ page, device }) => {
  await openSeededPlan(page, device, [{ title: 'Post letter' }]);
  await expect(getRow(page, 'Post letter')).toBeVisible();
  await chooseOption(page, 'Assignments');
  await getField(page, 'Add an assignment').fill('Lab report');
  await tapButton(page, 'Add');
  await expect(getRow(page, 'Lab report')).toBeVisible();
  await expect(getRow(page, 'Post letter')).toBeHidden();
});

test('steps are dragged into order and swiped away', async ({ page, device }) => {
  const plan = await openSeededPlan(page, device, [{ title: 'Essay' }, ['Draft', 'Proofread', 'Research']]);
  const readStepTitles = async () => (await plan.findEntry('Essay')).steps.map(({ title }) => title);
  await getRow(page, 'Essay').tap();
  await dragHandleTo(getButton(page, 'Reorder Research'), getButton(page, 'Reorder Draft'));
  await expect.poll(readStepTitles).toEqual(['Research', 'Draft', 'Proofread']);

  await swipeRow(getRow(page, 'Proofread'));
  await expect(getVisibleText(page, '0 of 2 steps')).toBeVisible();
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a repeating task comes back when its last steps are ticked on two devices', async ({
    page,
    device,
  }) => {
    const plan = await openSeededPlan(page, device, [
      { title: 'Routine', rule: PRESET_RULES.daily },
      ['Stretch', 'Read'],
    ]);
    await getRow(page, 'Routine').tap();
    await setOffline(page, true);
    await getCheckbox(page, 'Stretch').tap();
    await plan.toggleDone('Read');
    await setOffline(page, false);
    await expect.poll(plan.readOpenEntries).toMatchObject([{ deadline: { date: '2027-01-14' } }]);
  });
});
