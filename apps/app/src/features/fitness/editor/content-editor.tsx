import { formatCount, moveRecord } from '@all-one/domain/common';
import {
  findPreviousPerformance,
  findSupersetCandidate,
  getRepeatIndex,
  getRestSecAfterSet,
  listLoggedSets,
  listSupersetPartnerNames,
  type ExerciseBlock,
} from '@all-one/domain/fitness';
import type { RecordRef } from '@all-one/sync';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  EmptyState,
  FloatingButton,
  ListRow,
  openRecord,
  ScrollBody,
  spacing,
  useMutations,
  type Action,
} from '../../../ui';
import { ReorderableList } from '../../../ui/list/reorderable-list';
import type { WorkoutComparison } from '../history-hooks';
import { getContentEntities, type EditorMode } from './editor-mode';
import { ExerciseSection } from './exercise-section';

interface ContentEditorProps {
  readonly mode: EditorMode;
  /** The workout or template. */
  readonly parent: RecordRef & { readonly templateId?: string | null };
  readonly blocks: readonly ExerciseBlock[];
  readonly comparison?: WorkoutComparison;
  readonly header?: ReactNode;
}

function ExerciseOrderList({
  mode,
  blocks,
  onDone,
}: Pick<ContentEditorProps, 'mode' | 'blocks'> & { onDone: () => void }): ReactNode {
  const { transact } = useMutations();
  const items = blocks.map(({ entry, name, sets }) => ({ ...entry, name, setCount: sets.length }));
  return (
    <>
      <ReorderableList
        items={items}
        getLabel={({ name }) => name}
        renderItem={({ name, setCount }, dragHandle) => (
          <ListRow title={name} subtitle={formatCount(setCount, 'set')} endControl={dragHandle} />
        )}
        onMove={(fromIndex, toIndex) =>
          transact(moveRecord(getContentEntities(mode).entryEntity, items, fromIndex, toIndex))
        }
      />
      <FloatingButton icon="check" label="Done reordering" onPress={onDone} />
    </>
  );
}

/** A screen's body that edits the exercises and sets of a workout or template. Each change is stored at once. */
export function ContentEditor({ mode, parent, blocks, comparison, header }: ContentEditorProps): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const startReordering = useCallback(() => setIsReordering(true), []);
  if (isReordering)
    return <ExerciseOrderList mode={mode} blocks={blocks} onDone={() => setIsReordering(false)} />;

  const addAction: Action = {
    label: 'Add exercise',
    icon: 'plus',
    onPress: () =>
      openRecord(mode === 'template' ? '/fitness/add-template-exercise' : '/fitness/add-exercise', parent),
  };

  function renderSection(block: ExerciseBlock): ReactNode {
    const previous =
      comparison &&
      findPreviousPerformance(
        comparison.history,
        block.exerciseId,
        parent.templateId ?? null,
        getRepeatIndex(blocks, block),
      );
    return (
      <ExerciseSection
        key={block.entry.id}
        mode={mode}
        block={block}
        partnerNames={listSupersetPartnerNames(blocks, block)}
        supersetCandidate={findSupersetCandidate(blocks, block)}
        previousSets={previous ? listLoggedSets(previous.block) : []}
        recordSets={block.sets.filter((set) => comparison?.records.some((record) => record.set === set))}
        restSec={mode === 'active' ? getRestSecAfterSet(blocks, block) : 0}
        onReorder={blocks.length > 1 ? startReordering : undefined}
      />
    );
  }

  return (
    <ScrollBody>
      {header}
      {blocks.map(renderSection)}
      {blocks.length === 0 ? (
        <EmptyState icon="dumbbell" message="Add your first exercise." action={addAction} />
      ) : (
        <Button mode="contained-tonal" style={styles.addButton} {...addAction} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ addButton: { margin: spacing.lg } });
