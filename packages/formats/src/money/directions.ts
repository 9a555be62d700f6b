import { groupBy } from '@all-one/sync';
import { quoteValue } from '../import-error.ts';
import { hashValues } from '../import/derived-ids.ts';
import type { PlanBuilder } from '../import/plan-builder.ts';
import { countWhere, getFraction } from '../statistics.ts';
import { normalizeWords } from '../text/words.ts';
import {
  CARD_REPAYMENT_TERMS,
  findDirectionInPhrase,
  INCOME_TERMS,
  SPENDING_TERMS,
  type Direction,
} from './value-terms.ts';

/** What one row says about the way that its money went. */
export interface DirectionEvidence {
  /** With the sign that the file gives it. */
  readonly value: number;
  readonly amountCell: string;
  readonly note: string;
  /** From the direction column, or from beside the amount as in "12.50 CR". */
  readonly directionWord: string;
  readonly balanceDirection: Direction | undefined;
}

type SpendingSign = 'negative' | 'positive';

const NOTE_SAMPLE_COUNT = 300;
const MAX_WORD_QUESTION_COUNT = 8;

function describeRow({ note, amountCell }: DirectionEvidence): string {
  return note ? `${quoteValue(note)} (${amountCell})` : amountCell;
}

function hasBothDirections(directions: readonly (number | undefined)[]): boolean {
  return directions.includes(1) && directions.includes(-1);
}

function inferSignFromWords(rows: readonly DirectionEvidence[]): SpendingSign | null {
  const directions = rows.map(({ directionWord }) => findDirectionInPhrase(directionWord));
  // One letter throughout may not be a direction at all.
  if (!hasBothDirections(directions) && rows.every(({ directionWord }) => directionWord.length < 2))
    return null;
  const countAgreeing = (factor: number): number =>
    countWhere(rows, ({ value }, index) => Math.sign(value) * factor === directions[index]);
  if (countAgreeing(1) > 2 * countAgreeing(-1)) return 'negative';
  return countAgreeing(-1) * 2 > rows.length ? 'positive' : null;
}

/** The sign that spending has in a file whose amounts carry the direction, or null if the file does not settle it. */
function inferSpendingSign(
  rows: readonly DirectionEvidence[],
  isAccountLayout: boolean,
): SpendingSign | null {
  const sample = rows.slice(0, NOTE_SAMPLE_COUNT);
  const signByWords = inferSignFromWords(sample);
  if (signByWords) return signByWords;

  const hasPlusSigns = rows.every(({ value, amountCell }) => value < 0 || amountCell.includes('+'));
  const negativeFraction = getFraction(rows, ({ value }) => value < 0);
  if (negativeFraction > 0.5 || hasPlusSigns) return 'negative';
  if (negativeFraction === 0)
    return getFraction(rows, (row) => row.balanceDirection === -1) >= 0.5 ? 'positive' : null;

  if (isAccountLayout) return 'negative';

  // Mostly positive amounts are a card's purchases, or the income of a savings or business account.
  const hasNote = (sign: Direction, terms: RegExp): boolean =>
    sample.some(({ value, note }) => Math.sign(value) === sign && terms.test(normalizeWords(note)));
  const isCard = hasNote(-1, CARD_REPAYMENT_TERMS);
  const isAccount = hasNote(1, INCOME_TERMS) || hasNote(-1, SPENDING_TERMS);
  if (isCard) return isAccount ? null : 'positive';
  if (hasNote(1, SPENDING_TERMS) || hasNote(-1, INCOME_TERMS)) return null;
  const followsBalance = getFraction(rows, (row) => row.balanceDirection === Math.sign(row.value)) >= 0.5;

  return isAccount || followsBalance || negativeFraction === 0.5 ? 'negative' : null;
}

function resolveBySign(
  plan: PlanBuilder,
  rows: readonly DirectionEvidence[],
  isAccountLayout: boolean,
): number[] {
  const example = rows.find(({ value }) => value > 0) ?? rows[0]!;
  const spendingSign = plan.offerOption({
    name: 'spendingSign',
    label: 'Positive amounts',
    question: `Is ${describeRow(example)} money out or money in?`,
    choices: [
      { value: 'positive', label: 'Money out' },
      { value: 'negative', label: 'Money in' },
    ],
    value: inferSpendingSign(rows, isAccountLayout),
  });
  return rows.map(({ value }) => (spendingSign === 'negative' ? value : -value));
}

function askForDirection(plan: PlanBuilder, subject: string): Direction {
  const answer = plan.offerOption({
    name: `direction.${hashValues(subject)}`,
    label: subject,
    question: `Is ${subject} money out or money in?`,
    choices: [
      { value: 'out', label: 'Money out' },
      { value: 'in', label: 'Money in' },
    ],
    value: null,
  });
  return answer === 'out' ? -1 : 1;
}

/** For unsigned amounts. A word's meaning comes from the vocabulary, from the running balance, or from the user. */
function resolveByWords(plan: PlanBuilder, rows: readonly DirectionEvidence[]): number[] {
  const rowsByWord = groupBy(rows, ({ directionWord }) => directionWord);
  const knownDirections = new Set([...rowsByWord.keys()].filter(Boolean).map(findDirectionInPhrase));
  const [onlyDirection] = knownDirections.size === 1 ? knownDirections : [];
  const directionsByRow = new Map<DirectionEvidence, number | undefined>();
  let questionCount = 0;

  for (const [word, group] of rowsByWord) {
    const balanceDirections = group.map(({ balanceDirection }) => balanceDirection);
    const isMixed = hasBothDirections(balanceDirections);
    // A statement that marks only its credits leaves its debits blank.
    let direction = word === '' && onlyDirection ? -onlyDirection : findDirectionInPhrase(word);
    if (!isMixed) direction ??= balanceDirections.find(Boolean);
    if (!isMixed && word && !direction && questionCount++ < MAX_WORD_QUESTION_COUNT) {
      direction = askForDirection(plan, quoteValue(word));
    }
    for (const row of group) {
      const isAsked = !direction && !row.balanceDirection && questionCount++ < MAX_WORD_QUESTION_COUNT;
      directionsByRow.set(
        row,
        isAsked ? askForDirection(plan, describeRow(row)) : (direction ?? row.balanceDirection),
      );
    }
  }
  return rows.map((row) => row.value * (directionsByRow.get(row) ?? NaN));
}

/** Returns each row's value as negative for money out, or NaN where its direction is unknown. */
export function resolveSingleColumn(
  plan: PlanBuilder,
  rows: readonly DirectionEvidence[],
  isAccountLayout: boolean,
): number[] {
  if (rows.length === 0) return [];
  const sample = rows.slice(0, NOTE_SAMPLE_COUNT);
  const positiveWordDirections = sample
    .filter(({ value }) => value > 0)
    .map(({ directionWord }) => findDirectionInPhrase(directionWord));
  const negativeCount = countWhere(rows, ({ value }) => value < 0);
  // Beside direction words, an occasional negative amount is a reversal.
  const hasOnlyReversals = negativeCount * 10 < rows.length && hasBothDirections(positiveWordDirections);
  const hasRowDirections =
    rows.some(({ directionWord }) => directionWord) ||
    hasBothDirections(rows.map(({ balanceDirection }) => balanceDirection));
  return hasOnlyReversals || (negativeCount === 0 && hasRowDirections)
    ? resolveByWords(plan, rows)
    : resolveBySign(plan, rows, isAccountLayout);
}

/** For two amount columns that no heading tells apart. `value` is negative for the one assumed to be money out. */
export function resolveUnnamedPair(plan: PlanBuilder, rows: readonly DirectionEvidence[]): number[] {
  const example = rows.find(({ value }) => value < 0);
  const getAgreement = (factor: number): number =>
    getFraction(rows, (row) => row.balanceDirection === factor * Math.sign(row.value));
  const isSettled = getFraction(rows, ({ value }) => value < 0) > 0.5 || getAgreement(1) >= 0.5;
  if (!example || isSettled) return rows.map(({ value }) => value);
  const direction = getAgreement(-1) >= 0.5 ? 1 : askForDirection(plan, describeRow(example));
  return rows.map(({ value }) => -value * direction);
}
