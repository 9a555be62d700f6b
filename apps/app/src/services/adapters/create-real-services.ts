import type { AppServices } from '../app-services';
import { createHttpAccounts } from './http-accounts';
import { createHttpTitleCatalog } from './http-title-catalog';
import { enableOfflineStart } from './offline-cache';
import { createSentryMonitoring } from './sentry-monitoring';
import { observeServerConfig } from './server-config';
import { getServerUrl } from './server-url';
import { SessionManager } from './session-manager';
import { createSystemClock } from './system-clock';

export function createRealServices(): AppServices {
  const serverUrl = getServerUrl();
  const sessions = new SessionManager(serverUrl);
  void sessions.restoreSession();
  const serverConfig = observeServerConfig(serverUrl);
  enableOfflineStart();

  return {
    accounts: createHttpAccounts(serverUrl, sessions, serverConfig),
    clock: createSystemClock(),
    monitoring: createSentryMonitoring(serverConfig, sessions.session),
    titleCatalog: createHttpTitleCatalog(serverUrl, sessions.getToken),
    resolveUrl: (path) => serverUrl + path,
  };
}
