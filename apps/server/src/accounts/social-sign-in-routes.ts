import { parse as parseQueryString } from 'node:querystring';
import { type } from 'arktype';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { parseInput } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { callAuthRoute, sendIssuedToken } from './auth-gateway.ts';
import { computeChallenge, generateSecret } from './social-plugin.ts';

export const providerType = type({ provider: /^[a-z0-9-]{1,64}$/ });
export const redirectSignInType = providerType.merge({ returnUrl: 'string.url <= 500' });
export const idTokenSignInType = providerType.merge({ idToken: 'string', nonce: 'string > 0' });
export const handoffType = type({ code: 'string', verifier: 'string' });
export const callbackType = type({
  '+': 'delete',
  'code?': 'string',
  'state?': /^[\w-]*$/,
  'error?': 'string',
  'iss?': 'string',
});

/** better-auth's own error codes tell whether the provider's address has an account here. */
function replaceErrorDetails(location: string): string {
  const url = new URL(location);
  const error = url.searchParams.get('error');
  if (error === null) return location;
  url.search = ['access_denied', 'user_cancelled_authorize'].includes(error)
    ? 'error=cancelled'
    : 'error=failed';
  return url.href;
}

function registerCallbackRoutes(app: FastifyInstance, services: Services): void {
  async function handleCallback(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    const { provider } = parseInput(providerType, request.params);
    const query = new URLSearchParams(
      parseInput(callbackType, { ...(request.body ?? (request.query as object)) }),
    );
    const response = await callAuthRoute(services, request, `/callback/${provider}?${query}`);
    return reply.redirect(replaceErrorDetails(response.headers.get('location') ?? ''), 303);
  }

  // Apple posts a form. The scope keeps every other route to JSON.
  void app.register(async (scope) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, parseQueryString(String(body))),
    );
    scope.route({ method: ['GET', 'POST'], url: '/api/auth/callback/:provider', handler: handleCallback });
  });
}

export function registerSocialSignInRoutes(app: FastifyInstance, services: Services): void {
  app.post('/api/auth/sign-in/redirect', async (request) => {
    const { provider, returnUrl } = parseInput(redirectSignInType, request.body);
    const verifier = generateSecret();
    const response = await callAuthRoute(services, request, '/sign-in/social', {
      provider,
      callbackURL: returnUrl,
      errorCallbackURL: returnUrl,
      additionalData: { challenge: computeChallenge(verifier) },
    });
    return { url: response.headers.get('location'), verifier };
  });

  registerCallbackRoutes(app, services);

  app.post('/api/auth/sign-in/handoff', async (request, reply) => {
    const { code, verifier } = parseInput(handoffType, request.body);
    return sendIssuedToken(
      reply,
      await callAuthRoute(services, request, '/sign-in/handoff', { code, verifier }),
    );
  });

  app.post('/api/auth/sign-in/nonce', async (request) =>
    (await callAuthRoute(services, request, '/sign-in/nonce', {})).json(),
  );

  app.post('/api/auth/sign-in/id-token', async (request, reply) => {
    const { provider, idToken, nonce } = parseInput(idTokenSignInType, request.body);
    const body = { provider, idToken: { token: idToken, nonce } };
    return sendIssuedToken(reply, await callAuthRoute(services, request, '/sign-in/social', body));
  });
}
