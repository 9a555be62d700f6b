import { addDays } from '@all-one/domain/common';
import {
  hasSameExercises,
  saveAsTemplate,
  scheduleFormType,
  scheduleTemplate,
  templateEntity,
  workoutEntity,
  type ScheduleValues,
} from '@all-one/domain/fitness';
import { editRecord, validateWith, type Operation } from '@all-one/sync';
import type { ReactNode } from 'react';
import { useCommandContext, useToday } from '../../../services';
import {
  DateField,
  FieldMessage,
  FormScreen,
  Notice,
  RecordLoader,
  useFieldValue,
  useMutations,
  useValidatedForm,
  VStack,
} from '../../../ui';
import { RepeatField } from '../../../ui/repeat/repeat-field';
import { WorkoutLoader, type WorkoutProps } from '../workout-loader';
import { useWorkoutTemplate } from './template-hooks';

interface ScheduleFormProps {
  readonly name: string;
  /** Tomorrow, with no repeat, by default. */
  readonly initialValues?: Readonly<Record<keyof ScheduleValues, string | null>>;
  readonly notice?: string;
  readonly buildOperations: (values: ScheduleValues, changes: Partial<ScheduleValues>) => Operation[];
}

function ScheduleForm({ name, initialValues, notice, buildOperations }: ScheduleFormProps): ReactNode {
  const { transact, showMessage } = useMutations();
  const tomorrow = addDays(useToday(), 1);
  const form = useValidatedForm({
    validate: (input) => validateWith(scheduleFormType, input),
    initialValues: initialValues ?? { scheduledFor: tomorrow, repeatRule: null },
    async onSubmit(values, changes) {
      const isSaved = await transact(buildOperations(values, changes));
      if (isSaved) showMessage('Workout scheduled');
      return isSaved;
    },
  });
  const startDate = useFieldValue(form, 'scheduledFor') ?? tomorrow;
  const isRepeating = useFieldValue(form, 'repeatRule') !== null;
  return (
    <FormScreen title={`Schedule ${name}`} form={form}>
      <DateField form={form} name="scheduledFor" label={isRepeating ? 'From' : 'Date'} />
      <VStack>
        <RepeatField form={form} name="repeatRule" label="Repeat" startDate={startDate} />
        <FieldMessage hint="Choose Custom to pick weekdays." />
      </VStack>
      {notice !== undefined && <Notice message={notice} />}
    </FormScreen>
  );
}

export function ScheduleTemplateScreen(): ReactNode {
  const context = useCommandContext();
  return (
    <RecordLoader entity={templateEntity}>
      {(template) => (
        <ScheduleForm
          name={template.name}
          buildOperations={(values) => scheduleTemplate(context, template, values)}
        />
      )}
    </RecordLoader>
  );
}

/** A plan always refers to a template, so a workout that matches none is first saved as one. */
function ScheduleDoneWorkout({ workout, blocks }: WorkoutProps): ReactNode {
  const context = useCommandContext();
  const source = useWorkoutTemplate(workout);
  const template = source && hasSameExercises(source.blocks, blocks) ? source.template : null;
  const { name } = workout;

  function buildOperations(values: ScheduleValues): Operation[] {
    if (template) return scheduleTemplate(context, template, values);
    const operations = saveAsTemplate(context, workout, blocks, name);
    return [...operations, ...scheduleTemplate(context, { id: operations[0].id, name }, values)];
  }

  return (
    <ScheduleForm
      name={name}
      notice={template ? undefined : 'This also saves the workout as a template.'}
      buildOperations={buildOperations}
    />
  );
}

function ReschedulePlannedWorkout({ workout }: WorkoutProps): ReactNode {
  const { name, scheduledFor, repeatRule } = workout;
  return (
    <ScheduleForm
      name={name}
      initialValues={{ scheduledFor, repeatRule }}
      buildOperations={(_values, changes) => [editRecord(workoutEntity, workout, changes)]}
    />
  );
}

export function ScheduleWorkoutScreen(): ReactNode {
  return <WorkoutLoader views={{ done: ScheduleDoneWorkout, planned: ReschedulePlannedWorkout }} />;
}
