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
import {migrations} from '../migrations';
import {copyFromSqlite} from '../platform/db/copyFromSqlite';
import {sqliteFile} from '../platform/db/dialects';
import {readSettings, storageSettingsSchema, OperatorError} from '../platform/settings';
import {requireDatabase, withStorage} from './withStorage';

/** A consistent copy, taken while the server runs. */
export function backupCommand(file: string) {
  const settings = readSettings(storageSettingsSchema, process.env);
  if (settings.DATABASE_URL) {
    throw new OperatorError(
      'This is for SQLite. With DATABASE_URL, use mysqldump --single-transaction.',
    );
  }
  requireDatabase(settings);
  if (existsSync(file)) {
    throw new OperatorError(`${file} already exists.`);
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
    return db.pragma('quick_check', {simple: true}) === 'ok' && migrationsOf(db).length > 0;
  } catch {
    return false;
  } finally {
    db.close();
  }
}

const migrationsOf = (db: Sqlite.Database) =>
  db.prepare('select name from migrations order by name').pluck().all();

function restoreToFolder(file: string, dataDir: string) {
  const target = sqliteFile(dataDir);
  // A leftover write-ahead log would be replayed onto the restored file, and corrupt it.
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new OperatorError(
      `${dataDir} has a database. Stop the server and move that folder aside.`,
    );
  }
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  copyFileSync(file, target, constants.COPYFILE_EXCL);
  chmodSync(target, 0o600);
}

/** One transaction, so that a restore that is cut short leaves the database empty. */
async function restoreToMysql(file: string) {
  const source = new Sqlite(file, {readonly: true});
  if (String(migrationsOf(source)) !== String(Object.keys(migrations))) {
    throw new OperatorError(
      `${file} is from another release. Run this release on its data, then back it up again.`,
    );
  }
  await withStorage(({db}) =>
    db.write(async tx => {
      if (await tx.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) {
        throw new OperatorError('DATABASE_URL already has accounts. Name an empty database.');
      }
      await copyFromSqlite(source, tx);
    }),
  );
  source.close();
}

export async function restoreCommand(file: string) {
  const {DATA_DIR, DATABASE_URL} = readSettings(storageSettingsSchema, process.env);
  if (!existsSync(file) || !isWholeBackup(file)) {
    throw new OperatorError(`${file} is not a whole backup.`);
  }
  await (DATABASE_URL ? restoreToMysql(file) : restoreToFolder(file, DATA_DIR));
  console.log(`Restored ${file} to ${DATABASE_URL ? 'DATABASE_URL' : DATA_DIR}.`);
}
