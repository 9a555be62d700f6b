import { accountType, type ServerConfig } from '@all-one/domain/account';
import type { Observable } from '@all-one/sync';
import type { Type } from 'arktype';
import { ApiError, type Accounts } from '../accounts';
import { createAuthenticatedSender, type ApiRequest } from './api-client';
import { createSignInMethods } from './http-sign-in';
import { deviceListType, profileSearchType } from './response-types';
import { startRevocationQueue } from './revocation-queue';
import { runOnEveryConnection } from './run-on-every-connection';
import type { SessionManager } from './session-manager';

export function createHttpAccounts(
  serverUrl: string,
  sessions: SessionManager,
  config: Observable<ServerConfig>,
): Accounts {
  const sendAsUser = createAuthenticatedSender(serverUrl, sessions.getToken);

  /** Sends a request whose response is the account, and caches that. */
  async function sendAccountRequest(
    request: Pick<ApiRequest<Type>, 'method' | 'path' | 'body'>,
  ): Promise<void> {
    const token = sessions.getToken();
    await sessions.updateAccount(token, await sendAsUser({ ...request, responseType: accountType }));
  }

  /** Learns of a name, handle or password that was set on another device. */
  async function refreshAccount(): Promise<void> {
    if ((await sessions.getSettledState()).status !== 'signed-in') return;
    await sendAccountRequest({ method: 'GET', path: '/api/account' }).catch((error: unknown) => {
      // The sync client reports an ended session, and a retry would not help.
      if (!(error instanceof ApiError && error.code === 'UNAUTHORIZED')) throw error;
    });
  }

  runOnEveryConnection(refreshAccount);
  const revokeToken = startRevocationQueue(serverUrl);

  return {
    ...createSignInMethods(serverUrl, sessions),
    session: sessions.session,
    socialProviders: { getSnapshot: () => config.getSnapshot().socialProviders, subscribe: config.subscribe },
    restoreSession: () => sessions.restoreSession(),
    completeRegistration: (body) => sendAccountRequest({ method: 'POST', path: '/api/account', body }),
    updateProfile: (body) => sendAccountRequest({ method: 'PUT', path: '/api/account/profile', body }),
    changePassword: (proof, newPassword) =>
      sendAccountRequest({ method: 'PUT', path: '/api/account/password', body: { proof, newPassword } }),
    async requestConfirmationCode() {
      await sendAsUser({ method: 'POST', path: '/api/account/confirmation-code' });
    },
    async signOut() {
      await Promise.all([revokeToken(sessions.getToken()), sessions.endSession()]);
    },
    async deleteAccount(proof) {
      await sendAsUser({ method: 'DELETE', path: '/api/account', body: proof });
      await sessions.endSession();
    },
    async listDevices() {
      return (await sendAsUser({ method: 'GET', path: '/api/account/devices', responseType: deviceListType }))
        .devices;
    },
    async signOutDevice(id) {
      await sendAsUser({ method: 'DELETE', path: `/api/account/devices/${id}` });
    },
    async signOutOtherDevices() {
      await sendAsUser({ method: 'DELETE', path: '/api/account/other-devices' });
    },
    async findProfile(handle) {
      const path = `/api/profiles?handle=${encodeURIComponent(handle)}`;
      return (await sendAsUser({ method: 'GET', path, responseType: profileSearchType })).profile;
    },
  };
}
