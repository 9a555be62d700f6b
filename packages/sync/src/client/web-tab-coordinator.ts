import { generateId } from '../ids.ts';
import type { TabCoordinator, TabMessage } from './tab-coordinator.ts';

/** Coordinates the browser tabs that use the storage called `name`, through Web Locks. */
export function createWebTabCoordinator(name: string): TabCoordinator {
  const tabId = generateId();
  const tabLockPrefix = `${name}/tab/`;
  const channel = new BroadcastChannel(name);
  const lifetime = new AbortController();
  const closed = new Promise((resolve) => lifetime.signal.addEventListener('abort', resolve));

  /** The browser also releases the lock if the tab crashes. */
  async function holdLockUntilClosed(lockName: string, onAcquired?: () => void): Promise<void> {
    try {
      await navigator.locks.request(lockName, { signal: lifetime.signal }, () => {
        if (!lifetime.signal.aborted) onAcquired?.();
        return closed;
      });
    } catch (error) {
      if (!lifetime.signal.aborted) throw error;
    }
  }

  void holdLockUntilClosed(tabLockPrefix + tabId);

  return {
    tabId,
    isStorageShared: true,
    runExclusive: async (task) => await navigator.locks.request(`${name}/storage`, task),
    requestLeadership: (onElected) => void holdLockUntilClosed(`${name}/leader`, onElected),
    async listOpenTabIds() {
      const { held = [] } = await navigator.locks.query();
      return held.flatMap((lock) =>
        lock.name?.startsWith(tabLockPrefix) ? lock.name.slice(tabLockPrefix.length) : [],
      );
    },
    broadcastMessage(message) {
      if (!lifetime.signal.aborted) channel.postMessage(message);
    },
    subscribeToMessages: (listener) =>
      channel.addEventListener('message', (event: MessageEvent<TabMessage>) => listener(event.data)),
    close() {
      lifetime.abort();
      channel.close();
    },
  };
}
