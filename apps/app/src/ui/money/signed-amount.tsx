import type { MoneyTransaction } from '@all-one/domain/money';
import type { ReactNode } from 'react';
import { useFormatter } from '../formatter-context';
import { Text } from '../text';

export function SignedAmount({
  payment: { kind, amount },
}: {
  payment: Pick<MoneyTransaction, 'kind' | 'amount'>;
}): ReactNode {
  const { formatAmount } = useFormatter();
  const isIncoming = kind === 'income' || kind === 'refund';
  return (
    <Text
      variant="titleMedium"
      tone={isIncoming ? 'accent' : 'text'}
    >{`${isIncoming ? '+' : ''}${formatAmount(amount)}`}</Text>
  );
}
