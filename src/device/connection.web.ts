import {onlineManager} from '@tanstack/react-query';

/** The query library follows the browser's events itself, but assumes that a page starts online. */
export function watchConnection(): () => void {
  onlineManager.setOnline(navigator.onLine);
  return onlineManager.subscribe(() => {});
}
