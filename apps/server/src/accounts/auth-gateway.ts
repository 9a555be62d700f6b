import { getIP } from 'better-auth/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { HttpError } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { CLIENT_ADDRESS_HEADER } from './auth.ts';

const TOKEN_HEADER = 'set-auth-token';

function buildClientHeaders(request: FastifyRequest): Headers {
  return new Headers({
    'content-type': 'application/json',
    'user-agent': request.headers['user-agent'] ?? '',
    [CLIENT_ADDRESS_HEADER]: request.ip,
  });
}

/** The client as better-auth's rate limiter sees it: an IPv6 address stands for its whole subnet. */
export function getClientAddress({ auth }: Services, request: FastifyRequest): string {
  return getIP(buildClientHeaders(request), auth.options) ?? request.ip;
}

/** better-auth gives a code that was guessed at too often the name that our throttles use. */
export function translateErrorCode(code = 'REFUSED'): string {
  return code === 'TOO_MANY_ATTEMPTS' ? 'OTP_LOCKED' : code;
}

/**
 * Calls a better-auth route through its HTTP handler, which applies the rate limit per client that
 * `auth.api` skips. It is a POST if there is a `body`. A refusal is thrown as an `HttpError`.
 */
export async function callAuthRoute(
  { auth, settings }: Services,
  request: FastifyRequest,
  path: string,
  body?: object,
): Promise<Response> {
  const response = await auth.handler(
    new Request(new URL(`/api/auth${path}`, settings.publicUrl), {
      method: body ? 'POST' : 'GET',
      headers: buildClientHeaders(request),
      body: body && JSON.stringify(body),
    }),
  );
  if (response.status < 400) return response;
  const { code } = JSON.parse((await response.text()) || '{}') as { code?: string };
  throw new HttpError(
    response.status,
    response.status === 429 ? 'TOO_MANY_ATTEMPTS' : translateErrorCode(code),
    'Authentication request was refused',
  );
}

export function readIssuedToken(response: Response): string {
  const token = response.headers.get(TOKEN_HEADER);
  if (!token) throw new Error(`Sign-in response has no ${TOKEN_HEADER} header`);
  return token;
}

/** Passes on the token alone: better-auth's own response also has cookies and the user's row. */
export function sendIssuedToken(reply: FastifyReply, response: Response): FastifyReply {
  return reply.header(TOKEN_HEADER, readIssuedToken(response)).header('cache-control', 'no-store').send({});
}
