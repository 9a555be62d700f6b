import { HttpError } from '../http/http-error.ts';
import type { Auth } from './auth.ts';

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
  if (!result) throw new HttpError(401, 'UNAUTHORIZED', 'Session token is missing, invalid or expired');
  return { sessionId: result.session.id, userId: result.user.id, email: result.user.email };
}
