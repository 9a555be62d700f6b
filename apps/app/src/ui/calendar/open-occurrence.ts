import type { Occurrence } from '@all-one/domain/calendar';
import { openRecord } from '../navigation';

export function openOccurrence({ event, occurrenceDate }: Occurrence): void {
  openRecord('/calendar/event', event, { date: occurrenceDate });
}
