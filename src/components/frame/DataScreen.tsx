import {useQueryClient} from '@tanstack/react-query';
import {type ReactNode, useEffect} from 'react';
import {useOnline} from '../../api/useOnline';
import {useScreenPlace} from '../basics/screenPlace';
import {ErrorView, LoadingView, OfflineView} from '../states/StateViews';
import {Screen, type ScreenProps} from './Screen';

/** The parts of a query's result that a screen's states depend on. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch(): Promise<unknown>;
}

/** Two queries as one, which has data once both do. */
export function both<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return {
    data:
      first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    dataUpdatedAt: Math.min(first.dataUpdatedAt, second.dataUpdatedAt),
    isFetching: first.isFetching || second.isFetching,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

interface DataScreenProps<Data> extends Omit<ScreenProps, 'children' | 'freshness'> {
  query: Loadable<Data>;
  /** Completes "Loading …", such as `your bill`. */
  what: string;
  children(data: Data): ReactNode;
}

/** A screen with the loading, error and offline states of its query. Saved data always shows. */
export function DataScreen<Data>({query, what, children, ...screen}: DataScreenProps<Data>) {
  const online = useOnline();
  const client = useQueryClient();
  const {isCurrent} = useScreenPlace();
  // Screens under the top one stay mounted, so coming back to one is not a new mount.
  useEffect(() => {
    if (isCurrent) {
      client.refetchQueries({type: 'active', stale: true}, {cancelRefetch: false});
    }
  }, [client, isCurrent]);

  const {data, error, dataUpdatedAt: updatedAt} = query;
  const reload = () => query.refetch();
  if (data !== undefined) {
    return (
      <Screen {...screen} freshness={{updatedAt, error, reload}}>
        {children(data)}
      </Screen>
    );
  }
  let state = <LoadingView what={what} />;
  if (!online) {
    state = <OfflineView what={what} />;
  } else if (error && !query.isFetching) {
    state = <ErrorView error={error} onRetry={reload} />;
  }
  return (
    <Screen {...screen} overlap={false} fixed={false}>
      {state}
    </Screen>
  );
}
