import type { IdentityProof } from '@all-one/domain/account';
import { isAPIError } from 'better-auth/api';
import { HttpError } from '../http/http-error.ts';
import type { Services } from '../services.ts';
import { translateErrorCode } from './auth-gateway.ts';
import { enqueueCode, OTP_TYPES } from './send-code.ts';
import { buildAuthHeaders, requireSession, type Session } from './session.ts';
import { consumeAttempt } from './throttle.ts';

export async function sendConfirmationCode(services: Services, { userId, email }: Session): Promise<void> {
  await consumeAttempt(services, 'send-confirmation-code', userId);
  await services.auth.api.createVerificationOTP({ body: { email, type: OTP_TYPES.confirmation } });
  await enqueueCode(services.database, email, 'confirmation');
}

/** Like `requireSession`, for changes that a borrowed phone must not allow. A wrong `proof` is a 403. */
export async function requireProvenSession(
  services: Services,
  authorization: string | undefined,
  proof: IdentityProof,
): Promise<Session> {
  const { auth } = services;
  const session = await requireSession(auth, authorization);
  await consumeAttempt(services, 'prove-identity', session.userId);
  try {
    if ('password' in proof) {
      await auth.api.verifyPassword({
        headers: buildAuthHeaders(authorization),
        body: { password: proof.password },
      });
    } else {
      await auth.api.verifyEmailOTP({ body: { email: session.email, otp: proof.code } });
    }
  } catch (error) {
    if (!isAPIError(error) || error.statusCode >= 500) throw error;
    throw new HttpError(
      403,
      translateErrorCode(error.body?.code),
      'Password or confirmation code does not match',
    );
  }
  return session;
}
