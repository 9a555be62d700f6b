import { budgetEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { setMuted } from '@all-one/domain/notifications';
import { updateSettings } from '@all-one/domain/settings';
import { deleteRecord, editRecord } from '@all-one/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSampleLife } from '../../../../dev/sample/sample-life.ts';
import { createRandom } from '../../../../dev/sample/sample-options.ts';
import { storeSample } from '../../../../dev/sample/store-sample.ts';
import { createTransferAccount, listTransactionLines, NOW } from '../../../../test/support/transfer.ts';
import { BACKUP_ENTITIES } from './backup-format.ts';
import { exportBackup } from './export-backup.ts';

test("a backup of any account restores the same records into another user's new account", () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), fc.integer({ min: 7, max: 30 }), async (seed, dayCount) => {
      const source = await createTransferAccount();
      const { context } = source;
      await storeSample(source.store, [
        ...buildSampleLife({
          context,
          dayCount,
          today: NOW.date,
          timeZone: NOW.timeZone,
          density: 'typical',
          random: createRandom(seed),
        }),
        ...updateSettings(context, { weightUnit: 'lb' }),
        ...setMuted(context, source.readAll(budgetEntity)[0], true),
        deleteRecord(categoryEntity, source.readAll(categoryEntity)[0]),
      ]);
      const target = await createTransferAccount({ currency: 'EUR' });
      const text = (await exportBackup(source.environment)).parts.join('');

      const { problems } = await target.importFile(text.replaceAll(context.userId, 'previous-user'), {
        name: 'backup.json',
      });

      expect(problems).toEqual([]);
      expect(BACKUP_ENTITIES.map(target.readAll)).toEqual(BACKUP_ENTITIES.map(source.readAll));
    }),
    { numRuns: 4 },
  ));

test('in an account that is in use, a backup adds what is missing and overwrites nothing', async () => {
  const account = await createTransferAccount();
  await account.importFile('Date,Payee,Amount\n2027-01-05,Bus,-2.80\n2027-01-06,Tea,-1.00');
  const text = (await exportBackup(account.environment)).parts.join('');
  const [bus, tea] = account.readAll(transactionEntity);
  await account.transact([
    editRecord(transactionEntity, bus, { note: 'Tram' }),
    deleteRecord(transactionEntity, tea),
  ]);

  await account.importFile(text);

  expect(listTransactionLines(account)).toEqual(['2027-01-05 -280 GBP Tram', '2027-01-06 -100 GBP Tea']);
});

test.each([0, 2])('a backup reformatted with an indent of %i restores', async (indent) => {
  const [source, target] = [await createTransferAccount(), await createTransferAccount()];
  await source.importFile('Date,Payee,Amount\n2027-01-05,Café,-2.80');
  const text = (await exportBackup(source.environment)).parts.join('');

  await target.importFile(JSON.stringify(JSON.parse(text), null, indent));

  expect(listTransactionLines(target)).toEqual(['2027-01-05 -280 GBP Café']);
});

test('a workout is restored as one item with its exercises and sets', async () => {
  const [source, target] = [await createTransferAccount(), await createTransferAccount()];
  await source.importFile('Date,Exercise,Weight (kg),Reps\n2027-01-05,Squat,80,5');
  const text = (await exportBackup(source.environment)).parts.join('');

  const { changes } = await target.planFile(text);

  const entityNames = changes.map(({ operations }) => operations.map(({ entity }) => entity));
  expect(entityNames).toContainEqual(['workout', 'workoutExercise', 'workoutSet']);
});
