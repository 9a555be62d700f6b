const TIME_PATTERN = /^(\d{1,2}?)(?:[:.,h]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function buildTime(hour: number, minute: number): string {
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/** Returns HH:MM for "18:30", "1830", "18.30", "6:30 pm" or "18", and null for text that is not a time. */
export function parseClockTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, hourText, minuteText = '0', period] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!period) return hour < 24 ? buildTime(hour, minute) : null;
  return hour >= 1 && hour <= 12 ? buildTime((hour % 12) + (period === 'p' ? 12 : 0), minute) : null;
}
