import type { SyncClientOptions } from '@all-one/sync/client';
import { createWebTabCoordinator, openIndexedDbStorage } from '@all-one/sync/client/web';

export async function openDeviceStorage(name: string): Promise<Pick<SyncClientOptions, 'storage' | 'tabs'>> {
  // Asks the browser not to evict queued edits when disk space is low.
  void navigator.storage.persist();
  return { storage: await openIndexedDbStorage(name), tabs: createWebTabCoordinator(name) };
}
