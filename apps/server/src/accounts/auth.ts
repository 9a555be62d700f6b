import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  NATIVE_SOCIAL_CALLBACK_URL,
  SOCIAL_CALLBACK_PATH,
} from '@all-one/domain/account';
import {
  betterAuth,
  type Auth as BetterAuth,
  type BetterAuthOptions,
  type BetterAuthPlugin,
} from 'better-auth';
import { bearer, emailOTP, genericOAuth } from 'better-auth/plugins';
import type { CoreServices } from '../services.ts';
import { enqueueCode } from './send-code.ts';
import { createSocialPlugin } from './social-plugin.ts';
import type { SocialSettings } from './social-settings.ts';

/** Set from Fastify's `request.ip`, so that a client cannot choose its own rate-limit bucket. */
export const CLIENT_ADDRESS_HEADER = 'x-client-address';

const SECONDS_PER_DAY = 86_400;

interface AuthOptions extends BetterAuthOptions {
  plugins: [ReturnType<typeof emailOTP>, ...Pick<BetterAuthPlugin, 'id'>[]];
}

export type Auth = BetterAuth<AuthOptions>;

function configureSocialProviders({ google, apple }: SocialSettings): BetterAuthOptions['socialProviders'] {
  return {
    ...(google && { google: { ...google, prompt: 'select_account' } }),
    // The web's tokens name the Services ID, and the iOS app's its bundle id.
    ...(apple && { apple: { ...apple, audience: [apple.clientId, apple.bundleId] } }),
  };
}

function createOpenIdPlugin({ openId = [] }: SocialSettings): ReturnType<typeof genericOAuth> {
  return genericOAuth({
    config: openId.map(({ id, issuer, clientId, clientSecret }) => ({
      providerId: id,
      discoveryUrl: `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`,
      clientId,
      clientSecret,
      scopes: ['openid', 'email'],
      requireIdTokenVerification: true,
    })),
  });
}

function createDatabaseHooks({ bus }: CoreServices): BetterAuthOptions['databaseHooks'] {
  return {
    // An unverified address gets no user. Names live in `profiles`.
    user: {
      create: { before: async (user) => user.emailVerified && { data: { ...user, name: '', image: null } } },
    },
    // A provider only identifies the user, so its tokens are not stored.
    account: {
      create: {
        before: async (account) => ({
          data: { ...account, accessToken: null, refreshToken: null, idToken: null },
        }),
      },
    },
    session: {
      create: { before: async (session) => ({ data: { ...session, ipAddress: null } }) },
      delete: { after: async ({ userId }) => bus.publish('sessions-revoked', [userId]) },
    },
  };
}

export function createAuth(services: CoreServices): Auth {
  const { settings, pool, database } = services;
  return betterAuth<AuthOptions>({
    database: pool,
    baseURL: settings.publicUrl,
    secret: settings.authSecret,
    trustedOrigins: [...settings.allowedOrigins, NATIVE_SOCIAL_CALLBACK_URL],
    telemetry: { enabled: false },
    // Its messages quote e-mail addresses. Unexpected errors are thrown on to our own handler.
    logger: { disabled: true },
    onAPIError: { throw: true, errorURL: new URL(SOCIAL_CALLBACK_PATH, settings.publicUrl).href },
    // The mailed code creates the user and the password comes after it. In the other order, someone
    // who registers another's address would keep a working password once the owner verified it.
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
    },
    socialProviders: configureSocialProviders(settings.social),
    // With no trusted provider, an identity joins an existing user only if its address is verified.
    // The handoff's verifier binds a sign-in to its client, in place of the state cookie.
    account: {
      accountLinking: { trustedProviders: [] },
      updateAccountOnSignIn: false,
      skipStateCookieCheck: true,
    },
    session: { expiresIn: 180 * SECONDS_PER_DAY, updateAge: SECONDS_PER_DAY },
    rateLimit: {
      enabled: true,
      storage: 'database',
      customRules: { '/sign-in/*': { window: 60, max: 20 } },
    },
    advanced: {
      database: { joins: true },
      disableOriginCheck: false,
      ipAddress: { ipAddressHeaders: [CLIENT_ADDRESS_HEADER] },
    },
    databaseHooks: createDatabaseHooks(services),
    plugins: [
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MINUTES * 60,
        storeOTP: 'encrypted',
        rateLimit: { window: 60, max: 10 },
        sendVerificationOTP: ({ email }) => enqueueCode(database, email, 'sign-in'),
      }),
      // Without the signature, a token copied from the database would work.
      bearer({ requireSignature: true }),
      createOpenIdPlugin(settings.social),
      createSocialPlugin(),
    ],
  });
}
