import { type, type Type } from 'arktype';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const emailType = type('string.email <= 254').configure({ message: 'Enter your email address' });
export const codeType: Type<string> = type(new RegExp(`^\\d{${CODE_LENGTH}}$`)).configure({
  message: `Enter the ${CODE_LENGTH}-digit code`,
});
export const currentPasswordType = type.string
  .atLeastLength(1)
  .atMostLength(MAX_PASSWORD_LENGTH)
  .configure({ message: 'Enter your password' });
export const newPasswordType = type.string
  .atLeastLength(MIN_PASSWORD_LENGTH)
  .atMostLength(MAX_PASSWORD_LENGTH)
  .configure({ message: `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters` });

/** How a signed-in user proves who they are: their password, or a mailed confirmation code. */
export const identityProofType = type({ password: currentPasswordType }).or({ code: codeType });
export type IdentityProof = typeof identityProofType.infer;

/** A session token without its signature can end the session, but cannot authenticate a request. */
export function removeTokenSignature(token: string): string {
  return token.replace(/\..*/, '');
}
