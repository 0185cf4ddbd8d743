/** Read before navigation rewrites the address. */
export const openedPath: string | undefined = window.location.pathname;

/** A link loads the page afresh, so none comes later. */
export const watchLinks = (_onPath: (path: string) => void) => () => {};
