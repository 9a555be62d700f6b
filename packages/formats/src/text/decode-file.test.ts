import { expect, test } from 'vitest';
import { decodeFile } from './decode-file.ts';

const ENGLISH_LINE = 'Book the table for the meeting and send the invitation to all of the team\n';

function decodeBlocks(content, name = 'file.txt') {
  const bytes = Buffer.from(content);
  return decodeFile({ name, byteCount: bytes.length, readBytes: async () => bytes });
}

test.each([
  ['one accent in English text', `${ENGLISH_LINE}at the café\n${ENGLISH_LINE}`],
  ['its first accent far from the start', `${ENGLISH_LINE.repeat(2000)}café`],
  ['a long run without ASCII', `${ENGLISH_LINE}${'日本語'.repeat(500)}`],
])('reads UTF-8 with %s', async (_, text) => {
  expect((await decodeBlocks(text)).join('')).toBe(text);
});

test('a character or a CRLF that two chunks share is read whole', async () => {
  const blocks = await decodeBlocks('aé\r\n'.repeat(100_000));
  expect(blocks.join('')).toBe('aé\n'.repeat(100_000));
});

test('a line that is longer than a chunk is in one block', async () => {
  const line = `${'x'.repeat(200_000)}\n`;
  expect(await decodeBlocks(`${line}end`)).toEqual([line, 'end']);
});

test('a calendar that is folded inside a character is still read as UTF-8', async () => {
  const bytes = Buffer.from('caf\xC3\r\n \xA9\r\nth\xC3\xA9', 'latin1');
  expect((await decodeBlocks(bytes, 'file.ics')).at(-1)).toBe('thé');
});
