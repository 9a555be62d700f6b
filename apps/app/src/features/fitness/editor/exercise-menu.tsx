import {
  listSupersetBlocks,
  pairSuperset,
  type ContentEntities,
  type ExerciseBlock,
} from '@all-one/domain/fitness';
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
  readonly blocks: readonly ExerciseBlock[];
  readonly block: ExerciseBlock;
  readonly onReorder: () => void;
}

export function ExerciseMenu({ content, blocks, block, onReorder }: ExerciseMenuProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const removeExercise = useRemoveExercise(content, block);
  const [isEditingNote, setIsEditingNote] = useState(false);
  const { entry, exercise, name } = block;
  const nextBlock = blocks[blocks.indexOf(block) + 1];
  const supersetBlocks = listSupersetBlocks(blocks, block);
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
          blocks.length > 1 && { label: 'Reorder exercises', icon: 'swap-vertical', onPress: onReorder },
          nextBlock &&
            !supersetBlocks.includes(nextBlock) && {
              label: `Superset with ${nextBlock.name}`,
              icon: 'link-variant',
              onPress: () => transact(pairSuperset(context, content, entry, nextBlock.entry)),
            },
          supersetBlocks.length > 0 && {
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
