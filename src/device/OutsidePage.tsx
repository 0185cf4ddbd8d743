import type {ReactElement} from 'react';
import {WebPage, type WebPageProps} from './WebPage';

export interface OutsidePageProps extends WebPageProps {
  /** Called when the reader follows a link, so that the site's name stays true. */
  onNavigate(url: string): void;
  /** What a browser shows in the page's place. */
  renderElsewhere(open: () => void): ReactElement;
}

export function OutsidePage({url, onNavigate, renderFailure}: OutsidePageProps) {
  return (
    <WebPage
      url={url}
      aria-label="Outside page"
      renderFailure={renderFailure}
      // A site's own error page says more than ours could.
      onHttpError={undefined}
      onNavigationStateChange={state => onNavigate(state.url)}
    />
  );
}
