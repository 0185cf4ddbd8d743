import {useEffect, useState} from 'react';
import type {Article} from '#common/help';
import {buildSearch, type HelpSearch} from './search';

const built = new WeakMap<Article[], Promise<HelpSearch>>();

/** The index is built when Help first opens, never at start-up, and once for each library. */
export function useSearch(articles: Article[]): HelpSearch | undefined {
  const [search, setSearch] = useState<HelpSearch>();
  useEffect(() => {
    const building = built.get(articles) ?? buildSearch(articles);
    built.set(articles, building);
    building.then(setSearch);
  }, [articles]);
  return search;
}
