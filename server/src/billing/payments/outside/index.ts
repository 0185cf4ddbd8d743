// Records money that has already moved. Nothing here calls the card processor.
import {referenceField} from '#common/fields';
import {withAccountNumber} from '../../../account/records/lock';
import {byAccountNumber} from '../../../account/records/params';
import type {Tx} from '../../../platform/db/database';
import type {Feature} from '../../../platform/feature';
import {found} from '../../../platform/http/problem';
import {route} from '../../../platform/http/route';
import type {Books} from '../../books/ledger/books';
import {countRecord, type RecordKind} from '../../books/ledger/held';
import {changeBooks} from '../../books/ledger/post';
import {recordingRoute} from '../../books/ledger/recordingRoute';
import type {LedgerRow} from '../../books/ledger/tables';
import {type AppPayments, readAppPayments} from './appPayments';
import {paymentsImport, reversalsImport} from './imports';
import {outsidePaymentSchema, paymentRecords} from './outsidePayments';
import {
  findReversal,
  retryHeldPayments,
  type Reversal,
  reversalRecords,
  reversalSchema,
  saveReversedAmounts,
  undoReversal,
} from './reversals';

const counting =
  <Item extends {reference: string; confirmationId?: string}>(
    kindFor: (appPayments: AppPayments) => RecordKind<Item, LedgerRow>,
  ) =>
  async (books: Books, record: Item, tx: Tx) => {
    const appPayments = await readAppPayments(
      tx,
      [books.account.id],
      [record.reference, record.confirmationId ?? ''],
    );
    const entry = countRecord(books, kindFor(appPayments), record);
    retryHeldPayments(books, appPayments);
    await saveReversedAmounts(tx, [books]);
    return entry;
  };

export const outsideMoney: Feature = {
  routes: [
    recordingRoute(
      'outside-payments',
      'Record a payment made elsewhere',
      outsidePaymentSchema,
      counting(paymentRecords),
    ),
    recordingRoute<Omit<Reversal, 'reference'>>(
      'reversals',
      'Record a refund, a chargeback, or a returned or misapplied payment',
      reversalSchema,
      counting(reversalRecords),
    ),
    route({
      method: 'delete',
      path: '/admin/v1/accounts/:number/reversals/:reference',
      summary: 'Undo a reversal, by a new ledger entry',
      access: 'admin',
      params: byAccountNumber.extend({reference: referenceField}),
      handle: ({params}, services) =>
        withAccountNumber(services, params.number, locked =>
          changeBooks(locked, books => {
            undoReversal(
              books,
              found(findReversal(books, `reversal:${params.reference}`), 'reversal'),
            );
            return saveReversedAmounts(locked.tx, [books]);
          }),
        ),
    }),
  ],
  imports: {payments: paymentsImport, reversals: reversalsImport},
};
