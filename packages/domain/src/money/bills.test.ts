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
  endBill,
  skipOccurrence,
  transactionEntity,
} from './index.ts';

const TODAY = '2027-02-10';
let account, bill, terms;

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
  [bill] = account.readAll(billEntity);
  [terms] = account.readAll(billTermsEntity);
});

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
  await account.transact(changeBill(account.context, bill, terms, { amount: buildPounds(900) }, TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 900']);
});

test('two devices that change a bill on different days do not double it', async () => {
  await account.transact(
    changeBill(account.context, bill, terms, { amount: buildPounds(950) }, '2027-02-12'),
  );
  await account.transact(changeBill(account.context, bill, terms, { amount: buildPounds(900) }, TODAY));
  expect(readAmounts()).toEqual(['2027-01-01 800', '2027-02-01 800', '2027-03-01 950']);
});

test('ending a bill keeps its past', async () => {
  await account.transact(endBill(bill, TODAY));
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
