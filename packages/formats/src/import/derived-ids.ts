import hash from '@emotion/hash';

// Stored ids depend on this file. A change makes earlier imports unrecognisable.

/** Two 32-bit hashes, since one alone would collide within a long history. */
export function hashValues(...values: readonly (string | number | null)[]): string {
  const text = values.join('\n');
  return hash(text) + hash(`#${text}`);
}

/**
 * Returns a function that derives an item's id from its date and content. The nth identical item of a
 * file always gets the same id, which keeps twins and makes a second import add only what is new.
 */
export function createIdDeriver(): (date: string, ...content: readonly (string | number | null)[]) => string {
  const countsByKey = new Map<string, number>();
  return (date, ...content) => {
    const key = `${date}-${hashValues(...content)}`;
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return `${key}-${count}`;
  };
}

export function isDerivedId(id: string): boolean {
  return /^\d{4}-\d\d-\d\d-\w+-\d+$/.test(id);
}
