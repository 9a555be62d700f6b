import { expect } from '@playwright/test';
import { tapButton } from './interactions.ts';

/** A date, time or repeat field. Its accessible name is "<label>: <value>". */
export function getPickerField(scope, label) {
  return scope.getByRole('button', { name: new RegExp(`^${label}: `) });
}

/** The months since year 0 of the page that the open date picker shows. It also renders the neighbouring pages. */
function readShownMonthIndex(page) {
  return page.getByTestId(/^react-native-paper-dates-day-\d+-\d+-15$/).evaluateAll((days) => {
    const shownDay = days.find((day) => {
      const { x, y, width, height } = day.getBoundingClientRect();
      return day.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    });
    const [year, month] = shownDay?.dataset.testid.split('-').slice(-3).map(Number) ?? [];
    return shownDay ? year * 12 + month : null;
  });
}

/** Chooses `date` (YYYY-MM-DD) in the date picker that is open. */
async function selectDate(page, date) {
  const [year, month, day] = date.split('-').map(Number);
  const targetIndex = year * 12 + month - 1;
  await expect.poll(() => readShownMonthIndex(page)).not.toBeNull();
  for (let index = await readShownMonthIndex(page); index !== targetIndex;) {
    await page.getByTestId(`react-native-paper-dates-${index < targetIndex ? 'next' : 'prev'}-month`).tap();
    index += Math.sign(targetIndex - index);
    await expect.poll(() => readShownMonthIndex(page)).toBe(index);
  }
  await page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`).tap();
}

/** Types `time` (HH:MM) into the time picker that is open. The locale must use the 24-hour clock. */
async function selectTime(page, time) {
  await tapButton(page, 'toggle keyboard');
  const inputs = page.locator('input[maxlength="2"]');
  for (const [index, digits] of time.split(':').entries()) {
    // Focus makes the input drop its leading zero, which would undo the selection that `fill` makes.
    await inputs.nth(index).tap();
    await inputs.nth(index).fill(digits);
  }
  await tapButton(page, 'OK');
  await expect(inputs).toHaveCount(0);
}

export async function pickDate(page, label, date) {
  await getPickerField(page, label).tap();
  await selectDate(page, date);
}

export async function pickTime(page, label, time) {
  await getPickerField(page, label).tap();
  await selectTime(page, time);
}
