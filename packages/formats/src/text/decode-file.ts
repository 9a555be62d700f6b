import { isomorphicDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';
import { ImportError } from '../import-error.ts';
import { mapInSlices, yieldIfDue } from '../time-slices.ts';

export interface ImportFile {
  readonly name: string;
  readonly byteCount: number;
  readonly readBytes: () => Promise<Uint8Array>;
}

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_FILE_MEGABYTES = 20;
const MAX_BACKUP_MEGABYTES = 500;
const CHUNK_BYTES = 65_536;
const SAMPLE_BYTES_BEFORE = 64;
const SAMPLE_BYTES_AFTER = 384;
/** chardet takes English UTF-8 for Latin-1 unless it has seen four multi-byte characters. */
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

function assertWithinSizeLimit({ name, byteCount }: ImportFile): void {
  const maxMegabytes = /\.json$/i.test(name) ? MAX_BACKUP_MEGABYTES : MAX_FILE_MEGABYTES;
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  if (megabytes > maxMegabytes) {
    throw new ImportError(
      `This file is ${megabytes} MB, and the limit is ${maxMegabytes} MB. Export a shorter period.`,
    );
  }
}

function assertNotBinary(bytes: Uint8Array): void {
  const signature = isomorphicDecode(bytes.subarray(0, 8));
  const refusal = MESSAGES_BY_SIGNATURE.find(([pattern]) => pattern.test(signature));
  if (refusal) throw new ImportError(refusal[1]);
}

function listChunkOffsets({ length }: Uint8Array): number[] {
  return Array.from({ length: Math.ceil(length / CHUNK_BYTES) }, (_, index) => index * CHUNK_BYTES);
}

/** Without a JIT chardet takes 8 s a megabyte, so it gets only the words around the first non-ASCII byte. */
async function takeSample(bytes: Uint8Array): Promise<Uint8Array> {
  for (const offset of listChunkOffsets(bytes)) {
    const index = bytes.subarray(offset, offset + CHUNK_BYTES).findIndex((byte) => byte > 0x7f);
    await yieldIfDue();
    if (index === -1) continue;
    let end = offset + index + SAMPLE_BYTES_AFTER;
    // Ending before an ASCII byte cuts no UTF-8 character.
    while ((bytes[end] ?? 0) > 0x7f) end += 1;
    const words = [...bytes.subarray(Math.max(0, offset + index - SAMPLE_BYTES_BEFORE), end)];
    return Uint8Array.from(Array.from({ length: SAMPLE_REPEAT_COUNT }, () => words).flat());
  }
  return new Uint8Array();
}

/** Moves the unfinished last line of each of `chunks` to the next one. */
async function alignToLines(chunks: readonly string[]): Promise<string[]> {
  let remainder = '';
  const blocks = await mapInSlices(chunks, (chunk) => {
    const endIndex = chunk.lastIndexOf('\n') + 1;
    const block = endIndex > 0 ? remainder + chunk.slice(0, endIndex) : undefined;
    remainder = block ? chunk.slice(endIndex) : remainder + chunk;
    return block;
  });
  return [...blocks, remainder];
}

/** Returns the text in blocks of whole lines, with LF line ends, and without NUL, which cannot be stored. */
export async function decodeFile(file: ImportFile): Promise<string[]> {
  assertWithinSizeLimit(file);
  const bytes = await file.readBytes();
  assertNotBinary(bytes);

  // ICS is UTF-8 by definition, but a line that is folded inside a character would not look like it.
  const encoding = /\.ics$/i.test(file.name) ? 'utf-8' : detect(await takeSample(bytes));
  const decoder = new TextDecoder(normalizeEncoding(encoding ?? '') ?? undefined);
  const chunks = await mapInSlices(listChunkOffsets(bytes), (offset) =>
    decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true }),
  );
  if (!chunks.some((chunk) => /\S/.test(chunk)))
    throw new ImportError('This file is empty. Export it again.');
  return mapInSlices(await alignToLines(chunks), (block) =>
    block.replace(/\r\n?/g, '\n').replaceAll('\0', ''),
  );
}
