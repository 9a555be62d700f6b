import type {
  IdentityProof,
  ProfileFields,
  Registration,
  SignedInDevice,
  SocialProvider,
} from '@all-one/domain/account';
import type { Profile } from '@all-one/domain/social';
import type { DataStore, Observable } from '@all-one/sync';

export interface ActiveSession {
  readonly status: 'signed-in';
  readonly email: string;
  readonly profile: Profile;
  /** False for a user who has only ever signed in through a provider. */
  readonly hasPassword: boolean;
  readonly store: DataStore;
}

export type SessionState =
  | ActiveSession
  | { readonly status: 'loading' | 'signed-out' | 'storage-failed' }
  /** The address is verified, and the user has yet to choose a name and handle. */
  | { readonly status: 'registering'; readonly email: string; readonly needsPassword: boolean };

/** The server refused a request with `code`. `UNREACHABLE` stands for no usable response. */
export class ApiError extends Error {
  readonly code: string;

  constructor(code: string, cause?: unknown) {
    super(`API request failed with code ${code}`, { cause });
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Every method but `signOut` needs the server, and rejects with an `ApiError`. */
export interface Accounts {
  readonly session: Observable<SessionState>;
  /** The providers that the server has configured. */
  readonly socialProviders: Observable<readonly SocialProvider[]>;
  /** Opens the cached session, without the network. Runs at start, and again after `storage-failed`. */
  restoreSession(): Promise<void>;

  // Signing in also renews an expired session of the same user, keeping its data and queue.
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** Resolves with no session if the user cancels. In a browser it leaves for the provider's page. */
  signInWithProvider(provider: SocialProvider): Promise<void>;
  /** Takes the code with which a provider's page returned to `SOCIAL_CALLBACK_PATH`. */
  completeProviderSignIn(handoffCode: string): Promise<void>;
  /** Signs in with a code from `requestCode`, sets the password, and signs the other devices out. */
  resetPassword(email: string, code: string, password: string): Promise<void>;
  completeRegistration(registration: Registration): Promise<void>;
  /** Erases the device's copy of the data, unsent edits included. */
  signOut(): Promise<void>;

  updateProfile(fields: ProfileFields): Promise<void>;
  /** Mails the signed-in user a code for an `IdentityProof`. */
  requestConfirmationCode(): Promise<void>;
  /** Also signs the other devices out. */
  changePassword(proof: IdentityProof, newPassword: string): Promise<void>;
  deleteAccount(proof: IdentityProof): Promise<void>;
  listDevices(): Promise<readonly SignedInDevice[]>;
  signOutDevice(id: string): Promise<void>;
  signOutOtherDevices(): Promise<void>;
  findProfile(handle: string): Promise<Profile | null>;
}
