// Finds the payment that a reversal takes back.
import {type CalendarDate, daysBetween, formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import type {Books} from '../../books/ledger/books';
import {totalOf} from '../../books/ledger/entries';
import {mayBeCounted} from '../../books/ledger/held';
import {providerReference, recordsInOpening} from '../../books/ledger/providerRecords';
import type {LedgerRow, ReversalReason} from '../../books/ledger/tables';
import {type AppPayments, plainName} from './appPayments';
import {SAME_MONEY_DAYS} from './outsidePayments';

export interface Paid {
  reference: string;
  /** Its own, and any under which it was first loaded as made elsewhere. */
  references: string[];
  date: CalendarDate;
  paymentId: string | null;
  cents: number;
  leftCents: number;
  reversals: LedgerRow[];
}

/** A payment in the ledger or in the opening balance, by any reference that it is counted under. */
export function paidUnder(books: Books, name: string): Paid | undefined {
  const alias = books.counted.get(name);
  const entry = books.find(alias && alias.countedAs !== 'opening' ? alias.countedAs : name);
  const record = entry ?? (alias?.countedAs === 'opening' ? alias : undefined);
  if (!record) {
    return undefined;
  }
  const {reference, date, amountCents} = record;
  const echoes = entry?.paymentId
    ? [...books.counted.values()].filter(each => each.countedAs === reference)
    : [];
  const references = [reference, ...echoes.map(echo => echo.reference)];
  const reversals = references.flatMap(each => books.reversalsOf(each));
  return {
    reference,
    references,
    date,
    paymentId: entry?.paymentId ?? null,
    cents: -amountCents,
    leftCents: -amountCents - totalOf(reversals),
    reversals,
  };
}

export function findPaid(books: Books, appPayments: AppPayments, name: string): Paid | undefined {
  const own = appPayments.named(name);
  // Before the app's, since one of its payments that was counted twice is mended by reversing the copy.
  return (
    paidUnder(books, `outside:${name}`) ??
    (own && paidUnder(books, `payment:${own.confirmationId}`)) ??
    paidUnder(books, `confirmation:${plainName(name)}`)
  );
}

export const isUndone = (books: Books, reversal: LedgerRow) =>
  Boolean(books.find(`undo:${reversal.reference}`));

/** The same reversal as the other source told it, unless that one already has its pair. */
export function findTwin(
  books: Books,
  paid: Paid,
  source: 'processor:' | 'reversal:',
  {amountCents, reason}: {amountCents: number; reason?: ReversalReason},
  {mayBeUndone}: {mayBeUndone: boolean},
): LedgerRow | undefined {
  const wasUndone = (entry: LedgerRow) => Number(isUndone(books, entry));
  const hasOtherReason = (entry: LedgerRow) =>
    Number(Boolean(reason && entry.reason && reason !== entry.reason));
  return paid.reversals
    .filter(
      entry =>
        entry.reference.startsWith(source) &&
        entry.amountCents === amountCents &&
        (mayBeUndone || !wasUndone(entry)) &&
        ![...books.counted.values()].some(record => record.countedAs === entry.reference),
    )
    .sort((a, b) => hasOtherReason(a) - hasOtherReason(b) || wasUndone(a) - wasUndone(b))
    .find(entry => !(wasUndone(entry) && hasOtherReason(entry)));
}

type Unnamed = {
  reference: string;
  amountCents: number;
  reversedOn?: CalendarDate;
  reason?: ReversalReason;
};

const nameOf = (paid: Paid) => `${providerReference(paid)} of ${formatDate(paid.date)}`;

const lookalikeOf = ({today}: Books, paid: Paid, {amountCents, reversedOn = today}: Unnamed) =>
  paid.reversals.find(
    entry =>
      entry.reason &&
      entry.amountCents === amountCents &&
      Math.abs(daysBetween(entry.date, reversedOn)) <= SAME_MONEY_DAYS,
  );

const heldPaymentOf = ({held}: Books, cents: number): string | undefined =>
  [...held.values()]
    .filter(({kind, status}) => kind === 'payment' && status === 'held')
    .map(({record}) => JSON.parse(record))
    .find(payment => payment.amountCents === cents)?.reference;

/** Payments of the very amount come before those that it would be a part of. */
export function onlyPaymentThatFits(books: Books, reversal: Unnamed): Paid {
  const {amountCents, reversedOn = books.today} = reversal;
  const isPayment = ({kind, reference}: LedgerRow) =>
    kind === 'payment' ||
    (kind === 'outside_payment' && !books.counted.get(reference)?.countedAs.startsWith('payment:'));
  const payments = [
    ...recordsInOpening(books, 'outside:'),
    ...books.ledger.filter(isPayment),
  ].filter(each => each.date <= reversedOn && -each.amountCents >= amountCents);
  const hasRoom = (paid: Paid) =>
    paid.leftCents >= amountCents || lookalikeOf(books, paid, reversal);
  function firstTwo(some: typeof payments, fits: (paid: Paid) => unknown): Paid[] | null {
    const fitting: Paid[] = [];
    for (const {reference} of some) {
      const paid = paidUnder(books, reference);
      if (paid && fits(paid) && fitting.push(paid) === 2) {
        break;
      }
    }
    return fitting.length > 0 ? fitting : null;
  }
  const equals = payments.filter(each => each.amountCents === -amountCents);
  const isFromApp = ({reference}: {reference: string}) => reference.startsWith('payment:');
  const twins = firstTwo(payments.filter(isFromApp), paid =>
    findTwin(books, paid, 'processor:', reversal, {mayBeUndone: false}),
  );
  const [first, second] =
    // The processor would have told of another app payment's reversal, but not of an outside one's.
    twins?.concat(
      firstTwo(
        equals.filter(each => !isFromApp(each)),
        hasRoom,
      ) ?? [],
    ) ??
    firstTwo(equals, hasRoom) ??
    firstTwo(payments, hasRoom) ??
    [];
  const rival = second ? nameOf(second) : heldPaymentOf(books, amountCents);
  if (first && !rival) {
    return first;
  }
  const fitting = first
    ? `fits more than one payment, such as ${nameOf(first)} and ${rival}`
    : 'fits no payment so far';
  throw mayBeCounted(
    'doubtful_reversal',
    `Reversal ${reversal.reference}, of ${formatMoney(amountCents)}, ${fitting}. Send it with the payment that it reverses.`,
    {other: first ? providerReference(first) : '', field: 'payment', lowersBalance: false},
  );
}

export function requireCertain(books: Books, paid: Paid, reversal: Unnamed): void {
  const lookalike = !reversal.reason && lookalikeOf(books, paid, reversal);
  if (lookalike) {
    const other = providerReference(lookalike);
    const detail = `Reversal ${reversal.reference} may be reversal ${other} again. Send it with its reason if it is another, or drop it.`;
    throw mayBeCounted('doubtful_reversal', detail, {other, field: 'reason', lowersBalance: false});
  }
  if (!reversal.reversedOn && paid.date <= (books.account.openedOn ?? '')) {
    const detail = `Payment ${nameOf(paid)} is in the opening balance, and reversal ${reversal.reference} may be too. Send it with reversedOn.`;
    throw mayBeCounted('doubtful_reversal', detail, {
      other: 'opening',
      field: 'reversedOn',
      lowersBalance: false,
    });
  }
}
