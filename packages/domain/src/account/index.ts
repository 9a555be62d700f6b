export * from './account-type.ts';
export * from './server-config.ts';
export * from './signed-in-device.ts';

// By name, so that their arktype types are built on first use. `export *` builds them at once.
export {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  codeType,
  currentPasswordType,
  emailType,
  identityProofType,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  newPasswordType,
  removeTokenSignature,
} from './credentials.ts';
export type * from './credentials.ts';
export {
  createInitialRecords,
  getRegionalDefaults,
  profileFormType,
  registrationType,
} from './registration.ts';
export type * from './registration.ts';
