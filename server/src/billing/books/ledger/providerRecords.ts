// What payments, adjustments and reversals from the provider have in common.
import {type CalendarDate, formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import {isNews} from '../../../account/notifications/notify';
import {invalidField, Problem} from '../../../platform/http/problem';
import type {Books, Posting} from './books';
import type {LedgerRow} from './tables';

/** The entry that an earlier arrival of this record made. It must agree on these facts. */
export function findRepeat(books: Books, posting: Posting, facts: (keyof Posting)[]) {
  const earlier = books.find(posting.reference);
  if (earlier && facts.some(fact => (posting[fact] ?? earlier[fact]) !== earlier[fact])) {
    throw new Problem(
      409,
      'reference_reused',
      'That reference is already recorded with other details. Post an adjustment or a reversal to change it.',
    );
  }
  return earlier;
}

export function postAndTell(books: Books, posting: Posting, title: string): LedgerRow {
  const entry = books.post(posting);
  if (isNews(entry.date, books.today)) {
    const due = entry.dueDate ? `, due ${formatDate(entry.dueDate)}` : '';
    books.notices.push({
      key: entry.reference,
      type: 'billing',
      title,
      body: `${entry.description}: ${formatMoney(Math.abs(entry.amountCents))}${due}.`,
      statesBalance: true,
      link: {screen: 'Activity'},
    });
  }
  return entry;
}

/** Not a fault: the ledger has this money by another way. */
export class AlreadyCounted extends Problem {
  /** `date` is the record's, when that is what put it within the opening balance. */
  constructor(
    detail: string,
    readonly date?: CalendarDate,
  ) {
    super(409, 'already_counted', detail);
  }
}

/** One that the opening balance counts is remembered, since a bill or a reversal may name it later. */
export function requireAfterOpening(books: Books, posting: Posting): void {
  const {openedOn} = books.account;
  if (openedOn && posting.date && posting.date <= openedOn) {
    books.countAs('opening', posting);
    throw new AlreadyCounted(
      `That is already in the opening balance of ${formatDate(openedOn)}.`,
      posting.date,
    );
  }
}

/** Those of one kind that only the opening balance counts. */
export const recordsInOpening = (books: Books, prefix: string) =>
  [...books.counted.values()].filter(
    ({countedAs, reference}) =>
      countedAs === 'opening' && reference.startsWith(prefix) && !books.find(reference),
  );

export function requireNotFuture({today}: Books, field: string, what: string, date?: CalendarDate) {
  if (date && date > today) {
    throw invalidField(field, `${what} cannot be dated in the future.`);
  }
}

/** A reference as the provider wrote it, without the kind that the ledger puts in front. */
export const providerReference = ({reference}: {reference: string}) =>
  reference.replace(/^\w+:/, '');
