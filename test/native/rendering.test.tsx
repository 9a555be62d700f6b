import { screen } from '@testing-library/react-native';
import { createFitnessDriver, buildLift, SQUAT } from '../support/fitness-records.ts';
import { fillField, measureRows, pressButton, pressControl } from './support/interactions';
import { createPhone } from './support/launch-app';

let phone;
beforeEach(async () => {
  phone = await createPhone();
});

async function addLines(fieldLabel, lines) {
  for (const line of lines) {
    await fillField(fieldLabel, line);
    await pressButton('Add');
  }
  await measureRows();
}

const isCheckbox = ({ props }) => props.role === 'checkbox';

/** A row is the largest subtree with one check box. A view gets a new props object whenever it is rendered. */
function listRowProps(checkbox) {
  let row = checkbox;
  while (row.parent.queryAll(isCheckbox).length === 1) row = row.parent;
  return row.queryAll(() => true).map(({ props }) => props);
}

async function listRowsRenderedByTick(label) {
  const earlierProps = new Set(screen.getAllByRole('checkbox').flatMap(listRowProps));
  await pressControl('checkbox', label);
  return screen
    .getAllByRole('checkbox')
    .filter((checkbox) => listRowProps(checkbox).some((props) => !earlierProps.has(props)))
    .map(({ props }) => props.accessibilityLabel);
}

test('ticking a shopping item renders only its row', async () => {
  await phone.openUrl('/shopping');
  await pressButton('New list');
  await fillField('Name', 'Party');
  await pressButton('Save');
  await addLines('Add an item', ['Milk', 'Cheese', 'Apples']);
  expect(await listRowsRenderedByTick('Cheese')).toEqual(['Cheese']);
});

test('ticking a task renders only its row', async () => {
  await phone.openUrl('/plan');
  await addLines('Add a task', ['Pay rent', 'Post letter', 'Call the bank']);
  expect(await listRowsRenderedByTick('Post letter')).toEqual(['Post letter']);
});

test('ticking a set renders only its row', async () => {
  await createFitnessDriver(phone).createTemplate([[SQUAT, buildLift(60, 5), buildLift(70, 5)]], 'Legs');
  await phone.openUrl('/fitness');
  await pressButton('Start Legs');
  expect(await listRowsRenderedByTick('Log Squat set 1')).toEqual(['Log Squat set 1']);
});
