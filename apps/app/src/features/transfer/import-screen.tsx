import { lastImportEntity, type ImportModule } from '@all-one/domain/imports';
import { selectAll } from '@all-one/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useQuery } from '../../services';
import {
  AccentProvider,
  Button,
  ListRow,
  Notice,
  ProgressBar,
  Screen,
  ScrollBody,
  SectionHeader,
  spacing,
  SummaryPanel,
  Text,
  VStack,
} from '../../ui';
import { getDestination, IMPORT_KINDS } from './import-kinds';
import { ImportPreview } from './import-preview';
import { LastImportPanel } from './last-import-panel';
import { ModuleIcon } from './module-icon';
import { useImportDraft } from './use-import-draft';
import { useImportJob, type JobProgress } from './use-import-job';

function ProgressPanel({ label, fraction }: JobProgress): ReactNode {
  return (
    <SummaryPanel>
      <Text variant="titleLarge">{`${label}… ${Math.round(fraction * 100)}%`}</Text>
      <ProgressBar label={label} fraction={fraction} />
      <Text tone="mutedText">You can keep using the app.</Text>
    </SummaryPanel>
  );
}

function ImportKindRow({ module }: { module: ImportModule }): ReactNode {
  const { title, sources } = IMPORT_KINDS[module];
  return <ListRow title={title} subtitle={sources} leading={<ModuleIcon module={module} />} />;
}

export function ImportScreen(): ReactNode {
  const { draft, isPlanning, errorMessage, pickFile, setAnswer, discardDraft } = useImportDraft();
  const { progress, startImport, startUndo } = useImportJob();
  const lastImport = useQuery(selectAll(lastImportEntity))?.at(-1);

  if (draft) {
    const confirmImport = (): void => {
      void startImport(draft);
      discardDraft();
    };
    return (
      <AccentProvider accent={getDestination(draft.source.module).accent}>
        <ImportPreview
          draft={draft}
          isPlanning={isPlanning}
          onAnswer={setAnswer}
          onImport={confirmImport}
          onCancel={discardDraft}
        />
      </AccentProvider>
    );
  }

  const footer = (
    <VStack gap="md">
      {errorMessage ? <Notice isError message={errorMessage} /> : null}
      <Button
        mode="contained"
        icon="file-outline"
        label={isPlanning ? 'Reading the file' : 'Choose a file'}
        loading={isPlanning}
        disabled={isPlanning || progress !== null}
        onPress={pickFile}
      />
    </VStack>
  );
  return (
    <Screen title="Import" footer={footer}>
      <ScrollBody isFocusable>
        {progress && <ProgressPanel {...progress} />}
        {!progress && lastImport && (
          <LastImportPanel lastImport={lastImport} onUndo={() => startUndo(lastImport)} />
        )}
        <SectionHeader title="What you can bring in" />
        {(Object.keys(IMPORT_KINDS) as ImportModule[]).map((module) => (
          <ImportKindRow key={module} module={module} />
        ))}
        <View style={styles.notice}>
          <Notice message="You see a preview first. Files are read on this device. They can be up to 20 MB, or 500 MB for a backup." />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.lg } });
