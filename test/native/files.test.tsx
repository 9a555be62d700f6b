import { transactionEntity } from '@all-one/domain/money';
import { act } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { buildHour, storeEvent } from '../support/calendar-records.ts';
import { pressButton } from './support/interactions';
import { createPhone } from './support/launch-app';

test('a picked bank file is imported', async () => {
  const file = new File(Paths.cache, 'statement.csv');
  file.create();
  await file.write('Date,Description,Amount\n2027-01-12,Café,-3.50\n');
  getDocumentAsync.mockResolvedValue({ assets: [{ name: file.name, uri: file.uri, size: file.size }] });
  const phone = await createPhone();
  await phone.openUrl('/import');

  await pressButton('Choose a file');
  await pressButton('Import');

  expect(await phone.readAll(transactionEntity)).toMatchObject([{ note: 'Café', date: '2027-01-12' }]);
});

/** Returns the file that went to the share sheet. */
async function exportCalendar(phone) {
  await storeEvent(phone, { timing: buildHour('2027-01-14') });
  await phone.openUrl('/export');
  await pressButton(/ICS/);
  return new File(shareAsync.mock.lastCall[0]);
}

test('an exported calendar goes to the share sheet', async () => {
  const file = await exportCalendar(await createPhone());
  expect(await file.text()).toContain('BEGIN:VTIMEZONE');
});

test('signing out deletes exported files and the copies of picked ones', async () => {
  const phone = await createPhone();
  const exportedFile = await exportCalendar(phone);
  const pickedFile = new File(Paths.cache, 'DocumentPicker', 'statement.csv');
  pickedFile.create({ intermediates: true });

  await act(() => phone.signOut());

  expect([exportedFile.exists, pickedFile.exists]).toEqual([false, false]);
});
