import {useOnline} from '../../../api/useOnline';
import type {Loadable} from '../../../components/frame/DataScreen';
import {ErrorView, LoadingView, OfflineView} from '../../../components/states/StateViews';

/** Stands in for the part of a screen that a choice above it has yet to load. */
export function NotLoaded({query, what}: {query: Loadable<unknown>; what: string}) {
  if (!useOnline()) {
    return <OfflineView what={what} />;
  }
  return query.error && !query.isFetching ? (
    <ErrorView error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <LoadingView what={what} />
  );
}
