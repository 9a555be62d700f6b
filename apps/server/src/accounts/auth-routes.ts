import { codeType, currentPasswordType, emailType } from '@all-one/domain/account';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { CLIENT_ADDRESS_HEADER } from './auth.ts';
import { buildAuthHeaders } from './session.ts';
import { consumeAttempt } from './throttle.ts';

const addressType = type({ email: emailType.pipe((email) => email.toLowerCase()) });
const codeSignInType = addressType.merge({ otp: codeType });
const passwordSignInType = addressType.merge({ password: currentPasswordType });

/** Exposes only the better-auth routes that the app uses, each with only the body fields it needs. */
export function registerAuthRoutes(app: FastifyInstance, services: Services): void {
  async function forwardRequest(
    request: FastifyRequest,
    reply: FastifyReply,
    body: object,
  ): Promise<FastifyReply> {
    const headers = buildAuthHeaders(request.headers.authorization);
    headers.set('content-type', 'application/json');
    headers.set('user-agent', request.headers['user-agent'] ?? '');
    headers.set(CLIENT_ADDRESS_HEADER, request.ip);
    const url = new URL(request.routeOptions.url ?? '', services.settings.publicUrl);
    const response = await services.auth.handler(
      new Request(url, { method: 'POST', headers, body: JSON.stringify(body) }),
    );

    const token = response.headers.get('set-auth-token');
    if (token) reply.header('set-auth-token', token);
    return reply
      .status(response.status)
      .header('cache-control', 'no-store')
      .type('application/json')
      .send(response.ok ? '{}' : await response.text());
  }

  app.post('/api/auth/email-otp/send-verification-otp', async (request, reply) => {
    const { email } = parseInput(addressType, request.body);
    await consumeAttempt(services, 'send-code', email);
    return forwardRequest(request, reply, { email, type: 'sign-in' });
  });

  app.post('/api/auth/sign-in/email-otp', (request, reply) => {
    const { email, otp } = parseInput(codeSignInType, request.body);
    return forwardRequest(request, reply, { email, otp });
  });

  app.post('/api/auth/sign-in/email', async (request, reply) => {
    const { email, password } = parseInput(passwordSignInType, request.body);
    await consumeAttempt(services, 'password', email);
    return forwardRequest(request, reply, { email, password });
  });

  app.post('/api/auth/sign-out', (request, reply) => forwardRequest(request, reply, {}));
}
