import { Directory, Paths } from 'expo-file-system';

/** A file stays here after it is shared, because on Android the receiving app may read it later. */
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'Exports');
}

/** Deletes a phone's exports, and the copies that expo-document-picker makes of imported files. */
export function deleteCachedFiles(): void {
  for (const directory of [getExportDirectory(), new Directory(Paths.cache, 'DocumentPicker')])
    if (directory.exists) directory.delete();
}
