// A screen that was asked for before it could open: the navigator is not up, or nobody is signed in.
import type {NoticeLink} from '#common/notifications';

/** True once it has dealt with the link. */
type Follower = (link: NoticeLink) => boolean;

let awaited: NoticeLink | undefined;
let follower: Follower | undefined;

/** Opens the screen now, or as soon as it can be. Only the latest is kept. */
export function awaitLink(link: NoticeLink | undefined): void {
  awaited = link && !follower?.(link) ? link : undefined;
}

export const awaitedScreen = () => awaited?.screen;

export const retryAwaitedLink = () => awaitLink(awaited);

export function followLinksWith(follow: Follower): () => void {
  follower = follow;
  retryAwaitedLink();
  return () => (follower = undefined);
}
