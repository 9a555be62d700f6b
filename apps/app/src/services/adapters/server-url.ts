import Constants from 'expo-constants';

export function getServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  // In development the server runs on the machine that serves the bundle.
  const bundlerHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!bundlerHost) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was built');
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}
