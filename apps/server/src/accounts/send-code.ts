import { buildCodeMessage } from '../mail/code-message.ts';
import type { Services } from '../services.ts';

export async function sendCode({ auth, mailSender }: Services, email: string): Promise<void> {
  const { otp } = await auth.api.getVerificationOTP({ query: { email, type: 'sign-in' } });
  // By a late retry the code may have expired.
  if (otp) await mailSender.sendMail(buildCodeMessage(email, otp));
}
