import {
  exerciseEntity,
  getDefaultWorkoutName,
  logFormType,
  logPastRun,
  logPastWorkout,
  readTemplateDrafts,
  templateEntity,
} from '@all-one/domain/fitness';
import { readRows, selectAll, validateWith, type Operation, type RecordRef } from '@all-one/sync';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useCommandContext, useLocalTime, useQuery, useSession } from '../../../services';
import {
  ChoiceField,
  FormScreen,
  MoreOptions,
  NumberField,
  openRecord,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
} from '../../../ui';
import { useFitnessFormatter } from '../../../ui/fitness/use-fitness-formatter';
import { OutcomeFields, TimingFields } from './workout-fields';

const ACTIVITY_OPTIONS = [
  { value: 'workout', label: 'Workout' },
  { value: 'run', label: 'Run' },
];

/** Records a workout or run that has already happened. A workout's sets are entered on the next screen. */
export function LogWorkoutScreen(): ReactNode {
  const context = useCommandContext();
  const { store } = useSession();
  const { transact } = useMutations();
  const { distanceUnit } = useFitnessFormatter();
  const { date, time, timeZone } = useLocalTime();
  const templates = useQuery(selectAll(templateEntity)) ?? [];
  const savedWorkoutRef = useRef<RecordRef>(null);

  async function buildOperations(values: typeof logFormType.infer): Promise<[Operation, ...Operation[]]> {
    if (values.activity === 'run') {
      const distance = values.distance === null ? null : { value: values.distance, unit: distanceUnit };
      const exercises = await readRows(store, selectAll(exerciseEntity));
      return logPastRun(context, { ...values, name: 'Run', templateId: null, distance }, exercises, timeZone);
    }
    const template = templates.find(({ id }) => id === values.templateId);
    const drafts = template ? await readTemplateDrafts(store, template) : [];
    return logPastWorkout(
      context,
      { ...values, name: template?.name ?? getDefaultWorkoutName(values.time) },
      drafts,
      timeZone,
    );
  }

  const form = useValidatedForm({
    validate: (input) => validateWith(logFormType, input),
    initialValues: {
      activity: 'workout',
      templateId: null,
      distance: null,
      date,
      time,
      durationSec: null,
      rating: null,
      calories: null,
      note: '',
    },
    async onSubmit(values) {
      const operations = await buildOperations(values);
      savedWorkoutRef.current = operations[0];
      return transact(operations);
    },
  });
  const isRun = useFieldValue(form, 'activity') === 'run';
  const templateOptions = [
    { value: null, label: 'None' },
    ...templates.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function openSavedWorkout(): void {
    const { spaceId, id } = savedWorkoutRef.current!;
    router.replace({ pathname: '/fitness/workout', params: { spaceId, id } });
    if (!isRun) openRecord('/fitness/session', { spaceId, id });
  }

  return (
    <FormScreen
      title="Log a past workout"
      submitLabel={isRun ? 'Save' : 'Save and add sets'}
      form={form}
      onSaved={openSavedWorkout}
    >
      <ChoiceField
        form={form}
        name="activity"
        label="Activity"
        options={ACTIVITY_OPTIONS}
        variant="segments"
      />
      {isRun && <NumberField form={form} name="distance" label="Distance" suffix={distanceUnit} />}
      {!isRun && templates.length > 0 && (
        <ChoiceField form={form} name="templateId" label="Template" options={templateOptions} />
      )}
      <TimingFields form={form} />
      <OutcomeFields form={form} />
      <MoreOptions>
        <TextField form={form} name="note" label="Note" multiline />
      </MoreOptions>
    </FormScreen>
  );
}
