import {
  addSet,
  findPreviousSet,
  getSetNumber,
  type ExerciseBlock,
  type SetEntry,
} from '@all-one/domain/fitness';
import { dequal } from 'dequal/lite';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommandContext } from '../../../services';
import { Button, HStack, spacing, Text, useMutations, VStack } from '../../../ui';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { BlockNotes } from '../block-notes';
import { getContentEntities, type EditorMode } from './editor-mode';
import { ExerciseMenu, useRemoveExercise } from './exercise-menu';
import { RestLengthButton } from './rest-length-button';
import { SetHeader } from './set-columns';
import { SetRow } from './set-row';
import { SetSheet } from './set-sheet';

interface ExerciseSectionProps {
  readonly mode: EditorMode;
  readonly block: ExerciseBlock;
  readonly partnerNames: readonly string[];
  readonly supersetCandidate: Pick<ExerciseBlock, 'entry' | 'name'> | null;
  readonly previousSets: readonly SetEntry[];
  readonly recordSets: readonly SetEntry[];
  /** The rest that ticking a set starts. */
  readonly restSec: number;
  readonly onReorder: (() => void) | undefined;
}

/** One exercise with its sets. Props are compared by value, so an edit renders only its own section. */
export const ExerciseSection = memo(function ExerciseSection({
  mode,
  block,
  partnerNames,
  supersetCandidate,
  previousSets,
  recordSets,
  restSec,
  onReorder,
}: ExerciseSectionProps): ReactNode {
  const context = useCommandContext();
  const { transact } = useMutations();
  const content = getContentEntities(mode);
  const removeExercise = useRemoveExercise(content, block);
  const [openSetId, setOpenSetId] = useState<string | null>(null);
  const { entry, name, kind, sets } = block;
  const openSet = sets.find(({ id }) => id === openSetId);
  return (
    <View role="group" aria-label={name} style={styles.section}>
      <SwipeRow label="Remove" onDelete={removeExercise}>
        <HStack style={styles.header}>
          <VStack fill>
            <Text role="heading" aria-level={2} variant="titleMedium" style={styles.name}>
              {name}
            </Text>
            <BlockNotes partnerNames={partnerNames} note={entry.note} />
          </VStack>
          {mode !== 'done' && <RestLengthButton block={block} />}
          <ExerciseMenu
            content={content}
            block={block}
            isInSuperset={partnerNames.length > 0}
            supersetCandidate={supersetCandidate}
            onReorder={onReorder}
          />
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
          isRecord={recordSets.includes(set)}
          restSec={restSec}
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
}, dequal);

const styles = StyleSheet.create({
  section: { paddingTop: spacing.sm },
  header: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  name: { fontSize: 18, fontWeight: '700' },
  addSet: { alignSelf: 'flex-start', marginLeft: spacing.sm },
});
