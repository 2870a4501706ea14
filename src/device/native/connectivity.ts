import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../types';

export function createConnectivityService(apiUrl: string): ConnectivityService {
  // The default reachability probe goes to a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
  });

  return {
    // An unreachable server on a working network is a request error with a
    // retry button, not the offline state, so only `isConnected` counts.
    addListener: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
