import { isDone, type PlanEntry } from '@all-one/domain/plan';
import { dequal } from 'dequal/lite';
import { memo, useState, type ReactNode } from 'react';
import { IconButton } from '../../ui';
import { SwipeRow } from '../../ui/list/swipe-row';
import type { EntryTagsProps } from '../../ui/plan/entry-tags';
import { PlanEntryRow } from '../../ui/plan/plan-entry-row';
import { useEntryActions } from '../../ui/plan/use-entry-actions';
import { PostponeSheet } from './postpone-sheet';

function PostponeButton({ entry }: { entry: PlanEntry }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        isMuted
        icon={entry.deadline ? 'calendar-arrow-right' : 'calendar-plus-outline'}
        label={`${entry.deadline ? 'Postpone' : 'Schedule'} ${entry.title}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PostponeSheet entry={entry} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

// Entries are derived afresh on every change, so they are compared by value: a tick redraws one row.
export const PlanListRow = memo(function PlanListRow(props: EntryTagsProps): ReactNode {
  const { entry } = props;
  const { removeEntry } = useEntryActions();
  return (
    <SwipeRow onDelete={() => removeEntry(entry)}>
      <PlanEntryRow {...props} endControl={!isDone(entry) && <PostponeButton entry={entry} />} />
    </SwipeRow>
  );
}, dequal);
