import { type } from 'arktype';
import { profileType } from '../social/index.ts';

export const accountType = type({
  email: 'string',
  /** Null until registration is complete. */
  profile: profileType.or('null'),
  hasPassword: 'boolean = true',
  hasSocialIdentity: 'boolean = false',
});
export type Account = typeof accountType.infer;
