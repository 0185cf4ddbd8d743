import type {CalendarDate} from '#common/dates';
import type {LockedAccount} from '../../../account/records/lock';
import {changeBooks} from '../../books/ledger/post';
import type {PaymentRow} from '../tables';
import {findTwin, paidUnder} from './paid';
import {findReversal, postReversal, saveReversedAmounts, undoReversal} from './reversals';

interface ProcessorReversal {
  payment: PaymentRow;
  processorId: string;
  amountCents: number;
  reason: 'refund' | 'chargeback' | 'returned';
  date: CalendarDate;
  /** A dispute that was won. */
  isWithdrawn: boolean;
  /** False for one that the operator may have dealt with another way, which is only paired. */
  mayPost: boolean;
  /** The caller tells the subscriber, in words of its own. */
  isQuiet?: boolean;
}

/** Counts a refund, dispute or return once, even if the operator sends it too. Safe to repeat. */
export function recordProcessorReversal(
  locked: LockedAccount,
  reversal: ProcessorReversal,
): Promise<'counted' | 'unpaired' | 'exceeds'> {
  const {payment, amountCents, reason, date, isWithdrawn} = reversal;
  const reference = `processor:${reversal.processorId}`;
  return changeBooks(locked, async books => {
    const paid =
      payment.status === 'completed' && paidUnder(books, `payment:${payment.confirmationId}`);
    if (!paid) {
      return 'exceeds';
    }
    let entry =
      findReversal(books, reference) ??
      findTwin(books, paid, 'reversal:', reversal, {mayBeUndone: isWithdrawn});
    // Winning a dispute must not undo a refund of the same amount.
    if (isWithdrawn && reason === 'chargeback' && entry?.reason === 'refund') {
      return 'counted';
    }
    if (entry && entry.reference !== reference) {
      books.countAs(entry.reference, {reference, description: reason, amountCents, date});
    } else if (!entry && (!reversal.mayPost || amountCents > paid.leftCents)) {
      const whyNot = reversal.mayPost ? 'exceeds' : 'unpaired';
      return isWithdrawn ? 'counted' : whyNot;
    }
    const isNew = !entry;
    entry ??= postReversal(books, paid, reference, {amountCents, reason, reversedOn: date});
    if (isWithdrawn) {
      undoReversal(books, entry);
    }
    // One that was over before we heard of it is kept only for the operator's copy to pair with.
    if ((isWithdrawn && isNew) || reversal.isQuiet) {
      books.notices.length = 0;
    }
    await saveReversedAmounts(locked.tx, [books]);
    return 'counted';
  });
}
