import { setCalendarHidden } from '@all-one/domain/calendar';
import type { ReactNode } from 'react';
import { useCommandContext } from '../../../services';
import { ChoiceField, Notice, useField, useMutations, VisibilityNotice, type FieldProps } from '../../../ui';
import type { CalendarChoices } from './use-calendar-choices';

/** Its value is a calendar's space id. The chooser shows only when there is more than one calendar. */
export function CalendarField<Values>({
  choices,
  ...props
}: Omit<FieldProps<Values>, 'label'> & { choices: CalendarChoices }): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const spaceId = useField<string>(props.form, props.name).value ?? choices.defaultSpaceId;
  const hasAlternative = choices.options.some(({ value }) => value !== spaceId);
  return (
    <>
      {hasAlternative && <ChoiceField {...props} label="Calendar" options={choices.options} />}
      <VisibilityNotice spaceId={spaceId} />
      {choices.hiddenSpaceIds.includes(spaceId) && (
        <Notice
          message="You have hidden this calendar."
          action={{ label: 'Show', onPress: () => transact(setCalendarHidden(context, { spaceId }, false)) }}
        />
      )}
    </>
  );
}
