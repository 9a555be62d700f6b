import { convertEpochToWallMs, convertWallToEpochMs } from '@all-one/domain/calendar';

/** `time` is HH:MM:SS on a clock in `timeZone`. */
export function convertToEpochMs(date: string, time: string, timeZone: string): number {
  return convertWallToEpochMs(Date.parse(`${date}T${time}Z`), timeZone);
}

/** YYYY-MM-DD HH:MM:SS on a clock in `timeZone`. */
export function formatDateTime(epochMs: number, timeZone: string): string {
  return new Date(convertEpochToWallMs(epochMs, timeZone)).toISOString().slice(0, 19).replace('T', ' ');
}
