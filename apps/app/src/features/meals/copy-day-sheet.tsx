import { addDays, countDaysBetween, formatCount, getWeekStart, listDates } from '@all-one/domain/common';
import { copyMeals, selectMeals, type MealDay } from '@all-one/domain/meals';
import { useState, type ReactNode } from 'react';
import { useCommandContext, useQuery, useToday } from '../../services';
import { Button, Sheet } from '../../ui';
import { ChipChecklist } from './chip-checklist';
import { useFormatDay, useStoreCopies } from './meal-hooks';

/** Offers two weeks of days, from the week of `day` or, if that is past, from the current week. */
export function CopyDaySheet({ day, onDismiss }: { day: MealDay; onDismiss: () => void }): ReactNode {
  const context = useCommandContext();
  const storeCopies = useStoreCopies();
  const formatDay = useFormatDay();
  const today = useToday();
  const from = getWeekStart(day.date > today ? day.date : today);
  const range = { from, to: addDays(from, 13) };
  const existingEntries = useQuery(selectMeals(range));
  const [dates, setDates] = useState<readonly string[]>([]);

  function copyDay(): void {
    const dayOffsets = dates.map((date) => countDaysBetween(day.date, date));
    void storeCopies(copyMeals(context, day.entries, dayOffsets, existingEntries ?? []));
    onDismiss();
  }

  const footer = (
    <Button
      mode="contained"
      label={dates.length > 0 ? `Copy to ${formatCount(dates.length, 'day')}` : 'Copy'}
      disabled={dates.length === 0 || !existingEntries}
      onPress={copyDay}
    />
  );
  return (
    <Sheet padded title="Copy day" onDismiss={onDismiss} footer={footer}>
      <ChipChecklist
        label="Copy these meals to"
        options={listDates(range)
          .filter((date) => date !== day.date)
          .map((date) => ({ value: date, label: formatDay(date) }))}
        values={dates}
        onChange={setDates}
      />
    </Sheet>
  );
}
