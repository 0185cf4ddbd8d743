import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {MINUTE} from '#common/dates';
import type {Article, Library} from '#common/help';
import {api} from '../../api/client';
import {useLoadedHome} from '../../api/home';
import {UNSAVED} from '../../api/queryCache';
import {useUserStorage} from '../../api/UserScope';
import type {Loadable} from '../../components/frame/DataScreen';
import {reportError} from '../../device/crashReports';

// Kept apart from the query cache, which is read before Home can show.
const LIBRARY = 'helpLibrary';

interface KeptLibrary extends Library {
  fetchedAt: number;
}

/** A value in the user's storage, and the way to replace it. */
export function useKept<Value>(key: string, enabled = true) {
  const storage = useUserStorage();
  const client = useQueryClient();
  const {data} = useQuery({
    queryKey: [key],
    queryFn: () => storage.read<Value>(key),
    enabled,
    networkMode: 'always',
    staleTime: Infinity,
    meta: UNSAVED,
  });
  function keep(value: Value): void {
    client.setQueryData([key], value);
    storage.write(key, value).catch(reportError);
  }
  return [data, keep] as const;
}

/** The library on the phone. It is downloaded again only when the server's version differs. */
export function useLibrary(enabled = true): Loadable<Article[]> {
  const [kept, keep] = useKept<KeptLibrary>(LIBRARY, enabled);
  const check = useQuery({
    queryKey: ['helpVersion'],
    async queryFn() {
      const {version} = await api('GET /v1/help/version');
      if (version !== kept?.version) {
        keep({...(await api('GET /v1/help/articles')), fetchedAt: Date.now()});
      }
      return version;
    },
    enabled: enabled && kept !== undefined,
    staleTime: 5 * MINUTE,
    meta: UNSAVED,
  });
  const {error, isFetching, refetch} = check;
  return {
    data: kept?.items,
    dataUpdatedAt: check.dataUpdatedAt || (kept?.fetchedAt ?? 0),
    error,
    isFetching,
    refetch,
  };
}

/** Fetches the library once Home has loaded, ahead of the day when the Internet is down. */
export function LibraryKeeper() {
  useLibrary(useLoadedHome() !== undefined);
  return null;
}

export const useVote = (articleId: string) =>
  useMutation({
    mutationFn: (helpful: boolean) =>
      api('PUT /v1/help/articles/:id/vote', {params: {id: articleId}, body: {helpful}}),
  });
