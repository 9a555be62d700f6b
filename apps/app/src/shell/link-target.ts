import { SOCIAL_CALLBACK_PATH } from '@all-one/domain/account';

const IGNORED_PATHS = [
  '',
  '/sign-in',
  '/sign-in-with-code',
  '/sign-up',
  '/reset-password',
  '/welcome',
  SOCIAL_CALLBACK_PATH,
  '/expo-development-client',
];

/** Returns the in-app address of a web or `allone://` link, or null if it names no screen that needs an account. */
export function getLinkTarget(url: string): string | null {
  // After a custom scheme, the first segment is part of the path and not a host.
  const target = `/${url.replace(/^(https?:\/\/[^/?#]*|[\w+.-]+:)[/\\]*/, '')}`;
  return IGNORED_PATHS.includes(target.replace(/\/?([?#].*)?$/, '')) ? null : target;
}
