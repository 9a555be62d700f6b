import { sql } from 'kysely';
import type { Database } from '../db/database.ts';
import { enqueueJobs } from '../jobs/queue.ts';
import { buildCodeMessage, type CodePurpose } from '../mail/code-message.ts';
import type { Services } from '../services.ts';

/** better-auth keeps one code per address and type, so a stranger's requests cannot replace a confirmation code. */
export const OTP_TYPES = { 'sign-in': 'sign-in', confirmation: 'email-verification' } as const;

/** With exponential back-off, these attempts span the code's lifetime. */
const MAX_SEND_ATTEMPTS = 7;

/** The code's identifier in better-auth's `verification` table, which is also its job's key. */
function getCodeIdentifier(email: string, purpose: CodePurpose): string {
  return `${OTP_TYPES[purpose]}-otp-${email}`;
}

export function enqueueCode(database: Database, email: string, purpose: CodePurpose): Promise<void> {
  return enqueueJobs(database, 'send-code', [
    { payload: { email, purpose }, maxAttempts: MAX_SEND_ATTEMPTS, key: getCodeIdentifier(email, purpose) },
  ]);
}

export async function sendCode(
  { auth, mailSender }: Services,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const { otp } = await auth.api.getVerificationOTP({ query: { email, type: OTP_TYPES[purpose] } });
  // By a late retry the code may have expired.
  if (otp) await mailSender.sendMail(buildCodeMessage(email, otp, purpose));
}

/** Deletes the codes of `email`, and the jobs that have yet to send them. */
export async function deleteCodes(database: Database, email: string): Promise<void> {
  for (const purpose of Object.keys(OTP_TYPES) as CodePurpose[]) {
    const identifier = getCodeIdentifier(email, purpose);
    await database.deleteFrom('verification').where('identifier', '=', identifier).execute();
    await sql`select graphile_worker.remove_job(${identifier})`.execute(database);
  }
}
