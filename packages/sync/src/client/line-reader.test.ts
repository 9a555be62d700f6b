import { splitIntoChunks } from '../collections.ts';
import { expect, test } from 'vitest';
import { createLineReader } from './line-reader.ts';

function openText(text, chunkSize) {
  const chunks = splitIntoChunks([...Buffer.from(text)], chunkSize).map((bytes) => Uint8Array.from(bytes));
  return createLineReader(ReadableStream.from(chunks));
}

test.each([1, 3, 100])('lines are read whole from chunks of %i bytes', async (chunkSize) => {
  const readLine = openText('café\n🍎\n', chunkSize);
  expect([await readLine(), await readLine(), await readLine()]).toEqual(['café', '🍎', undefined]);
});

test('a line that the end of the stream cuts short is dropped', async () => {
  const readLine = openText('whole\ncut', 100);
  expect([await readLine(), await readLine()]).toEqual(['whole', undefined]);
});
