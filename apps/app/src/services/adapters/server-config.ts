import { serverConfigType, type ServerConfig } from '@all-one/domain/account';
import type { Observable } from '@all-one/sync';
import { createStore } from 'zustand/vanilla';
import { sendApiRequest } from './api-client';
import { readSecureValue, writeSecureValue } from './secure-storage';
import { runOnEveryConnection } from './run-on-every-connection';

const STORAGE_KEY = 'server-config';

/** The server's public settings. The last known ones apply while it is unreachable. */
export function observeServerConfig(serverUrl: string): Observable<ServerConfig> {
  const state = createStore<ServerConfig>(() => ({ socialProviders: [], sentryDsn: null }));

  runOnEveryConnection(async () => {
    const cachedJson = await readSecureValue(STORAGE_KEY);
    const cachedConfig: unknown = JSON.parse(cachedJson ?? 'null');
    if (serverConfigType.allows(cachedConfig)) state.setState(cachedConfig);

    const { body } = await sendApiRequest(serverUrl, {
      method: 'GET',
      path: '/api/config',
      responseType: serverConfigType,
    });
    state.setState(body);
    await writeSecureValue(STORAGE_KEY, JSON.stringify(body));
  });
  return { getSnapshot: state.getState, subscribe: state.subscribe };
}
