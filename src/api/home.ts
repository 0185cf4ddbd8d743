import {queryOptions, skipToken, useQuery} from '@tanstack/react-query';
import type {AccountBlock} from '../../common/accounts';
import type {Home} from '../../common/home';
import {api} from './client';
import {BLOCK_KEY, HOME_KEY} from './queryCache';

export const homeQuery = queryOptions({
  queryKey: HOME_KEY,
  queryFn: () => api.get<Home>('/v1/home'),
});

/** The account, its balance and each domain's summary. Most screens read something of it. */
export const useHome = () => useQuery(homeQuery);

/** Set by any refusal for a suspended or closed account, and cleared when Home loads again. */
export const useAccountBlock = () =>
  useQuery<AccountBlock | null>({queryKey: BLOCK_KEY, queryFn: skipToken}).data ?? null;
