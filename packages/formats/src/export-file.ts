import { splitIntoChunks } from '@all-one/sync';
import { mapInSlices } from './time-slices.ts';

export interface ExportFile {
  readonly name: string;
  readonly mimeType: string;
  /** The text, in parts: joining those of a large account would block, or exceed the length of a string. */
  readonly parts: readonly string[];
}

const MIME_TYPES = { csv: 'text/csv', ics: 'text/calendar', json: 'application/json' } as const;
const MAX_TITLE_LENGTH = 50;
const LINES_PER_PART = 1000;

/** Ends each of `lines` with `lineEnd`, and joins them into the parts of a file. */
export function joinIntoParts(lines: readonly string[], lineEnd: string): Promise<string[]> {
  return mapInSlices(splitIntoChunks(lines, LINES_PER_PART), (chunk) => chunk.join(lineEnd) + lineEnd);
}

/** `title` can be the user's text, and file systems and Android's file URIs each refuse some punctuation. */
export function buildExportFile(
  title: string,
  date: string,
  extension: keyof typeof MIME_TYPES,
  parts: readonly string[],
): ExportFile {
  const safeTitle = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-')].slice(0, MAX_TITLE_LENGTH).join('');
  return { name: `${safeTitle}-${date}.${extension}`, mimeType: MIME_TYPES[extension], parts };
}
