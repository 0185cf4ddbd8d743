/** Read before navigation rewrites the address. */
export const openedPath: string | undefined = window.location.pathname;
