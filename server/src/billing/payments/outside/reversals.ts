import {z} from 'zod';
import {formatDate} from '#common/dates';
import {dateField, referenceField} from '#common/fields';
import {formatMoney} from '#common/money';
import {updateRows} from '../../../platform/db/bulkWrites';
import type {Tx} from '../../../platform/db/database';
import {invalidField} from '../../../platform/http/problem';
import type {Books, Posting} from '../../books/ledger/books';
import {totalOf} from '../../books/ledger/entries';
import {type RecordKind, retryHeld, Unsettled} from '../../books/ledger/held';
import {
  findRepeat,
  postAndTell,
  requireAfterOpening,
  requireNotFuture,
} from '../../books/ledger/providerRecords';
import type {LedgerRow, ReversalReason} from '../../books/ledger/tables';
import type {AppPayments} from './appPayments';
import {paymentRecords, positiveCentsField} from './outsidePayments';
import {
  findPaid,
  findTwin,
  isUndone,
  onlyPaymentThatFits,
  type Paid,
  paidUnder,
  requireCertain,
} from './paid';

export const reversalSchema = z.object({
  payment: referenceField.describe(
    'Any exported ID of an app payment, or the reference of an outside payment.',
  ),
  amountCents: positiveCentsField,
  reason: z.enum(['refund', 'chargeback', 'returned', 'misapplied']),
  reversedOn: dateField.optional().describe('Today, unless given.'),
});

/** A negative row of a payments file may name neither its payment nor a reason. */
export type Reversal = Partial<z.infer<typeof reversalSchema>> & {
  reference: string;
  amountCents: number;
  isUndone?: boolean;
};

const REVERSAL_NAMES = {
  refund: 'Refund',
  chargeback: 'Chargeback',
  returned: 'Returned payment',
  misapplied: 'Payment meant for another account',
};

const describeReversal = (paid: Paid, reason?: ReversalReason) =>
  `${reason ? REVERSAL_NAMES[reason] : 'Payment reversed'} (paid ${formatDate(paid.date)})`;

export function postReversal(
  books: Books,
  paid: Paid,
  reference: string,
  reversal: Pick<Reversal, 'amountCents' | 'reason' | 'reversedOn'>,
) {
  const {amountCents, reason, reversedOn} = reversal;
  const posting: Posting = {
    reference,
    kind: 'reversal',
    description: describeReversal(paid, reason),
    amountCents,
    date: reversedOn && reversedOn < paid.date ? paid.date : reversedOn,
    isUndated: reversedOn ? null : 1,
    paymentId: paid.paymentId,
    reverses: paid.reference,
    reason,
  };
  return postAndTell(
    books,
    posting,
    reason === 'misapplied' ? 'We corrected your balance' : 'A payment was reversed',
  );
}

export function undoReversal(books: Books, reversal: LedgerRow): void {
  if (!isUndone(books, reversal)) {
    const undoing = {
      reference: `undo:${reversal.reference}`,
      description: `Cancelled: ${reversal.description}`,
      amountCents: -reversal.amountCents,
      date: books.today,
      isUndated: 1,
    };
    postAndTell(books, {...reversal, ...undoing}, 'Your payment counts again');
  }
}

/** The entry that counts a reversal: its own, or that of its twin from the other source. */
export const findReversal = (books: Books, reference: string) =>
  books.find(reference) ??
  [books.find(books.counted.get(reference)?.countedAs ?? '')].find(
    entry => entry?.kind === 'reversal',
  );

function countReversal(books: Books, appPayments: AppPayments, reversal: Reversal): LedgerRow {
  const {amountCents, reason, reversedOn} = reversal;
  const reference = `reversal:${reversal.reference}`;
  const named = findPaid(books, appPayments, reversal.payment ?? reversal.reference);
  const record: Posting = {
    reference,
    kind: 'reversal',
    description: reason ?? '',
    amountCents,
    date: reversedOn,
  };
  const earlier = findReversal(books, reference);
  if (earlier) {
    const isOwn = earlier.reference === reference;
    const reverses = named?.references.includes(earlier.reverses!) ? undefined : named?.reference;
    findRepeat(
      books,
      {
        ...record,
        reference: earlier.reference,
        reverses,
        reason: isOwn && earlier.reason ? reason : undefined,
      },
      ['amountCents', 'reverses', 'reason'],
    );
    if (isOwn && reason && !earlier.reason) {
      const description = describeReversal(paidUnder(books, earlier.reverses!)!, reason);
      books.explain(earlier, {reason, description});
    }
    return earlier;
  }
  requireNotFuture(books, 'reversedOn', 'A reversal', reversedOn);
  requireAfterOpening(books, record);
  if (reversal.payment && !named) {
    throw new Unsettled(
      invalidField(
        'payment',
        `This account has no completed payment by that name (${reversal.payment}).`,
      ),
      false,
    );
  }
  const paid = named ?? onlyPaymentThatFits(books, reversal);
  const twin = findTwin(books, paid, 'processor:', reversal, {mayBeUndone: true});
  if (twin) {
    books.countAs(twin.reference, record);
    return twin;
  }
  requireCertain(books, paid, reversal);
  const appPayment = appPayments.named(paid.paymentId ?? '');
  if (appPayment?.status === 'failed') {
    throw invalidField('payment', 'That payment failed, and its credit is already withdrawn.');
  }
  if (reason === 'returned' && books.today < (appPayment?.debitOn ?? '')) {
    throw invalidField('reason', 'That payment has not been debited yet, so it was not returned.');
  }
  // One that arrives already undone takes nothing, whatever else has been reversed since.
  if (amountCents > (reversal.isUndone ? paid.cents : paid.leftCents)) {
    throw invalidField(
      'amountCents',
      `Only ${formatMoney(paid.leftCents)} of that payment is left to reverse.`,
    );
  }
  return postReversal(books, paid, reference, reversal);
}

export const reversalRecords = (appPayments: AppPayments): RecordKind<Reversal, LedgerRow> => ({
  name: 'reversal',
  keyOf: record => record.reference + (record.isUndone ? ' undone' : ''),
  count(books, record) {
    const entry = countReversal(books, appPayments, record);
    if (record.isUndone) {
      undoReversal(books, entry);
    }
    return entry;
  },
});

/** Brings each app payment's `reversedCents` in line with the entries just posted, for its export. */
export async function saveReversedAmounts(tx: Tx, all: Books[]): Promise<void> {
  const changed = all.flatMap(books =>
    books.ledger.slice(books.stored.ledger.length).flatMap(({kind, reverses}) => {
      const paid = kind === 'reversal' && reverses && paidUnder(books, reverses);
      return paid && paid.paymentId
        ? {
            id: paid.paymentId,
            reversedCents: totalOf(books.reversalsOf(paid.reference)),
            exportSequence: null,
          }
        : [];
    }),
  );
  await updateRows(tx, 'payments', changed);
}

export const retryHeldPayments = (books: Books, appPayments: AppPayments) =>
  retryHeld(books, [paymentRecords(appPayments), reversalRecords(appPayments)]);
