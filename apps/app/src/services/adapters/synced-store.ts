import { schema } from '@all-one/domain/schema';
import { operationType } from '@all-one/sync';
import { createNetworkTransport, SyncClient } from '@all-one/sync/client';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { openDeviceStorage } from './device-storage';

// The sync client finds out whether our server answers. NetInfo's own probe would ask Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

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

/** Reports the moments at which an open connection may be dead, or a failed one may work. */
export function subscribeToConnectivity(listener: () => void): void {
  let previousNetwork: string | undefined;
  NetInfo.addEventListener(({ type, isConnected }) => {
    // It also fires for details such as signal strength.
    const network = `${type}/${isConnected}`;
    if (previousNetwork !== undefined && network !== previousNetwork) listener();
    previousNetwork = network;
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
}
