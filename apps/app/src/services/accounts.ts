import type { Registration } from '@all-one/domain/account';
import type { Profile } from '@all-one/domain/social';
import type { DataStore, Observable } from '@all-one/sync';

export interface ActiveSession {
  readonly status: 'signed-in';
  readonly email: string;
  readonly profile: Profile;
  readonly store: DataStore;
}

export type SessionState =
  | ActiveSession
  | { readonly status: 'loading' | 'signed-out' | 'storage-failed' }
  /** The address is verified, and the user has yet to choose a name, handle and password. */
  | { readonly status: 'registering'; readonly email: string };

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
  /** Opens the cached session, without the network. Runs at start, and again after `storage-failed`. */
  restoreSession(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Also renews an expired session, keeping its data and queue. */
  signInWithPassword(email: string, password: string): Promise<void>;
  completeRegistration(registration: Registration): Promise<void>;
  /** Erases the device's copy of the data, unsent edits included. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
  findProfile(handle: string): Promise<Profile | null>;
}
