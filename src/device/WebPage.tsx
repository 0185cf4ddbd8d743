import {type ReactElement, useState} from 'react';
import {WebView, type WebViewProps} from 'react-native-webview';

export interface WebPageProps {
  url: string;
  renderFailure(retry: () => void): ReactElement;
}

// The library hands any address outside this list to other apps, so the check is made below.
const EVERY_ORIGIN = ['*'];
/** iOS asks about each frame too, and a bank's check may be one that has no address. */
const LOADABLE = /^(https?:\/\/|about:(blank|srcdoc)\b)/i;

/** Another site's page. The system may kill the process that draws it, which leaves a blank. */
export function WebPage({url, renderFailure, ...view}: WebPageProps & WebViewProps) {
  const [failed, setFailed] = useState(false);
  const fail = () => setFailed(true);
  return failed ? (
    renderFailure(() => setFailed(false))
  ) : (
    <WebView
      source={{uri: url}}
      incognito
      startInLoadingState
      setSupportMultipleWindows={false}
      originWhitelist={EVERY_ORIGIN}
      onShouldStartLoadWithRequest={request => LOADABLE.test(request.url)}
      onError={fail}
      onHttpError={fail}
      onContentProcessDidTerminate={fail}
      onRenderProcessGone={fail}
      {...view}
    />
  );
}
