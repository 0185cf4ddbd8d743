import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useHome} from '../api/home';
import type {RouteName} from '../navigation/routes';
import {domains} from './domains';
import {loadScreen} from './LazyScreen';

const LIKELY_NEXT: RouteName[] = ['Pay', 'Billing', 'Receipt', 'Usage'];

/** Fetches the code and data that other screens will need, the likeliest first. */
export function usePrefetching(): void {
  const client = useQueryClient();
  const {isFetchedAfterMount, isSuccess, data, refetch} = useHome();

  // The domains wait for Home to load, and would miss a reply that came before the shell did.
  useEffect(() => {
    refetch({cancelRefetch: false});
  }, [refetch]);

  const hasHome = data !== undefined;
  useEffect(() => {
    if (hasHome) {
      // A failure here is met again, and shown, when the screen is opened.
      LIKELY_NEXT.forEach(name => loadScreen(name).catch(() => {}));
    } else {
      domains.forEach(domain => domain.prefetchFirst?.(client));
    }
  }, [client, hasHome]);

  const loadedHome = isFetchedAfterMount && isSuccess ? data : undefined;
  useEffect(() => {
    if (loadedHome) {
      domains.forEach(domain => domain.prefetch?.(client));
    }
  }, [client, loadedHome]);
}
