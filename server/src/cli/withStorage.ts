import {existsSync} from 'node:fs';
import {openDatabase} from '../db/database';
import {sqliteFile} from '../db/dialects';
import type {Storage} from '../services';
import {readSettings, storageSettingsSchema, UsageError} from '../settings';

/** Opens the database for a command that reads it, which must not pass on an empty new one. */
export async function withStorage<Result>(work: (storage: Storage) => Promise<Result>) {
  const settings = readSettings(storageSettingsSchema, process.env);
  if (!settings.DATABASE_URL && !existsSync(sqliteFile(settings.DATA_DIR))) {
    throw new UsageError(
      `There is no database in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  const db = await openDatabase(settings);
  return work({db, clock: Date.now}).finally(db.close);
}
