import {setTimeout as sleep} from 'node:timers/promises';
import type {Compilable, Kysely, Transaction} from 'kysely';
import {OperatorError, type StorageSettings} from '../settings';
import {type Engine, isDatabaseDown, isLockConflict, openMysql, openSqlite} from './dialects';
import {migrate} from './migrate';
import type {Migration} from './schemaBuilder';
import {Slot} from './slot';
import type {Tables} from './tables';

export type Tx = Transaction<Tables>;
/** The reading connection, or a transaction. */
export type Reader = Pick<Kysely<Tables>, 'selectFrom'>;

export type PreparedQuery<Row> = (values: Record<string, string | number>) => Promise<Row[]>;

export interface Database extends Pick<
  Engine,
  'bulk' | 'createLimiter' | 'clearOldCounters' | 'close'
> {
  read: Reader;
  /**
   * The one way to write. A deadlock runs `work` again, so it must have no outside
   * effects and use only its own `tx`.
   */
  write<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result>;
  /** Compiles a hot query once. Its `slot`s are filled by name on each run. */
  prepare<Row>(query: Compilable<Row>): PreparedQuery<Row>;
}

const DEADLOCK_RETRIES = 5;

export async function openDatabase(
  settings: StorageSettings,
  migrations: Record<string, Migration>,
): Promise<Database> {
  const engine = settings.DATABASE_URL
    ? openMysql(settings.DATABASE_URL)
    : await openSqlite(settings.DATA_DIR);
  await migrate(engine, migrations).catch(async error => {
    await engine.close();
    throw isDatabaseDown(error)
      ? new OperatorError(`Cannot open DATABASE_URL (${error.code}).`)
      : error;
  });

  return {
    read: engine.reader,
    async write(work) {
      for (let retries = 0; ; retries += 1) {
        try {
          return await engine.transact(work);
        } catch (error) {
          if (!isLockConflict(error) || retries === DEADLOCK_RETRIES) {
            throw error;
          }
          await sleep(Math.random() * 10 * 2 ** retries);
        }
      }
    },
    prepare<Row>(query: Compilable<Row>): PreparedQuery<Row> {
      const {sql, parameters} = query.compile();
      return values =>
        engine.runPrepared(
          sql,
          parameters.map(
            parameter =>
              (parameter instanceof Slot ? values[parameter.name] : parameter) as string | number,
          ),
        ) as Promise<Row[]>;
    },
    bulk: engine.bulk,
    createLimiter: engine.createLimiter,
    clearOldCounters: engine.clearOldCounters,
    close: engine.close,
  };
}
