import { createSingleTabCoordinator, openSqliteStorage, type SyncClientOptions } from '@all-one/sync/client';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { deleteCachedFiles } from '../cached-files';

export async function openDeviceStorage(name: string): Promise<Pick<SyncClientOptions, 'storage' | 'tabs'>> {
  const fileName = `${name}.db`;
  const storage = await openSqliteStorage(
    () => openDatabaseAsync(fileName),
    async () => {
      await deleteDatabaseAsync(fileName);
      deleteCachedFiles();
    },
  );
  return { storage, tabs: createSingleTabCoordinator() };
}
