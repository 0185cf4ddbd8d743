import {features} from './features';
import {migrations} from './migrations';
import {openDatabase} from './platform/db/database';
import type {Storage} from './platform/services';
import type {StorageSettings} from './platform/settings';
import type {Clock} from './platform/time';

/** For the server and for commands alike, so that both run every feature's handlers. */
export async function openStorage(
  settings: StorageSettings,
  clock: Clock = Date.now,
): Promise<Storage> {
  return {db: await openDatabase(settings, migrations), clock, features};
}
