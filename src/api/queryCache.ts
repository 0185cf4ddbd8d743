import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {MutationCache, QueryCache, QueryClient} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type {AccountBlock} from '#common/accounts';
import {SECOND} from '#common/dates';
import {reportError} from '../device/crashReports';
import {ApiError, isRefusal, problemOf} from '../device/errors';
import {CACHE_VERSION} from './cacheVersion';
import type {Storage} from './storage';

export const HOME_KEY = ['home'];
export const BLOCK_KEY = ['accountBlock'];

/** The `meta` of a query that must not be kept on the phone. */
export const UNSAVED = {unsaved: true};

const CACHE_KEY = 'queries';
const SAVE_DELAY_MS = 100;

export function createQueryClient(): QueryClient {
  function onError(error: unknown): void {
    const problem = problemOf(error);
    if (problem?.code === 'account_inactive') {
      const {accountStatus, balanceCents} = problem as unknown as AccountBlock;
      client.setQueryData<AccountBlock>(BLOCK_KEY, {accountStatus, balanceCents});
    } else if (!(error instanceof ApiError) || error.status >= 500) {
      reportError(error);
    }
  }

  const client = new QueryClient({
    queryCache: new QueryCache({
      onError,
      onSuccess(_data, query) {
        if (query.queryKey[0] === HOME_KEY[0]) {
          client.setQueryData(BLOCK_KEY, null);
        }
      },
    }),
    mutationCache: new MutationCache({onError}),
    defaultOptions: {
      queries: {
        staleTime: 5 * SECOND,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
      // By default an offline mutation is queued and sent later, which must never move money.
      mutations: {networkMode: 'always', gcTime: SECOND / 2},
    },
  });
  return client;
}

/** After a restart, saved data is good to show, whatever its last reload did, and is reloaded. */
const RESTORED = {
  status: 'success',
  error: null,
  fetchFailureReason: null,
  isInvalidated: true,
} as const;

function forStorage(cache: PersistedClient): PersistedClient {
  const queries = cache.clientState.queries.map(query => ({
    ...query,
    promise: undefined,
    state: {...query.state, ...RESTORED},
  }));
  return {...cache, clientState: {mutations: [], queries}};
}

/** Keeps the last loaded data on the phone, so that screens open at once and offline. */
export function persistenceIn(storage: Storage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    buster: String(CACHE_VERSION),
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined && !query.meta?.unsaved,
    },
    persister: createAsyncStoragePersister({
      storage: storage.text,
      key: CACHE_KEY,
      throttleTime: SAVE_DELAY_MS,
      serialize: cache => JSON.stringify(forStorage(cache)),
      retry({error}) {
        reportError(error);
        return undefined;
      },
    }),
  };
}
