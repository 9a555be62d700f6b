import {
  clipSpanToDate,
  convertMinuteToTime,
  MINUTES_PER_DAY,
  type LocalSpan,
} from '@all-one/domain/calendar';
import type { Formatter } from '../formatter';

/** The span's times as they read on `date`: "All day", "09:00 – 10:00", "From 22:00" or "Until 06:00". */
export function formatSpanTimes(span: LocalSpan, date: string, { formatTime }: Formatter): string {
  const { startMinute, endMinute } = clipSpanToDate(span, date);
  if (endMinute - startMinute === MINUTES_PER_DAY) return 'All day';
  const start = formatTime(convertMinuteToTime(startMinute));
  const end = formatTime(convertMinuteToTime(endMinute));
  if (span.startDate !== date) return `Until ${end}`;
  if (span.endDate !== date) return `From ${start}`;
  return start === end ? start : `${start} – ${end}`;
}
