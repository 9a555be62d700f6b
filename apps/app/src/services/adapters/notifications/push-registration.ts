import type { Unsubscribe } from '@all-one/sync';
import { sendApiRequest } from '../api-client';
import type { SessionManager } from '../session-manager';
import type { NotificationSystem } from './notification-system';

/** Registers the device's push token once for each start and each sign-in, as soon as the server answers. */
export function startPushRegistration(
  serverUrl: string,
  { session, getToken }: Pick<SessionManager, 'session' | 'getToken'>,
  system: Pick<NotificationSystem, 'fetchPushToken'>,
): void {
  let registeredSessionToken: string | undefined;
  let unsubscribeFromStatus: Unsubscribe | undefined;

  async function registerIfOnline(): Promise<void> {
    const state = session.getSnapshot();
    if (state.status !== 'signed-in' || state.store.status.getSnapshot().connection !== 'online') return;
    const token = getToken();
    if (token === registeredSessionToken) return;
    registeredSessionToken = token;
    try {
      const pushToken = await system.fetchPushToken();
      if (pushToken === null) return;
      await sendApiRequest(serverUrl, {
        method: 'POST',
        path: '/api/push-tokens',
        token,
        body: { token: pushToken },
      });
    } catch {
      // Push fails silently. The next change of the sync status retries.
      registeredSessionToken = undefined;
    }
  }

  session.subscribe(() => {
    const state = session.getSnapshot();
    unsubscribeFromStatus?.();
    if (state.status === 'signed-in') unsubscribeFromStatus = state.store.status.subscribe(registerIfOnline);
    void registerIfOnline();
  });
}
