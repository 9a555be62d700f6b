import { addPlanItem } from '@all-one/domain/plan';
import { buildAllDayTiming, savedEventEntity } from '@all-one/domain/calendar';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { createRecord } from '@all-one/sync';
import { buildHour, readOccurrences, readStarts, storeEvent } from '../support/calendar-records.ts';
import { expect, setOffline, test, TODAY } from './support/fixtures.ts';
import {
  chooseOption,
  dragTouch,
  getButton,
  getCenter,
  getField,
  getRow,
  getVisibleText,
  swipeRow,
  tapButton,
} from './support/interactions.ts';
import { getPickerField, pickDate, pickTime } from './support/pickers.ts';
import { keepSnackbarsOpen } from './support/timers.ts';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

async function seedEvent(device, fields) {
  await storeEvent(device, fields);
  await device.sync();
}

function getDayCell(page, dayAndMonth) {
  return page.getByRole('button', { name: new RegExp(`^\\w+,? ${dayAndMonth}, \\d+ event`) });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function openFromMenu(page, label) {
  await tapButton(page, 'More actions');
  await tapButton(page, label);
}

/** The point in the week grid where a day's column meets an hour's line. */
async function getGridPoint(page, weekday, hourLabel) {
  // The grid scrolls to the current hour after its first layout.
  await expect(getVisibleText(page, '17:00')).toBeInViewport();
  const { x } = await getCenter(
    page.getByRole('button', { name: new RegExp(`^${weekday.slice(0, 3)} \\d`) }),
  );
  const { y, height } = await getVisibleText(page, hourLabel).boundingBox();
  return { x, y: y + height / 2 };
}

test('acceptance 6: a saved 60-minute event placed at 18:00 on Friday runs until 19:00', async ({ page }) => {
  await page.goto('/calendar');
  await tapButton(page, 'New event');
  await getField(page, 'Title').fill('Gym');
  await tapButton(page, 'Save as reusable');
  await tapButton(page, 'Save');

  await openFromMenu(page, 'Saved events');
  await getRow(page, 'Gym').tap();
  await pickDate(page, 'Start date', '2027-01-15');
  await pickTime(page, 'Start time', '18:00');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: /^Friday,? 15 January$/ })).toBeVisible();
  await expect(getRow(page, 'Gym')).toContainText('18:00 – 19:00');
});

test.describe('with the app cached', () => {
  test.use({ serviceWorkers: 'allow' });

  test('swiping one occurrence offline asks which, and deletes only that one', async ({ page, device }) => {
    await page.goto('/calendar?date=2027-02-03');
    await setOffline(page, true);
    await tapButton(page, 'New event');
    await getField(page, 'Title').fill('Choir');
    await getPickerField(page, 'Repeat').tap();
    await chooseOption(page, 'Weekly');
    await tapButton(page, 'Save');
    await getDayCell(page, '10 February').tap();
    await expect(page.getByRole('heading', { name: /10 February/ })).toBeVisible();
    await swipeRow(getRow(page, 'Choir'));
    await expect(getButton(page, 'This and later')).toBeVisible();
    await expect(getButton(page, 'All')).toBeVisible();
    await tapButton(page, 'This one');
    await expect(getRow(page, 'Choir')).toBeHidden();

    await setOffline(page, false);
    await expect.poll(() => readStarts(device)).toEqual(['02-03 09:00', '02-17 09:00', '02-24 09:00']);
  });
});

test('a tapped slot starts a lecture that repeats on chosen weekdays until a date', async ({
  page,
  device,
}) => {
  await page.goto('/calendar?view=week');
  const { x, y } = await getGridPoint(page, 'Tuesday', '14:00');
  await page.touchscreen.tap(x, y + 8);
  await getField(page, 'Title').fill('Statistics');
  await getPickerField(page, 'Repeat').tap();
  await chooseOption(page, 'Custom');
  await page.getByRole('checkbox', { name: 'Thursday' }).tap();
  await chooseOption(page, 'On a date');
  await pickDate(page, 'Last day', '2027-01-19');
  await tapButton(page, 'Done');
  await tapButton(page, 'Save');

  await expect(getRow(page, 'Statistics')).toHaveCount(2);
  await expect.poll(() => readStarts(device, JANUARY)).toEqual(['01-12 14:00', '01-14 14:00', '01-19 14:00']);
});

test('holding and dragging moves an event, and Undo moves it back', async ({ page, device }) => {
  await seedEvent(device, { timing: buildHour(TODAY, '10:30') });
  await page.goto('/calendar?view=week');
  await keepSnackbarsOpen(page);
  const to = await getGridPoint(page, 'Friday', '15:00');
  await dragTouch(page, await getCenter(getRow(page, 'Class')), to, { holdMs: 900 });
  await expect(getRow(page, 'Class')).toHaveAccessibleName(/14:30 – 15:30, Friday/);
  await tapButton(page, 'Undo');
  await expect(getRow(page, 'Class')).toHaveAccessibleName(/10:30 – 11:30, Wednesday/);
});

test('swiping a grid changes the period, and Today returns', async ({ page }) => {
  const swipeLeft = () => dragTouch(page, { x: 330, y: 380 }, { x: 80, y: 380 });
  await page.goto('/calendar');
  await getCenter(getDayCell(page, '13 January'));
  await swipeLeft();
  await expect(getHeading(page, 'February 2027')).toBeVisible();
  await chooseOption(page, 'Week');
  await getCenter(page.getByRole('button', { name: 'Mon 1 February 2027' }));
  await swipeLeft();
  await expect(page.getByRole('button', { name: 'Mon 8 February 2027' })).toBeVisible();
  await tapButton(page, 'Today');
  await expect(page.getByRole('img', { name: 'Now' })).toBeVisible();
});

test('an end before the start is refused beside its field', async ({ page }) => {
  await page.goto('/calendar/new-event?title=Dentist');
  await pickTime(page, 'End time', '08:15');
  await tapButton(page, 'Save');
  await expect(getPickerField(page, 'End time')).toContainText('08:15');
  await expect(getVisibleText(page, 'The end must be at or after the start')).toBeVisible();
});

test('the form asks which occurrences to change and to delete', async ({ page, device }) => {
  await seedEvent(device, { timing: buildHour('2027-02-03'), repeat: PRESET_RULES.weekly });
  const readTitles = async () => (await readOccurrences(device)).map(({ title }) => title);
  await page.goto('/calendar?date=2027-02-17');
  await getRow(page, 'Class').tap();
  await getField(page, 'Title').fill('Lab');
  await tapButton(page, 'Save');
  await tapButton(page, 'This and later');
  await expect.poll(readTitles).toEqual(['Class', 'Class', 'Lab', 'Lab']);

  await getRow(page, 'Lab').tap();
  await tapButton(page, 'Delete');
  await tapButton(page, 'All');
  await expect(getVisibleText(page, 'Nothing planned yet.')).toBeVisible();
});

test('an event moved to a new calendar is hidden with that calendar', async ({ page, device }) => {
  await seedEvent(device, { title: 'Sports day', timing: buildAllDayTiming(TODAY) });
  await page.goto('/calendar');
  await openFromMenu(page, 'Calendars and sharing');
  await tapButton(page, 'New calendar');
  await getField(page, 'Name').fill('Family');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await getRow(page, 'Sports day').tap();
  await chooseOption(page, 'Family');
  await tapButton(page, 'Save');
  await expect(getRow(page, 'Sports day')).toBeVisible();

  await openFromMenu(page, 'Calendars and sharing');
  await page.getByRole('checkbox', { name: 'Family' }).tap();
  await tapButton(page, 'Back');
  await expect(getVisibleText(page, 'Nothing planned yet.')).toBeVisible();
});

test('saved shifts are stamped on several days at their usual times', async ({ page, device }) => {
  await device.transact(
    [
      { title: 'Early', startTime: '06:00' },
      { title: 'Night', startTime: '22:00' },
    ].map((shift) => createRecord(device.context, savedEventEntity, { ...shift, durationMin: 480 })),
  );
  await device.sync();
  await page.goto('/calendar/saved-events');
  await tapButton(page, 'Actions for Early');
  await tapButton(page, 'Add to several days');
  await getDayCell(page, '18 January').tap();
  await getDayCell(page, '19 January').tap();
  await chooseOption(page, 'Night');
  await getDayCell(page, '20 January').tap();
  await tapButton(page, 'Add 3 events');

  await expect(getRow(page, 'Early')).toContainText('06:00 – 14:00');
  await expect.poll(() => readStarts(device, JANUARY)).toEqual(['01-18 06:00', '01-19 06:00', '01-20 22:00']);
});

test('a change of zone moves timed events and keeps all-day ones, without a restart', async ({
  openPage,
  user,
  device,
}) => {
  await seedEvent(device, { title: 'Birthday', timing: buildAllDayTiming('2027-06-10') });
  await seedEvent(device, { timing: buildHour('2027-06-10') });
  // A context's own zone could not be overridden later.
  const page = await openPage(user, { timezoneId: '' });
  const session = await page.context().newCDPSession(page);
  await page.goto('/calendar?date=2027-06-10');

  for (const [timezoneId, times] of [
    ['Europe/London', '09:00 – 10:00'],
    ['America/Los_Angeles', '01:00 – 02:00'],
    ['Pacific/Auckland', '20:00 – 21:00'],
  ]) {
    await session.send('Emulation.setTimezoneOverride', { timezoneId });
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(getRow(page, 'Class')).toContainText(times);
    await expect(getRow(page, 'Birthday')).toContainText('All day');
  }
});

test("every view shows a layer's item", async ({ page, device }) => {
  await device.transact(addPlanItem(device.context, { title: 'Essay', date: '2027-01-13' }, '2027-01-13'));
  await device.sync();
  for (const view of ['month', 'week', 'day', 'agenda']) {
    await page.goto(`/calendar?view=${view}`);
    await expect(page.getByText('Essay').filter({ visible: true }).first(), view).toBeVisible();
  }
});
