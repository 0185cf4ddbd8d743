import {formatMoney, sumCents} from '#common/money';
import {remembering} from '#common/remembering';
import {invalidField} from '../../../platform/http/problem';

/** A row that sums up the account or the bill. The ledger carries these itself, so none is posted. */
export type SummaryRole = 'previous' | 'payment' | 'due' | 'total' | 'subtotal';

// Whole phrases, so that "Late payment fee" and "Balance of installation" remain charges.
const WORDINGS: [SummaryRole, RegExp][] = [
  [
    'previous',
    /^(less |total )?((previous|prev|prior|last|opening|beginning|starting|unpaid|outstanding|past due|overdue)( month s| months?| statement| bill| account)? (balance|bal|amount)|(balance|bal) (brought |carried )?(forward|fwd|over|b f|from|past due)|amount of (your )?(last|previous) (bill|statement)|past due$)(?!.*\b(fee|interest)\b)/,
  ],
  [
    'payment',
    /^(?!.*\b(fee|discount|plan|returned)\b)(.*\b(payments?|pmt|pymt)\b.*\b(received|recd|rcvd|thanks?|applied|made|posted)\b|thank you\b.*\bpayment|(less |auto ?pay |card |online |last |previous )?payments?( and credits| on)?[ \d]*$)/,
  ],
  [
    'due',
    /^(((total )?(amount|balance)|total)( now)? (due|owed)( (by|on) .*| now)?|new balance|please pay)$/,
  ],
  ['total', /^(grand )?total$/],
  ['subtotal', /^(sub ?total|total (new |current )?charges)$/],
];

/** These make a line new money, whatever balance or payment it is about. */
const CHARGE_WORDS = /\b(charge|surcharge|penalty|adjustment|correction|installment)\b/;

export const summaryRoleOf = remembering((label: string): SummaryRole | null => {
  const wording = label
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  const role = WORDINGS.find(([, pattern]) => pattern.test(wording))?.[0];
  return role && !CHARGE_WORDS.test(wording) ? role : null;
});

interface Row {
  role: SummaryRole | null;
  amountCents: number;
}

/** "Payment 3/24" is either a payment of March 24 or the third of 24 installments. */
export function requireNoInstallment(rows: (Row & {label: string})[]): void {
  const doubtful = rows.find(row => row.amountCents > 0 && /^payment[\W\d]+$/i.test(row.label));
  if (doubtful && !rows.some(row => row.role === 'previous')) {
    throw invalidField(
      'lineItems',
      `"${doubtful.label}" reads as a payment, but has no previous balance to pay. Make it negative, or put "installment" in its label.`,
    );
  }
}

/** The previous balance less payments, or null when the bill has neither row. Payments come in either sign. */
export function broughtForwardCents(rows: Row[]): number | null {
  const carried = rows.filter(row => row.role === 'previous' || row.role === 'payment');
  return carried.length > 0
    ? sumCents(carried, row =>
        row.role === 'payment' ? -Math.abs(row.amountCents) : row.amountCents,
      )
    : null;
}

/** All that the rows say is owed. A bare "Total" says so only if it includes what was brought forward. */
export function amountDueIn(
  rows: Row[],
  chargesCents: number,
  given?: number | null,
): number | undefined {
  const broughtForward = broughtForwardCents(rows);
  const stated = rows.find(
    ({role, amountCents}) =>
      role === 'due' || (role === 'total' && broughtForward === amountCents - chargesCents),
  )?.amountCents;
  if (stated !== undefined && stated !== (given ?? stated)) {
    throw invalidField(
      'amountDueCents',
      `The statement's own total due is ${formatMoney(stated)}.`,
    );
  }
  return given ?? stated;
}
