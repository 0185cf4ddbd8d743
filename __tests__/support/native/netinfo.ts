const listeners = new Set<(state: object) => void>();
export const connection = {isConnected: true};

export function setConnected(isConnected: boolean) {
  connection.isConnected = isConnected;
  listeners.forEach(listener => listener({isConnected, isInternetReachable: isConnected}));
}

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    listener(connection);
    return () => listeners.delete(listener);
  },
};
