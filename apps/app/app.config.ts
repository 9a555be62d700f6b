import type { ConfigContext } from 'expo/config';

/** The plugin also sets up the module's pods, and refuses to run without a client id. */
const UNUSED_GOOGLE_CLIENT_ID = 'unused.apps.googleusercontent.com';

/** Adds to `app.json` what depends on the build's environment. */
export default function buildConfig({ config }: ConfigContext): ConfigContext['config'] {
  const googleClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID || UNUSED_GOOGLE_CLIENT_ID;
  const iosUrlScheme = googleClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      'expo-apple-authentication',
      ['react-native-nitro-google-signin', { iosUrlScheme }],
    ],
  };
}
