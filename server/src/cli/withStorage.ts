import {existsSync} from 'node:fs';
import {openDatabase} from '../db/database';
import {sqliteFile} from '../db/dialects';
import type {Storage} from '../services';
import {readSettings, type StorageSettings, storageSettingsSchema, UsageError} from '../settings';

/** A command that reads the database must not pass on an empty new one. */
export function requireDatabase({DATABASE_URL, DATA_DIR}: StorageSettings): void {
  if (!DATABASE_URL && !existsSync(sqliteFile(DATA_DIR))) {
    throw new UsageError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
  }
}

export async function withStorage<Result>(
  work: (storage: Storage) => Promise<Result>,
  {mayCreate = false} = {},
) {
  const settings = readSettings(storageSettingsSchema, process.env);
  if (!mayCreate) {
    requireDatabase(settings);
  }
  const db = await openDatabase(settings);
  return work({db, clock: Date.now}).finally(db.close);
}
