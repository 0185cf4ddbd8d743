import {z} from 'zod';
import {byId, idField, pageOf} from '#common/fields';
import {withAccount} from '../../../account/records/lock';
import {countRows} from '../../../platform/db/countRows';
import {PAGE_SIZE, toPage} from '../../../platform/http/params';
import {found} from '../../../platform/http/problem';
import {route} from '../../../platform/http/route';
import type {GaugeRule} from '../../../platform/metrics';
import {changeBooks} from './post';
import type {HeldRow} from './tables';

const heldRecordSchema = z.object({
  id: z.string(),
  accountNumber: z.string(),
  kind: z.string(),
  record: z.looseObject({}).describe('As its route takes it.'),
  code: z.string(),
  message: z.string().describe('Names the other record, and the field that settles it.'),
  createdAt: z.string(),
});

function presentHeld(row: HeldRow & {accountNumber: string}): z.infer<typeof heldRecordSchema> {
  const {id, accountNumber, kind, code, message} = row;
  return {
    id,
    accountNumber,
    kind,
    record: JSON.parse(row.record),
    code,
    message,
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

export const heldRoutes = [
  route({
    method: 'get',
    path: '/admin/v1/held-records',
    summary: 'Records from files that may be money already counted, newest first',
    access: 'admin',
    query: z.object({before: idField.default('~')}),
    reply: pageOf(heldRecordSchema),
    async handle({query}, {db}) {
      const rows = await db.read
        .selectFrom('held_records as held')
        .innerJoin('accounts', 'accounts.id', 'held.accountId')
        .selectAll('held')
        .select('accountNumber')
        .where('held.status', '=', 'held')
        .where('held.id', '<', query.before)
        .orderBy('held.id', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return toPage(rows.map(presentHeld));
    },
  }),
  route({
    method: 'delete',
    path: '/admin/v1/held-records/:id',
    summary: 'Drop a held record that should not count',
    access: 'admin',
    params: byId,
    async handle({params: {id}}, services) {
      const {accountId, recordKey} = found(
        await services.db.read
          .selectFrom('held_records')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirst(),
        'held record',
      );
      await withAccount(services, accountId, locked =>
        changeBooks(locked, ({held}) => {
          const row = held.get(recordKey);
          if (row?.id === id) {
            held.set(recordKey, {...row, status: 'dropped'});
          }
        }),
      );
    },
  }),
];

export const bookGauges: Record<string, GaugeRule> = {
  held_records: {
    help: 'Records from files that wait for the operator.',
    read: ({db}) => countRows(db.read.selectFrom('held_records').where('status', '=', 'held')),
  },
  out_of_step_accounts: {
    help: "Accounts whose balance disagrees with the billing system's latest bill.",
    read: ({db}) =>
      countRows(
        db.read.selectFrom('accounts').where('outOfStepCents', '>', Number.MIN_SAFE_INTEGER),
      ),
  },
};
