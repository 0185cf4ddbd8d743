// Everything that differs between SQLite and MySQL.
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  MysqlDialect,
  type RawBuilder,
  sql,
  SqliteDialect,
  SqliteDriver,
  type Transaction,
} from 'kysely';
import {createPool} from 'mysql2';
import {type RateLimiterAbstract, RateLimiterMySQL, RateLimiterSQLite} from 'rate-limiter-flexible';
import type {Tables} from './tables';

export interface Engine {
  reader: Kysely<Tables>;
  transact<Result>(work: (tx: Transaction<Tables>) => Promise<Result>): Promise<Result>;
  /** How many transactions a bulk job keeps under way, and how long it pauses after each. */
  bulk: {lanes: number; pauseMs: number};
  /** Runs `work` while no other process migrates. */
  migrateAlone(work: (db: Kysely<Tables>) => Promise<void>): Promise<void>;
  /** Runs a query as a prepared statement, skipping the query builder. */
  runPrepared(text: string, parameters: (string | number)[]): Promise<unknown[]>;
  createLimiter(rule: LimiterRule): Promise<RateLimiterAbstract>;
  /** In place of the limiter's own timer, which ends the process if its query fails on SQLite. */
  clearOldCounters(): Promise<unknown>;
  tableOptions: RawBuilder<unknown>;
  dropIndex(table: string, name: string): RawBuilder<unknown>;
  close(): Promise<void>;
}

export interface LimiterRule {
  keyPrefix: string;
  points: number;
  duration: number;
}

const errorCode = (error: unknown) => String((error as {code?: unknown} | null)?.code);

export const isLockConflict = (error: unknown) =>
  /^(SQLITE_BUSY|ER_LOCK_DEADLOCK|ER_LOCK_WAIT_TIMEOUT)/.test(errorCode(error));

export const isDuplicateKey = (error: unknown) =>
  /^(SQLITE_CONSTRAINT_(UNIQUE|PRIMARYKEY)|ER_DUP_ENTRY)$/.test(errorCode(error));

/** mysql2 marks every error that costs it the connection as fatal. */
export const isDatabaseDown = (error: unknown) =>
  (error as {fatal?: boolean} | null)?.fatal === true || errorCode(error) === 'ER_SERVER_SHUTDOWN';

/** MySQL commits each schema change alone, so a step that a kill split is met again. */
export const isRepeatedSchemaChange = (error: unknown) =>
  /^ER_(DUP_KEYNAME|DUP_FIELDNAME|CANT_DROP_FIELD_OR_KEY)$/.test(errorCode(error));

const LOCK_WAIT_MS = 30_000;
const LOCK_POLL_MS = 2;
/** The limiter keeps the real time, so this is given `Date.now()` and not the server's clock. */
const CLEAR_COUNTERS = 'delete from throttles where expire < ?';
const CACHED_SQL_CHARACTERS = 200_000;

/** SQLite's own wait would block the event loop, so the wait happens here. */
async function whenUnlocked<Result>(attempt: () => Result | Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!isLockConflict(error) || performance.now() > deadline) {
        throw error;
      }
      await sleep(LOCK_POLL_MS);
    }
  }
}

class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await whenUnlocked(() => connection.executeQuery(CompiledQuery.raw('begin immediate')));
  }
}

async function connectSqlite(file: string, synchronous: string, timeout: number) {
  const connection = new Sqlite(file, {timeout});
  await whenUnlocked(() => {
    connection.pragma('journal_mode = WAL');
    connection.pragma(`synchronous = ${synchronous}`);
  });
  return connection;
}

/** Rows built here from arrays cost half of what the driver's own objects do. */
function withQuickRows(statement: Sqlite.Statement<unknown[], unknown[]>) {
  const {reader} = statement;
  const names = reader
    ? statement
        .raw()
        .columns()
        .map(column => column.name)
    : [];
  const blank: Record<string, unknown> = Object.fromEntries(names.map(name => [name, null]));
  function toRow(values: unknown[]) {
    const row = {...blank};
    for (let at = 0; at < names.length; at += 1) {
      row[names[at]!] = values[at];
    }
    return row;
  }
  const all = (parameters: readonly unknown[]) => statement.all(parameters).map(toRow);
  return {
    reader,
    all,
    iterate: (parameters: readonly unknown[]) => all(parameters).values(),
    run: (parameters: readonly unknown[]) => statement.run(parameters),
  };
}

function sqliteKysely(connection: Sqlite.Database) {
  const statements = new Map<string, ReturnType<typeof withQuickRows>>();
  let cachedCharacters = 0;
  const prepare = (text: string) => {
    let statement = statements.get(text);
    if (!statement) {
      cachedCharacters += text.length;
      if (cachedCharacters > CACHED_SQL_CHARACTERS) {
        statements.clear();
        cachedCharacters = text.length;
      }
      // Queries use MySQL's name for this function.
      statement = withQuickRows(
        connection.prepare(text.replaceAll('json_arrayagg(', 'json_group_array(')),
      );
      statements.set(text, statement);
    }
    return statement;
  };
  const database = {
    prepare,
    close: () => {},
    get inTransaction() {
      return connection.inTransaction;
    },
  };
  const dialect = new SqliteDialect({database});
  dialect.createDriver = () => new ImmediateDriver({database});
  return {db: new Kysely<Tables>({dialect}), prepare};
}

export const sqliteFile = (dataDir: string) => path.join(dataDir, 'cable-account.db');

export async function openSqlite(dataDir: string): Promise<Engine> {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const writing = await connectSqlite(sqliteFile(dataDir), 'FULL', 0);
  // An insert of many rows keeps an undo log, which would otherwise be a file.
  writing.pragma('temp_store = MEMORY');
  const reading = await connectSqlite(sqliteFile(dataDir), 'FULL', 5000);
  reading.pragma('query_only = ON');
  // The limiter blocks while it waits for a lock, so it has a file of its own.
  const counting = await connectSqlite(path.join(dataDir, 'throttles.db'), 'NORMAL', 5000);
  const writer = sqliteKysely(writing).db;
  const reader = sqliteKysely(reading);
  const transact: Engine['transact'] = work => writer.transaction().execute(work);
  return {
    reader: reader.db,
    transact,
    // There is one writer, and those who wait for it look again within this long.
    bulk: {lanes: 1, pauseMs: LOCK_POLL_MS + 1},
    // With statements of its own, since a kept one remembers its table's columns.
    migrateAlone: work => sqliteKysely(writing).db.transaction().execute(work),
    runPrepared: async (text, parameters) => reader.prepare(text).all(parameters),
    createLimiter: rule =>
      new Promise((resolve, reject) => {
        const store = {storeClient: counting, storeType: 'better-sqlite3', tableName: 'throttles'};
        const limiter = new RateLimiterSQLite(
          {...rule, ...store, clearExpiredByTimeout: false},
          error => (error ? reject(error) : resolve(limiter)),
        );
      }),
    clearOldCounters: async () => counting.prepare(CLEAR_COUNTERS).run(Date.now()),
    tableOptions: sql``,
    dropIndex: (_table, name) => sql`drop index if exists ${sql.id(name)}`,
    close: async () => [reading, counting, writing].forEach(connection => connection.close()),
  };
}

export function openMysql(url: string): Engine {
  const pool = createPool({
    uri: url,
    charset: 'utf8mb4_bin',
    connectionLimit: 20,
    decimalNumbers: true,
    jsonStrings: true,
  });
  pool.on('connection', connection =>
    // A failure here also fails the query that asked for the connection.
    connection.query('set session transaction isolation level read committed', () => {}),
  );
  const promisedPool = pool.promise();
  const db = new Kysely<Tables>({dialect: new MysqlDialect({pool})});
  const dbName = decodeURIComponent(new URL(url).pathname.slice(1));
  const lockName = sql`left(concat('migrate:', database()), 64)`;
  return {
    reader: db,
    transact: work => db.transaction().execute(work),
    // One batch is worked out while the database writes others.
    bulk: {lanes: 3, pauseMs: 0},
    migrateAlone: work =>
      db.connection().execute(async connection => {
        const lock = await sql<{held: number}>`select get_lock(${lockName}, 600) as held`.execute(
          connection,
        );
        if (lock.rows[0]?.held !== 1) {
          throw new Error('Another process has been migrating the database for ten minutes.');
        }
        try {
          await work(connection);
        } finally {
          await sql`select release_lock(${lockName})`.execute(connection);
        }
      }),
    runPrepared: async (text, parameters) =>
      (await promisedPool.execute(text, parameters))[0] as unknown[],
    async createLimiter(rule) {
      // Left to the library, this would also need the right to create databases.
      await sql`create table if not exists throttles (
        \`key\` varchar(255) character set ascii primary key,
        points int not null default 0,
        expire bigint unsigned,
        index (expire))`.execute(db);
      const store = {storeClient: pool, storeType: 'pool', dbName, tableName: 'throttles'};
      return new RateLimiterMySQL({
        ...rule,
        ...store,
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
    },
    clearOldCounters: () => promisedPool.query(CLEAR_COUNTERS, [Date.now()]),
    tableOptions: sql`engine=InnoDB default charset=utf8mb4 collate=utf8mb4_bin`,
    dropIndex: (table, name) => sql`drop index ${sql.id(name)} on ${sql.id(table)}`,
    close: () => promisedPool.end(),
  };
}
