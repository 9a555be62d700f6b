import { type } from 'arktype';

/** The screen to which a provider's page returns the user. */
export const SOCIAL_CALLBACK_PATH = '/social-callback';
export const NATIVE_SOCIAL_CALLBACK_URL = `allone:/${SOCIAL_CALLBACK_PATH}`;

const socialProviderType = type({ id: 'string', name: 'string', clientId: 'string' });
export type SocialProvider = typeof socialProviderType.infer;

/** The server's public settings. The app reads them at run time, so that one build fits every server. */
export const serverConfigType = type({
  socialProviders: socialProviderType.array(),
  sentryDsn: 'string | null',
});
export type ServerConfig = typeof serverConfigType.infer;
