import {exportKind} from '../../platform/exports/kind';
import {dateAt} from '../../platform/time';

export const paymentsExport = exportKind({
  table: 'payments',
  fields: {
    confirmationId: row => row.confirmationId,
    paidOn: row => dateAt(row.createdAt, row.timeZone),
    status: row => row.status,
    amountCents: row => row.amountCents,
    reversedCents: row => row.reversedCents,
    cardBrand: row => row.brand,
    cardLast4: row => row.last4,
    providerPaymentId: row => row.providerPaymentId,
    methodType: row => row.methodType,
    origin: row => row.origin,
  },
  // A failed one is news only if it was once credited, and so may have been exported.
  isWanted: async (row, db) =>
    row.status === 'completed' ||
    undefined !==
      (await db
        .selectFrom('ledger')
        .select('position')
        .where('accountId', '=', row.accountId)
        .where('paymentId', '=', row.id)
        .executeTakeFirst()),
});
