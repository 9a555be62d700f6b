import { type, type Type } from 'arktype';

/** A refusal that the client can act on. `code` is stable; `message` is for developers. */
export class HttpError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.name = 'HttpError';
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** The session's user has not finished signing up, or has just deleted their account. */
export function createNoProfileError(): HttpError {
  return new HttpError(401, 'UNAUTHORIZED', 'User has no profile');
}

export interface ErrorResponse {
  readonly status: number;
  readonly body: { readonly code: string; readonly message: string };
}

/** A 4xx error is described to the client. Any other becomes an opaque 500. */
export function describeError(error: unknown): ErrorResponse {
  const { statusCode = 500, code = 'BAD_REQUEST', message = '' } = error as Partial<HttpError>;
  if (statusCode >= 400 && statusCode < 500) return { status: statusCode, body: { code, message } };
  return { status: 500, body: { code: 'INTERNAL_ERROR', message: 'Internal server error' } };
}

export function parseInput<T extends Type>(inputType: T, input: unknown): T['infer'] {
  const result = inputType(input);
  if (!(result instanceof type.errors)) return result;
  const paths = result.issues.slice(0, 10).map(({ path }) => path.join('.').slice(0, 100) || '(root)');
  throw new HttpError(400, 'INVALID_INPUT', `Invalid input at: ${paths.join(', ')}`);
}
