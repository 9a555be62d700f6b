// "Wall milliseconds" are a clock's reading encoded as if it were UTC, which makes its arithmetic exact.

export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_DAY = 1440;

export interface WallTime {
  readonly date: string;
  readonly time: string;
}

export function convertToWallMs(date: string, time: string): number {
  return Date.parse(`${date}T${time}:00Z`);
}

export function convertToWallTime(wallMs: number): WallTime {
  const text = new Date(wallMs).toISOString();
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

export function addMinutes({ date, time }: WallTime, minuteCount: number): WallTime {
  return convertToWallTime(convertToWallMs(date, time) + minuteCount * MS_PER_MINUTE);
}

/** HH:MM for a number of minutes after midnight. The end of the day reads 00:00. */
export function convertMinuteToTime(minute: number): string {
  return convertToWallTime(minute * MS_PER_MINUTE).time;
}
