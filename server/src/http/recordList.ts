import {z} from 'zod';
import {idField, pageOf} from '../../../common/fields';
import {PAGE_SIZE, toPage} from './params';
import {route} from './route';

/** An admin route that pages through what subscribers have sent in, newest first. */
export function recordListRoute(
  path: string,
  summary: string,
  table: 'add_on_orders' | 'text_consents' | 'feedback' | 'deletion_requests',
) {
  return route({
    method: 'get',
    path: `/admin/v1/${path}`,
    summary,
    access: 'admin',
    query: z.object({before: idField.default('~')}),
    reply: pageOf(
      z.looseObject({id: z.string(), accountNumber: z.string(), createdAt: z.string()}),
    ),
    async handle({query}, {db}) {
      const rows = await db.read
        // The tables share the columns that are named here.
        .selectFrom(`${table} as record` as 'feedback as record')
        .innerJoin('accounts', 'accounts.id', 'record.accountId')
        .selectAll('record')
        .select('accountNumber')
        .where('record.id', '<', query.before)
        .orderBy('record.id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return toPage(rows.map(row => ({...row, createdAt: new Date(row.createdAt).toISOString()})));
    },
  });
}
