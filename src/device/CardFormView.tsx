import {useState} from 'react';
import {WebView} from 'react-native-webview';
import {ApiError} from '../api/errors';
import {ErrorView, LoadingView} from '../components/states/StateViews';

export interface CardFormViewProps {
  url: string;
}

const renderLoading = () => <LoadingView what="the card form" />;

/** Card numbers are typed into the processor's page; no script of ours runs in it. */
export function CardFormView({url}: CardFormViewProps) {
  const [failed, setFailed] = useState(false);
  return failed ? (
    <ErrorView error={new ApiError(0)} onRetry={() => setFailed(false)} />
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
