import { accountType, type SocialProvider } from '@all-one/domain/account';
import { ApiError, type Accounts } from '../accounts';
import { storeTransientValue, takeTransientValue } from '../transient-storage';
import { sendApiRequest } from './api-client';
import { DEVICE_HEADERS } from './device-headers';
import {
  findNativePrompt,
  getSocialCallbackUrl,
  openProviderPage,
  type NativePrompt,
} from './provider-prompts';
import { nonceResponseType, redirectResponseType } from './response-types';
import type { SessionManager } from './session-manager';

const VERIFIER_KEY = 'handoff-verifier';

type SignInMethods = Pick<
  Accounts,
  | 'requestCode'
  | 'signInWithCode'
  | 'signInWithPassword'
  | 'signInWithProvider'
  | 'completeProviderSignIn'
  | 'resetPassword'
>;

export function createSignInMethods(serverUrl: string, sessions: SessionManager): SignInMethods {
  async function signIn(path: string, body: object): Promise<void> {
    const { issuedToken: token } = await sendApiRequest(serverUrl, {
      method: 'POST',
      path,
      headers: DEVICE_HEADERS,
      body,
    });
    if (!token) throw new ApiError('UNREACHABLE');
    const account = await sendApiRequest(serverUrl, {
      method: 'GET',
      path: '/api/account',
      token,
      responseType: accountType,
    });
    await sessions.startSession({ ...account.body, token });
  }

  async function signInNatively(provider: SocialProvider, showPrompt: NativePrompt): Promise<void> {
    const { body } = await sendApiRequest(serverUrl, {
      method: 'POST',
      path: '/api/auth/sign-in/nonce',
      responseType: nonceResponseType,
    });
    const idToken = await showPrompt(provider, body.nonce).catch((error: unknown) => {
      throw new ApiError('PROVIDER_FAILED', error);
    });
    if (idToken)
      await signIn('/api/auth/sign-in/id-token', { provider: provider.id, idToken, nonce: body.nonce });
  }

  async function startRedirect(provider: SocialProvider): Promise<void> {
    const { body } = await sendApiRequest(serverUrl, {
      method: 'POST',
      path: '/api/auth/sign-in/redirect',
      body: { provider: provider.id, returnUrl: getSocialCallbackUrl() },
      responseType: redirectResponseType,
    });
    storeTransientValue(VERIFIER_KEY, body.verifier);
    await openProviderPage(body.url);
  }

  return {
    async requestCode(email) {
      await sendApiRequest(serverUrl, {
        method: 'POST',
        path: '/api/auth/email-otp/send-verification-otp',
        body: { email },
      });
    },
    signInWithCode: (email, otp) => signIn('/api/auth/sign-in/email-otp', { email, otp }),
    signInWithPassword: (email, password) => signIn('/api/auth/sign-in/email', { email, password }),
    resetPassword: (email, otp, password) => signIn('/api/auth/reset-password', { email, otp, password }),
    signInWithProvider(provider) {
      const showPrompt = findNativePrompt(provider);
      return showPrompt ? signInNatively(provider, showPrompt) : startRedirect(provider);
    },
    completeProviderSignIn: (code) =>
      signIn('/api/auth/sign-in/handoff', { code, verifier: takeTransientValue(VERIFIER_KEY) }),
  };
}
