import { defineEntity, type Row } from '@all-one/sync';
import { type } from 'arktype';
import {
  colorType,
  createNameType,
  dateType,
  monthType,
  noteType,
  orderType,
  recordIdType,
} from '../common/index.ts';
import { amountType, positiveAmountType } from './amount.ts';
import { currencyType } from './currency.ts';

export const budgetEntity = defineEntity({
  name: 'budget',
  shareable: true,
  fields: type({
    name: createNameType('Enter a name'),
    /** Applies to new transactions and limits. Existing ones keep their own. */
    currency: currencyType,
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
  fields: categoryAppearanceType.merge({ order: orderType }),
});

/** Applies from `month` until the category's next limit. A null amount means no limit. */
export const categoryLimitEntity = defineEntity({
  name: 'categoryLimit',
  parent: categoryEntity,
  fields: type({ month: monthType, amount: amountType.or('null') }),
});

export const transactionEntity = defineEntity({
  name: 'transaction',
  parent: budgetEntity,
  fields: type({
    kind: "'spending' | 'refund' | 'income' | 'transfer' = 'spending'",
    amount: positiveAmountType,
    categoryId: recordIdType.or('null').default(null),
    date: dateType,
    note: noteType.default(''),
  }),
  references: { categoryId: categoryEntity },
  indexes: { date: ({ date }) => date },
});

export const moneyEntities = [budgetEntity, categoryEntity, categoryLimitEntity, transactionEntity];

export type Budget = Row<typeof budgetEntity>;
export type Category = Row<typeof categoryEntity>;
export type CategoryLimit = Row<typeof categoryLimitEntity>;
export type MoneyTransaction = Row<typeof transactionEntity>;
export type TransactionKind = MoneyTransaction['kind'];
export type CategoryAppearance = typeof categoryAppearanceType.infer;
