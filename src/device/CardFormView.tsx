import type {ReactElement} from 'react';
import {WebPage, type WebPageProps} from './WebPage';

export interface CardFormViewProps extends WebPageProps {
  renderLoading(): ReactElement;
  /** What a browser shows while the form is in a window of its own. */
  renderElsewhere(open: () => void): ReactElement;
}

/** Card numbers are typed into the processor's page; no script of ours runs in it. */
export function CardFormView({url, renderLoading, renderFailure}: CardFormViewProps) {
  return (
    <WebPage
      url={url}
      aria-label="Secure card form"
      renderLoading={renderLoading}
      renderFailure={renderFailure}
    />
  );
}
