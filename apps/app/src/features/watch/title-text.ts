import type { TitleKind } from '@all-one/domain/titles';

export const KIND_LABELS: Readonly<Record<TitleKind, string>> = { movie: 'Film', series: 'Series' };

export const DUPLICATE_MESSAGE = 'Already in this list';
export const OFFLINE_MESSAGE = 'Search needs a connection';
export const UNAVAILABLE_MESSAGE = 'Search unavailable, try again';

export function joinFacts(...facts: readonly (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
