import { dateType, noteType, timeType } from '@all-one/domain/common';
import {
  addPlanItem,
  convertToItemValues,
  DEFAULT_ITEM_VALUES,
  editPlanItem,
  itemFormType,
  PLAN_ITEM_TYPES,
  planItemEntity,
  planItemTypeType,
  PRIORITIES,
  type ItemFormValues,
  type PlanItem,
} from '@all-one/domain/plan';
import { repeatRuleType } from '@all-one/domain/recurrence';
import { validateWith } from '@all-one/sync';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useCommandContext, useToday } from '../../services';
import {
  ChoiceField,
  FormScreen,
  MoreOptions,
  RecordLoader,
  TextField,
  useFieldValue,
  useMutations,
  useValidatedForm,
  useValidParam,
  type Form,
  type Option,
} from '../../ui';
import { PRIORITY_APPEARANCES, TYPE_APPEARANCES } from '../../ui/plan/plan-appearance';
import { RepeatField } from '../../ui/repeat/repeat-field';
import { DeadlineFields } from './deadline-fields';

const TYPE_OPTIONS = PLAN_ITEM_TYPES.map((value) => ({ value, label: TYPE_APPEARANCES[value].label }));
const PRIORITY_OPTIONS = PRIORITIES.map((value) => ({ value, label: PRIORITY_APPEARANCES[value].label }));
const ANCHOR_OPTIONS: readonly Option<ItemFormValues['anchor']>[] = [
  { value: 'schedule', label: 'On schedule' },
  { value: 'completion', label: 'From when done' },
];

function ItemFields({
  form,
  focusesNotes = false,
}: {
  form: Form<ItemFormValues>;
  focusesNotes?: boolean;
}): ReactNode {
  const today = useToday();
  const date = useFieldValue(form, 'date');
  const rule = useFieldValue(form, 'rule');
  const notes = useFieldValue(form, 'notes');
  return (
    <>
      <TextField form={form} name="title" label="Title" autoFocus={!focusesNotes} />
      <ChoiceField form={form} name="type" label="Type" options={TYPE_OPTIONS} variant="segments" />
      <ChoiceField
        form={form}
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
        variant="segments"
      />
      <DeadlineFields form={form} />
      <MoreOptions isInitiallyOpen={focusesNotes || Boolean(rule ?? notes)}>
        <RepeatField form={form} name="rule" label="Repeat" startDate={date ?? today} />
        {rule !== null && (
          <ChoiceField
            form={form}
            name="anchor"
            label="Next deadline"
            options={ANCHOR_OPTIONS}
            variant="segments"
          />
        )}
        <TextField
          form={form}
          name="notes"
          label="Notes"
          multiline
          numberOfLines={4}
          autoFocus={focusesNotes}
        />
      </MoreOptions>
    </>
  );
}

/** The address can give `type`, `title`, `date`, `time` and `rule`. */
export function NewItemScreen(): ReactNode {
  const context = useCommandContext();
  const today = useToday();
  const { transact } = useMutations();
  const title = useValidParam('title', noteType) ?? '';
  const form = useValidatedForm({
    validate: (input) => validateWith(itemFormType, input),
    initialValues: {
      ...DEFAULT_ITEM_VALUES,
      type: useValidParam('type', planItemTypeType) ?? 'task',
      date: useValidParam('date', dateType) ?? null,
      time: useValidParam('time', timeType) ?? null,
      rule: useValidParam('rule', repeatRuleType) ?? null,
    },
    onSubmit: (values) => transact([addPlanItem(context, values, today)]),
  });

  // Set as an edit, not as an initial value, so that closing the form asks before it is lost.
  const fillTitle = useEffectEvent(() => form.setValue('title', title));
  useEffect(() => fillTitle(), []);

  return (
    <FormScreen title={`New ${useFieldValue(form, 'type')}`} form={form}>
      <ItemFields form={form} />
    </FormScreen>
  );
}

function EditItemForm({ item }: { item: PlanItem }): ReactNode {
  const today = useToday();
  const { transact } = useMutations();
  const { focus } = useLocalSearchParams();
  const form = useValidatedForm({
    validate: (input) => validateWith(itemFormType, input),
    initialValues: convertToItemValues(item),
    onSubmit: (_values, changes) => transact([editPlanItem(item, changes, today)]),
  });
  return (
    <FormScreen title={`Edit ${item.type}`} form={form}>
      <ItemFields form={form} focusesNotes={focus === 'notes'} />
    </FormScreen>
  );
}

export function EditItemScreen(): ReactNode {
  return <RecordLoader entity={planItemEntity}>{(item) => <EditItemForm item={item} />}</RecordLoader>;
}
