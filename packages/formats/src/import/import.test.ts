import { schema } from '@all-one/domain/schema';
import * as fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import {
  createTransferAccount,
  createTransferDriver,
  listTransactionLines,
  readFixture,
} from '../../../../test/support/transfer.ts';
import { exportBackup, ImportError, openImportFile } from '../index.ts';

const FIXTURE_NAMES = [
  'statement.csv',
  'statement.ofx',
  'statement.qif',
  'strong.csv',
  'hevy.csv',
  'fitnotes.csv',
  'calendar.ics',
  'todoist.csv',
  'ticktick.csv',
  'letterboxd-diary.csv',
  'imdb.csv',
];

async function buildBackup() {
  const account = await createTransferAccount();
  for (const name of FIXTURE_NAMES) await account.importFile(readFixture(name));
  return (await exportBackup(account.environment)).parts.join('');
}

const FILES = [
  ...FIXTURE_NAMES.map((name) => [name, readFixture(name)]),
  ['transactions.csv', "Date,Amount,Currency,Kind,Category,Note\n2027-01-05,-2.80,GBP,spending,Trips,'=1\n"],
  ['backup.json', await buildBackup()],
];

const damageArbitrary = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    removedLength: fc.oneof(fc.nat(3), fc.nat(200)),
    inserted: fc.oneof(
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.constantFrom(
        '"',
        ',',
        ';',
        '\n',
        '\0',
        '-',
        '9',
        '9'.repeat(30),
        '1e99',
        '&#0;',
        'x'.repeat(600),
        '\\ud800',
      ),
    ),
  }),
  { minLength: 1, maxLength: 3 },
);

function applyDamage(text, { position, removedLength, inserted }) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + inserted + text.slice(index + removedLength);
}

describe.each(FILES)('%s', (name, text) => {
  test('undo leaves the account as it was', async () => {
    const account = await createTransferAccount();
    const before = schema.entities.map(account.readAll);
    await account.importFile(text, { name });
    await account.undoLastImport();
    expect(schema.entities.map(account.readAll)).toEqual(before);
  });

  test('imports in full again after an undo', async () => {
    const account = await createTransferAccount();
    const countRecords = () => schema.entities.map((entity) => account.readAll(entity).length);
    await account.importFile(text, { name });
    const expected = countRecords();
    await account.undoLastImport();
    await account.importFile(text, { name });
    expect(countRecords()).toEqual(expected);
  });

  test('when damaged, it is refused with a message or gives a plan that the store accepts', () =>
    fc.assert(
      fc.asyncProperty(damageArbitrary, async (damages) => {
        const account = await createTransferAccount();
        const damagedText = damages.reduce(applyDamage, text);
        const plan = await account.planFile(damagedText, { name }).catch((error) => {
          if (!(error instanceof ImportError)) throw error;
        });
        if (plan?.questions.length === 0)
          await expect(account.importFile(damagedText, { name })).resolves.toBeDefined();
      }),
      { numRuns: 50 },
    ));
});

test.each([
  ['PK\x03\x04', 'ZIP archive'],
  ['%PDF-1.7', 'PDF'],
  [' \n', 'empty'],
  ['Dear diary,\nnothing happened.', 'no rows with a date and an amount'],
  ['Date,Description,Amount\n', 'column names but no rows'],
  ['Date,Weight,Reps\n2027-01-05,60,5', 'no exercise name column'],
  ['Date,Description,Amount\n2027-01-05,"Bus,-1\n2027-01-06,Bus,-1\n', 'Row 2 has a quotation mark'],
  ['{"tasks":[]}', "isn't an All One backup"],
  ['{"format":"all-one-backup","version":2}', 'newer version'],
  ['{"format":"all-one-backup","version":1,"rec', 'damaged or incomplete'],
])('refuses %j and names the cause', async (text, expectedText) => {
  await expect((await createTransferAccount()).planFile(text)).rejects.toThrow(expectedText);
});

test('refuses a file past the size limit without reading it', async () => {
  const readBytes = vi.fn();
  await expect(openImportFile({ name: 'big.csv', byteCount: 20_000_001, readBytes })).rejects.toThrow(
    'the limit is 20 MB',
  );
  expect(readBytes).not.toHaveBeenCalled();
});

describe('an interrupted import', () => {
  const ROW_COUNT = 600;
  const CSV = `Date,Description,Amount\n${'2027-01-05,Bus,-2.80\n'.repeat(ROW_COUNT)}`;

  async function interruptImport() {
    const account = await createTransferAccount();
    const transact = (operations) =>
      listTransactionLines(account).length > 0
        ? Promise.reject(new Error('Disk full'))
        : account.store.transact(operations);
    await expect(
      createTransferDriver(account, { store: { ...account.store, transact } }).importFile(CSV),
    ).rejects.toThrow('Disk full');
    return account;
  }

  test('finishes when it is run again', async () => {
    const account = await interruptImport();
    await account.importFile(CSV);
    expect(listTransactionLines(account)).toHaveLength(ROW_COUNT);
  });

  test('can be undone', async () => {
    const account = await interruptImport();
    await account.undoLastImport();
    expect(listTransactionLines(account)).toEqual([]);
  });
});
