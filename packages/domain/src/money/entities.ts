import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import {
  colorType,
  createIntegerType,
  createNameType,
  dateType,
  monthType,
  noteType,
  orderType,
  recordIdType,
} from '../common/index.ts';
import { repeatRuleType } from '../recurrence/rule-type.ts';
import { amountType, positiveAmountType } from './amount.ts';
import { currencyType } from './currency.ts';

export const budgetEntity = defineEntity({
  name: 'budget',
  shareable: true,
  fields: () =>
    type({
      name: createNameType('Enter a name'),
      /** Applies to new transactions and limits. Existing ones keep their own. */
      currency: currencyType,
      /** Payday. Month 2027-01 runs from this day of January to the day before it in February. */
      monthStartDay: createIntegerType(1, 28).default(1),
    }),
});

export const categoryAppearanceType = type({
  name: createNameType('Enter a name'),
  color: colorType,
  icon: /^[a-z0-9-]{1,60}$/,
});

export const categoryEntity = defineEntity({
  name: 'category',
  parent: budgetEntity,
  fields: () => categoryAppearanceType.merge({ order: orderType }),
});

/** Applies from `month` until the category's next limit. A null amount means no limit. */
export const categoryLimitEntity = defineEntity({
  name: 'categoryLimit',
  parent: categoryEntity,
  fields: () => type({ month: monthType, amount: amountType.or('null') }),
});

const paymentType = type({
  kind: "'spending' | 'refund' | 'income' | 'transfer' = 'spending'",
  amount: positiveAmountType,
  categoryId: recordIdType.or('null').default(null),
});

/** A recurring bill or income. Its occurrences are computed from its terms, never stored. */
export const billEntity = defineEntity({
  name: 'bill',
  parent: budgetEntity,
  fields: () =>
    type({
      name: createNameType('Enter a name'),
      /** The last date on which it can occur. */
      endDate: dateType.or('null').default(null),
    }),
});

export const billScheduleType = paymentType.merge({
  startDate: dateType,
  rule: repeatRuleType.configure({ message: 'Choose how often it repeats' }),
});

/** Applies from `effectiveDate` until the bill's next terms, so that a change leaves the past alone. */
export const billTermsEntity = defineEntity({
  name: 'billTerms',
  parent: billEntity,
  fields: () => billScheduleType.merge({ effectiveDate: dateType }),
  references: { categoryId: categoryEntity },
});

/** Removes one occurrence. A changed occurrence has this and an ordinary transaction in its place. */
export const billExceptionEntity = defineEntity({
  name: 'billException',
  parent: billEntity,
  fields: () => type({ date: dateType }),
});

export const transactionEntity = defineEntity({
  name: 'transaction',
  parent: budgetEntity,
  fields: () =>
    paymentType.merge({
      date: dateType,
      note: noteType.default(''),
      /** Set when it replaces an occurrence of this bill. */
      billId: recordIdType.or('null').default(null),
    }),
  references: { categoryId: categoryEntity, billId: billEntity },
  indexes: { date: ({ date }) => date },
});

export const moneyEntities = [
  budgetEntity,
  categoryEntity,
  categoryLimitEntity,
  billEntity,
  billTermsEntity,
  billExceptionEntity,
  transactionEntity,
];

export type Bill = Row<typeof billEntity>;
export type BillTerms = Row<typeof billTermsEntity>;
export type BillException = Row<typeof billExceptionEntity>;
export type Budget = Row<typeof budgetEntity>;
export type Category = Row<typeof categoryEntity>;
export type CategoryLimit = Row<typeof categoryLimitEntity>;
export type MoneyTransaction = Row<typeof transactionEntity>;
export type TransactionKind = MoneyTransaction['kind'];
export type CategoryAppearance = typeof categoryAppearanceType.infer;
