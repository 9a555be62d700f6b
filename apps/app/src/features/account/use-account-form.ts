import { validateWith, type FieldIssue } from '@all-one/sync';
import type { Type } from 'arktype';
import { useState } from 'react';
import { ApiError } from '../../services';
import { useValidatedForm, type Draft, type Form } from '../../ui';
import { describeFailure, SIGN_IN_UNREACHABLE_MESSAGE } from './use-request';

const FIELD_ISSUES: Readonly<Record<string, FieldIssue>> = {
  INVALID_EMAIL: { field: 'email', message: 'Enter your email address' },
  INVALID_EMAIL_OR_PASSWORD: { field: 'password', message: 'Wrong email or password' },
  INVALID_PASSWORD: { field: 'password', message: 'Wrong password' },
  GUESSABLE_PASSWORD: { field: 'newPassword', message: 'Choose a password that is harder to guess' },
  INVALID_OTP: { field: 'code', message: "That code isn't right" },
  OTP_EXPIRED: { field: 'code', message: 'That code has expired. Send a new one.' },
  OTP_LOCKED: { field: 'code', message: 'Too many wrong codes. Send a new one.' },
  HANDLE_TAKEN: { field: 'handle', message: 'That handle is taken' },
};

interface AccountFormOptions<FormType extends Type<object>> {
  readonly formType: FormType;
  readonly initialValues: Draft<FormType['infer']>;
  readonly sendRequest: (values: FormType['infer']) => Promise<void>;
  readonly unreachableMessage?: string;
}

export interface AccountForm<Values> extends Form<Values> {
  /** Why the last request failed, when no one field is the cause. */
  readonly failureMessage: string | null;
}

/** A form whose submit is a request to the server. */
export function useAccountForm<FormType extends Type<object>>({
  formType,
  initialValues,
  sendRequest,
  unreachableMessage = SIGN_IN_UNREACHABLE_MESSAGE,
}: AccountFormOptions<FormType>): AccountForm<FormType['infer']> {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function reportFailure(error: unknown): FieldIssue | false {
    const issue = error instanceof ApiError ? FIELD_ISSUES[error.code] : undefined;
    if (!issue) setFailureMessage(describeFailure(error, unreachableMessage));
    return issue ?? false;
  }

  const form = useValidatedForm<FormType['infer']>({
    validate: (input) => validateWith(formType, input),
    initialValues,
    onSubmit(values) {
      setFailureMessage(null);
      return sendRequest(values).then(() => true, reportFailure);
    },
  });
  return { ...form, failureMessage };
}
