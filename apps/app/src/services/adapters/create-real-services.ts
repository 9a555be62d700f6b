import type { AppServices } from '../app-services';
import { runAfterStartUp } from '../start-up';
import { createHttpAccounts } from './http-accounts';
import { createHttpInvites } from './http-invites';
import { createHttpTitleCatalog } from './http-title-catalog';
import { startNotifications } from './notifications/start-notifications';
import { enableOfflineStart } from './offline-cache';
import { createSentryMonitoring } from './sentry-monitoring';
import { observeServerConfig } from './server-config';
import { getServerUrl } from './server-url';
import { SessionManager } from './session-manager';
import { prepareValidation } from './synced-store';
import { createSystemClock } from './system-clock';

export function createRealServices(): AppServices {
  const serverUrl = getServerUrl();
  const sessions = new SessionManager(serverUrl);
  void sessions.restoreSession();
  const serverConfig = observeServerConfig(serverUrl);
  const clock = createSystemClock();
  enableOfflineStart();
  runAfterStartUp(prepareValidation);

  return {
    accounts: createHttpAccounts(serverUrl, sessions, serverConfig),
    clock,
    invites: createHttpInvites(serverUrl, sessions.getToken),
    monitoring: createSentryMonitoring(serverConfig, sessions.session),
    notifications: startNotifications(serverUrl, sessions, clock),
    titleCatalog: createHttpTitleCatalog(serverUrl, sessions.getToken),
    resolveUrl: (path) => serverUrl + path,
  };
}
