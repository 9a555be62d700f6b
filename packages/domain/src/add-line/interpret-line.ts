import { capitalizeText, type NumberSeparators } from '../common/index.ts';
import type { DatedLine } from '../date-phrases/index.ts';
import { MEAL_SLOTS, type MealSlot } from '../meals/index.ts';
import type { ModuleName } from '../modules/index.ts';
import { parseItemPhrase, type ItemDraft } from '../shopping/index.ts';
import { parseSpendingLine, type SpendingLine } from './parse-spending.ts';

/** Each kind is named for the module that receives it. */
export const LINE_KINDS = [
  'plan',
  'calendar',
  'money',
  'shopping',
  'meals',
  'watch',
] as const satisfies ModuleName[];
export type LineKind = (typeof LINE_KINDS)[number];

export interface LineOptions {
  readonly today: string;
  readonly currency: string;
  /** Such as "£". Undefined for a currency that is written with letters. */
  readonly currencySymbol: string | undefined;
  readonly separators: NumberSeparators;
  /** `parseDatedLine`, passed in because it loads lazily. */
  readonly parseDates: (text: string, options?: { allowsRepeat?: boolean }) => DatedLine | null;
}

export type InterpretedLine =
  | ({ readonly kind: 'money' } & SpendingLine)
  | ({ readonly kind: 'calendar' } & DatedLine)
  | ({ readonly kind: 'plan'; readonly date: string | null } & Pick<DatedLine, 'title' | 'time' | 'rule'>)
  | { readonly kind: 'shopping'; readonly items: readonly ItemDraft[] }
  | { readonly kind: 'meals'; readonly name: string; readonly slot: MealSlot; readonly date: string }
  | { readonly kind: 'watch'; readonly query: string };

const SHOPPING_PREFIX = /^buy:? /i;
const WATCH_PREFIX = /^watch:? /i;
const MEAL_PREFIX = new RegExp(`^(${MEAL_SLOTS.join('|')})[:,]? `, 'i');
/** With a time, these still make a task and not an event. */
const TASK_WORDING =
  /^(?:buy|call|phone|ring|text|email|send|pay|finish|submit|hand in|book|renew|cancel|return|order|remind)\b|\b(?:due|by)\b/i;
const MAX_WORDS_AFTER_BARE_AMOUNT = 2;
const LEADING_UNIT = /^(?:min(?:ute)?|h(?:ou)?r|day|week|km|mile|kg|page|rep|lap)s?\b/i;
const DAY_WORD = '(?:tomorrow|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)';
const DOTTED_TIME = String.raw`([01]?\d|2[0-3])\.([0-5][05])\b`;
const TIME_AFTER_CUE = new RegExp(String.raw`\b(at|${DAY_WORD}) ${DOTTED_TIME}`, 'i');
const TIME_BEFORE_DAY = new RegExp(String.raw` ${DOTTED_TIME}(?= ${DAY_WORD}\b)`, 'i');

function collapseSpaces(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** In "meeting at 10.30" and "dentist 9.30 friday" the number is a time. */
function convertDottedTime(line: string): string {
  return line.replace(TIME_AFTER_CUE, '$1 $2:$3').replace(TIME_BEFORE_DAY, ' $1:$2');
}

function isSpending(line: string, dated: DatedLine | null, options: LineOptions): boolean {
  const { amount, isUnmistakable, isAmountFirst, note } = parseSpendingLine(line, options);
  // "pay Visa 40.00" has yet to be done.
  if (isUnmistakable) return isAmountFirst || !TASK_WORDING.test(note);
  if (!amount || LEADING_UNIT.test(note)) return false;
  if (!isAmountFirst) return MEAL_SLOTS.some((slot) => slot === note.toLowerCase());
  const isPartOfDate = dated !== null && !/^\d/.test(dated.title);
  return !isPartOfDate && note.split(' ').length <= MAX_WORDS_AFTER_BARE_AMOUNT;
}

/** Lists the kinds that the line reads as, the likeliest first. A task is always among them. */
export function detectLineKinds(text: string, options: LineOptions): LineKind[] {
  const line = convertDottedTime(collapseSpaces(text));
  const dated = options.parseDates(line);
  const title = dated?.title ?? line;
  const isMealOut = MEAL_PREFIX.test(title) && /^(?:with|at) /i.test(title.replace(MEAL_PREFIX, ''));
  const matches: [LineKind, boolean][] = [
    ['watch', WATCH_PREFIX.test(line) && !dated?.time],
    ['shopping', SHOPPING_PREFIX.test(line) && !dated],
    ['money', isSpending(line, dated, options)],
    ['meals', MEAL_PREFIX.test(title) && !isMealOut && !dated?.time && !dated?.rule],
    ['calendar', dated !== null && (dated.time !== null || isMealOut) && !TASK_WORDING.test(line)],
    ['plan', true],
  ];
  return matches.filter(([, isMatch]) => isMatch).map(([kind]) => kind);
}

function interpretMeal(line: string, { parseDates, today }: LineOptions): InterpretedLine {
  const { title, date } = parseDates(line, { allowsRepeat: false }) ?? { title: line, date: today };
  const slot = MEAL_SLOTS.find((candidate) => candidate === MEAL_PREFIX.exec(title)?.[1]?.toLowerCase());
  return {
    kind: 'meals',
    name: capitalizeText(title.replace(MEAL_PREFIX, '')),
    slot: slot ?? 'dinner',
    date,
  };
}

/** Reads a line that is not blank as `kind`, whether or not that is the likeliest. */
export function interpretLine(kind: LineKind, text: string, options: LineOptions): InterpretedLine {
  const line = collapseSpaces(text);
  if (kind === 'watch') return { kind, query: line.replace(WATCH_PREFIX, '') };
  if (kind === 'shopping') return { kind, items: parseItemPhrase(line.replace(SHOPPING_PREFIX, '')) };
  if (kind === 'meals') return interpretMeal(line, options);
  if (kind === 'money') {
    const spending = parseSpendingLine(line, options);
    return { kind, ...spending, note: capitalizeText(spending.note) };
  }
  const {
    title = line,
    date = null,
    time = null,
    endTime = null,
    rule = null,
  } = options.parseDates(convertDottedTime(line)) ?? {};
  const schedule = { title: capitalizeText(title), time, rule };
  return kind === 'plan'
    ? { kind, ...schedule, date }
    : { kind, ...schedule, date: date ?? options.today, endTime };
}
