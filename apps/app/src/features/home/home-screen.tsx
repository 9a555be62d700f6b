import type { ReactNode } from 'react';
import { useToday } from '../../services';
import { Screen, ScrollBody, useFormatter } from '../../ui';
import { BudgetCards } from './budget-card';

export function HomeScreen(): ReactNode {
  const { formatDate } = useFormatter();
  return (
    <Screen variant="tab" title="Today" subtitle={formatDate(useToday(), 'long')}>
      <ScrollBody padded>
        <BudgetCards />
      </ScrollBody>
    </Screen>
  );
}
