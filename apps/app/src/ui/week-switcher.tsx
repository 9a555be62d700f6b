import { addDays, getWeekStart, type DateRange } from '@all-one/domain/common';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../services';
import { useFormatter } from './formatter-context';
import { PeriodSwitcher } from './period-switcher';

/** Steps the `date` parameter of the screen's address. */
export function WeekSwitcher({ week }: { week: DateRange }): ReactNode {
  const today = useToday();
  const { formatDate } = useFormatter();
  const year = week.to.slice(0, 4);
  const title = `${formatDate(week.from, 'dayMonth')} – ${formatDate(week.to, 'dayMonth')}`;
  return (
    <PeriodSwitcher
      unit="week"
      title={today.startsWith(year) ? title : `${title} ${year}`}
      onStep={(direction) => router.setParams({ date: addDays(week.from, 7 * direction) })}
      onReset={week.from === getWeekStart(today) ? undefined : () => router.setParams({ date: undefined })}
    />
  );
}
