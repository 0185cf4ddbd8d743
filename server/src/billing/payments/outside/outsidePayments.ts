import {z} from 'zod';
import {daysBetween, formatDate} from '#common/dates';
import {centsField, dateField, line} from '#common/fields';
import {formatMoney} from '#common/money';
import type {LockedAccount} from '../../../account/records/lock';
import {alertOperator} from '../../../platform/alerts';
import {invalidField} from '../../../platform/http/problem';
import {dateAt} from '../../../platform/time';
import type {Books, Posting} from '../../books/ledger/books';
import {mayBeCounted, type RecordKind} from '../../books/ledger/held';
import {changeBooks} from '../../books/ledger/post';
import {
  AlreadyCounted,
  findRepeat,
  postAndTell,
  providerReference,
  requireAfterOpening,
  requireNotFuture,
} from '../../books/ledger/providerRecords';
import type {LedgerRow} from '../../books/ledger/tables';
import type {PaymentRow} from '../tables';
import {type AppPayment, type AppPayments, namesOf, plainName} from './appPayments';

/** How far apart two systems may date one movement of money. */
export const SAME_MONEY_DAYS = 3;

export const positiveCentsField = centsField.positive('Give an amount above zero.');

export const outsidePaymentSchema = z.object({
  amountCents: positiveCentsField,
  paidOn: dateField,
  channel: z
    .enum(['payment_center', 'mail', 'phone', 'bank', 'other'])
    .optional()
    .describe('Says that it was not made in the app.'),
  confirmationId: line(64)
    .optional()
    .describe('Any exported ID of a payment made in the app, which is not counted again.'),
});
type OutsidePayment = z.infer<typeof outsidePaymentSchema> & {reference: string};

const CHANNEL_NAMES = {
  payment_center: 'Payment at a payment center',
  mail: 'Payment by mail',
  phone: 'Payment by phone',
  bank: 'Payment from your bank',
  other: 'Payment',
};

function entryOfEcho(books: Books, payment: AppPayment, posting: Posting): LedgerRow {
  const name = `The app's payment ${payment.confirmationId}`;
  if (payment.accountId !== books.account.id) {
    throw invalidField('confirmationId', `${name} belongs to another account.`);
  }
  if (payment.amountCents !== -posting.amountCents) {
    throw invalidField('amountCents', `${name} was ${formatMoney(payment.amountCents)}.`);
  }
  const entry = books.find(`payment:${payment.confirmationId}`);
  // One that was credited before it failed has been exported, and so may well come back.
  if (payment.status === 'failed' && !entry) {
    throw invalidField('confirmationId', `${name} failed, and took no money.`);
  }
  if (!namesOf(payment).includes(plainName(providerReference(posting)))) {
    books.countAs(`payment:${payment.confirmationId}`, posting);
  }
  if (!entry) {
    throw new AlreadyCounted(`${name} is credited once it settles.`);
  }
  return entry;
}

function requireNoLookalike(
  books: Books,
  appPayments: AppPayments,
  {amountCents, paidOn, reference}: OutsidePayment,
) {
  const {account} = books;
  const dateOf = (payment: AppPayment) => dateAt(payment.createdAt, account.timeZone);
  // Its money also moves on the day of its debit, and on the day that a dispute is won.
  const daysOf = (payment: AppPayment) => [
    dateOf(payment),
    ...(payment.debitOn ? [payment.debitOn] : []),
    ...books
      .reversalsOf(`payment:${payment.confirmationId}`)
      .flatMap(entry => (entry.amountCents < 0 ? entry.date : [])),
  ];
  const lookalike = appPayments
    .of(account.id)
    .find(
      each =>
        each.amountCents === amountCents &&
        each.status !== 'failed' &&
        daysOf(each).some(day => Math.abs(daysBetween(day, paidOn)) <= SAME_MONEY_DAYS),
    );
  if (lookalike) {
    throw mayBeCounted(
      'doubtful_payment',
      `Payment ${reference} may be the app's payment ${lookalike.confirmationId}, of ${formatMoney(amountCents)} on ${formatDate(dateOf(lookalike))}. Send it with that confirmationId if it is, or with its channel if it is not.`,
      {other: lookalike.confirmationId, field: 'channel', lowersBalance: true},
    );
  }
}

export const paymentRecords = (
  appPayments: AppPayments,
): RecordKind<OutsidePayment, LedgerRow> => ({
  name: 'payment',
  keyOf: record => record.reference,
  count(books, record) {
    const {reference, channel, confirmationId} = record;
    const posting: Posting = {
      reference: `outside:${reference}`,
      kind: 'outside_payment',
      description: CHANNEL_NAMES[channel ?? 'other'],
      amountCents: -record.amountCents,
      date: record.paidOn,
    };
    const bothHaveChannel =
      channel && books.find(posting.reference)?.description !== CHANNEL_NAMES.other;
    const repeat = findRepeat(
      books,
      posting,
      bothHaveChannel ? ['amountCents', 'date', 'description'] : ['amountCents', 'date'],
    );
    function keepConfirmation() {
      if (confirmationId) {
        books.countAs(posting.reference, {
          ...posting,
          reference: `confirmation:${plainName(confirmationId)}`,
        });
      }
    }
    if (repeat) {
      keepConfirmation();
      return repeat;
    }
    const knownAs = books.counted.get(posting.reference)?.countedAs.replace('payment:', '');
    const own =
      appPayments.named(reference) ??
      appPayments.named(confirmationId) ??
      appPayments.named(knownAs);
    if (own) {
      return entryOfEcho(books, own, posting);
    }
    requireNotFuture(books, 'paidOn', 'A payment', record.paidOn);
    requireAfterOpening(books, posting);
    if (!channel) {
      requireNoLookalike(books, appPayments, record);
    }
    keepConfirmation();
    return postAndTell(books, posting, 'Payment received');
  },
});

/** A payment that a restored database had lost may have been loaded since as one made elsewhere. */
export async function absorbEchoes(locked: LockedAccount, payment: PaymentRow): Promise<void> {
  const names = namesOf(payment);
  const paidOn = dateAt(payment.createdAt, locked.account.timeZone);
  const lookalike = await changeBooks(locked, books => {
    const confirmed = names.map(name => books.counted.get(`confirmation:${name}`)?.countedAs);
    const echoes = books.entries.filter(
      entry =>
        entry.kind === 'outside_payment' &&
        (confirmed.includes(entry.reference) ||
          names.includes(plainName(providerReference(entry)))),
    );
    for (const echo of echoes) {
      books.strike(echo);
      books.countAs(`payment:${payment.confirmationId}`, echo);
    }
    const mayBeEcho = (entry: LedgerRow) =>
      entry.description === CHANNEL_NAMES.other &&
      entry.amountCents === -payment.amountCents &&
      entry.postedAt > payment.createdAt &&
      Math.abs(daysBetween(entry.date, paidOn)) <= SAME_MONEY_DAYS;
    return echoes.length === 0 && books.entries.find(mayBeEcho);
  });
  if (lookalike) {
    const {id: paymentId, confirmationId} = payment;
    await alertOperator(locked, {
      kind: 'possible_duplicate',
      key: paymentId,
      accountNumber: locked.account.accountNumber,
      paymentId,
      confirmationId,
      message: `Payment ${providerReference(lookalike)} was loaded while this one was lost, and may be the same money. If it is, reverse it as misapplied.`,
    });
  }
}
