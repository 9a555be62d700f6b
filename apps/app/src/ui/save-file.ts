import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getExportDirectory } from '../services/cached-files';

/** Opens the system's share sheet, from which the user stores or sends the file. */
export async function saveTextFile(
  fileName: string,
  mimeType: string,
  parts: readonly string[],
): Promise<void> {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  for (const part of parts) await file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType });
}
