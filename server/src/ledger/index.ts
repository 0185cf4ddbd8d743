import {z} from 'zod';
import {type ActivityEntry, activityEntrySchema} from '../../../common/activity';
import {pageOf, referenceField} from '../../../common/fields';
import {type LockedAccount, withAccountNumber} from '../accounts/lock';
import type {Feature} from '../feature';
import {byAccountNumber, PAGE_SIZE, toPage} from '../http/params';
import {route} from '../http/route';
import {openingBalanceSchema, recordOpeningBalance} from './opening';
import {
  adjustmentSchema,
  outsidePaymentSchema,
  recordAdjustment,
  recordOutsidePayment,
  recordReversal,
  reversalSchema,
} from './outsideMoney';
import type {LedgerRow} from './tables';

function presentEntry(row: LedgerRow): ActivityEntry {
  const {kind, description, date, amountCents, balanceCents, statementId, paymentId} = row;
  const id = String(row.position);
  return {id, kind, description, date, amountCents, balanceCents, statementId, paymentId};
}

function recordingRoute<Input>(
  collection: string,
  summary: string,
  body: z.ZodType<Input>,
  record: (locked: LockedAccount, reference: string, input: Input) => Promise<LedgerRow>,
) {
  return route({
    method: 'put',
    path: `/admin/v1/accounts/:number/${collection}/:reference`,
    summary,
    access: 'admin',
    params: byAccountNumber.extend({reference: referenceField}),
    body,
    reply: activityEntrySchema,
    handle: ({params, body: input}, services) =>
      withAccountNumber(services, params.number, locked =>
        record(locked, params.reference, input),
      ).then(presentEntry),
  });
}

export const ledger: Feature = {
  routes: [
    route({
      method: 'get',
      path: '/v1/activity',
      summary: 'Every charge, payment, credit and reversal with a running balance, newest first',
      access: 'subscriber',
      query: z.object({before: z.coerce.number().int().positive().optional()}),
      reply: pageOf(activityEntrySchema),
      async handle({caller, query}, {db}) {
        const rows = await db.read
          .selectFrom('ledger')
          .selectAll()
          .where('accountId', '=', caller.account.id)
          .where('position', '<', query.before ?? Number.MAX_SAFE_INTEGER)
          .orderBy('position', 'desc')
          .limit(PAGE_SIZE + 1)
          .execute();
        return toPage(rows.map(presentEntry));
      },
    }),
    route({
      method: 'put',
      path: '/admin/v1/accounts/:number/opening-balance',
      summary: 'Start the ledger from a dated balance; earlier statements are then history',
      access: 'admin',
      params: byAccountNumber,
      body: openingBalanceSchema,
      reply: activityEntrySchema,
      handle: ({params, body}, services) =>
        withAccountNumber(services, params.number, locked =>
          recordOpeningBalance(locked, body),
        ).then(presentEntry),
    }),
    recordingRoute(
      'outside-payments',
      'Record a payment made elsewhere',
      outsidePaymentSchema,
      recordOutsidePayment,
    ),
    recordingRoute(
      'adjustments',
      'Record a credit or a charge',
      adjustmentSchema,
      recordAdjustment,
    ),
    recordingRoute('reversals', 'Record a refund or a chargeback', reversalSchema, recordReversal),
  ],
};
