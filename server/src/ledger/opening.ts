import {z} from 'zod';
import {type CalendarDate, formatDate} from '../../../common/dates';
import {centsField, dateField} from '../../../common/fields';
import {formatMoney} from '../../../common/money';
import type {LockedAccount} from '../accounts/lock';
import {invalidField, Problem} from '../http/problem';
import {findEntry, post} from './post';
import type {LedgerRow} from './tables';

export const openingBalanceSchema = z.object({
  asOf: dateField.describe('The balance is that at the end of this day.'),
  balanceCents: centsField,
  dueDate: dateField.optional().describe('When its oldest unpaid part is, or was, due.'),
});

/** Starts the account's ledger. What the provider dates up to `asOf` is then only history. */
export async function recordOpeningBalance(
  locked: LockedAccount,
  input: z.infer<typeof openingBalanceSchema>,
): Promise<LedgerRow> {
  const {tx, account, today} = locked;
  const {asOf, balanceCents} = input;
  const dueDate = balanceCents > 0 ? input.dueDate : null;
  if (asOf > today) {
    throw invalidField('asOf', 'An opening balance cannot be dated in the future.');
  }
  if (dueDate === undefined) {
    throw invalidField('dueDate', 'Say when this balance is due.');
  }
  const earlier = await findEntry(locked, 'opening');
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
  const overlapping = await tx
    .selectFrom('ledger')
    .select('position')
    .where('accountId', '=', account.id)
    .where(eb => eb('kind', '!=', 'payment').or('date', '<=', asOf))
    .executeTakeFirst();
  if (overlapping) {
    throw new Problem(
      409,
      'ledger_started',
      'This account already has entries, which an opening balance could count again. Post an adjustment instead.',
    );
  }
  await tx.updateTable('accounts').set({openedOn: asOf}).where('id', '=', account.id).execute();
  account.openedOn = asOf;
  return post(locked, {
    reference: 'opening',
    kind: 'opening',
    description: 'Opening balance',
    amountCents: balanceCents,
    date: asOf,
    dueDate,
  });
}

export function requireAfterOpening({account: {openedOn}}: LockedAccount, date: CalendarDate) {
  if (openedOn && date <= openedOn) {
    const detail = `That is already in the opening balance of ${formatDate(openedOn)}.`;
    throw new Problem(409, 'already_counted', detail);
  }
}
