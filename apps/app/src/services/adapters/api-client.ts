import { type, type Type } from 'arktype';
import { ApiError } from '../accounts';

const REQUEST_TIMEOUT_MS = 8000;

const errorBodyType = type({ code: 'string' });

export interface ApiRequest<ResponseType extends Type> {
  readonly method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  readonly path: string;
  readonly token?: string;
  readonly headers?: Record<string, string>;
  readonly body?: object;
  readonly responseType?: ResponseType;
}

function getErrorCode(status: number, body: unknown): string {
  if (status === 429) return 'TOO_MANY_ATTEMPTS';
  return status < 500 && errorBodyType.allows(body) ? body.code : 'UNREACHABLE';
}

/** Resolves with the validated body and any session token issued, or rejects with an `ApiError`. */
export async function sendApiRequest<ResponseType extends Type>(
  serverUrl: string,
  { method, path, token, headers, body, responseType }: ApiRequest<ResponseType>,
): Promise<{ body: ResponseType['infer']; issuedToken: string | null }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    const responseBody: unknown = await response.json();
    if (!response.ok) throw new ApiError(getErrorCode(response.status, responseBody));
    return { body: responseType?.assert(responseBody), issuedToken: response.headers.get('set-auth-token') };
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('UNREACHABLE', error);
  } finally {
    clearTimeout(timeout);
  }
}

/** Returns a function that sends a request as the signed-in user, and resolves with the validated body. */
export function createAuthenticatedSender(
  serverUrl: string,
  getToken: () => string,
): <ResponseType extends Type>(request: ApiRequest<ResponseType>) => Promise<ResponseType['infer']> {
  return async (request) => (await sendApiRequest(serverUrl, { ...request, token: getToken() })).body;
}
