import {
  addSet,
  findPreviousSet,
  getRestSecAfterSet,
  getSetNumber,
  listLoggedSets,
  type ExerciseBlock,
  type Performance,
  type PersonalRecord,
} from '@all-one/domain/fitness';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext } from '../../../services';
import { Button, HStack, spacing, SwipeRow, Text, useMutations, VStack } from '../../../ui';
import { BlockNotes } from '../block-notes';
import { getContentEntities, type EditorMode } from './editor-mode';
import { ExerciseMenu, useRemoveExercise } from './exercise-menu';
import { RestLengthButton } from './rest-length-button';
import { SetHeader } from './set-columns';
import { SetRow } from './set-row';
import { SetSheet } from './set-sheet';

interface ExerciseSectionProps {
  readonly mode: EditorMode;
  readonly blocks: readonly ExerciseBlock[];
  readonly block: ExerciseBlock;
  readonly previous: Performance | undefined;
  readonly records: readonly PersonalRecord[] | undefined;
  readonly onReorder: () => void;
}

/** One exercise with its table of sets. */
export function ExerciseSection({
  mode,
  blocks,
  block,
  previous,
  records = [],
  onReorder,
}: ExerciseSectionProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const content = getContentEntities(mode);
  const removeExercise = useRemoveExercise(content, block);
  const [openSetId, setOpenSetId] = useState<string | null>(null);
  const { entry, name, kind, sets } = block;
  const openSet = sets.find(({ id }) => id === openSetId);
  const previousSets = previous ? listLoggedSets(previous.block) : [];
  return (
    <View role="group" aria-label={name} style={styles.section}>
      <SwipeRow label="Remove" onDelete={removeExercise}>
        <HStack style={styles.header}>
          <VStack fill>
            <Text role="heading" aria-level={2} variant="titleMedium" style={styles.name}>
              {name}
            </Text>
            <BlockNotes blocks={blocks} block={block} />
          </VStack>
          {mode !== 'done' && <RestLengthButton block={block} />}
          <ExerciseMenu content={content} blocks={blocks} block={block} onReorder={onReorder} />
        </HStack>
      </SwipeRow>
      {sets.length > 0 && <SetHeader mode={mode} kind={kind} />}
      {sets.map((set) => (
        <SetRow
          key={set.id}
          mode={mode}
          entry={entry}
          exerciseName={name}
          set={set}
          setNumber={getSetNumber(sets, set)}
          previousSet={findPreviousSet(sets, set, previousSets)}
          isRecord={records.some((record) => record.set === set)}
          restSec={mode === 'active' ? getRestSecAfterSet(blocks, block) : 0}
          onOpenOptions={setOpenSetId}
        />
      ))}
      <Button
        icon="plus"
        label="Add set"
        onPress={() => transact(addSet(context, content, block))}
        style={styles.addSet}
      />
      {openSet && <SetSheet mode={mode} block={block} set={openSet} onDismiss={() => setOpenSetId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  header: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  name: { fontSize: 18, fontWeight: '700' },
  addSet: { alignSelf: 'flex-start', marginLeft: spacing.sm },
});
