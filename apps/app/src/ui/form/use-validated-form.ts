import { pickChangedFields } from '@all-one/domain/common';
import type { FieldIssue, ValidationResult } from '@all-one/sync';
import { useRef } from 'react';
import {
  useController,
  useForm,
  useWatch,
  type Control,
  type FieldValues,
  type RefCallBack,
} from 'react-hook-form';

/** A form's values while it is being filled in: any field may still be empty. */
export type Draft<Values> = { readonly [Name in keyof Values]?: Values[Name] | null };

export type FieldName<Values> = keyof Values & string;

/** The value of a field whose text does not parse. */
export interface UnparsedInput {
  readonly parseError: string;
}

export interface Form<Values> {
  readonly control: Control;
  readonly setValue: <Name extends FieldName<Values>>(name: Name, value: Values[Name] | null) => void;
  readonly getValues: () => Draft<Values>;
  readonly focusField: (name: FieldName<Values>) => void;
  /** Resolves with whether the form was valid and `onSubmit` succeeded. */
  readonly submit: () => Promise<boolean>;
}

interface FormOptions<Values> {
  /** An entity's `validateFields`, or `validateWith` and an arktype type. */
  readonly validate: (input: object) => ValidationResult<Values>;
  /** Read once, so a change that syncs in meanwhile never overwrites what is being typed. */
  readonly initialValues: NoInfer<Draft<Values>>;
  /**
   * Resolves with whether it succeeded, or with an issue to show. An edit should write only
   * `changes`, the fields that differ from `initialValues`, so that it keeps other people's edits.
   */
  readonly onSubmit: (values: Values, changes: Partial<Values>) => Promise<boolean | FieldIssue>;
}

function isUnparsedInput(value: unknown): value is UnparsedInput {
  return typeof value === 'object' && value !== null && 'parseError' in value;
}

function listParseIssues(input: FieldValues): FieldIssue[] {
  return Object.entries(input).flatMap(([field, value]) =>
    isUnparsedInput(value) ? { field, message: value.parseError } : [],
  );
}

export function useValidatedForm<Values extends object>({
  validate,
  initialValues,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const isSubmittingRef = useRef(false);
  const { control, formState, getValues, handleSubmit, setError, setFocus, setValue } = useForm<FieldValues>({
    defaultValues: initialValues,
    resolver(input) {
      const result = validate(input);
      const issues = [...(result.issues ?? []), ...listParseIssues(input)];
      if (!result.issues && issues.length === 0) return { values: result.values, errors: {} };
      return {
        values: {},
        errors: Object.fromEntries(
          issues.map(({ field, message }) => [field, { type: 'validate', message }]),
        ),
      };
    },
  });

  const { defaultValues = {}, isSubmitted } = formState;

  async function submit(): Promise<boolean> {
    // A double tap must not create two records.
    if (isSubmittingRef.current) return false;
    isSubmittingRef.current = true;
    let isSuccessful = false;
    const submitIfValid = handleSubmit(async (values) => {
      const outcome = await onSubmit(
        values as Values,
        pickChangedFields(defaultValues as Values, values as Values),
      );
      if (typeof outcome === 'object')
        setError(outcome.field, { message: outcome.message }, { shouldFocus: true });
      isSuccessful = outcome === true;
    });
    await submitIfValid().finally(() => (isSubmittingRef.current = false));
    return isSuccessful;
  }

  return {
    control,
    submit,
    getValues: () => getValues() as Draft<Values>,
    focusField: (name) => setFocus(name),
    setValue: (name, value) =>
      setValue<string>(name, value, { shouldDirty: true, shouldValidate: isSubmitted }),
  };
}

/** The current value of one field: null while it is empty or does not parse. */
export function useFieldValue<Values, Name extends FieldName<Values>>(
  { control }: Form<Values>,
  name: Name,
): Values[Name] | null {
  const value: unknown = useWatch({ control, name: name as string });
  return value === undefined || isUnparsedInput(value) ? null : (value as Values[Name]);
}

export interface FieldProps<Values> {
  readonly form: Form<Values>;
  readonly name: FieldName<Values>;
  readonly label: string;
}

interface FieldBinding<Value> {
  readonly value: Value | null;
  readonly error: string | undefined;
  readonly onChange: (value: Value | null) => void;
  /** Lets the form focus the first invalid field. */
  readonly inputRef: RefCallBack;
}

/** Binds a field component to the form. */
export function useField<Value>(
  { control }: Pick<Form<unknown>, 'control'>,
  name: string,
): FieldBinding<Value> {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: inputRef } = field;
  return { value: value ?? null, error: fieldState.error?.message, onChange, inputRef };
}
