import {
  completeSet,
  FIGURE_ERRORS,
  fillLaterSuggestions,
  isMissingReps,
  isSuggestedSet,
  workoutSetEntity,
  type ExerciseEntry,
  type FigureName,
  type SetEntry,
} from '@all-one/domain/fitness';
import { editRecord, readRows, selectChildren } from '@all-one/sync';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useCommandContext, useSession } from '../../../services';
import {
  Checkbox,
  FieldMessage,
  MIN_TOUCH_SIZE,
  playSuccessHaptic,
  spacing,
  Text,
  useMutations,
  usePalette,
} from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { SwipeRow } from '../../../ui/list/swipe-row';
import { getSetLabel } from '../labels';
import { RecordBadge } from '../workout-stats';
import { getContentEntities, type EditorMode } from './editor-mode';
import { FigureInput } from './figure-input';
import { SetColumns } from './set-columns';
import { SetMarker } from './set-marker';
import { useDeleteSet } from './set-sheet';
import { useSetInput } from './use-set-input';

interface SetRowProps {
  readonly mode: EditorMode;
  readonly entry: ExerciseEntry;
  readonly exerciseName: string;
  readonly set: SetEntry;
  readonly setNumber: number;
  readonly previousSet: SetEntry | undefined;
  readonly isRecord: boolean;
  /** The rest that ticking the set starts. */
  readonly restSec: number;
  readonly onOpenOptions: (setId: string) => void;
}

/** Plays when a tick sets a record, and not when a screen opens with one. */
function useRecordHaptic(isCompleted: boolean, isRecord: boolean): void {
  const wasIncompleteRef = useRef(false);
  useEffect(() => {
    if (!isCompleted) wasIncompleteRef.current = true;
    else if (isRecord && wasIncompleteRef.current) playSuccessHaptic();
  }, [isCompleted, isRecord]);
}

export const SetRow = memo(function SetRow({
  mode,
  entry,
  exerciseName,
  set,
  setNumber,
  previousSet,
  isRecord,
  restSec,
  onOpenOptions,
}: SetRowProps): ReactNode {
  const palette = usePalette();
  const context = useCommandContext();
  const { store } = useSession();
  const { transact } = useMutations();
  const { formatSet } = useFitnessFormatter();
  const input = useSetInput(getContentEntities(mode), set);
  const deleteSet = useDeleteSet(getContentEntities(mode), set);
  // Set on blur or on a tick, because text such as "25:" is invalid only on its way to being valid.
  const [errorName, setErrorName] = useState<FigureName>();
  const label = getSetLabel(exerciseName, set.kind, setNumber);
  useRecordHaptic(set.isCompleted, isRecord);

  async function logSet(): Promise<void> {
    const invalidName = input.invalidName ?? (isMissingReps(entry.kind, set) ? 'reps' : undefined);
    setErrorName(invalidName);
    if (invalidName) return;
    Keyboard.dismiss();
    // Without a last time, this set is the best suggestion for the following ones.
    const isFirstTime = entry.kind === 'strength' && !previousSet;
    const siblings = isFirstTime ? await readRows(store, selectChildren(workoutSetEntity, entry)) : [];
    await transact([...completeSet(context, entry, set, restSec), ...fillLaterSuggestions(siblings, set)]);
  }

  function renderFigure(name: FigureName): ReactNode {
    return (
      <FigureInput
        name={name}
        setLabel={label}
        value={input.getText(name)}
        isSuggested={mode !== 'template' && isSuggestedSet(set)}
        isCompleted={set.isCompleted}
        isInvalid={errorName === name}
        onChangeText={(text) => {
          setErrorName(undefined);
          input.changeText(name, text);
        }}
        onBlur={() => {
          setErrorName(input.invalidName);
          input.endEditing();
        }}
      />
    );
  }

  return (
    <SwipeRow onDelete={deleteSet}>
      <View style={set.isCompleted && { backgroundColor: palette.accentPanel }}>
        <SetColumns
          mode={mode}
          kind={entry.kind}
          marker={
            <SetMarker set={set} setNumber={setNumber} label={label} onPress={() => onOpenOptions(set.id)} />
          }
          previous={
            <Text tone="mutedText" maxFontSizeMultiplier={1.4}>
              {(previousSet && formatSet(previousSet)) || '–'}
            </Text>
          }
          renderFigure={renderFigure}
          checkbox={
            <Checkbox
              label={`Log ${label}`}
              isChecked={set.isCompleted}
              onChange={(isCompleted) =>
                isCompleted ? logSet() : transact([editRecord(workoutSetEntity, set, { isCompleted })])
              }
            />
          }
        />
        {errorName && <FieldMessage error={FIGURE_ERRORS[errorName]} />}
        {isRecord && set.isCompleted && (
          <View aria-live="polite" style={styles.record}>
            <RecordBadge text="Personal record" />
          </View>
        )}
      </View>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  record: { paddingLeft: MIN_TOUCH_SIZE + spacing.md, paddingBottom: spacing.sm },
});
