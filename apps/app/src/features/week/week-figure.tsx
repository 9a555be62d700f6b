import type { DateRange } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { HStack, Text } from '../../ui';

export interface WeekCardProps {
  readonly week: DateRange;
  readonly previousWeek: DateRange;
}

export function WeekFigure({
  value,
  previousValue,
}: {
  value: string;
  previousValue: string | number;
}): ReactNode {
  return (
    <HStack spread gap="xs">
      <Text variant="headlineSmall">{value}</Text>
      <Text tone="mutedText">{`Week before: ${previousValue}`}</Text>
    </HStack>
  );
}
