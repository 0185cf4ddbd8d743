// What one account's coming charges should now be. Nothing here reads or writes.
import type {CalendarDate} from '#common/dates';
import type {Due} from '../../../account/records/dues';
import type {Books} from '../../books/ledger/books';
import type {LedgerRow} from '../../books/ledger/tables';
import {announcementOf} from './announce';
import {collectibleOf} from './collectible';
import {
  billName,
  billsOf,
  type Collectible,
  formerNames,
  priceRuns,
  scheduleBills,
} from './schedule';
import type {RunRow} from './tables';
import {reasonToSkip, type Terms} from './terms';

const reopensBill = (entry: LedgerRow) => entry.reason === 'misapplied' && entry.amountCents > 0;

/** A bill that is past due waits for the next announcement, unless it has only just come or reopened. */
function billsToAnnounce(
  runs: RunRow[],
  collectible: Collectible,
  news: LedgerRow[],
  terms: Terms,
  {account, today}: Books,
): Due[] {
  const isReopened = news.some(reopensBill);
  const priced = priceRuns(runs, collectible);
  return collectible.dues.filter(due => {
    const own = priced.find(({run}) => billsOf(run).includes(billName(due)));
    return own
      ? (isReopened && own.owedCents > own.run.announcedCents) ||
          (own.run.reconsiderAt && !reasonToSkip(own.run, terms, account))
      : isReopened ||
          due.dueDate > today ||
          news.some(entry => entry.statementId === due.statementId) ||
          runs.some(run => formerNames(run, due, collectible.dues).length > 0);
  });
}

interface Enrollment {
  books: Books;
  terms: Terms & {plannedThrough: number};
  /** The runs that are open, and those closed before their day. */
  stored: RunRow[];
  chargingCents: number;
  lastCents?: number;
  /** The due date that the form showed, when the subscriber is agreeing to terms. */
  seenDate?: CalendarDate;
}

/** An amount and its day are set only together with their notice, and no charge passes what was announced. */
export function reviseRuns({books, terms, stored, chargingCents, lastCents, seenDate}: Enrollment) {
  const {account, today, now} = books;
  const before = stored.filter(run => run.runAt !== null && !run.paymentId);
  const spentDays = stored.flatMap(run => (before.includes(run) ? [] : run.dueDate));
  const collectible = collectibleOf(books, chargingCents);
  const news = books.ledger.filter(
    entry =>
      entry.position > terms.plannedThrough && (entry.kind === 'statement' || reopensBill(entry)),
  );
  const bills = billsToAnnounce(before, collectible, news, terms, books);

  let runs = before;
  // With another charge to come first, the last one will no longer be the last.
  const needsNoNotice = (dueDate: CalendarDate, amountCents: number) =>
    dueDate === seenDate ||
    (amountCents === lastCents &&
      runs.every(run => run.dueDate >= dueDate || run.announcedCents === lastCents));
  const announced = new Set<string>();
  for (const date of new Set(bills.map(due => due.dueDate))) {
    const {others, run} = scheduleBills(
      runs,
      bills.filter(due => due.dueDate === date),
      {...collectible, account, today, needsNoNotice},
    );
    if (run.announcedCents > 0 && !spentDays.includes(run.dueDate)) {
      runs = [...others, run];
      announced.add(run.id);
    }
  }
  runs = priceRuns(runs, collectible).map(({run}) =>
    announced.has(run.id)
      ? {...run, reconsiderAt: reasonToSkip(run, terms, account) ? now : null}
      : run,
  );
  const notices = runs.flatMap(run =>
    announced.has(run.id) && run.amountCents > 0
      ? {account, notice: announcementOf(run, terms, account)}
      : [],
  );
  return {before, runs, notices, plannedThrough: news.at(-1)?.position};
}
