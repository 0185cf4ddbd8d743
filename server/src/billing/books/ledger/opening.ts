import {z} from 'zod';
import {formatDate} from '#common/dates';
import {centsField, dateField} from '#common/fields';
import {formatMoney} from '#common/money';
import {invalidField, Problem} from '../../../platform/http/problem';
import type {Books} from './books';
import {requireNotFuture} from './providerRecords';
import type {LedgerRow} from './tables';

export const openingBalanceSchema = z.object({
  asOf: dateField.describe('The balance is that at the end of this day.'),
  balanceCents: centsField,
  dueDate: dateField.optional().describe('When its oldest unpaid part is, or was, due.'),
});

/** Starts the account's ledger. What the provider dates up to `asOf` is then only history. */
export function recordOpeningBalance(
  books: Books,
  input: z.infer<typeof openingBalanceSchema>,
): LedgerRow {
  const {asOf, balanceCents} = input;
  const dueDate = balanceCents > 0 ? input.dueDate : null;
  requireNotFuture(books, 'asOf', 'An opening balance', asOf);
  if (dueDate === undefined) {
    throw invalidField('dueDate', 'Say when this balance is due.');
  }
  const earlier = books.find('opening');
  if (earlier) {
    if (
      earlier.date === asOf &&
      earlier.amountCents === balanceCents &&
      earlier.dueDate === dueDate
    ) {
      return earlier;
    }
    throw new Problem(
      409,
      'already_opened',
      `This account opened on ${formatDate(earlier.date)} with ${formatMoney(earlier.amountCents)}, which cannot change. Post an adjustment instead.`,
    );
  }
  if (books.ledger.some(entry => entry.kind !== 'payment' || entry.date <= asOf)) {
    throw new Problem(
      409,
      'ledger_started',
      'This account already has entries, which an opening balance could count again. Post an adjustment instead.',
    );
  }
  return books.post({
    reference: 'opening',
    kind: 'opening',
    description: 'Opening balance',
    amountCents: balanceCents,
    date: asOf,
    dueDate,
  });
}
