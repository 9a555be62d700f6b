import { titleKindType } from '@all-one/domain/titles';
import {
  buildManualTitle,
  containsTitle,
  editTitle,
  getTitleFormValues,
  titleFormType,
  watchItemEntity,
  type TitleFormValues,
  type WatchItem,
} from '@all-one/domain/watch';
import { validateWith, type ValidationResult } from '@all-one/sync';
import { type } from 'arktype';
import type { ReactNode } from 'react';
import {
  ChoiceField,
  FormScreen,
  NumberField,
  RecordLoader,
  TextField,
  useMutations,
  useValidatedForm,
  useValidParam,
  VisibilityNotice,
  type Form,
} from '../../ui';
import { DUPLICATE_MESSAGE, KIND_LABELS } from './title-text';
import { useTargetList, type TargetList } from './use-target-list';

const KIND_OPTIONS = Object.entries(KIND_LABELS).map(([value, label]) => ({ value, label }));

function validateTitle(input: object): ValidationResult<TitleFormValues> {
  return validateWith(titleFormType, input);
}

function TitleFields({ form, isNew }: { form: Form<TitleFormValues>; isNew?: boolean }): ReactNode {
  return (
    <>
      <TextField form={form} name="title" label="Title" autoFocus={isNew} autoCapitalize="words" />
      <ChoiceField form={form} name="type" label="Type" options={KIND_OPTIONS} variant="segments" />
      <NumberField form={form} name="year" label="Year" isInteger />
      <NumberField form={form} name="runtimeMinutes" label="Runtime in minutes" isInteger />
      <TextField form={form} name="note" label="Note" multiline />
    </>
  );
}

function NewTitleForm({ target }: { target: TargetList }): ReactNode {
  const form = useValidatedForm({
    validate: validateTitle,
    initialValues: {
      title: useValidParam('title', type.string) ?? '',
      type: useValidParam('type', titleKindType) ?? 'movie',
      year: null,
      runtimeMinutes: null,
      note: '',
    },
    async onSubmit(values) {
      const title = buildManualTitle(target.items, values);
      if (containsTitle(target.items, title.externalId))
        return { field: 'title', message: DUPLICATE_MESSAGE };
      return target.addTitle(title);
    },
  });
  return (
    <FormScreen title="Add by hand" form={form} submitLabel="Add to list" onSaved={target.showList}>
      <TitleFields form={form} isNew />
      <VisibilityNotice spaceId={target.list?.spaceId} />
    </FormScreen>
  );
}

function EditTitleForm({ item }: { item: WatchItem }): ReactNode {
  const { transact } = useMutations();
  const form = useValidatedForm({
    validate: validateTitle,
    initialValues: getTitleFormValues(item),
    onSubmit: (_values, changes) => transact(editTitle(item, changes)),
  });
  return (
    <FormScreen title="Edit title" form={form}>
      <TitleFields form={form} />
      <VisibilityNotice spaceId={item.spaceId} />
    </FormScreen>
  );
}

export function NewTitleScreen(): ReactNode {
  const target = useTargetList();
  return target && <NewTitleForm target={target} />;
}

export function EditTitleScreen(): ReactNode {
  return <RecordLoader entity={watchItemEntity}>{(item) => <EditTitleForm item={item} />}</RecordLoader>;
}
