import { accountType, type Account } from '@all-one/domain/account';
import type { Observable } from '@all-one/sync';
import type { SyncClient } from '@all-one/sync/client';
import { dequal } from 'dequal/lite';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { SessionState } from '../accounts';
import { subscribeToConnectivity } from './connectivity';
import { readSecureValue, subscribeToSecureValue, writeSecureValue } from './secure-storage';
import { openSyncedStore } from './synced-store';

const STORAGE_KEY = 'session';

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
    subscribeToSecureValue(STORAGE_KEY, () => void this.restoreSession());
    subscribeToConnectivity(() => this.client?.reconnect());
  }

  restoreSession(): Promise<void> {
    return this.changeSession(async () => {
      const json = await readSecureValue(STORAGE_KEY);
      return json === null ? null : credentialsType.assert(JSON.parse(json));
    });
  }

  startSession(credentials: Credentials): Promise<void> {
    return this.changeSession(async () => {
      // An account that was deleted elsewhere comes back as a new user, who must not inherit its data.
      if (this.isDifferentUser(credentials)) await this.closeClient({ erase: true });
      await writeSecureValue(STORAGE_KEY, JSON.stringify(credentials));
      return credentials;
    });
  }

  /** Does nothing if the session of `token` has ended since `account` was requested. */
  updateAccount(token: string, account: Account): Promise<void> {
    const credentials = { ...account, token };
    return this.runInOrder(async () => {
      if (token !== this.getToken() || dequal(credentials, this.credentials)) return;
      await this.applyChange(async () => {
        await writeSecureValue(STORAGE_KEY, JSON.stringify(credentials));
        return credentials;
      });
    });
  }

  /** Resolves once the changes in progress are done. */
  getSettledState(): Promise<SessionState> {
    return this.runInOrder(this.state.getState);
  }

  /** Resolves once the signed-in user's store has caught up with the server, or has failed to. */
  async syncNow(): Promise<void> {
    await this.getSettledState();
    await this.client?.syncNow();
  }

  endSession(): Promise<void> {
    return this.changeSession(async () => {
      // The data goes first: were the app killed in between, none would be left without its owner.
      await this.closeClient({ erase: true });
      await writeSecureValue(STORAGE_KEY, null);
      return null;
    });
  }

  private changeSession(getCredentials: () => Promise<Credentials | null>): Promise<void> {
    return this.runInOrder(() => this.applyChange(getCredentials));
  }

  private async applyChange(getCredentials: () => Promise<Credentials | null>): Promise<void> {
    try {
      this.state.setState(await this.activateCredentials(await getCredentials()), true);
    } catch {
      this.state.setState({ status: 'storage-failed' }, true);
    }
  }

  private isDifferentUser(credentials: Credentials | null): boolean {
    return credentials?.profile?.id !== this.credentials?.profile?.id;
  }

  private async activateCredentials(credentials: Credentials | null): Promise<SessionState> {
    // Closed before the token changes, so that one user's queue is never sent as another's.
    if (this.isDifferentUser(credentials)) await this.closeClient({ erase: false });
    this.credentials = credentials;
    if (!credentials) return { status: 'signed-out' };
    const { email, profile, hasPassword, hasSocialIdentity } = credentials;
    if (!profile) return { status: 'registering', email, needsPassword: !hasPassword && !hasSocialIdentity };

    this.client?.reconnect();
    this.client ??= await openSyncedStore(this.serverUrl, profile.id, this.getToken);
    return { status: 'signed-in', email, profile, hasPassword, store: this.client };
  }

  private async closeClient(options: { erase: boolean }): Promise<void> {
    const { client } = this;
    if (!client) return;
    this.client = undefined;
    // Unmounts the screens, which must not query a closed store.
    this.state.setState({ status: 'signed-out' }, true);
    await client.close(options);
  }
}
