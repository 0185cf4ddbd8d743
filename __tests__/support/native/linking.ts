export const linkListeners = new Set<(event: {url: string}) => void>();

export function listenForLinks(_type, listener) {
  linkListeners.add(listener);
  return {remove: () => linkListeners.delete(listener)} as never;
}
