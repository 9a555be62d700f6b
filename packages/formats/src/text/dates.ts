import { convertToWallTime } from '@all-one/domain/calendar';
import { normalizeText, MS_PER_DAY } from '@all-one/domain/common';
import { createTermPattern } from './words.ts';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date (YYYY-MM-DD) that a text means in each order in which it is valid. */
export type DateReadings = Readonly<Partial<Record<DateOrder, string>>>;

export interface ParsedDate {
  readonly readings: DateReadings;
  /** HH:MM:SS, as written. */
  readonly time: string | null;
}

const MONTH_PATTERNS = [
  'jan*, jän*, ene*, gen*, sty*, led*, oca*, ian*, tammi*, янв*, січ*',
  'feb*, fev*, lut*, úno*, şub*, helmi*, фев*, лют*',
  'mar, marc*, mars, mart*, marz*, maret, mrt, mrz, maart, bře*, maalis*, мар*, бер*',
  'apr*, abr*, avr*, kwi*, dub*, nis*, huhti*, апр*, кві*',
  'may*, mai*, mag*, mei, maj*, kvě*, touko*, мая, май, тра*',
  'jun*, juin, giu*, cze*, června, haz*, iun*, kesä*, июн*, чер*',
  'jul*, juil*, lug*, lip*, července, tem*, iul*, heinä*, июл*, лип*',
  'aug*, ago*, aoû*, sie*, srp*, ağu*, elo*, авг*, сер*',
  'sep*, set*, szep*, wrz*, zář*, eyl*, syys*, сен*, вер*',
  'oct*, okt*, out*, ott*, paź, paźd*, říj*, eki*, loka*, окт*, жов*',
  'nov*, noi*, lis*, kas*, marras*, ноя*, лис*',
  'dec*, dez*, dic*, des*, gru*, pro*, ara*, joulu*, дек*, гру*',
].map(createTermPattern);

const MAX_DATE_LENGTH = 50;
const TIME_PATTERN =
  /(?:^|[-t, ]+(?:at )?)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(?:z|utc|[a-z]{1,3}t\b)? ?(?:[+-]\d\d:?(?:\d\d)?)?/;
/** A spreadsheet's quoting, a zone in brackets, or a time written with dots. */
const DATE_DECORATION = /^[='"]+|["']$|\[.*\]$|(?<=.{8})[ -]\d\d\.\d\d(?:\.\d+)*$/g;
const NUMERIC_DATE =
  /^(?:[a-z]{2,9}\.?,? )?(\d{1,4}) ?([-/.年년 ]) ?(\d{1,2}) ?[-/.'月월 ] ?(\d{1,4})[.日일]?$/;
const NAMED_MONTH_DATE = /^(?:[^\d ]+ )?(?:(\d{1,4}) ([^\d ]+)|([^\d ]+) (\d{1,2})) (\d{2}|\d{4})$/;
const SERIAL_NUMBER_OF_1970 = 25_569;
const BUDDHIST_ERA_OFFSET = 543;
const MINGUO_ERA_OFFSET = 1911;

function expandYear(text: string): number {
  const year = Number(text);
  if (text.length <= 2) return year + (year < 70 ? 2000 : 1900);
  if (text.length === 3) return year + MINGUO_ERA_OFFSET;
  return year > 2500 ? year - BUDDHIST_ERA_OFFSET : year;
}

function buildDate(yearText: string, monthText: string, dayText: string): string | undefined {
  const [year, month, day] = [expandYear(yearText), Number(monthText), Number(dayText)];
  if (year < 1900 || year > 2100 || month < 1 || month > 12 || day < 1 || dayText.length > 2)
    return undefined;
  if (day > 28 && day > new Date(Date.UTC(year, month, 0)).getUTCDate()) return undefined;
  return `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
}

function buildUnambiguousReadings(date: string | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

function readNumericDate(first: string, second: string, third: string, separator = ''): DateReadings {
  if (first.length > 2) return buildUnambiguousReadings(buildDate(first, second, third));
  const dayFirst = buildDate(third, second, first);
  // No locale writes the month first with dots.
  const monthFirst = separator === '.' && dayFirst ? undefined : buildDate(third, first, second);
  return {
    dayFirst,
    monthFirst,
    yearFirst: first.length === 2 ? buildDate(first, second, third) : undefined,
  };
}

function readNamedMonthDate(text: string): DateReadings {
  const words = text
    .replace(/(\d)(?:st|nd|rd|th|er)\b/, '$1')
    .replace(/\d+/g, ' $& ')
    .replace(/\b(?:de|of)\b| [гр]\.?$/g, ' ')
    .replace(/[-/.,' ]+/g, ' ')
    .trim();
  const match = NAMED_MONTH_DATE.exec(words);
  if (!match) return {};
  const [first, monthName, last] = [(match[1] ?? match[4])!, (match[2] ?? match[3])!, match[5]!];
  const month = String(MONTH_PATTERNS.findIndex((pattern) => pattern.test(monthName)) + 1);
  return buildUnambiguousReadings(
    first.length === 4 ? buildDate(first, month, last) : buildDate(last, month, first),
  );
}

/** A spreadsheet takes 20260314 for a number, and may save it as "20,260,314" or "2.0260314e+07". */
function removeNumberFormat(text: string): string {
  if (/^\d\d(?:[., ]\d{3}){2}$/.test(text)) return text.replace(/\D/g, '');
  return /^\d\.\d{6,7}e\+?0?7$/.test(text) ? String(Number(text)) : text;
}

function readDate(text: string, isDateExpected: boolean): DateReadings {
  const numeric = NUMERIC_DATE.exec(text);
  if (numeric) return readNumericDate(numeric[1]!, numeric[3]!, numeric[4]!, numeric[2]);
  const compact = /^((?:19|20)\d\d)([01]\d)(\d\d)(?:\d{6}|\.0)?$/.exec(
    isDateExpected ? removeNumberFormat(text) : text,
  );
  const compactDate = compact && buildDate(compact[1]!, compact[2]!, compact[3]!);
  if (compactDate) return buildUnambiguousReadings(compactDate);
  const digits = isDateExpected && /^(\d\d)(\d\d)(\d{2}|\d{4})$/.exec(text);
  return digits ? readNumericDate(digits[1]!, digits[2]!, digits[3]!) : readNamedMonthDate(text);
}

function parseSerialNumber(serialNumber: number): ParsedDate {
  const wallSeconds = Math.round(((serialNumber - SERIAL_NUMBER_OF_1970) * MS_PER_DAY) / 1000);
  const { date, time } = convertToWallTime(wallSeconds * 1000);
  const seconds = String(wallSeconds % 60).padStart(2, '0');
  return {
    readings: buildUnambiguousReadings(date),
    time: Number.isInteger(serialNumber) ? null : `${time}:${seconds}`,
  };
}

function formatTime([, hourText, minute, second = '00', meridiem]: RegExpExecArray): string | null {
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const isValid = hour < 24 && Number(minute) < 60 && Number(second) < 60;
  return isValid ? `${String(hour).padStart(2, '0')}:${minute}:${second}` : null;
}

/** `isDateExpected` also admits the forms that look like numbers: spreadsheet serial numbers and DDMMYY. */
export function parseDate(cell: string, isDateExpected = true): ParsedDate | null {
  if (cell.length > MAX_DATE_LENGTH || !/[\d０-９]/.test(cell)) return null;
  const text = /^[\d./-]+$/.test(cell) ? cell : normalizeText(cell).replace(DATE_DECORATION, '');
  if (isDateExpected && /^[2-6]\d{4}(?:[.,]\d+)?$/.test(text))
    return parseSerialNumber(Number(text.replace(',', '.')));
  const time = TIME_PATTERN.exec(text);
  const readings = readDate(time ? text.replace(time[0], '').trim() : text, isDateExpected);
  return DATE_ORDERS.some((order) => readings[order]) ? { readings, time: time && formatTime(time) } : null;
}
