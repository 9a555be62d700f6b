import type { ConfigContext } from 'expo/config';

type Config = ConfigContext['config'];

/** The plugin also sets up the module's pods, and refuses to run without a client id. */
const UNUSED_GOOGLE_CLIENT_ID = 'unused.apps.googleusercontent.com';
const RELEASE_PROFILES = ['preview', 'production'];

/** Only invites: the host's other paths include the sign-in callback, which must stay in the browser. */
function addInviteLinks(config: Config, host: string): Config {
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: [{ scheme: 'https', host, path: '/friends/invite' }],
        },
      ],
    },
  };
}

function addProviders(config: Config): Config {
  const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || UNUSED_GOOGLE_CLIENT_ID;
  const iosUrlScheme = googleClientId.split('.').reverse().join('.');
  return {
    ...config,
    android: { googleServicesFile: process.env.GOOGLE_SERVICES_JSON, ...config.android },
    plugins: [
      ...(config.plugins ?? []),
      'expo-apple-authentication',
      ['react-native-nitro-google-signin', { iosUrlScheme }],
    ],
  };
}

/** Adds to `app.json` what depends on the build's environment. */
export default function buildConfig({ config }: ConfigContext): Config {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  const profile = process.env.EAS_BUILD_PROFILE ?? '';
  if (serverUrl?.startsWith('https://'))
    return addInviteLinks(addProviders(config), new URL(serverUrl).hostname);
  if (RELEASE_PROFILES.includes(profile))
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// address for the ${profile} profile`);
  return addProviders(config);
}
