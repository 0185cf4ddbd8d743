import path from 'node:path';

export const IS_SOURCE = __filename.endsWith('.ts');
/** `server/src`, or `dist/server` once built. */
export const SERVER_DIR = IS_SOURCE ? path.dirname(__dirname) : __dirname;

export const PACKAGE_ROOT = path.resolve(SERVER_DIR, '../..');
export const WEB_BUILD_DIR = path.join(PACKAGE_ROOT, 'dist/web');
