import NetInfo from '@react-native-community/netinfo';
import {onlineManager} from '@tanstack/react-query';
import {serverUrl} from './serverUrl';

/**
 * The library passes on Android's own "unreachable", which means only that Google was, and starts
 * a probe with each. This is how long that probe has to say otherwise.
 */
const PROBE_WAIT_MS = 2000;

/** Keeps the app's online flag current, and returns the way to stop. */
export function watchConnection(): () => void {
  let doubt: ReturnType<typeof setTimeout> | undefined;
  function settle(online: boolean): void {
    clearTimeout(doubt);
    doubt = undefined;
    onlineManager.setOnline(online);
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${serverUrl()}/health`,
    // Any answer from our server, even a 503, means online.
    async reachabilityTest() {
      settle(true);
      return true;
    },
  });
  const stop = NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
    if (isConnected !== false && isInternetReachable === false) {
      doubt ??= setTimeout(() => settle(false), PROBE_WAIT_MS);
    } else {
      settle(isConnected !== false);
    }
  });
  return () => {
    clearTimeout(doubt);
    stop();
  };
}
