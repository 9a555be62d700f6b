import { isOverdue, listQuickDates, type PlanEntry, type QuickDateName } from '@all-one/domain/plan';
import { useState, type ReactNode } from 'react';
import { useLocalTime } from '../../services';
import { DateTimePicker, Icon, ListRow, Sheet, Text, useFormatter, type IconName } from '../../ui';
import { useEntryActions } from '../../ui/plan/use-entry-actions';

const QUICK_DATE_APPEARANCES: Readonly<Record<QuickDateName, { label: string; icon: IconName }>> = {
  today: { label: 'Today', icon: 'calendar-today-outline' },
  tomorrow: { label: 'Tomorrow', icon: 'weather-sunset-up' },
  weekend: { label: 'This weekend', icon: 'sofa-outline' },
  nextWeek: { label: 'Next week', icon: 'calendar-arrow-right' },
};

export function PostponeSheet({ entry, onDismiss }: { entry: PlanEntry; onDismiss: () => void }): ReactNode {
  const { formatDate } = useFormatter();
  const { moveToDate } = useEntryActions();
  const now = useLocalTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const currentDate = entry.deadline?.date;
  const quickDates = listQuickDates(now.date).filter(
    ({ date }) => date !== currentDate || isOverdue(entry, now),
  );
  const isRepeating = !entry.step && entry.item.repeat !== null;

  function selectDate(date: string | null): void {
    onDismiss();
    moveToDate([entry], date);
  }

  if (isPickerOpen) {
    return (
      <DateTimePicker
        mode="date"
        label="Deadline"
        value={currentDate ?? now.date}
        onSelect={selectDate}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet title={entry.title} onDismiss={onDismiss}>
      {quickDates.map(({ name, date }) => (
        <ListRow
          key={name}
          title={QUICK_DATE_APPEARANCES[name].label}
          leading={<Icon name={QUICK_DATE_APPEARANCES[name].icon} />}
          trailing={<Text tone="mutedText">{formatDate(date, 'short')}</Text>}
          onPress={() => selectDate(date)}
        />
      ))}
      <ListRow
        title="Pick a date"
        leading={<Icon name="calendar-month-outline" />}
        onPress={() => setIsPickerOpen(true)}
      />
      {currentDate && !isRepeating && (
        <ListRow
          title="No date"
          leading={<Icon name="calendar-remove-outline" />}
          onPress={() => selectDate(null)}
        />
      )}
    </Sheet>
  );
}
