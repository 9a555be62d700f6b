import { addBill, budgetEntity, categoryEntity, transactionEntity } from '@all-one/domain/money';
import { PRESET_RULES } from '@all-one/domain/recurrence';
import { editRecord } from '@all-one/sync';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildPounds, buildSpending } from '../../../../test/support/money-records.ts';
import {
  createTransferAccount,
  listTransactionLines,
  readFixture,
} from '../../../../test/support/transfer.ts';

const BUS = '2027-01-05,Bus,-2.80';
const buildCsv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');
let account;

beforeEach(async () => {
  account = await createTransferAccount();
});

function addSpending(date, note, minorUnits, categoryId = null) {
  return account.transact(
    buildSpending(account.context, { date, note, categoryId, amount: buildPounds(minorUnits) }),
  );
}

describe('importing again', () => {
  test('keeps two identical rows', async () => {
    await account.importFile(buildCsv(BUS, BUS));
    expect(listTransactionLines(account)).toEqual(Array(2).fill('2027-01-05 -280 GBP Bus'));
  });

  test('reports both identical rows as already there', async () => {
    await account.importFile(buildCsv(BUS, BUS));
    const plan = await account.importFile(buildCsv(BUS, BUS));
    expect(plan.existing).toHaveLength(2);
    expect(listTransactionLines(account)).toHaveLength(2);
  });

  test('adds only the third of three identical rows', async () => {
    await account.importFile(buildCsv(BUS, BUS));
    await account.importFile(buildCsv(BUS, BUS, BUS));
    expect(listTransactionLines(account)).toHaveLength(3);
  });

  test('recognises a row that the user has since edited', async () => {
    await account.importFile(buildCsv(BUS));
    await account.transact(
      editRecord(transactionEntity, account.readAll(transactionEntity)[0], {
        note: 'Tram',
        date: '2027-02-01',
      }),
    );
    expect((await account.planFile(buildCsv(BUS))).changes).toEqual([]);
  });

  test("does not take the previous statement's fare for the next day's", async () => {
    await account.importFile(buildCsv(BUS));
    expect((await account.planFile(buildCsv('2027-01-06,Bus,-2.80'))).changes).toHaveLength(1);
  });

  test('matches a booked row to its earlier pending form', async () => {
    await account.importFile('Date,Description,Amount,Status\n2027-01-05,CAFE*,-4.10,Pending');
    const plan = await account.planFile(
      'Date,Description,Amount,Status\n2027-01-07,Corner Cafe,-4.10,Posted',
    );
    expect([plan.changes.length, plan.matches.length]).toEqual([0, 1]);
  });
});

describe('matching typed entries', () => {
  test.each([
    ['2027-01-02', 1],
    ['2027-01-08', 1],
    ['2027-01-01', 0],
  ])('spending typed on %s gives %i matches', async (date, expectedCount) => {
    await addSpending(date, 'Fare', 280);
    expect((await account.planFile(buildCsv(BUS))).matches).toHaveLength(expectedCount);
  });

  test('one typed entry accounts for only one row', async () => {
    await addSpending('2027-01-05', 'Fare', 280);
    expect((await account.planFile(buildCsv(BUS, BUS))).changes).toHaveLength(1);
  });

  test('a match can be added anyway', async () => {
    await addSpending('2027-01-05', 'Fare', 280);
    const [{ answerName }] = (await account.planFile(buildCsv(BUS))).matches;
    await account.importFile(buildCsv(BUS), { answers: { [answerName]: 'add' } });
    expect(listTransactionLines(account)).toHaveLength(2);
  });

  test("a row matches a bill's occurrence", async () => {
    const bill = {
      name: 'Rent',
      kind: 'spending',
      amount: buildPounds(90_000),
      categoryId: null,
      startDate: '2026-11-01',
      rule: PRESET_RULES.monthly,
    };
    await account.transact(addBill(account.context, account.readAll(budgetEntity)[0], bill, '2026-11-01'));
    const plan = await account.planFile(buildCsv('2027-01-03,LETTINGS LTD,-900.00'));
    expect(plan.matches[0].summary.detail).toBe('Matches the bill “Rent”');
  });
});

describe('categories', () => {
  test("reuses or creates the file's categories", async () => {
    await account.importFile(
      'Date,Payee,Category,Amount\n2027-01-05,Shop,FOOD,-1.00\n2027-01-06,Vet,Pets,-2.00',
    );
    const namesById = new Map(account.readAll(categoryEntity).map(({ id, name }) => [id, name]));
    expect(account.readAll(transactionEntity).map(({ categoryId }) => namesById.get(categoryId))).toEqual([
      'Food',
      'Pets',
    ]);
  });

  test('takes the category of an earlier transaction with the same note', async () => {
    await addSpending('2026-06-01', 'bus', 250, 'transport');
    expect((await account.planFile(buildCsv(BUS))).changes[0].summary.detail).toBe('Transport');
  });
});

describe('what a file leaves open', () => {
  test.each([
    ['dateOrder', '01/02/2027,Shop,-1.00'],
    ['dateOrder', '26-01-05,Shop,-1.00\n26-01-20,Shop,-1.00'],
    ['spendingSign', '2027-01-05,Shop,4.00\n2027-01-06,Cinema,9.00'],
    ['spendingSign', '2027-01-05,Shop,4.00\n2027-01-06,Cinema,9.00\n2027-01-07,Other,-5.00'],
    ['decimalMark', '2027-01-05,Shop,-1.250'],
  ])('asks for %s given %j', async (expectedName, rows) => {
    expect((await account.planFile(buildCsv(rows))).questions.map(({ name }) => name)).toEqual([
      expectedName,
    ]);
  });

  test('refuses to store a plan that has an open question', async () => {
    await expect(account.importFile(buildCsv('01/02/2027,Shop,-1.00'))).rejects.toThrow('unanswered');
  });

  test('asks what an unknown direction word means', async () => {
    const { questions } = await account.planFile(
      'Date,Payee,Type,Amount\n2027-01-05,Shop,Sale,4.00\n2027-01-06,Bank,Payment,9.00',
    );
    expect(questions.map(({ question }) => question)).toEqual(['Is “Payment” money out or money in?']);
  });

  test('remembers answers and corrected columns for the layout', async () => {
    const header = 'Date,Payee,Place,Amount\n';
    await account.importFile(`${header}01/02/2027,A,Leeds,-1.00`, {
      answers: { dateOrder: 'monthFirst', 'column.note': '2' },
    });
    await account.importFile(`${header}03/04/2027,B,York,-1.00`);
    expect(listTransactionLines(account)[1]).toBe('2027-03-04 -100 GBP York');
  });

  test('prefers what the file proves to a remembered date order', async () => {
    await account.importFile(buildCsv('01/02/2027,A,-1.00'), { answers: { dateOrder: 'monthFirst' } });
    const plan = await account.planFile(buildCsv('03/04/2027,B,-1.00', '13/04/2027,C,-1.00'));
    expect(plan.changes[0].summary.date).toBe('2027-04-03');
  });

  test('lets the user change an unstated currency', async () => {
    await account.importFile(buildCsv(BUS), { answers: { currency: 'EUR' } });
    expect(listTransactionLines(account)).toEqual(['2027-01-05 -280 EUR Bus']);
  });

  const buildCurrencyCsv = (cell) => `Date,Description,Amount,Currency\n${BUS},${cell}`;

  test.each(['eur', 'EUR.', 'ＥＵＲ', '€', 'Euro'])('a currency cell of %s means euros', async (cell) => {
    await account.importFile(buildCurrencyCsv(cell));
    expect(listTransactionLines(account)).toEqual(['2027-01-05 -280 EUR Bus']);
  });

  test.each(['-', 'N/A'])(
    'a currency column that mostly holds %s describes foreign payments',
    async (filler) => {
      await account.importFile(`${buildCurrencyCsv(filler)}\n${BUS},${filler}\n2027-01-06,Hotel,-90.00,USD`);
      expect(listTransactionLines(account)).toContain('2027-01-06 -9000 GBP Hotel');
    },
  );

  test.each(['Kronor', '$', 'Bolívar Soberano'])('asks which currency a cell of %s means', async (cell) => {
    const { questions } = await account.planFile(buildCurrencyCsv(cell));
    expect(questions).toMatchObject([{ question: `Which currency is “${cell}”?` }]);
  });

  test("gives a currency's name the answered code in its own rows only", async () => {
    const csv = `${buildCurrencyCsv('Kronor')}\n2027-01-06,Tram,-3.00,EUR`;
    const [question] = (await account.planFile(csv)).questions;
    await account.importFile(csv, { answers: { [question.name]: 'SEK' } });
    expect(listTransactionLines(account)).toEqual(['2027-01-05 -280 SEK Bus', '2027-01-06 -300 EUR Tram']);
  });
});

describe('rows', () => {
  test.each([
    ['2027-02-30,Shop,-1.00', '“2027-02-30” is not a date.'],
    ['2027-01-06,Shop,n/a', '“n/a” is not an amount.'],
    ['Pending,Shop,-1.00', 'It is still pending and has no date yet.'],
    ['2027-01-06,Shop,-1.005', '1.005 has more decimal places than GBP has. Check the currency.'],
    [
      '2027-01-06,Shop,-12,50',
      'It has more cells than there are columns. A comma may have split its amount.',
    ],
  ])('reports %j and imports the rest', async (row, message) => {
    const plan = await account.importFile(buildCsv(BUS, row, BUS));
    expect(plan.problems).toEqual([{ location: 'Row 3', message }]);
    expect(listTransactionLines(account)).toHaveLength(2);
  });

  test('adds a fee that the running balance shows was charged', async () => {
    await account.importFile(
      'Date,Payee,Amount,Fee,Balance\n2027-01-05,A,-1.00,0,99.00\n2027-01-06,B,-10.00,0.50,88.50',
    );
    expect(listTransactionLines(account)[1]).toBe('2027-01-06 -1050 GBP B');
  });

  test.each([
    ['semicolons and decimal commas', 'Date;Description;Amount\r\n14.01.2027;Café;-1.234,50\r\n'],
    ['tabs and a title', 'Statement\n\nDATE\tDESCRIPTION\tAMOUNT\n14 Jan 2027\tCafé\t(1,234.50)'],
    ['spaces after commas', 'Date, Description, Amount\n1/14/27, Café, "−£1,234.50"'],
    ['serial numbers', 'Amount,Date,Description\n-1.2345E+03,46401,Cafe\u0301'],
    ['each line in one cell', '"Date,Description,Amount"\n"2027-01-14,Café,""-1,234.50"""'],
    ['Windows-1252', Buffer.from('Date,Description,Amount\n14/01/2027,Café,-£1234.50', 'latin1')],
    ['UTF-16', Buffer.from('\uFEFFDate,Description,Amount\n20270114,Café,1234.50-', 'utf16le')],
  ])('reads a file saved with %s', async (_name, content) => {
    await account.importFile(content);
    expect(listTransactionLines(account)).toEqual(['2027-01-14 -123450 GBP Café']);
  });

  test('reads quoted line breaks across the chunks of a long file', async () => {
    const rows = Array.from(
      { length: 3000 },
      (_, index) => `2027-01-05,"Shop, ""${index}""\nsecond line",-1.00`,
    );
    const plan = await account.planFile(buildCsv(...rows));
    expect(plan.changes.map(({ summary }) => summary.title)).toEqual(
      rows.map((_, index) => `Shop, "${index}" second line`),
    );
  });

  test('reads OFX with unclosed tags, entities and a bare "<"', async () => {
    await account.importFile(readFixture('statement.ofx'));
    expect(listTransactionLines(account)).toEqual([
      '2027-01-05 -1250 CAD Fish & Chips <3',
      '2027-01-06 +150000 CAD Employer · Pay & bonus',
    ]);
  });

  test('reads QIF without its account list, and counts a split once', async () => {
    await account.importFile(readFixture('statement.qif'));
    expect(listTransactionLines(account)).toEqual([
      '2027-01-05 -101000 GBP Market',
      '2027-01-25 +7500 GBP Gift',
    ]);
  });
});
