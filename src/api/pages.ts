import {infiniteQueryOptions} from '@tanstack/react-query';
import type {Page} from '../../common/fields';
import {api} from './client';

/** A list that loads older pages on request, seen as one array. */
export const pagedQuery = <Item>(name: string, url: string) =>
  infiniteQueryOptions({
    queryKey: [name],
    queryFn: ({pageParam}) => api.get<Page<Item>>(url, pageParam ? {before: pageParam} : undefined),
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.items),
  });
