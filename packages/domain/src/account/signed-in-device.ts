import { type } from 'arktype';
import { timestampType } from '../common/index.ts';

/** One of the user's sessions. `lastActiveAt` is accurate to a day. */
export const signedInDeviceType = type({
  id: 'string',
  name: 'string',
  kind: "'app' | 'browser'",
  isCurrent: 'boolean',
  lastActiveAt: timestampType,
});
export type SignedInDevice = typeof signedInDeviceType.infer;
