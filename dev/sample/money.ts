import { addDays, getMonth, listDates } from '@all-one/domain/common';
import {
  addBill,
  addTransaction,
  budgetEntity,
  DEFAULT_BUDGET_ID,
  setCategoryLimit,
  type Amount,
} from '@all-one/domain/money';
import { buildSpaceId } from '@all-one/sync';
import type { SampleBuilder } from './sample-options.ts';

const PURCHASES = [
  { note: 'Coffee', categoryId: 'food', min: 280, max: 420 },
  { note: 'Lunch', categoryId: 'food', min: 650, max: 1250 },
  { note: 'Groceries', categoryId: 'food', min: 1800, max: 6200 },
  { note: 'Bakery', categoryId: 'food', min: 250, max: 700 },
  { note: 'Bus', categoryId: 'transport', min: 175, max: 280 },
  { note: 'Train', categoryId: 'transport', min: 900, max: 2600 },
  { note: 'Pharmacy', categoryId: 'health', min: 300, max: 1200 },
  { note: 'Cinema', categoryId: 'fun', min: 900, max: 2400 },
  { note: 'Books', categoryId: 'shopping', min: 700, max: 2500 },
];

const MONTHLY_LIMITS = { food: 38_000, transport: 14_000, fun: 9000, shopping: 12_000 };

const BILLS = [
  { name: 'Rent', kind: 'spending', categoryId: 'housing', minorUnits: 85_000, day: '01' },
  { name: 'Energy', kind: 'spending', categoryId: 'bills', minorUnits: 9400, day: '14' },
  { name: 'Phone', kind: 'spending', categoryId: 'bills', minorUnits: 1500, day: '21' },
  { name: 'Salary', kind: 'income', categoryId: null, minorUnits: 235_000, day: '01' },
] as const;

/** 50,000 in ten years. */
const HEAVY_PURCHASES_PER_DAY = 50_000 / 3650;
const TYPICAL_PURCHASES_PER_DAY = 1.6;

function buildAmount(minorUnits: number): Amount {
  return { minorUnits, currency: 'GBP' };
}

export const buildMoneySample: SampleBuilder = (options) => {
  const { context, today, dayCount, density, random } = options;
  const budget = options.budget ?? {
    spaceId: buildSpaceId(context.userId, budgetEntity.name, DEFAULT_BUDGET_ID),
    id: DEFAULT_BUDGET_ID,
  };
  const { spaceId } = budget;
  const firstDate = addDays(today, 1 - dayCount);
  const firstMonth = getMonth(firstDate);
  const dailyRate = density === 'heavy' ? HEAVY_PURCHASES_PER_DAY : TYPICAL_PURCHASES_PER_DAY;
  const limitScale = Math.round(dailyRate / TYPICAL_PURCHASES_PER_DAY);

  const limits = Object.entries(MONTHLY_LIMITS).flatMap(([id, limit]) =>
    setCategoryLimit(context, { spaceId, id }, firstMonth, buildAmount(limit * limitScale)),
  );
  const bills = BILLS.flatMap(({ minorUnits, day, ...bill }) =>
    addBill(
      context,
      budget,
      { ...bill, amount: buildAmount(minorUnits), startDate: `${firstMonth}-${day}`, rule: 'FREQ=MONTHLY' },
      today,
    ),
  );
  const purchases = listDates({ from: firstDate, to: today }).flatMap((date, index) =>
    Array.from({ length: Math.round((index + 1) * dailyRate) - Math.round(index * dailyRate) }, () =>
      random.pickItem(PURCHASES),
    ).flatMap(({ min, max, ...purchase }) =>
      addTransaction(context, budget, {
        ...purchase,
        date,
        amount: buildAmount(random.pickInteger(min, max)),
      }),
    ),
  );
  return [...limits, ...bills, ...purchases];
};
