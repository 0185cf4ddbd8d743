import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useHome, useLoadedHome} from '../api/home';
import {domains} from './domains';
import {preloadScreen} from './LazyScreen';

const LIKELY_NEXT = ['Pay', 'Billing', 'Receipt', 'Usage'] as const;

/** Fetches the code and data that other screens will need, the likeliest first. */
function Prefetcher() {
  const client = useQueryClient();

  useEffect(() => LIKELY_NEXT.forEach(preloadScreen), []);

  const hasHome = useHome().data !== undefined;
  useEffect(() => {
    if (!hasHome) {
      domains.forEach(domain => domain.prefetchFirst?.(client));
    }
  }, [client, hasHome]);

  const loadedHome = useLoadedHome();
  useEffect(() => {
    if (loadedHome) {
      domains.forEach(domain => domain.prefetchFirst?.(client));
      domains.forEach(domain => domain.prefetch?.(client));
    }
  }, [client, loadedHome]);
  return null;
}

/** All that runs unseen while a subscriber is signed in. */
export function BackgroundWork() {
  return (
    <>
      {/* Effects run in this order, and a browser sends only six requests at a time. */}
      <Prefetcher />
      {domains.map(({Background}, index) => Background && <Background key={index} />)}
    </>
  );
}
