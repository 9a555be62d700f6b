import { getSeriesId, isDone, type PlanEntry } from '@all-one/domain/plan';
import type { ReactNode } from 'react';
import { useObservable, useServices } from '../../services';
import { Chip } from '../selection-controls';
import { useLead, useSetLead } from './lead-hooks';
import { LeadPicker } from './lead-picker';
import { PermissionNotice } from './permission-notice';

/** Shows a task's lead while it or a step has an open deadline, and saves another as soon as it is chosen. */
export function ReminderChip({ entry }: { entry: PlanEntry }): ReactNode {
  const permission = useObservable(useServices().notifications.permission);
  const seriesId = getSeriesId(entry.id);
  const lead = useLead(seriesId);
  const setLead = useSetLead(seriesId);
  const deadlines = [entry, ...entry.steps].flatMap((part) =>
    part.deadline && !isDone(part) ? part.deadline : [],
  );
  if (lead === undefined || deadlines.length === 0) return null;
  const isBlocked = lead !== null && (permission === 'denied' || permission === 'unsupported');
  return (
    <LeadPicker
      title="Reminder"
      value={lead}
      isAllDay={deadlines.every(({ time }) => time === null)}
      onChange={setLead}
      footer={isBlocked && <PermissionNotice />}
      renderButton={(valueText, openSheet) => (
        <Chip
          label={isBlocked ? 'Notifications are off' : valueText}
          icon={isBlocked || lead === null ? 'bell-off-outline' : 'bell-outline'}
          onPress={openSheet}
        />
      )}
    />
  );
}
