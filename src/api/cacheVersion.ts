/**
 * Replies saved under another version are dropped, so that a screen never meets one of an older
 * shape. cacheVersion.test.ts says when this must rise.
 */
export const CACHE_VERSION = 2;
