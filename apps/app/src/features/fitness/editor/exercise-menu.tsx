import { pairSuperset, type ContentEntities, type ExerciseBlock } from '@all-one/domain/fitness';
import { deleteRecord, editRecord } from '@all-one/sync';
import { useState, type ReactNode } from 'react';
import { useCommandContext } from '../../../services';
import { MenuButton, openRecord, useMutations } from '../../../ui';
import { NoteSheet } from './note-sheet';

export function useRemoveExercise({ entryEntity }: ContentEntities, { entry }: ExerciseBlock): () => void {
  const { deleteWithUndo } = useMutations();
  return () => deleteWithUndo([deleteRecord(entryEntity, entry)], 'Exercise removed');
}

interface ExerciseMenuProps {
  readonly content: ContentEntities;
  readonly block: ExerciseBlock;
  readonly isInSuperset: boolean;
  readonly supersetCandidate: Pick<ExerciseBlock, 'entry' | 'name'> | null;
  /** Undefined for a lone exercise. */
  readonly onReorder: (() => void) | undefined;
}

export function ExerciseMenu({
  content,
  block,
  isInSuperset,
  supersetCandidate,
  onReorder,
}: ExerciseMenuProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const removeExercise = useRemoveExercise(content, block);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { entry, exercise, name } = block;
  return (
    <>
      <MenuButton
        label={`${name} actions`}
        title={name}
        actions={[
          {
            label: entry.note ? 'Edit note' : 'Add note',
            icon: 'note-text-outline',
            onPress: () => setIsEditingNote(true),
          },
          onReorder && { label: 'Reorder exercises', icon: 'swap-vertical', onPress: onReorder },
          supersetCandidate && {
            label: `Superset with ${supersetCandidate.name}`,
            icon: 'link-variant',
            onPress: () => transact(pairSuperset(context, content, entry, supersetCandidate.entry)),
          },
          isInSuperset && {
            label: 'Leave superset',
            icon: 'link-variant-off',
            onPress: () => transact([editRecord(content.entryEntity, entry, { supersetId: null })]),
          },
          exercise && {
            label: 'Progress',
            icon: 'chart-line',
            onPress: () => openRecord('/fitness/exercise', exercise),
          },
          {
            label: 'Remove exercise',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: removeExercise,
          },
        ]}
      />
      {isEditingNote && (
        <NoteSheet
          title={name}
          entity={content.entryEntity}
          record={entry}
          onDismiss={() => setIsEditingNote(false)}
        />
      )}
    </>
  );
}
