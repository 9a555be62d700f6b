import { REPEAT_ADVERB, REPEAT_PHRASE } from './repeat-phrase.ts';
import {
  CALENDAR_DATE,
  compileWords,
  COUNT,
  DAY_PART,
  ORDINAL_DAY,
  TIME_12,
  TIME_24,
  WEEKDAY,
} from './vocabulary.ts';

// chrono-node reads "sun cream", "run 5m" and "12.50" as dates, so it is given only what these patterns find.

export type PhraseKind = 'repeat' | 'repeatEnd' | 'date' | 'time';

export interface Phrase {
  readonly kind: PhraseKind;
  /** Without its preposition. */
  readonly text: string;
  readonly startIndex: number;
  readonly endIndex: number;
}

/** Where in the line words count as a phrase. "end" also allows them beside a preposition or another phrase. */
type Placement = 'anywhere' | 'end' | 'endOnly';

interface PhrasePattern {
  readonly kind: PhraseKind;
  readonly placement: Placement;
  readonly expression: RegExp;
}

interface Candidate extends Phrase {
  readonly placement: Placement;
  readonly hasPreposition: boolean;
}

const PREPOSITIONS: Readonly<Record<PhraseKind, string>> = {
  repeat: 'repeating',
  repeatEnd: 'until|ending',
  // In "turn the heating on tomorrow", "on" belongs to the title.
  date: '(?:due |starting )?(?:on(?! to| tm| this| next| in )|by)|due|starting(?: from)?',
  time: '(?:due )?(?:at|by|@)|due|from',
};

function definePattern(kind: PhraseKind, placement: Placement, source: string): PhrasePattern {
  return { kind, placement, expression: compileWords(`(?:(${PREPOSITIONS[kind]}) )?(${source})`) };
}

/** An earlier pattern wins where two overlap. */
const PATTERNS: readonly PhrasePattern[] = [
  definePattern('repeat', 'anywhere', REPEAT_PHRASE),
  definePattern('repeat', 'endOnly', REPEAT_ADVERB),
  definePattern('time', 'anywhere', TIME_12),
  definePattern('time', 'end', `${TIME_24}|noon|midday|midnight`),
  definePattern('repeatEnd', 'anywhere', `(?<=(?:until|ending) )${CALENDAR_DATE}`),
  definePattern('date', 'anywhere', `(?:(?:the )?day after )?(?:tomorrow|tmrw?)(?: ${DAY_PART})?`),
  definePattern('date', 'anywhere', `today|tonight|this ${DAY_PART}`),
  definePattern('date', 'anywhere', `(?:this|next) ${WEEKDAY}(?: ${DAY_PART})?|${WEEKDAY} next week`),
  definePattern('date', 'end', `(?:${WEEKDAY},? )?${CALENDAR_DATE}|\\d{4}-\\d\\d-\\d\\d`),
  definePattern(
    'date',
    'endOnly',
    `\\d\\d?/\\d\\d?/(?:20)?\\d\\d|\\d\\d/\\d\\d|(?<=\\b(?:on|by|due) )\\d\\d?/\\d\\d?`,
  ),
  definePattern('date', 'end', `${WEEKDAY}(?: ${DAY_PART})?|(?:this|next) weekend|next (?:week|month|year)`),
  definePattern('date', 'endOnly', `in (?:${COUNT}|an?) (?:day|week|month|year)s?`),
  definePattern('date', 'endOnly', `(?<=\\b(?:on|by|due) )the ${ORDINAL_DAY}`),
  definePattern('time', 'endOnly', '(?<=\\bat )(?:1?\\d|2[0-3])'),
];

/** After one of these, the words are part of the title: "in the sun", "Black Friday". */
const TITLE_WORD_BEFORE =
  /\b(?:the|an?|my|our|your|of|about|from|with|last|since|until|before|after|to|and|or|black|good|cyber|easter) $/i;

/** "Study for SAT", "Get some sun": short weekday names that are also ordinary words. */
const WEEKDAY_HOMONYM = /^(?:SAT|sun)$/;

function listCandidates(line: string): Candidate[] {
  const candidates: Candidate[] = [];
  for (const { kind, placement, expression } of PATTERNS) {
    for (const match of line.matchAll(expression)) {
      const [words, preposition, text = ''] = match;
      const startIndex = match.index;
      const endIndex = startIndex + words.length;
      if (candidates.some((other) => other.startIndex < endIndex && startIndex < other.endIndex)) continue;
      candidates.push({
        kind,
        placement,
        text,
        startIndex,
        endIndex,
        hasPreposition: preposition !== undefined,
      });
    }
  }
  return candidates.sort((left, right) => left.startIndex - right.startIndex);
}

function isSeparator(text: string): boolean {
  return /^[ ,.;:!?]*$/.test(text);
}

function hasNeighbor(line: string, candidate: Candidate, candidates: readonly Candidate[]): boolean {
  return candidates.some((other) => {
    const [first, second] = other.startIndex < candidate.startIndex ? [other, candidate] : [candidate, other];
    return other.kind !== candidate.kind && isSeparator(line.slice(first.endIndex, second.startIndex));
  });
}

function isPhrase(
  line: string,
  candidate: Candidate,
  candidates: readonly Candidate[],
  isAtEnd: boolean,
): boolean {
  const { placement, hasPreposition, text, startIndex } = candidate;
  if (!hasPreposition && TITLE_WORD_BEFORE.test(line.slice(0, startIndex))) return false;
  if (placement === 'anywhere') return true;
  if (placement === 'endOnly') return isAtEnd;
  return (
    hasPreposition || hasNeighbor(line, candidate, candidates) || (isAtEnd && !WEEKDAY_HOMONYM.test(text))
  );
}

/** Returns the last phrase of each kind, last first. `line` must have single spaces between its words. */
export function findPhrases<Result extends Phrase>(
  line: string,
  interpretPhrase: (phrase: Phrase) => Result | null,
): Result[] {
  const candidates = listCandidates(line);
  const results: Result[] = [];
  let titleEndIndex = line.length;
  for (const candidate of [...candidates].reverse()) {
    const isAtEnd = isSeparator(line.slice(candidate.endIndex, titleEndIndex));
    const isKindTaken = results.some(({ kind }) => kind === candidate.kind);
    const result =
      !isKindTaken && isPhrase(line, candidate, candidates, isAtEnd) && interpretPhrase(candidate);
    if (!result) continue;
    results.push(result);
    if (isAtEnd) titleEndIndex = candidate.startIndex;
  }
  return results;
}

/** `phrases` must be in the order that `findPhrases` returns. */
export function removePhrases(line: string, phrases: readonly Phrase[]): string {
  return phrases
    .reduce((text, { startIndex, endIndex }) => {
      const before = text.slice(0, startIndex).replace(/(?:[,;:]| [-–])? $/, '');
      const after = text.slice(endIndex);
      return before + (before === '' || isSeparator(after) ? after.replace(/^[,.;:]+/, '') : after);
    }, line)
    .trim();
}
