import { validateWith, type FieldIssue } from '@all-one/sync';
import type { Type } from 'arktype';
import { useState } from 'react';
import { ApiError } from '../../services';
import { useValidatedForm, type Draft, type Form } from '../../ui';

const FIELD_ISSUES: Readonly<Record<string, FieldIssue>> = {
  INVALID_EMAIL: { field: 'email', message: 'Enter your email address' },
  INVALID_EMAIL_OR_PASSWORD: { field: 'password', message: 'Wrong email or password' },
  INVALID_PASSWORD: { field: 'password', message: 'Wrong password' },
  INVALID_OTP: { field: 'code', message: "That code isn't right" },
  OTP_EXPIRED: { field: 'code', message: 'That code has expired. Send a new one.' },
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
  unreachableMessage = "Can't sign in right now",
}: AccountFormOptions<FormType>): AccountForm<FormType['infer']> {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function reportFailure(error: unknown): FieldIssue | false {
    if (!(error instanceof ApiError)) throw error;
    const issue = FIELD_ISSUES[error.code];
    if (!issue)
      setFailureMessage(
        error.code === 'TOO_MANY_ATTEMPTS' ? 'Too many attempts. Wait a few minutes.' : unreachableMessage,
      );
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
