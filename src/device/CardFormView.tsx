import {type ReactElement, useState} from 'react';
import {WebView} from 'react-native-webview';

export interface CardFormViewProps {
  url: string;
  renderLoading(): ReactElement;
  renderFailure(retry: () => void): ReactElement;
  /** What a browser shows while the form is in a window of its own. */
  renderElsewhere(open: () => void): ReactElement;
}

/** Card numbers are typed into the processor's page; no script of ours runs in it. */
export function CardFormView({url, renderLoading, renderFailure}: CardFormViewProps) {
  const [failed, setFailed] = useState(false);
  return failed ? (
    renderFailure(() => setFailed(false))
  ) : (
    <WebView
      source={{uri: url}}
      aria-label="Secure card form"
      incognito
      startInLoadingState
      renderLoading={renderLoading}
      setSupportMultipleWindows={false}
      onError={() => setFailed(true)}
    />
  );
}
