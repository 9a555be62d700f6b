import { accountType } from '@all-one/domain/account';
import type { Observable } from '@all-one/sync';
import type { SyncClient } from '@all-one/sync/client';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { SessionState } from '../accounts';
import { readCachedSession, subscribeToCachedSession, writeCachedSession } from './session-cache';
import { openSyncedStore, subscribeToConnectivity } from './synced-store';

const credentialsType = accountType.merge({ token: 'string' });
type Credentials = typeof credentialsType.infer;

/** Keeps the cached credentials, the user's open store and the observable session state in step. */
export class SessionManager {
  private readonly state = createStore<SessionState>(() => ({ status: 'loading' }));
  private readonly runInOrder = pLimit(1);
  private readonly serverUrl: string;
  private credentials: Credentials | null = null;
  private client: SyncClient | undefined;

  readonly session: Observable<SessionState> = {
    getSnapshot: this.state.getState,
    subscribe: this.state.subscribe,
  };
  readonly getToken = (): string => this.credentials?.token ?? '';

  constructor(serverUrl: string) {
    this.serverUrl = serverUrl;
    subscribeToCachedSession(() => void this.restoreSession());
    subscribeToConnectivity(() => this.client?.reconnect());
  }

  restoreSession(): Promise<void> {
    return this.changeSession(async () => {
      const json = await readCachedSession();
      return json === null ? null : credentialsType.assert(JSON.parse(json));
    });
  }

  startSession(credentials: Credentials): Promise<void> {
    return this.changeSession(async () => {
      await writeCachedSession(JSON.stringify(credentials));
      return credentials;
    });
  }

  endSession(): Promise<void> {
    return this.changeSession(async () => {
      // Unmounts the screens, which must not query a closed store.
      this.state.setState({ status: 'signed-out' }, true);
      // The data goes first: were the app killed in between, none would be left without its owner.
      await this.closeClient({ erase: true });
      await writeCachedSession(null);
      return null;
    });
  }

  private changeSession(getCredentials: () => Promise<Credentials | null>): Promise<void> {
    return this.runInOrder(async () => {
      try {
        this.state.setState(await this.activateCredentials(await getCredentials()), true);
      } catch {
        this.state.setState({ status: 'storage-failed' }, true);
      }
    });
  }

  private async activateCredentials(credentials: Credentials | null): Promise<SessionState> {
    // Closed before the token changes, so that one user's queue is never sent as another's.
    if (credentials?.profile?.id !== this.credentials?.profile?.id) await this.closeClient({ erase: false });
    this.credentials = credentials;
    if (!credentials) return { status: 'signed-out' };
    const { email, profile } = credentials;
    if (!profile) return { status: 'registering', email };

    this.client?.reconnect();
    this.client ??= await openSyncedStore(this.serverUrl, profile.id, this.getToken);
    return { status: 'signed-in', email, profile, store: this.client };
  }

  private async closeClient(options: { erase: boolean }): Promise<void> {
    const { client } = this;
    this.client = undefined;
    await client?.close(options);
  }
}
