import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The sync client finds out whether our server answers. NetInfo's own probe would ask Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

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
