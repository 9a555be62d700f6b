import type { AppServices } from '../app-services';
import { createHttpAccounts } from './http-accounts';
import { createHttpTitleCatalog } from './http-title-catalog';
import { enableOfflineStart } from './offline-cache';
import { getServerUrl } from './server-url';
import { SessionManager } from './session-manager';
import { createSystemClock } from './system-clock';

export function createRealServices(): AppServices {
  const serverUrl = getServerUrl();
  const sessions = new SessionManager(serverUrl);
  void sessions.restoreSession();
  enableOfflineStart();

  return {
    accounts: createHttpAccounts(serverUrl, sessions),
    clock: createSystemClock(),
    titleCatalog: createHttpTitleCatalog(serverUrl, sessions.getToken),
    resolveUrl: (path) => serverUrl + path,
  };
}
