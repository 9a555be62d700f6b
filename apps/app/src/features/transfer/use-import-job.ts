import type { LastImport } from '@all-one/domain/imports';
import type { ProgressListener } from '@all-one/formats';
import { createStore, useStore } from 'zustand';
import { useServices, useSession } from '../../services';
import { useMutations } from '../../ui';
import { loadFormats, useEnvironmentGetter, type Formats } from '../../ui/transfer/formats';
import type { ImportDraft } from './use-import-draft';

export interface JobProgress {
  readonly label: string;
  readonly fraction: number;
}

interface ImportJobController {
  /** Null while nothing runs. */
  readonly progress: JobProgress | null;
  readonly startImport: (draft: ImportDraft) => Promise<void>;
  readonly startUndo: (lastImport: LastImport) => Promise<void>;
}

/** Outside the screen, because a job continues while the user is elsewhere in the app. */
const jobStore = createStore<{ progress: JobProgress | null }>(() => ({ progress: null }));

export function useImportJob(): ImportJobController {
  const { store } = useSession();
  const { monitoring } = useServices();
  const { showMessage } = useMutations();
  const getEnvironment = useEnvironmentGetter();

  async function runJob(
    label: string,
    successText: string,
    run: (formats: Formats, onProgress: ProgressListener) => Promise<void>,
  ): Promise<void> {
    if (jobStore.getState().progress) return;
    const reportProgress: ProgressListener = (fraction) =>
      jobStore.setState({ progress: { label, fraction } });
    reportProgress(0);
    try {
      await run(await loadFormats(), reportProgress);
      showMessage(successText);
    } catch (error) {
      monitoring.reportError(error);
      showMessage(`${label} stopped because a change couldn't be saved. Try again to finish.`);
    }
    jobStore.setState({ progress: null });
  }

  return {
    progress: useStore(jobStore).progress,
    startImport: ({ fileName, source, plan }) =>
      runJob('Importing', 'Import finished', (formats, onProgress) =>
        formats.runImport(getEnvironment(), plan, { fileName, module: source.module }, onProgress),
      ),
    startUndo: (lastImport) =>
      runJob('Undoing', 'Import undone', (formats, onProgress) =>
        formats.undoImport(store, lastImport, onProgress),
      ),
  };
}
