import { ApiError } from '../../services';

const FAILURE_MESSAGES: Readonly<Record<string, string>> = {
  INVITE_NOT_FOUND: 'This link has expired, or was used or withdrawn. Ask for a new one.',
  OWN_INVITE: 'This is your own link. Send it to the person you want to invite.',
  ITEM_NOT_FOUND: "This hasn't synced yet, or has been deleted. Try again in a moment.",
  TOO_MANY_INVITES: 'You have too many open links. Withdraw one first.',
  LIMIT_REACHED: "There's no room for another person. Tell whoever invited you.",
  UNAUTHORIZED: 'Your session has ended. Sign in again first.',
};

/** Rethrows anything but an `ApiError`. */
export function describeInviteFailure(error: unknown): string {
  if (!(error instanceof ApiError)) throw error;
  return FAILURE_MESSAGES[error.code] ?? 'Invitations need a connection';
}

export function isPermanentFailure(error: unknown): boolean {
  return error instanceof ApiError && ['INVITE_NOT_FOUND', 'OWN_INVITE'].includes(error.code);
}
