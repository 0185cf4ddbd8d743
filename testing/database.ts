import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createConnection} from 'mysql2/promise';

export type DatabaseKind = 'sqlite' | 'mysql';

async function onMysql(statement: string) {
  if (!process.env.TEST_DATABASE_URL) {
    throw new Error('Set TEST_DATABASE_URL, or run this through npm test.');
  }
  const connection = await createConnection(process.env.TEST_DATABASE_URL);
  await connection.query(statement).finally(() => connection.end());
}

/** An empty database, as the settings that name it and the way to drop it. */
export async function scratchDatabase(kind: DatabaseKind) {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'cable-account-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  let DATABASE_URL: string | undefined;
  if (kind === 'mysql') {
    await onMysql(`create database ${name}`);
    DATABASE_URL = new URL(`/${name}`, process.env.TEST_DATABASE_URL).href;
  }
  return {
    settings: {DATA_DIR, DATABASE_URL, NOTES_DIR: path.join(DATA_DIR, 'unsent-notes')},
    async drop() {
      rmSync(DATA_DIR, {recursive: true, force: true});
      if (DATABASE_URL) {
        await onMysql(`drop database ${name}`);
      }
    },
  };
}
