import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system's share sheet, from which the user stores or sends the file. */
export async function saveTextFile(
  fileName: string,
  mimeType: string,
  parts: readonly string[],
): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  for (const part of parts) await file.write(part, { append: true });
  await shareAsync(file.uri, { mimeType });
}
