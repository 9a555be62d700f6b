import { transactionEntity } from '@all-one/domain/money';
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

test('an exported calendar goes to the share sheet', async () => {
  const phone = await createPhone();
  await storeEvent(phone, { timing: buildHour('2027-01-14') });
  await phone.openUrl('/export');

  await pressButton(/ICS/);

  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toContain('BEGIN:VTIMEZONE');
});
