import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {serverUrl} from './serverUrl';

/** Keeps the app's online flag current, and returns the way to stop. */
export function watchConnection(): () => void {
  // By default the library probes Google. Any answer from our server, even a 503, means online.
  NetInfo.configure({reachabilityUrl: `${serverUrl()}/health`, reachabilityTest: async () => true});
  return NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
}
