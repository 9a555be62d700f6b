import { useState } from 'react';
import { ApiError } from '../../services';

export const SIGN_IN_UNREACHABLE_MESSAGE = "Can't sign in right now";
export const PROVIDER_FAILURE_MESSAGE =
  "That sign-in didn't work. Check that the service has verified your email address, or sign in with a code.";

const FAILURE_MESSAGES: Readonly<Record<string, string>> = {
  TOO_MANY_ATTEMPTS: 'Too many attempts. Try again later.',
  UNAUTHORIZED: 'Your session has ended. Sign in again first.',
  OAUTH_LINK_ERROR: PROVIDER_FAILURE_MESSAGE,
};

/** Rethrows anything but an `ApiError`. */
export function describeFailure(error: unknown, unreachableMessage: string): string {
  if (!(error instanceof ApiError)) throw error;
  return FAILURE_MESSAGES[error.code] ?? unreachableMessage;
}

interface RequestState {
  readonly isPending: boolean;
  readonly failureMessage: string | null;
  /** Resolves with whether `request` succeeded. Does nothing while another is pending. */
  readonly sendRequest: (request: () => Promise<void>) => Promise<boolean>;
}

/** The state of a request that a button sends, outside any form. */
export function useRequest(unreachableMessage: string): RequestState {
  const [isPending, setIsPending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function reportFailure(error: unknown): false {
    setFailureMessage(describeFailure(error, unreachableMessage));
    return false;
  }

  async function sendRequest(request: () => Promise<void>): Promise<boolean> {
    if (isPending) return false;
    setIsPending(true);
    setFailureMessage(null);
    return request()
      .then(() => true, reportFailure)
      .finally(() => setIsPending(false));
  }

  return { isPending, failureMessage, sendRequest };
}
