import {setTimeout as sleep} from 'node:timers/promises';
import {DAY, MINUTE} from '#common/dates';
import type {Tables} from '../db/tables';
import type {TableWithId} from './lease';
import {atMostEvery, type Sweep} from './sweep';

const ROWS_AT_ONCE = 500;
const PAUSE_MS = 10;

/** A sweep that deletes rows whose indexed instant is over this many days old, a few at a time. */
export function pruneRows<Table extends TableWithId>(
  name: Table,
  instant: keyof Tables[Table] & string,
  days: number,
): Sweep {
  // The query builder cannot check names that come from a type parameter.
  const [table, column] = [name as 'alerts', instant as 'createdAt'];
  return atMostEvery(10 * MINUTE, async ({db, clock}, stopping) => {
    const old = db.read
      .selectFrom(table)
      .select('id')
      .where(column, '<', clock() - days * DAY)
      .limit(ROWS_AT_ONCE);
    for (let rows; !stopping.aborted && (rows = await old.execute()).length > 0;) {
      const ids = rows.map(row => row.id);
      await db.write(tx => tx.deleteFrom(table).where('id', 'in', ids).execute());
      await sleep(PAUSE_MS);
    }
  });
}
