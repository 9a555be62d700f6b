import { addDays, getWeekStart, type DateRange } from '@all-one/domain/common';
import type { ReactNode } from 'react';
import { useToday } from '../services';
import { useFormatter } from './formatter-context';
import { PeriodSwitcher } from './period-switcher';
import type { DateSelector } from './use-selected-date';

export function WeekSwitcher({ week, onSelect }: { week: DateRange; onSelect: DateSelector }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const year = week.to.slice(0, 4);
  const title = `${formatDate(week.from, 'dayMonth')} – ${formatDate(week.to, 'dayMonth')}`;
  return (
    <PeriodSwitcher
      unit="week"
      title={today.startsWith(year) ? title : `${title} ${year}`}
      onStep={(direction) => onSelect(addDays(week.from, 7 * direction))}
      onReset={week.from === getWeekStart(today) ? undefined : () => onSelect(undefined)}
    />
  );
}
