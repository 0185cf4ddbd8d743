import {existsSync} from 'node:fs';
import {sqliteFile} from '../platform/db/dialects';
import type {Storage} from '../platform/services';
import {
  OperatorError,
  readSettings,
  type StorageSettings,
  storageSettingsSchema,
} from '../platform/settings';
import {openStorage} from '../storage';

/** A command that reads the database must not pass on an empty new one. */
export function requireDatabase({DATABASE_URL, DATA_DIR}: StorageSettings): void {
  if (!DATABASE_URL && !existsSync(sqliteFile(DATA_DIR))) {
    throw new OperatorError(`There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL.`);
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
  const storage = await openStorage(settings);
  return work(storage).finally(storage.db.close);
}
