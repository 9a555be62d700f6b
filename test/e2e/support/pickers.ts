import { expect } from '@playwright/test';
import { getField, tapButton } from './interactions.ts';

/** A date, time or repeat field. Its accessible name is "<label>: <value>". */
export function getPickerField(scope, label) {
  return scope.getByRole('button', { name: new RegExp(`^${label}: `) });
}

function countMonths(date) {
  return date.getFullYear() * 12 + date.getMonth();
}

/** `date` is YYYY-MM-DD. */
export async function pickDate(page, label, date) {
  await getPickerField(page, label).tap();
  const sheet = page.getByRole('dialog', { name: label });
  const targetDate = new Date(`${date}T12:00`);
  const shownMonth = new Date(`1 ${await sheet.getByRole('heading', { level: 3 }).textContent()}`);
  const monthOffset = countMonths(targetDate) - countMonths(shownMonth);
  for (let index = 0; index < Math.abs(monthOffset); index += 1)
    await tapButton(sheet, monthOffset > 0 ? 'Next month' : 'Previous month');
  await sheet
    .getByRole('radio')
    .nth(targetDate.getDate() - 1)
    .tap();
  await expect(sheet).toBeHidden();
}

export async function pickTime(page, label, time) {
  await getPickerField(page, label).tap();
  const sheet = page.getByRole('dialog', { name: label });
  await getField(sheet, 'Time').fill(time);
  await tapButton(sheet, 'OK');
  await expect(sheet).toBeHidden();
}
