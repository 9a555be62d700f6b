import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from './support/interactions';
import { createPhone } from './support/launch-app';

async function pickOnAndroid(fieldName, date) {
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, date));
  await pressButton(fieldName);
}

async function pickOnIos(fieldName, date) {
  await pressButton(fieldName);
  const [picker] = screen.container.queryAll(({ type }) => type === 'SystemPicker');
  await fireEvent(picker, 'valueChange', {}, date);
  await pressButton('OK');
}

const pickValue = Platform.select({ android: pickOnAndroid, ios: pickOnIos });

// The presets' time zone is New York's.
beforeEach(async () => {
  await (await createPhone()).openUrl('/calendar/new-event');
});

test("the system's picker sets a date", async () => {
  await pickValue(/^Start date: /, new Date('2027-01-14T23:00-05:00'));
  expect(screen.getByRole('button', { name: 'Start date: Tomorrow' })).toBeOnTheScreen();
});

test("the system's picker sets a time", async () => {
  await pickValue(/^Start time: /, new Date('2024-02-07T11:35-05:00'));
  expect(screen.getByRole('button', { name: /^Start time: 11:35/ })).toBeOnTheScreen();
});
