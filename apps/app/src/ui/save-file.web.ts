/** Safari reads the file only after the user has allowed the download. */
const URL_LIFETIME_MS = 60_000;

export async function saveTextFile(
  fileName: string,
  mimeType: string,
  parts: readonly string[],
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...parts], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), URL_LIFETIME_MS);
}
