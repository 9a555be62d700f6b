import {
  finalizeSets,
  findIncompleteSetMessage,
  formatClockDuration,
  isSuggestedSet,
  workoutEntity,
} from '@all-one/domain/fitness';
import { editRecord } from '@all-one/sync';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import {
  Button,
  MenuButton,
  NameSheet,
  navigateBack,
  openRecord,
  Screen,
  SummaryPanel,
  Text,
  useMutations,
} from '../../../ui';
import { ContentEditor } from '../editor/content-editor';
import { NoteSheet } from '../editor/note-sheet';
import { useWorkoutComparison } from '../history-hooks';
import { Stat, StatRow } from '../stat-row';
import { SaveTemplateSheet } from '../templates/save-template-sheet';
import { WorkoutLoader, type WorkoutProps } from '../workout-loader';
import { WorkoutStats } from '../workout-stats';
import { useDeleteAndCloseAction } from '../workouts/workout-actions';
import { RestTimerBar } from './rest-timer-bar';
import { useElapsedSec } from './use-clock-value';

function SessionMenu({ workout, blocks }: WorkoutProps): ReactNode {
  const { transact } = useMutations();
  const discardAction = useDeleteAndCloseAction(workout, 'Discard workout');
  const [openSheet, setOpenSheet] = useState<'name' | 'note' | 'template' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <MenuButton
        title={workout.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('name') },
          {
            label: workout.note ? 'Edit note' : 'Add note',
            icon: 'note-text-outline',
            onPress: () => setOpenSheet('note'),
          },
          {
            label: 'Save as template',
            icon: 'content-save-outline',
            onPress: () => setOpenSheet('template'),
          },
          discardAction,
        ]}
      />
      {openSheet === 'name' && (
        <NameSheet
          title="Rename workout"
          initialName={workout.name}
          onSubmit={(name) => transact([editRecord(workoutEntity, workout, { name })])}
          onDismiss={closeSheet}
        />
      )}
      {openSheet === 'note' && (
        <NoteSheet title={workout.name} entity={workoutEntity} record={workout} onDismiss={closeSheet} />
      )}
      {openSheet === 'template' && (
        <SaveTemplateSheet workout={workout} blocks={blocks} onDismiss={closeSheet} />
      )}
    </>
  );
}

function SessionSummary({ workout, blocks }: WorkoutProps): ReactNode {
  const elapsedSec = useElapsedSec(workout);
  return (
    <SummaryPanel>
      <StatRow>
        <Stat label="Time" value={formatClockDuration(elapsedSec)} />
        <WorkoutStats blocks={blocks} />
      </StatRow>
      {workout.note !== '' && <Text>{workout.note}</Text>}
    </SummaryPanel>
  );
}

/** Calls `onPress` unless a set is incomplete, in which case it says which. */
function SubmitSetsButton({
  blocks,
  label,
  onPress,
}: Pick<WorkoutProps, 'blocks'> & { label: string; onPress: () => void }): ReactNode {
  const { showMessage } = useMutations();
  const message = findIncompleteSetMessage(blocks);
  return <Button mode="contained" label={label} onPress={message ? () => showMessage(message) : onPress} />;
}

function ActiveSession({ workout, blocks }: WorkoutProps): ReactNode {
  // A platform can refuse the wake lock, and releasing a refused one rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const comparison = useWorkoutComparison(workout, blocks);
  return (
    <Screen
      title={workout.name}
      headerActions={
        <>
          <SubmitSetsButton
            blocks={blocks}
            label="Finish"
            onPress={() => openRecord('/fitness/finish', workout)}
          />
          <SessionMenu workout={workout} blocks={blocks} />
        </>
      }
      footer={workout.rest && <RestTimerBar workout={workout} rest={workout.rest} />}
    >
      <ContentEditor
        mode="active"
        parent={workout}
        blocks={blocks}
        comparison={comparison}
        header={<SessionSummary workout={workout} blocks={blocks} />}
      />
    </Screen>
  );
}

function DoneWorkoutEditor({ workout, blocks }: WorkoutProps): ReactNode {
  const { transact } = useMutations();
  const comparison = useWorkoutComparison(workout, blocks);

  function closeEditor(): void {
    navigateBack();
    void transact(finalizeSets(blocks));
  }

  return (
    <Screen
      title={workout.name}
      subtitle={
        blocks.some(({ sets }) => sets.some(isSuggestedSet)) ? 'Tick the sets you did' : 'Edit exercises'
      }
      footer={<SubmitSetsButton blocks={blocks} label="Done" onPress={closeEditor} />}
    >
      <ContentEditor mode="done" parent={workout} blocks={blocks} comparison={comparison} />
    </Screen>
  );
}

export function SessionScreen(): ReactNode {
  return <WorkoutLoader views={{ active: ActiveSession, done: DoneWorkoutEditor }} />;
}
