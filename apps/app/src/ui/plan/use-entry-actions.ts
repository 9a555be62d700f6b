import { formatCount } from '@all-one/domain/common';
import {
  deleteEntry,
  isDone,
  rescheduleEntries,
  toggleEntry,
  type PlanEntry,
  type UndoableChange,
} from '@all-one/domain/plan';
import { useCommandContext, useServices } from '../../services';
import { useFormatter } from '../formatter-context';
import { useMutations } from '../snackbar/snackbar';
import { TYPE_APPEARANCES } from './plan-appearance';

interface EntryActions {
  readonly toggleDone: (entry: PlanEntry) => void;
  readonly moveToDate: (entries: readonly PlanEntry[], date: string | null) => void;
  readonly removeEntry: (entry: PlanEntry) => void;
}

/** Each action stores its change and tells the user what it did. */
export function useEntryActions(): EntryActions {
  const context = useCommandContext();
  const getNow = useServices().clock.localTime.getSnapshot;
  const { formatRelativeDate } = useFormatter();
  const { transact, transactInChunks, deleteWithUndo, showMessage } = useMutations();

  async function applyWithUndo(
    { operations, undoOperations }: UndoableChange,
    message: string,
  ): Promise<void> {
    if (!(await transactInChunks(operations))) return;
    showMessage(message, { label: 'Undo', onPress: () => transactInChunks(undoOperations) });
  }

  return {
    toggleDone(entry) {
      const today = getNow().date;
      const change = toggleEntry(context, entry, today);
      if (change.nextDate)
        void applyWithUndo(change, `Next due: ${formatRelativeDate(change.nextDate, today)}`);
      else if (entry.step || entry.steps.length === 0) void transact(change.operations);
      else void applyWithUndo(change, isDone(entry) ? 'All steps unticked' : 'All steps ticked');
    },
    moveToDate(entries, date) {
      const now = getNow();
      const subject = entries.length === 1 ? 'Moved' : `${formatCount(entries.length, 'item')} moved`;
      const message = date ? `${subject} to ${formatRelativeDate(date, now.date)}` : 'Deadline removed';
      void applyWithUndo(rescheduleEntries(entries, date, now), message);
    },
    removeEntry(entry) {
      const label = entry.step ? 'Step' : TYPE_APPEARANCES[entry.item.type].label;
      deleteWithUndo(deleteEntry(context, entry, getNow().date), `${label} deleted`);
    },
  };
}
