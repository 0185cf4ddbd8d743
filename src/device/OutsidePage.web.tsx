import {EmptyView} from '../components/states/StateViews';
import type {OutsidePageProps} from './OutsidePage';

/** Most sites refuse to be framed, so a browser opens them in a tab of their own. */
export function OutsidePage({url}: OutsidePageProps) {
  const open = () => window.open(url, '_blank', 'noopener,noreferrer');
  return (
    <EmptyView
      icon="open-in-new"
      title="This link leaves the app"
      message={url}
      action={{label: 'Open in a new tab', onPress: open}}
    />
  );
}
