import { describeLead, listLeadChoices, type LeadMinutes } from '@all-one/domain/reminders';
import { useState, type ReactNode } from 'react';
import { useServices } from '../../services';
import { useFormatter } from '../formatter-context';
import { ListRow } from '../list/list-row';
import { Sheet } from '../sheet/sheet';

interface LeadPickerProps {
  readonly title: string;
  readonly value: LeadMinutes;
  readonly isAllDay: boolean;
  readonly onChange: (minutes: LeadMinutes) => void;
  /** Shown under the choices. */
  readonly footer?: ReactNode;
  /** Draws the row, chip or field that shows the lead and opens the choices. */
  readonly renderButton: (valueText: string, openSheet: () => void) => ReactNode;
}

export function LeadPicker({
  title,
  value,
  isAllDay,
  onChange,
  footer,
  renderButton,
}: LeadPickerProps): ReactNode {
  const { permission, requestPermission } = useServices().notifications;
  const { formatTime } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = describeLead(value, isAllDay, formatTime);

  function selectLead(minutes: LeadMinutes): void {
    setIsOpen(false);
    onChange(minutes);
    if (minutes !== null && permission.getSnapshot() === 'undetermined') void requestPermission();
  }

  return (
    <>
      {renderButton(valueText, () => setIsOpen(true))}
      {isOpen && (
        <Sheet title={title} footer={footer} onDismiss={() => setIsOpen(false)}>
          {listLeadChoices(isAllDay).map((minutes) => {
            const choiceText = describeLead(minutes, isAllDay, formatTime);
            return (
              <ListRow
                key={choiceText}
                title={choiceText}
                // By text, because for a whole day every lead under 24 hours is the same choice.
                selection={{ role: 'radio', isSelected: choiceText === valueText }}
                onPress={() => selectLead(minutes)}
              />
            );
          })}
        </Sheet>
      )}
    </>
  );
}
