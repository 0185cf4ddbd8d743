import {
  focusManager,
  queryOptions,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback, useState, useSyncExternalStore} from 'react';
import type {AccountBlock} from '#common/accounts';
import {MINUTE} from '#common/dates';
import type {Home} from '#common/home';
import {api} from './client';
import {BLOCK_KEY, HOME_KEY} from './queryCache';
import {daysLater, midnightsBetween} from './savedHome';

export const homeQuery = queryOptions({
  queryKey: HOME_KEY,
  queryFn: () => api('GET /v1/home'),
});

function watchClock(onChange: () => void) {
  const timer = setInterval(onChange, MINUTE);
  const stopWatchingFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/**
 * The account, its balance and each domain's summary. Most screens read something of it.
 * Its dates count from today, however long ago it was loaded.
 */
export function useHome() {
  const client = useQueryClient();
  const daysOld = useSyncExternalStore(watchClock, () => {
    const saved = client.getQueryState(homeQuery.queryKey);
    return saved?.data ? midnightsBetween(saved.data, saved.dataUpdatedAt, Date.now()) : 0;
  });
  const select = useCallback(
    (home: Home) => (daysOld ? daysLater(home, daysOld) : home),
    [daysOld],
  );
  return useQuery({...homeQuery, select});
}

/** Home once the server has sent it, and not as it was saved. Other requests wait for that. */
export function useLoadedHome() {
  const {data, isFetchedAfterMount, isStale, isSuccess} = useHome();
  const [cameBeforeMount] = useState(!isStale);
  return (cameBeforeMount || isFetchedAfterMount) && isSuccess ? data : undefined;
}

/** Set by any refusal for a suspended or closed account, and cleared when Home loads again. */
export const useAccountBlock = () =>
  useQuery<AccountBlock | null>({queryKey: BLOCK_KEY, queryFn: skipToken}).data ?? null;
