import type { SocialProvider } from '@all-one/domain/account';
import { type } from 'arktype';

const clientType = type({ clientId: 'string > 0', clientSecret: 'string > 0' });

const openIdProviderType = type({
  // better-auth stores a password as an identity of the provider "credential".
  id: /^(?!(?:credential|google|apple)$)[a-z0-9-]+$/,
  name: 'string > 0',
  issuer: 'string.url',
  clientId: 'string > 0',
  'clientSecret?': 'string',
});

// arktype's own parser quotes the text, which holds secrets, in its error.
const jsonType = type('string').pipe((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    return context.error('valid JSON');
  }
});

const socialSettingsType = type({
  '+': 'reject',
  'google?': clientType,
  'apple?': clientType.merge({ bundleId: 'string > 0' }),
  'openId?': openIdProviderType.array(),
});
export type SocialSettings = typeof socialSettingsType.infer;

/** The value of the `SOCIAL_PROVIDERS` setting. */
export const socialSettingsJsonType = jsonType.to(socialSettingsType);

export function listSocialProviders({ apple, google, openId = [] }: SocialSettings): SocialProvider[] {
  return [
    apple && { ...apple, id: 'apple', name: 'Apple' },
    google && { ...google, id: 'google', name: 'Google' },
    ...openId,
  ]
    .filter((provider) => provider !== undefined)
    .map(({ id, name, clientId }) => ({ id, name, clientId }));
}
