import type {Selectable} from 'kysely';
import type {Reader} from '../db/database';
import type {Tables} from '../db/tables';
import {dateAt} from '../time';

type ExportedTable =
  'payments' | 'add_on_orders' | 'text_consents' | 'feedback' | 'deletion_requests';

export interface ExportKind<Table extends ExportedTable = ExportedTable> {
  table: Table;
  /** After `id`, `accountNumber` and `createdAt`. */
  fields: Record<string, (row: Selectable<Tables[Table]> & {timeZone: string}) => unknown>;
  /** Whether the provider needs this record. */
  isWanted?(row: Selectable<Tables[Table]>, db: Reader): Promise<boolean>;
}

const exportKind = <Table extends ExportedTable>(kind: ExportKind<Table>) =>
  kind as unknown as ExportKind;

export const exportKinds = {
  payments: exportKind({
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
  }),
  'add-on-orders': exportKind({
    table: 'add_on_orders',
    fields: {
      addOnId: row => row.addOnId,
      name: row => row.name,
      status: row => row.status,
      monthlyCents: row => row.monthlyCents,
      terms: row => row.terms,
    },
  }),
  'text-consents': exportKind({
    table: 'text_consents',
    fields: {number: row => row.number, status: row => row.status, wording: row => row.wording},
  }),
  feedback: exportKind({
    table: 'feedback',
    fields: {rating: row => row.rating, category: row => row.category, comment: row => row.comment},
  }),
  'deletion-requests': exportKind({
    table: 'deletion_requests',
    fields: {status: row => row.status},
  }),
};

export type ExportKindName = keyof typeof exportKinds;
export const exportKindNames = Object.keys(exportKinds) as ExportKindName[];
