import type { ExportFile, TransferEnvironment } from '@all-one/formats';
import { useServices } from '../../services';
import { saveTextFile } from '../save-file';
import { useMutations } from '../snackbar/snackbar';
import { loadFormats, useEnvironmentGetter, type Formats } from './formats';

export type FileBuilder = (formats: Formats, environment: TransferEnvironment) => Promise<ExportFile>;

/** Returns a function that builds a file and hands it to the system. It reports its own failure. */
export function useFileExport(): (buildFile: FileBuilder) => Promise<void> {
  const getEnvironment = useEnvironmentGetter();
  const { monitoring } = useServices();
  const { showMessage } = useMutations();
  return async (buildFile) => {
    try {
      const { name, mimeType, parts } = await buildFile(await loadFormats(), getEnvironment());
      await saveTextFile(name, mimeType, parts);
    } catch (error) {
      monitoring.reportError(error);
      showMessage("The file couldn't be saved. Check that there is free space, and try again.");
    }
  };
}
