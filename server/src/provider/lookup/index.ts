import {z} from 'zod';
import {accountSchema} from '#common/accounts';
import {line, listOf} from '#common/fields';
import {findAccountByNumber} from '../../account/records/lock';
import {byAccountNumber} from '../../account/records/params';
import {presentAccount} from '../../account/records/present';
import type {AccountRow} from '../../account/records/tables';
import type {Feature} from '../../platform/feature';
import {found} from '../../platform/http/problem';
import {route} from '../../platform/http/route';
import {findAccounts, MAX_FOUND} from './findAccounts';
import {readStaffView} from './staffView';

const staffAccountSchema = accountSchema.extend({
  contactEmail: z.string().nullable(),
  outOfStepCents: z
    .int()
    .describe("Ours less the billing system's, on its latest bill. 0 when they agree."),
});

const presentToStaff = (row: AccountRow) => ({
  ...presentAccount(row),
  contactEmail: row.contactEmail,
  outOfStepCents: row.outOfStepCents ?? 0,
});

export const lookup: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/admin/v1/accounts',
      summary: `Up to ${MAX_FOUND} accounts, by number, name, email or confirmation ID`,
      access: 'admin',
      query: z.object({q: line(254)}),
      reply: listOf(staffAccountSchema),
      handle: async ({query}, {db}) => ({
        items: (await findAccounts(db.read, query.q)).map(presentToStaff),
      }),
    }),
    route({
      method: 'get',
      path: '/admin/v1/accounts/:number',
      summary: 'An account with its balance',
      access: 'admin',
      params: byAccountNumber,
      reply: staffAccountSchema,
      handle: async ({params}, {db}) =>
        presentToStaff(found(await findAccountByNumber(db.read, params.number), 'account')),
    }),
    route({
      method: 'get',
      path: '/admin/v1/accounts/:number/books',
      summary: "An account's ledger, statements, held records, payments, AutoPay and login",
      access: 'admin',
      params: byAccountNumber,
      reply: z.record(z.string(), z.array(z.looseObject({}))),
      handle: async ({params}, services) =>
        readStaffView(
          services,
          found(await findAccountByNumber(services.db.read, params.number), 'account'),
        ),
    }),
  ],
};
