import { schema } from '@all-one/domain/schema';
import { operationType } from '@all-one/sync';
import { createNetworkTransport, SyncClient } from '@all-one/sync/client';
import { openDeviceStorage } from './device-storage';

export async function openSyncedStore(
  serverUrl: string,
  userId: string,
  getToken: () => string,
): Promise<SyncClient> {
  return SyncClient.open({
    ...(await openDeviceStorage(`all-one-${userId}`)),
    schema,
    userId,
    getTime: Date.now,
    transport: createNetworkTransport(serverUrl, getToken),
  });
}

/** Builds the types that every write needs, so that the first tap does not wait for them. */
export function prepareValidation(): void {
  void schema.entities;
  operationType.allows({});
}
