import {
  chmodSync,
  constants,
  copyFileSync,
  existsSync,
  mkdirSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import Sqlite from 'better-sqlite3';
import {sqliteFile} from '../db/dialects';
import {readSettings, storageSettingsSchema, UsageError} from '../settings';
import {requireDatabase} from './withStorage';

function sqliteSettings() {
  const settings = readSettings(storageSettingsSchema, process.env);
  if (settings.DATABASE_URL) {
    throw new UsageError(
      'This is for SQLite. With DATABASE_URL, use mysqldump --single-transaction.',
    );
  }
  return settings;
}

/** A consistent copy, taken while the server runs. */
export function backupCommand(file: string) {
  const settings = sqliteSettings();
  requireDatabase(settings);
  if (existsSync(file)) {
    throw new UsageError(`${file} already exists.`);
  }
  const partial = `${file}.partial`;
  writeFileSync(partial, '', {mode: 0o600});
  const db = new Sqlite(sqliteFile(settings.DATA_DIR), {readonly: true});
  db.prepare('vacuum into ?').run(partial);
  db.close();
  renameSync(partial, file);
  console.log(`Backed up to ${file}.`);
}

function isWholeBackup(file: string): boolean {
  const db = new Sqlite(file, {readonly: true});
  try {
    return (
      db.pragma('quick_check', {simple: true}) === 'ok' &&
      !!db.prepare('select 1 from migrations').get()
    );
  } catch {
    return false;
  } finally {
    db.close();
  }
}

export function restoreCommand(file: string) {
  const {DATA_DIR} = sqliteSettings();
  const target = sqliteFile(DATA_DIR);
  // A leftover write-ahead log would be replayed onto the restored file, and corrupt it.
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new UsageError(`${DATA_DIR} has a database. Stop the server and move that folder aside.`);
  }
  if (!existsSync(file) || !isWholeBackup(file)) {
    throw new UsageError(`${file} is not a whole backup.`);
  }
  mkdirSync(DATA_DIR, {recursive: true, mode: 0o700});
  copyFileSync(file, target, constants.COPYFILE_EXCL);
  chmodSync(target, 0o600);
  console.log(`Restored ${file} to ${DATA_DIR}.`);
}
