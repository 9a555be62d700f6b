import { MAX_NAME_LENGTH } from '@all-one/domain/common';
import { MAX_RUNTIME_MINUTES } from '@all-one/domain/titles';

// Both sources are edited by the public, so a value that a watch item could not hold becomes unknown.

const MAX_RATING = 10;

/** Null for a name that cannot be a title. */
export function cleanTitle(name: string): string | null {
  const title = name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return title !== '' && title.length <= MAX_NAME_LENGTH ? title : null;
}

export function parseYear(date: string | null | undefined): number | null {
  return Number(/^[12]\d{3}\b/.exec(date ?? '')?.[0]) || null;
}

export function cleanRuntime(minutes: number | null | undefined): number | null {
  return minutes && minutes >= 1 && minutes <= MAX_RUNTIME_MINUTES ? Math.round(minutes) : null;
}

export function cleanRating(rating: number | null | undefined): number | null {
  return rating && rating > 0 && rating <= MAX_RATING ? Math.round(rating * 10) / 10 : null;
}
