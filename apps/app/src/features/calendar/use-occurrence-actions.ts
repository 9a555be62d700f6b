import {
  deleteOccurrences,
  editOccurrences,
  listScopes,
  moveTimingToLocalStart,
  readSeries,
  type EventChanges,
  type EventDraft,
  type Occurrence,
  type OccurrenceRef,
  type OccurrenceTarget,
  type SeriesScope,
  type WallTime,
} from '@all-one/domain/calendar';
import { appendEventLead } from '@all-one/domain/reminders';
import type { ReactNode } from 'react';
import { useCommandContext, useSession, useTimeZone } from '../../services';
import { useFormatter, useMutations } from '../../ui';
import { useScopePrompt } from './use-scope-prompt';

type EditOptions = Pick<EventDraft, 'calendarSpaceId' | 'reminderLead'>;

/** Each action asks which occurrences of a series it applies to, and resolves with whether it was carried out. */
interface OccurrenceActions {
  readonly editOccurrence: (
    occurrence: OccurrenceRef,
    changes: EventChanges,
    options?: EditOptions,
  ) => Promise<boolean>;
  readonly deleteOccurrence: (occurrence: OccurrenceRef) => Promise<boolean>;
  readonly moveOccurrence: (occurrence: Occurrence, start: WallTime) => Promise<boolean>;
  readonly scopeSheet: ReactNode;
}

export function useOccurrenceActions(): OccurrenceActions {
  const { store } = useSession();
  const context = useCommandContext();
  const timeZone = useTimeZone();
  const { formatDate, formatTime } = useFormatter();
  const { transact, deleteWithUndo, showMessage } = useMutations();
  const { askScope, scopeSheet } = useScopePrompt();

  /** Reads the series after the question, since it can change meanwhile. */
  async function readTarget(
    { event, occurrenceDate }: OccurrenceRef,
    scope: SeriesScope | null,
  ): Promise<OccurrenceTarget | null> {
    if (scope === null) return null;
    const series = await readSeries(store, event);
    return series && { series, date: occurrenceDate, scope };
  }

  async function applyEdit(
    occurrence: OccurrenceRef,
    scope: SeriesScope | null,
    changes: EventChanges,
    options?: EditOptions,
  ): Promise<boolean> {
    const target = await readTarget(occurrence, scope);
    if (!target) return false;
    const operations = editOccurrences(context, target, changes, options?.calendarSpaceId);
    const leadOptions = { eventId: occurrence.event.id, chosenLead: options?.reminderLead };
    return transact(await appendEventLead(store, context, operations, leadOptions));
  }

  async function editOccurrence(
    occurrence: OccurrenceRef,
    changes: EventChanges,
    options?: EditOptions,
  ): Promise<boolean> {
    const scope = await askScope('Change which events?', listScopes(occurrence, changes));
    return applyEdit(occurrence, scope, changes, options);
  }

  async function deleteOccurrence(occurrence: OccurrenceRef): Promise<boolean> {
    const target = await readTarget(
      occurrence,
      await askScope('Delete which events?', listScopes(occurrence)),
    );
    if (!target) return false;
    const isSingle = occurrence.event.repeat === null || target.scope === 'single';
    deleteWithUndo(deleteOccurrences(context, target), isSingle ? 'Event deleted' : 'Events deleted');
    return true;
  }

  async function moveOccurrence(occurrence: Occurrence, start: WallTime): Promise<boolean> {
    const { event, timing } = occurrence;
    const changes = { timing: moveTimingToLocalStart(timing, start, timeZone) };
    const scope = await askScope('Move which events?', listScopes(occurrence, changes));
    const isMoved = await applyEdit(occurrence, scope, changes);
    if (!isMoved) return false;
    const undoAction = { label: 'Undo', onPress: () => applyEdit(occurrence, scope, { timing }) };
    showMessage(
      `Moved to ${formatDate(start.date, 'short')}, ${formatTime(start.time)}`,
      event.repeat === null || scope === 'single' ? undoAction : undefined,
    );
    return true;
  }

  return { editOccurrence, deleteOccurrence, moveOccurrence, scopeSheet };
}
