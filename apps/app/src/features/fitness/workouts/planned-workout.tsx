import { dateType } from '@all-one/domain/common';
import { listNextOccurrences, type WorkoutOccurrence } from '@all-one/domain/fitness';
import type { ReactNode } from 'react';
import { useToday } from '../../../services';
import {
  Button,
  MenuButton,
  navigateBack,
  openRecord,
  Screen,
  ScrollBody,
  SectionHeader,
  SummaryPanel,
  Text,
  useFormatter,
  useValidParam,
} from '../../../ui';
import { useWorkoutStarter } from '../../../ui/fitness/use-workout-starter';
import { useScheduleRecords } from '../../../ui/fitness/workout-hooks';
import { useRepeatLabel, useSkipOccurrence } from '../templates/schedule-hooks';
import { useWorkoutTemplate } from '../templates/template-hooks';
import type { WorkoutProps } from '../workout-loader';
import { BlockList } from './block-list';
import { useDeleteAndCloseAction } from './workout-actions';

/** Shows the occurrence on the address's `date`, or else the next one. */
export function PlannedWorkout({ workout: plan }: WorkoutProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const fromDate = useValidParam('date', dateType) ?? today;
  const records = useScheduleRecords({ from: fromDate });
  const source = useWorkoutTemplate(plan);
  const starter = useWorkoutStarter();
  const skipOccurrence = useSkipOccurrence();
  const repeatLabel = useRepeatLabel(plan);
  const deleteAction = useDeleteAndCloseAction(plan, repeatLabel ? 'Delete all dates' : 'Delete workout');
  const occurrence = records && listNextOccurrences({ ...records, plans: [plan] }, fromDate)[0];

  function skipAndClose(skipped: WorkoutOccurrence): void {
    navigateBack();
    skipOccurrence(skipped);
  }

  return (
    <Screen
      title={plan.name}
      headerActions={
        <MenuButton
          title={plan.name}
          actions={[
            {
              label: 'Change schedule',
              icon: 'calendar-edit',
              onPress: () => openRecord('/fitness/schedule-workout', plan),
            },
            source && {
              label: 'Edit template',
              icon: 'pencil-outline',
              onPress: () => openRecord('/fitness/template', source.template),
            },
            occurrence &&
              repeatLabel !== null && {
                label: 'Skip this date',
                icon: 'calendar-remove',
                onPress: () => skipAndClose(occurrence),
              },
            deleteAction,
          ]}
        />
      }
      footer={
        occurrence && (
          <Button
            mode="contained"
            icon="play"
            label="Start workout"
            onPress={() => starter.requestStart({ type: 'planned', occurrence })}
          />
        )
      }
    >
      <ScrollBody>
        <SummaryPanel>
          <Text tone="mutedText">{repeatLabel ?? 'Planned'}</Text>
          {records && (
            <Text variant="headlineSmall">
              {occurrence ? formatRelativeDate(occurrence.date, today) : 'No more dates'}
            </Text>
          )}
        </SummaryPanel>
        {source && (
          <>
            <SectionHeader title="Exercises" />
            <BlockList blocks={source.blocks} listSets={({ sets }) => sets} />
          </>
        )}
      </ScrollBody>
      {starter.sheet}
    </Screen>
  );
}
