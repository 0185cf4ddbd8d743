import type {Tx} from '../db/database';
import type {Tables} from '../db/tables';

export type TableWithId = {
  [Name in keyof Tables]: Tables[Name] extends {id: string} ? Name : never;
}[keyof Tables];

/** Puts off the rows' next turn, and returns those that no other process took since they were read. */
export async function leaseRows<Row extends {id: string}>(
  tx: Tx,
  rule: {table: TableWithId; dueAt: string},
  rows: Row[],
  until: number,
): Promise<Row[]> {
  // The query builder cannot check names that are given at run time.
  const [table, dueAt] = [rule.table as 'emails', rule.dueAt as 'sendAt'];
  const idsOf = (some: Row[]) => ['', ...some.map(row => row.id)];
  // Changes nothing, but locks the rows.
  await tx
    .updateTable(table)
    .set(dueAt, eb => eb.ref(dueAt))
    .where('id', 'in', idsOf(rows))
    .execute();
  const current = await tx
    .selectFrom(table)
    .select(['id', dueAt])
    .where('id', 'in', idsOf(rows))
    .execute();
  const turns = new Map<string, unknown>(current.map(row => [row.id, row[dueAt]]));
  const leased = rows.filter(row => turns.get(row.id) === row[rule.dueAt as keyof Row]);
  await tx.updateTable(table).set(dueAt, until).where('id', 'in', idsOf(leased)).execute();
  return leased;
}
