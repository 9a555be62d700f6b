import { getServerUrl } from './server-url';

/** The server serves the web app. */
export function getWebAppUrl(): string {
  return getServerUrl();
}
