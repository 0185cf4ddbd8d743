import {Linking} from 'react-native';
import provider from '../../provider.json';
import {reportError} from './crashReports';

/** A phone has no address bar. */
export const openedPath: string | undefined = undefined;

/** Hears the path of the link that launched the app, and of each later one. */
export function watchLinks(onPath: (path: string) => void): () => void {
  function hear(url?: string | null): void {
    if (url?.startsWith(`${provider.serverUrl}/`)) {
      onPath(url.slice(provider.serverUrl.length));
    }
  }
  Linking.getInitialURL().then(hear, reportError);
  const watching = Linking.addEventListener('url', ({url}) => hear(url));
  return () => watching.remove();
}
