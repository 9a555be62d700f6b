import { truncateText } from './text/words.ts';

/** A file, or one item of it, cannot be read. `message` is shown to the user and names the cause. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}

const MAX_QUOTE_LENGTH = 40;

/** Quotes a value from the file for use in a message. */
export function quoteValue(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH)}”`;
}
