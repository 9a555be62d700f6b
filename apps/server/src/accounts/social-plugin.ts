import { hash, randomBytes } from 'node:crypto';
import { type } from 'arktype';
import type { AuthContext, BetterAuthPlugin } from 'better-auth';
import { APIError, createAuthEndpoint, createAuthMiddleware, getOAuthState } from 'better-auth/api';
import { setSessionCookie } from 'better-auth/cookies';

const NONCE_LIFETIME_MS = 10 * 60_000;
const HANDOFF_LIFETIME_MS = 2 * 60_000;

type VerificationContext = Pick<AuthContext, 'internalAdapter'>;

export function generateSecret(): string {
  return randomBytes(32).toString('hex');
}

export function computeChallenge(verifier: string): string {
  return hash('sha256', verifier);
}

async function storeSingleUseValue(
  { internalAdapter }: VerificationContext,
  key: string,
  value: string,
  lifetimeMs: number,
): Promise<void> {
  const expiresAt = new Date(Date.now() + lifetimeMs);
  await internalAdapter.createVerificationValue({ identifier: hash('sha256', key), value, expiresAt });
}

async function consumeSingleUseValue({ internalAdapter }: VerificationContext, key: string): Promise<string> {
  const verification = await internalAdapter.consumeVerificationValue(hash('sha256', key));
  if (!verification) throw new APIError('UNAUTHORIZED');
  return verification.value;
}

const createNonce = createAuthEndpoint('/sign-in/nonce', { method: 'POST' }, async ({ context }) => {
  const nonce = generateSecret();
  await storeSingleUseValue(context, `nonce:${nonce}`, '', NONCE_LIFETIME_MS);
  return { nonce };
});

/** better-auth checks only that the nonce matches the token's, so a token could be used again. */
const consumeNonce = createAuthMiddleware(async ({ context, body }) => {
  if (body.idToken) await consumeSingleUseValue(context, `nonce:${body.idToken.nonce}`);
});

/** Replaces the session that a provider's redirect has just created with a handoff code. */
const issueHandoffCode = createAuthMiddleware(async ({ context, redirect }) => {
  const state = await getOAuthState();
  if (!context.newSession || !state) return;
  const { session, user } = context.newSession;
  await context.internalAdapter.deleteSession(session.token);
  const code = generateSecret();
  await storeSingleUseValue(context, `handoff:${code}:${state.challenge}`, user.id, HANDOFF_LIFETIME_MS);
  const url = new URL(state.callbackURL);
  url.searchParams.set('code', code);
  throw redirect(url.href);
});

const redeemHandoffCode = createAuthEndpoint(
  '/sign-in/handoff',
  { method: 'POST', body: type({ code: 'string', verifier: 'string' }) },
  async (request) => {
    const { context, body } = request;
    const userId = await consumeSingleUseValue(
      context,
      `handoff:${body.code}:${computeChallenge(body.verifier)}`,
    );
    const user = await context.internalAdapter.findUserById(userId);
    if (!user) throw new APIError('UNAUTHORIZED');
    await setSessionCookie(request, { user, session: await context.internalAdapter.createSession(userId) });
    return {};
  },
);

/**
 * Keeps the session token out of URLs, and makes ID tokens single-use. A redirect ends in a handoff
 * code that, as in PKCE, works only with the verifier held by the client that began the sign-in.
 */
export function createSocialPlugin(): BetterAuthPlugin {
  return {
    id: 'all-one-social',
    endpoints: { createNonce, redeemHandoffCode },
    hooks: {
      before: [{ matcher: ({ path }) => path === '/sign-in/social', handler: consumeNonce }],
      after: [{ matcher: ({ path }) => path === '/callback/:id', handler: issueHandoffCode }],
    },
  };
}
