import {sql} from 'kysely';
import type {Stack} from '../../../testing/stack';

/** All that is stored, by table, to show that something changed nothing. */
export async function everyRow(stack: Pick<Stack, 'services'>) {
  const db = stack.services.db.read as any;
  const stored = {};
  for (const {name} of await db.introspection.getTables()) {
    if (name !== 'throttles') {
      const {rows} = await sql`select * from ${sql.table(name)}`.execute(db);
      stored[name] = rows.map(row => JSON.stringify({...(row as object), lockCount: 0})).sort();
    }
  }
  return stored;
}
