/** In production the server serves the web app. In development it is another port of the same host. */
export function getServerUrl(): string {
  const url = new URL(location.origin);
  if (__DEV__) url.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? '3000';
  return url.origin;
}
