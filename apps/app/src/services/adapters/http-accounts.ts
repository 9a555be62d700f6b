import { accountType } from '@all-one/domain/account';
import { profileType } from '@all-one/domain/social';
import { type } from 'arktype';
import { ApiError, type Accounts } from '../accounts';
import { sendApiRequest } from './api-client';
import type { SessionManager } from './session-manager';

const profileSearchType = type({ profile: profileType.or('null') });

export function createHttpAccounts(serverUrl: string, sessions: SessionManager): Accounts {
  async function signIn(path: string, body: object): Promise<void> {
    const { issuedToken: token } = await sendApiRequest(serverUrl, { method: 'POST', path, body });
    if (!token) throw new ApiError('UNREACHABLE');
    const account = await sendApiRequest(serverUrl, {
      method: 'GET',
      path: '/api/account',
      token,
      responseType: accountType,
    });
    await sessions.startSession({ ...account.body, token });
  }

  return {
    session: sessions.session,
    restoreSession: () => sessions.restoreSession(),
    async requestCode(email) {
      await sendApiRequest(serverUrl, {
        method: 'POST',
        path: '/api/auth/email-otp/send-verification-otp',
        body: { email },
      });
    },
    signInWithCode: (email, otp) => signIn('/api/auth/sign-in/email-otp', { email, otp }),
    signInWithPassword: (email, password) => signIn('/api/auth/sign-in/email', { email, password }),
    async completeRegistration(body) {
      const token = sessions.getToken();
      const account = await sendApiRequest(serverUrl, {
        method: 'POST',
        path: '/api/account',
        token,
        body,
        responseType: accountType,
      });
      await sessions.startSession({ ...account.body, token });
    },
    async signOut() {
      // Signing out works offline. The token is then erased without being revoked.
      sendApiRequest(serverUrl, {
        method: 'POST',
        path: '/api/auth/sign-out',
        token: sessions.getToken(),
        body: {},
      }).catch(() => {});
      await sessions.endSession();
    },
    async deleteAccount(password) {
      await sendApiRequest(serverUrl, {
        method: 'DELETE',
        path: '/api/account',
        token: sessions.getToken(),
        body: { password },
      });
      await sessions.endSession();
    },
    async findProfile(handle) {
      const path = `/api/profiles?handle=${encodeURIComponent(handle)}`;
      const { body } = await sendApiRequest(serverUrl, {
        method: 'GET',
        path,
        token: sessions.getToken(),
        responseType: profileSearchType,
      });
      return body.profile;
    },
  };
}
