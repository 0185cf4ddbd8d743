import type {NotNull} from 'kysely';
import {z} from 'zod';
import {idField, pageOf} from '#common/fields';
import {PAGE_SIZE, toPage} from '../../../platform/http/params';
import {route} from '../../../platform/http/route';

export const lateChargesRoute = route({
  method: 'get',
  path: '/admin/v1/autopay/late',
  summary: "Coming charges that fall after their bill's due date, to give notice of the amount",
  access: 'admin',
  query: z.object({before: idField.default('~')}),
  reply: pageOf(
    z.object({
      id: z.string(),
      accountNumber: z.string(),
      dueDate: z.string(),
      chargeDate: z.string(),
      amountCents: z.int(),
    }),
  ),
  handle: async ({query}, {db}) =>
    toPage(
      await db.read
        .selectFrom('autopay_runs as run')
        // Given an inner join, SQLite would start from every account.
        .leftJoin('accounts', 'accounts.id', 'run.accountId')
        .select([
          'run.id',
          'accountNumber',
          'lateFrom as dueDate',
          'run.dueDate as chargeDate',
          'amountCents',
        ])
        .where(
          'run.id',
          'in',
          db.read.selectFrom('autopay_runs').select('id').where('lateFrom', '>', ''),
        )
        .where('amountCents', '>', 0)
        .where('run.id', '<', query.before)
        .orderBy('run.id', 'desc')
        .limit(PAGE_SIZE + 1)
        .$narrowType<{accountNumber: NotNull; dueDate: NotNull}>()
        .execute(),
    ),
});
