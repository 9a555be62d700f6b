import { budgetEntity, DEFAULT_BUDGET_ID, transactionEntity } from '@all-one/domain/money';
import { buildSpaceId, createRecord } from '@all-one/sync';

export function getPersonalBudget({ userId }) {
  return { spaceId: buildSpaceId(userId, budgetEntity.name, DEFAULT_BUDGET_ID), id: DEFAULT_BUDGET_ID };
}

export function buildPounds(minorUnits) {
  return { minorUnits, currency: 'GBP' };
}

/** Returns the operation that creates a transaction, by default in the personal budget. */
export function buildSpending(context, fields = {}, options = {}) {
  return createRecord(
    context,
    transactionEntity,
    { amount: buildPounds(500), date: '2027-01-05', ...fields },
    { parent: getPersonalBudget(context), ...options },
  );
}
