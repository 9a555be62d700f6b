import { HttpError } from '../http/http-error.ts';
import type { Auth } from './auth.ts';

/** Use extends a session, but not past this age, so that a stolen token cannot be kept alive for ever. */
const MAX_SESSION_AGE_MS = 365 * 86_400_000;

export interface Session {
  readonly sessionId: string;
  readonly userId: string;
  readonly email: string;
}

/** better-auth is given the Authorization header alone: no cookie ever authenticates a request. */
export function buildAuthHeaders(authorization: string | undefined): Headers {
  return new Headers(authorization && /^[ -~]+$/.test(authorization) ? { authorization } : {});
}

/** Returns the session of an Authorization header's value, or throws a 401. */
export async function requireSession(auth: Auth, authorization: string | undefined): Promise<Session> {
  const result = await auth.api.getSession({ headers: buildAuthHeaders(authorization) });
  if (!result || Date.now() - result.session.createdAt.getTime() > MAX_SESSION_AGE_MS)
    throw new HttpError(401, 'UNAUTHORIZED', 'Session token is missing, invalid or expired');
  return { sessionId: result.session.id, userId: result.user.id, email: result.user.email };
}
