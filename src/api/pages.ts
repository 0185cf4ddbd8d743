import {infiniteQueryOptions} from '@tanstack/react-query';
import type {ReplyOf, RouteReplying} from '#common/appRoutes';
import type {Page} from '#common/fields';
import {authorized} from './session';
import {send} from './transport';

type ItemOf<Reply> = Reply extends Page<infer Item> ? Item : never;

/** A list that loads older pages on request, seen as one array. */
export const pagedQuery = <Name extends RouteReplying<Page<unknown>>>(
  name: string,
  route: Name,
  filter?: object,
) =>
  infiniteQueryOptions({
    queryKey: filter ? [name, filter] : [name],
    queryFn: ({pageParam}) =>
      authorized(token =>
        send(route, {query: {...filter, before: pageParam || undefined}} as never, token),
      ) as Promise<Page<ItemOf<ReplyOf<Name>>>>,
    initialPageParam: '',
    getNextPageParam: page => page.next,
    select: data => data.pages.flatMap(page => page.items),
  });
