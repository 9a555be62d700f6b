/** Copies `text` in a browser that has no share sheet. */
export async function sendText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // AbortError means that the user closed the share sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}
