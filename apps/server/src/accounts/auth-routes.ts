import { codeType, currentPasswordType, emailType, newPasswordType } from '@all-one/domain/account';
import { type } from 'arktype';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { callAuthRoute, getClientAddress, readIssuedToken, sendIssuedToken } from './auth-gateway.ts';
import { assertUnguessable } from './password-policy.ts';
import { changePassword } from './passwords.ts';
import { revokeSessionByToken } from './revoke-sessions.ts';
import { requireSession } from './session.ts';
import { consumeAttempt, resetClientAttempts } from './throttle.ts';

export const addressType = type({ email: emailType.pipe((email) => email.toLowerCase()) });
export const codeSignInType = addressType.merge({ otp: codeType });
export const passwordSignInType = addressType.merge({ password: currentPasswordType });
export const passwordResetType = addressType.merge({ password: newPasswordType });

/** Exposes only the better-auth routes that the app uses, each with only the body fields it needs. */
export function registerAuthRoutes(app: FastifyInstance, services: Services): void {
  async function signInWithCode(request: FastifyRequest): Promise<Response> {
    const { email, otp } = parseInput(codeSignInType, request.body);
    await consumeAttempt(services, 'check-code', email, getClientAddress(services, request));
    return callAuthRoute(services, request, '/sign-in/email-otp', { email, otp });
  }

  app.post('/api/auth/email-otp/send-verification-otp', async (request) => {
    const { email } = parseInput(addressType, request.body);
    await consumeAttempt(services, 'send-code', email, getClientAddress(services, request));
    await callAuthRoute(services, request, '/email-otp/send-verification-otp', { email, type: 'sign-in' });
    return {};
  });

  app.post('/api/auth/sign-in/email-otp', async (request, reply) =>
    sendIssuedToken(reply, await signInWithCode(request)),
  );

  // Takes a sign-in code. better-auth stores a reset code only for a known address, which the
  // response to a fourth wrong guess then reveals.
  app.post('/api/auth/reset-password', async (request, reply) => {
    const { email, password } = parseInput(passwordResetType, request.body);
    assertUnguessable(password, email);
    const response = await signInWithCode(request);
    const session = await requireSession(services.auth, `Bearer ${readIssuedToken(response)}`);
    await changePassword(services, session, password);
    return sendIssuedToken(reply, response);
  });

  app.post('/api/auth/sign-in/email', async (request, reply) => {
    const { email, password } = parseInput(passwordSignInType, request.body);
    const clientAddress = getClientAddress(services, request);
    await consumeAttempt(services, 'password', email, clientAddress);
    const response = await callAuthRoute(services, request, '/sign-in/email', { email, password });
    await resetClientAttempts(services, 'password', email, clientAddress);
    return sendIssuedToken(reply, response);
  });

  app.post('/api/auth/sign-out', async ({ headers: { authorization = '' } }) => {
    await revokeSessionByToken(services, authorization.replace(/^Bearer /, ''));
    return {};
  });
}
