import { getWorkoutDurationSec, listLoggedSets, replaceTemplateContent } from '@all-one/domain/fitness';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommandContext } from '../../../services';
import {
  Chip,
  HStack,
  IconButton,
  MenuButton,
  openRecord,
  Screen,
  ScrollBody,
  spacing,
  SummaryPanel,
  Text,
  useFormatter,
  useMutations,
} from '../../../ui';
import { formatWorkoutDuration } from '../../../ui/fitness/use-fitness-formatter';
import { useWorkoutStarter } from '../../../ui/fitness/use-workout-starter';
import { useWorkoutComparison } from '../history-hooks';
import { Stat, StatRow } from '../stat-row';
import { SaveTemplateSheet } from '../templates/save-template-sheet';
import { useWorkoutTemplate } from '../templates/template-hooks';
import type { WorkoutProps } from '../workout-loader';
import { RecordList, WorkoutStats } from '../workout-stats';
import { BlockList } from './block-list';
import { useDeleteAndCloseAction, useStartLabel } from './workout-actions';

function WorkoutMenu({ workout, blocks }: WorkoutProps): ReactNode {
  const context = useCommandContext();
  const { deleteWithUndo } = useMutations();
  const source = useWorkoutTemplate(workout);
  const deleteAction = useDeleteAndCloseAction(workout, 'Delete workout');
  return (
    <MenuButton
      title={workout.name}
      actions={[
        {
          label: 'Edit details',
          icon: 'playlist-edit',
          onPress: () => openRecord('/fitness/workout-details', workout),
        },
        source && {
          label: `Update template ${source.template.name}`,
          icon: 'sync',
          onPress: () =>
            deleteWithUndo(
              replaceTemplateContent(context, source.template, source.blocks, blocks),
              'Template updated',
            ),
        },
        deleteAction,
      ]}
    />
  );
}

function ReuseActions({ workout, blocks }: WorkoutProps): ReactNode {
  const starter = useWorkoutStarter();
  const [isSavingTemplate, setIsSavingTemplate] = useState(false);
  return (
    <HStack wrap gap="sm" style={styles.actions}>
      <Chip label="Repeat" onPress={() => starter.requestStart({ type: 'repeat', workout })} />
      <Chip label="Save as template" onPress={() => setIsSavingTemplate(true)} />
      <Chip label="Schedule" onPress={() => openRecord('/fitness/schedule-workout', workout)} />
      {starter.sheet}
      {isSavingTemplate && (
        <SaveTemplateSheet workout={workout} blocks={blocks} onDismiss={() => setIsSavingTemplate(false)} />
      )}
    </HStack>
  );
}

export function DoneWorkout({ workout, blocks }: WorkoutProps): ReactNode {
  const { formatNumber } = useFormatter();
  const records = useWorkoutComparison(workout, blocks)?.records;
  const durationSec = getWorkoutDurationSec(workout);
  const { name, note, rating, calories } = workout;
  return (
    <Screen
      title={name}
      subtitle={useStartLabel(workout)}
      headerActions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit exercises"
            onPress={() => openRecord('/fitness/session', workout)}
          />
          <WorkoutMenu workout={workout} blocks={blocks} />
        </>
      }
    >
      <ScrollBody>
        <SummaryPanel>
          <StatRow>
            <Stat label="Time" value={durationSec === null ? null : formatWorkoutDuration(durationSec)} />
            <WorkoutStats blocks={blocks} />
            <Stat label="Rating" value={rating === null ? null : `${rating} of 5`} />
            <Stat label="Calories" value={calories === null ? null : `${formatNumber(calories)} kcal`} />
            <Stat label="Exercises" value={String(blocks.length)} />
          </StatRow>
          <RecordList records={records} />
          {note !== '' && <Text>{note}</Text>}
        </SummaryPanel>
        <ReuseActions workout={workout} blocks={blocks} />
        <BlockList blocks={blocks} listSets={listLoggedSets} records={records} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { padding: spacing.lg, paddingBottom: spacing.sm } });
