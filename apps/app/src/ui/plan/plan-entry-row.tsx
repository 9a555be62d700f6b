import { isDone } from '@all-one/domain/plan';
import type { ReactNode } from 'react';
import { ListRow, type ListRowProps } from '../list/list-row';
import { openRecord } from '../navigation';
import { Checkbox } from '../selection-controls';
import { EntryTags, type EntryTagsProps } from './entry-tags';
import { useEntryActions } from './use-entry-actions';

type PlanEntryRowProps = EntryTagsProps & Pick<ListRowProps, 'endControl' | 'onPress'>;

/** An item or step with its check box. Pressing it opens the item unless `onPress` is given. */
export function PlanEntryRow({ endControl, onPress, ...tagsProps }: PlanEntryRowProps): ReactNode {
  const { toggleDone } = useEntryActions();
  const { entry } = tagsProps;
  return (
    <ListRow
      title={entry.title}
      isCompleted={isDone(entry)}
      subtitle={<EntryTags {...tagsProps} />}
      startControl={
        <Checkbox label={entry.title} isChecked={isDone(entry)} onChange={() => toggleDone(entry)} />
      }
      endControl={endControl}
      onPress={onPress ?? (() => openRecord('/plan/item', entry.item))}
    />
  );
}
