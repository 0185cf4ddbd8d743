import {useState} from 'react';
import {siteOf} from '#common/help';
import {useOnline} from '../../api/useOnline';
import {Screen, SHOWS_PAGES_INSIDE} from '../../components/frame/Screen';
import {EmptyView, OfflineView} from '../../components/states/StateViews';
import {OutsidePage} from '../../device/OutsidePage';
import type {RouteProps} from '../../navigation/routes';

export function OutsideLinkScreen({route}: RouteProps<'OutsideLink'>) {
  const url = route.params?.url ?? '';
  const [shownUrl, setShownUrl] = useState(url);
  const online = useOnline();
  const isWebPage = Boolean(siteOf(url));
  const page = online ? (
    <OutsidePage
      url={url}
      onNavigate={setShownUrl}
      renderFailure={retry => (
        <EmptyView
          icon="link-off"
          title="This page did not load"
          message="Check your connection and try again."
          action={{label: 'Try again', icon: 'refresh', onPress: retry}}
        />
      )}
      renderElsewhere={open => (
        <EmptyView
          icon="open-in-new"
          title="This link leaves the app"
          message={url}
          action={{label: 'Open in a new tab', onPress: open}}
        />
      )}
    />
  ) : (
    <OfflineView what="this page" />
  );
  return (
    <Screen
      title="Outside link"
      subtitle={siteOf(shownUrl) ?? undefined}
      fixed={SHOWS_PAGES_INSIDE && online && isWebPage}>
      {isWebPage ? (
        page
      ) : (
        <EmptyView
          icon="link-off"
          title="This link cannot be opened"
          message="Only web pages open here."
        />
      )}
    </Screen>
  );
}
