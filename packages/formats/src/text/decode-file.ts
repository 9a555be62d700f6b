import { isomorphicDecode, legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { ImportError } from '../import-error.ts';

export interface ImportFile {
  readonly name: string;
  readonly byteCount: number;
  readonly readBytes: () => Promise<Uint8Array>;
}

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_FILE_MEGABYTES = 20;
const MAX_BACKUP_MEGABYTES = 150;
const SAMPLE_RADIUS = 512;
/** chardet ranks UTF-8 first only once it has seen four multi-byte characters. */
const SAMPLE_REPEAT_COUNT = 4;

const EXPORT_HINT = 'Look for an export as CSV, OFX, QIF or ICS.';
const MESSAGES_BY_SIGNATURE: readonly (readonly [RegExp, string])[] = [
  [
    /^PK\x03\x04/,
    'This is a ZIP archive or a workbook. Unzip it, or save the sheet as CSV, and choose that file.',
  ],
  [/^\xD0\xCF\x11\xE0/, 'This is an Excel workbook. Save the sheet as CSV and choose that file.'],
  [/^%PDF/, `This is a PDF, which can't be imported. ${EXPORT_HINT}`],
  [/^(?:\x89PNG|\xFF\xD8\xFF|GIF8|\0{3}.ftyp)/, `This is a picture or a video. ${EXPORT_HINT}`],
];

/** Detection is slow, so it gets only the words around the first byte that is not ASCII. */
function takeSample(bytes: Uint8Array): Uint8Array {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const window = bytes.subarray(Math.max(0, index - SAMPLE_RADIUS), index + SAMPLE_RADIUS);
  const length =
    index + SAMPLE_RADIUS < bytes.length ? window.findLastIndex((byte) => byte <= 0x7f) + 1 : window.length;
  return Uint8Array.from({ length: length * SAMPLE_REPEAT_COUNT }, (_, offset) => window[offset % length]!);
}

/** Returns the text with LF line ends, and without NUL, which cannot be stored. */
export async function decodeFile({ name, byteCount, readBytes }: ImportFile): Promise<string> {
  const maxMegabytes = /\.json$/i.test(name) ? MAX_BACKUP_MEGABYTES : MAX_FILE_MEGABYTES;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new ImportError(
      `This file is ${megabytes} MB, and the limit is ${maxMegabytes} MB. Export a shorter period.`,
    );
  }

  const bytes = await readBytes();
  const signature = isomorphicDecode(bytes.subarray(0, 8));
  const refusal = MESSAGES_BY_SIGNATURE.find(([pattern]) => pattern.test(signature));
  if (refusal) throw new ImportError(refusal[1]);

  // JSON and iCalendar are UTF-8 by their specifications.
  const encoding = /\.(?:json|ics)$/i.test(name) ? 'utf-8' : detect(takeSample(bytes));
  const text = legacyHookDecode(bytes, normalizeEncoding(encoding ?? '') ?? undefined);
  if (!/\S/.test(text)) throw new ImportError('This file is empty. Export it again.');
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '');
}
