/** Returns a function that resolves with the next complete line of `body`, or undefined after the last. */
export function createLineReader(body: ReadableStream<Uint8Array>): () => Promise<string | undefined> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let lines: string[] = [];
  let partialLine = '';
  return async () => {
    while (lines.length === 0) {
      const { done, value } = await reader.read();
      if (done) return undefined;
      lines = decoder.decode(value, { stream: true }).split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop()!;
    }
    return lines.shift();
  };
}
