import pLimit from 'p-limit';
import type { ConnectionState } from '../data-store.ts';
import { generateId } from '../ids.ts';
import type { Rejection } from '../protocol.ts';

export type TabMessage =
  | { readonly type: 'storage-changed' }
  | { readonly type: 'reconnect-requested' }
  | { readonly type: 'connection-changed'; readonly connection: ConnectionState }
  | { readonly type: 'transactions-rejected'; readonly rejections: readonly Rejection[] };

/** Coordinates the clients that share one `DeviceStorage`: browser tabs, or a phone's single process. */
export interface TabCoordinator {
  readonly tabId: string;
  /** Whether another client may write to the storage. */
  readonly isStorageShared: boolean;
  /** Runs `task` while no other task, in any tab, uses the storage. Not reentrant. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Calls `onElected` once this tab is the one that syncs, which it stays until it closes. */
  requestLeadership(onElected: () => void): void;
  listOpenTabIds(): Promise<string[]>;
  /** Sends `message` to every other tab. */
  broadcastMessage(message: TabMessage): void;
  subscribeToMessages(listener: (message: TabMessage) => void): void;
  close(): void;
}

export function createSingleTabCoordinator(): TabCoordinator {
  const tabId = generateId();
  return {
    tabId,
    isStorageShared: false,
    runExclusive: pLimit(1),
    requestLeadership: (onElected) => onElected(),
    listOpenTabIds: async () => [tabId],
    broadcastMessage() {},
    subscribeToMessages() {},
    close() {},
  };
}
