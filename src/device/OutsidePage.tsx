import type {ReactElement} from 'react';
import {WebView} from 'react-native-webview';
import {siteOf} from '#common/help';

export interface OutsidePageProps {
  url: string;
  /** Called when the reader follows a link, so that the site's name stays true. */
  onNavigate(url: string): void;
  /** What a browser shows in the page's place. */
  renderElsewhere(open: () => void): ReactElement;
}

// The library hands any address outside this list to other apps, so the check is made below.
const EVERY_ORIGIN = ['*'];

export function OutsidePage({url, onNavigate}: OutsidePageProps) {
  return (
    <WebView
      source={{uri: url}}
      aria-label="Outside page"
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => siteOf(request.url) !== null}
      onNavigationStateChange={state => onNavigate(state.url)}
    />
  );
}
