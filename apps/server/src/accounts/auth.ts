import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@all-one/domain/account';
import { betterAuth, type Auth as BetterAuth, type BetterAuthOptions } from 'better-auth';
import { bearer, emailOTP } from 'better-auth/plugins';
import { enqueueJob } from '../jobs/queue.ts';
import type { CoreServices } from '../services.ts';

/** Set from Fastify's `request.ip`, so that a client cannot choose its own rate-limit bucket. */
export const CLIENT_ADDRESS_HEADER = 'x-client-address';

const SECONDS_PER_DAY = 86_400;

interface AuthOptions extends BetterAuthOptions {
  plugins: [ReturnType<typeof bearer>, ReturnType<typeof emailOTP>];
}

export type Auth = BetterAuth<AuthOptions>;

export function createAuth({ settings, pool, database, bus }: CoreServices): Auth {
  return betterAuth<AuthOptions>({
    database: pool,
    baseURL: settings.publicUrl,
    secret: settings.authSecret,
    trustedOrigins: settings.allowedOrigins,
    telemetry: { enabled: false },
    // Its messages quote e-mail addresses. Unexpected errors are thrown on to our own handler.
    logger: { disabled: true },
    onAPIError: { throw: true },
    // The mailed code creates the user and the password comes after it. In the other order, someone
    // who registers another's address would keep a working password once the owner verified it.
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
    },
    session: { expiresIn: 180 * SECONDS_PER_DAY, updateAge: SECONDS_PER_DAY },
    rateLimit: {
      enabled: true,
      storage: 'database',
      customRules: { '/sign-in/email': { window: 60, max: 20 } },
    },
    advanced: {
      database: { joins: true },
      disableOriginCheck: false,
      ipAddress: { ipAddressHeaders: [CLIENT_ADDRESS_HEADER] },
    },
    databaseHooks: {
      // Names live in `profiles`; the sign-in route would otherwise store any that it is sent.
      user: {
        create: {
          before: async (user) => user.emailVerified && { data: { ...user, name: '', image: null } },
        },
      },
      session: { delete: { after: async ({ userId }) => bus.publish('sessions-revoked', [userId]) } },
    },
    plugins: [
      // Without the signature, a token copied from the database would work.
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: CODE_LIFETIME_MINUTES * 60,
        storeOTP: 'encrypted',
        rateLimit: { window: 60, max: 10 },
        sendVerificationOTP: ({ email }) =>
          enqueueJob(database, 'send-code', { email }, { maxAttempts: 7, key: `send-code:${email}` }),
      }),
    ],
  });
}
