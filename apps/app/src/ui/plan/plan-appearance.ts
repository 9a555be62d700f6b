import type { PlanItemType, Priority } from '@all-one/domain/plan';
import type { IconName } from '../icon';

interface Appearance {
  readonly label: string;
  readonly icon: IconName;
}

export const TYPE_APPEARANCES: Readonly<Record<PlanItemType, Appearance>> = {
  task: { label: 'Task', icon: 'check-circle-outline' },
  assignment: { label: 'Assignment', icon: 'school-outline' },
  project: { label: 'Project', icon: 'folder-outline' },
  event: { label: 'Event', icon: 'calendar-star-outline' },
};

export const PRIORITY_APPEARANCES: Readonly<Record<Priority, Appearance>> = {
  1: { label: 'High', icon: 'flag' },
  2: { label: 'Medium', icon: 'flag-outline' },
  3: { label: 'Normal', icon: 'flag-off-outline' },
};
