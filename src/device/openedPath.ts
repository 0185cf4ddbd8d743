/** No link opens the phone app. */
export const openedPath: string | undefined = undefined;
