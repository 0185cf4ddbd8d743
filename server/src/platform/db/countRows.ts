import {type SelectQueryBuilder, sql} from 'kysely';
import type {Tables} from './tables';

export async function countRows<Table extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Table, object>,
): Promise<number> {
  const row = await query.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow();
  return (row as {count: number}).count;
}
