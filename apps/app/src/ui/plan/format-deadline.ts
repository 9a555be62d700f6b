import type { Deadline } from '@all-one/domain/plan';
import type { Formatter } from '../formatter';

/** "Tomorrow, 17:00" or "Fri 15 Jan". */
export function formatDeadline(formatter: Formatter, { date, time }: Deadline, today: string): string {
  const dateText = formatter.formatRelativeDate(date, today);
  return time === null ? dateText : `${dateText}, ${formatter.formatTime(time)}`;
}
