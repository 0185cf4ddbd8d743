// What release 0.1.0 really stored, as text. docs/rehearsal.md says what each account shows.
import {readFileSync} from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {createConnection} from 'mysql2/promise';
import {type DatabaseKind, scratchDatabase} from '../database';

/** Just after the last thing that was stored. */
export const UPGRADED_AT = '2027-01-09T20:05:00Z';

export const releasedFile = (kind: DatabaseKind, name: string) =>
  path.join(__dirname, '0.1.0', kind, name);

export const readReleased = (kind: DatabaseKind, name: string) =>
  readFileSync(releasedFile(kind, name), 'utf8');

/** The released database and what its processor knew, as settings to start a stack with. */
export async function releasedDatabase(kind: DatabaseKind) {
  const {settings, drop} = await scratchDatabase(kind);
  const fillSqlite = (file: string, dump: string) =>
    new Sqlite(path.join(settings.DATA_DIR, file)).exec(readReleased(kind, dump)).close();
  fillSqlite('sandbox.db', 'processor.sql');
  if (settings.DATABASE_URL) {
    const link = await createConnection({uri: settings.DATABASE_URL, multipleStatements: true});
    await link.query(readReleased(kind, 'database.sql')).finally(() => link.end());
  } else {
    fillSqlite('cable-account.db', 'database.sql');
  }
  return {settings: {...settings, SANDBOX_DATA_DIR: settings.DATA_DIR}, drop};
}
