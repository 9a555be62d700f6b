import { readRows } from '@all-one/sync';
import { beforeEach, expect, test } from 'vitest';
import { createMemoryAccount } from '../../../../test/support/memory-account.ts';
import { buildPounds, getPersonalBudget } from '../../../../test/support/money-records.ts';
import {
  addBill,
  billEntity,
  billExceptionEntity,
  billTermsEntity,
  buildLedger,
  changeBill,
  changeOccurrence,
  deleteBill,
  endBill,
  findNextBillDate,
  selectReplacements,
  skipOccurrence,
  transactionEntity,
} from './index.ts';

const TODAY = '2027-02-10';
let account, stored;

beforeEach(async () => {
  account = await createMemoryAccount();
  const values = {
    name: 'Rent',
    kind: 'spending',
    amount: buildPounds(800),
    categoryId: 'housing',
    startDate: '2027-01-01',
    rule: 'FREQ=MONTHLY',
  };
  await account.transact(addBill(account.context, getPersonalBudget(account.context), values, TODAY));
  stored = readStoredBill();
});

function readStoredBill() {
  return {
    bill: account.readAll(billEntity)[0],
    latestTerms: account.readAll(billTermsEntity).at(-1),
    exceptions: account.readAll(billExceptionEntity),
  };
}

const readReplacements = () => readRows(account.store, selectReplacements(readStoredBill()));
const applyChanges = (changes, today = TODAY) =>
  account.transact(changeBill(account.context, readStoredBill(), changes, today));
const changeAmount = (occurrence, minorUnits) =>
  account.transact(changeOccurrence(account.context, occurrence, { amount: buildPounds(minorUnits) }));

const readNextDate = () => findNextBillDate(readStoredBill(), account.readAll(transactionEntity), TODAY);

function readLedger() {
  const { readAll } = account;
  const billRecords = {
    bills: readAll(billEntity),
    terms: readAll(billTermsEntity),
    exceptions: readAll(billExceptionEntity),
  };
  return buildLedger(
    readAll(transactionEntity),
    billRecords,
    { from: '2027-01-01', to: '2027-03-31' },
    TODAY,
  );
}

function readAmounts() {
  const { entries, upcoming } = readLedger();
  return [...entries, ...upcoming].map(({ date, amount }) => `${date} ${amount.minorUnits}`).sort();
}

test('a bill counts from its dates, and later ones are upcoming', () => {
  expect(readLedger()).toMatchObject({
    entries: [{ date: '2027-01-01' }, { date: '2027-02-01' }],
    upcoming: [{ date: '2027-03-01' }],
  });
});

test('changing a bill leaves its past alone', async () => {
  await account.transact(changeBill(account.context, stored, { amount: buildPounds(900) }, TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 900']);
});

test('two devices that change a bill on different days do not double it', async () => {
  await account.transact(changeBill(account.context, stored, { amount: buildPounds(950) }, '2027-02-12'));
  await account.transact(changeBill(account.context, stored, { amount: buildPounds(900) }, TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 950']);
});

test('ending a bill keeps its past', async () => {
  await account.transact(endBill(stored, [], TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800']);
});

test('skipping removes one occurrence', async () => {
  await account.transact(skipOccurrence(account.context, readLedger().entries[1]));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-03-01 800']);
});

test('two devices that change one occurrence store one transaction', async () => {
  const [, occurrence] = readLedger().entries;
  await account.transact(changeOccurrence(account.context, occurrence, { amount: buildPounds(820) }));
  await account.transact(changeOccurrence(account.context, occurrence, { date: '2027-02-03' }));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-03 820', '2027-03-01 800']);
});

test('a changed future occurrence stays upcoming', async () => {
  await account.transact(
    changeOccurrence(account.context, readLedger().upcoming[0], { amount: buildPounds(820) }),
  );
  expect(readLedger().upcoming).toMatchObject([{ amount: buildPounds(820) }]);
});

test('moving a bill to another day does not double a changed payment', async () => {
  await changeAmount(readLedger().upcoming[0], 820);
  await applyChanges({ startDate: '2027-03-05' });
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 820']);
});

test('moving a bill to another day keeps a skipped payment skipped', async () => {
  await account.transact(skipOccurrence(account.context, readLedger().upcoming[0]));
  await applyChanges({ startDate: '2027-02-26' });
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-26 800']);
});

test('moving a bill with a number of payments does not restart the count', async () => {
  await applyChanges({ startDate: '2027-02-15', rule: 'FREQ=WEEKLY;COUNT=3' });
  await applyChanges({ startDate: '2027-03-03' }, '2027-02-25');
  expect(readAmounts().slice(2)).toEqual(['2027-02-15 800', '2027-02-22 800', '2027-03-03 800']);
});

test('a rule that names a weekday follows a new next date', async () => {
  await applyChanges({ startDate: '2027-03-01', rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO' });
  await applyChanges({ startDate: '2027-03-05' });
  expect(readAmounts().slice(2)).toEqual(['2027-03-05 800', '2027-03-19 800']);
});

test('ending a bill removes a changed payment that was still to come', async () => {
  await changeAmount(readLedger().upcoming[0], 820);
  await account.transact(endBill(readStoredBill(), await readReplacements(), TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800']);
});

test('deleting a bill deletes its changed payments', async () => {
  await changeAmount(readLedger().entries[0], 820);
  await account.transact(deleteBill(stored.bill, await readReplacements()));
  expect(readAmounts()).toEqual([]);
});

test('a resumed bill has no payments for the time that it was ended', async () => {
  await account.transact(endBill(stored, [], '2027-01-20'));
  await applyChanges({});
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-03-01 800']);
});

test('a bill ended and resumed on a due date counts that date once', async () => {
  await account.transact(endBill(stored, [], '2027-02-01'));
  await applyChanges({ amount: buildPounds(900) }, '2027-02-01');
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 900']);
});

test('the next date passes over a skipped occurrence', async () => {
  await account.transact(skipOccurrence(account.context, readLedger().upcoming[0]));
  expect(readNextDate()).toBe('2027-04-01');
});

test('the next date follows a moved occurrence', async () => {
  await account.transact(changeOccurrence(account.context, readLedger().upcoming[0], { date: '2027-03-03' }));
  expect(readNextDate()).toBe('2027-03-03');
});
