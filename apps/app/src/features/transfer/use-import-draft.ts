import type { ImportAnswers, ImportPlan, ImportSource } from '@all-one/formats';
import { getDocumentAsync } from 'expo-document-picker';
import { useRef, useState } from 'react';
import { useServices } from '../../services';
import { loadFormats, useEnvironmentGetter, type Formats } from '../../ui/transfer/formats';
import { readPickedFile } from './read-picked-file';

/** A file that has been read and planned, but not imported. */
export interface ImportDraft {
  readonly fileName: string;
  readonly source: ImportSource;
  readonly plan: ImportPlan;
}

interface DraftState {
  readonly draft?: ImportDraft;
  /** While true, `draft` does not yet reflect the latest answer. */
  readonly isPlanning?: boolean;
  readonly errorMessage?: string;
}

interface DraftController extends DraftState {
  readonly pickFile: () => Promise<void>;
  readonly setAnswer: (name: string, value: string) => void;
  readonly discardDraft: () => void;
}

function isImportError(error: unknown): error is Error {
  return error instanceof Error && error.name === 'ImportError';
}

export function useImportDraft(): DraftController {
  const getEnvironment = useEnvironmentGetter();
  const { monitoring } = useServices();
  const [state, setState] = useState<DraftState>({});
  /** Its identity also tells whether a result is still the one that was last asked for. */
  const latestAnswers = useRef<ImportAnswers>({});

  function describeFailure(error: unknown): DraftState {
    if (isImportError(error)) return { errorMessage: error.message };
    monitoring.reportError(error);
    return { errorMessage: "That file couldn't be opened. Try choosing it again." };
  }

  async function planDraft(
    fileName: string,
    answers: ImportAnswers,
    getSource: (formats: Formats) => Promise<ImportSource>,
  ): Promise<void> {
    latestAnswers.current = answers;
    setState(({ draft }) => ({ draft, isPlanning: true }));
    const nextState = await loadFormats()
      .then(async (formats) => {
        const source = await getSource(formats);
        return {
          draft: { fileName, source, plan: await formats.planImport(source, getEnvironment(), answers) },
        };
      })
      .catch(describeFailure);
    if (latestAnswers.current === answers) setState(nextState);
  }

  return {
    ...state,
    async pickFile() {
      // No type filter: phones report OFX, QIF and even CSV under many MIME types.
      const result = await getDocumentAsync({ base64: false }).catch((error) =>
        setState(describeFailure(error)),
      );
      const asset = result?.assets?.[0];
      if (!asset) return;
      const file = { name: asset.name, byteCount: asset.size ?? 0, readBytes: () => readPickedFile(asset) };
      await planDraft(asset.name, {}, (formats) => formats.openImportFile(file));
    },
    setAnswer(name, value) {
      const { draft } = state;
      if (draft)
        void planDraft(draft.fileName, { ...latestAnswers.current, [name]: value }, async () => draft.source);
    },
    discardDraft() {
      latestAnswers.current = {};
      setState({});
    },
  };
}
