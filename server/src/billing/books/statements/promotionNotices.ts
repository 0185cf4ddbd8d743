import {addDays, daysBetween, formatDate} from '#common/dates';
import {describeNewPrice, describeNewTotal} from '#common/statements';
import {countOf} from '#common/words';
import {morningAfterNight, morningOf} from '../../../account/notifications/daytime';
import {notify} from '../../../account/notifications/notify';
import {type AccountAt, type LockedAccount, withAccount} from '../../../account/records/lock';
import {groupBy} from '../../../platform/collections';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {isRegular} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {rankStatements} from '../ledger/figures';
import {linesOf, type StatementRow} from '../ledger/statementRow';
import {comingPromotions, endingPromotions, WARNING_DAYS} from './promotions';
import {findStatement} from './read';

/** The morning of the first day to tell of a promotion. With `isNew`, a day that was missed is today. */
function nextTurn(statement: StatementRow, {account, today}: AccountAt, isNew = false) {
  const [day] = comingPromotions(linesOf(statement), today)
    .flatMap(({endsOn}) => WARNING_DAYS.map(days => addDays(endsOn, -days)))
    .filter(date => isNew || date > today)
    .sort();
  return day ? morningOf(day, account.timeZone) : null;
}

/** Only the newest bills speak for a promotion, since a later one may have extended or dropped it. */
export function schedulePromotionNotices(books: Books): void {
  const all = [...books.statements.values()];
  const isAsStored = ({lineItems, withdrawn}: StatementRow, at: number) => {
    const stored = books.stored.statements[at];
    return stored?.lineItems === lineItems && stored.withdrawn === withdrawn;
  };
  if (all.every(isAsStored)) {
    return;
  }
  const newestStart = rankStatements(books).find(isRegular)?.periodStart ?? '';
  for (const statement of books.statements.values()) {
    const {withdrawn, periodEnd, lineItems} = statement;
    const mayTell = !withdrawn && periodEnd > newestStart && lineItems.includes('promotionEnds');
    const promotionNoticeAt = mayTell ? nextTurn(statement, books, true) : null;
    books.changeStatement(statement, {promotionNoticeAt});
  }
}

/** One notice for each end date. Its key lets each of the two go once, whichever bill carries it. */
async function tellOfEndings(locked: LockedAccount, statement: StatementRow): Promise<void> {
  const ending = endingPromotions(linesOf(statement), statement.totalCents, locked.today);
  for (const [endsOn, promotions] of groupBy(ending, promotion => promotion.endsOn)) {
    const daysLeft = daysBetween(locked.today, endsOn);
    const subject =
      promotions.length > 1 ? `${promotions.length} promotions end` : 'A promotion ends';
    const prices = promotions.map(
      each => `${each.label}: the promotion ends ${formatDate(endsOn)}. ${describeNewPrice(each)}`,
    );
    await notify(locked, {
      key: `promotion:${endsOn}:${WARNING_DAYS.findLast(days => daysLeft <= days)}`,
      type: 'billing',
      title: `${subject} ${daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`}`,
      body: [...prices, describeNewTotal(promotions.at(-1)!)].join(' '),
      link: {screen: 'Billing'},
    });
  }
}

export const promotionNotices = sweepDueRows({
  table: 'statements',
  dueAt: 'promotionNoticeAt',
  work: (services, {id, accountId}) =>
    withAccount(services, accountId, async locked => {
      const {tx, now, account} = locked;
      const statement = await findStatement(tx, account, id);
      // A later bill may have come since this turn was taken.
      if (statement.promotionNoticeAt === null) {
        return;
      }
      const morning = morningAfterNight(now, account.timeZone);
      if (!morning && account.status !== 'closed') {
        await tellOfEndings(locked, statement);
      }
      await tx
        .updateTable('statements')
        .set({promotionNoticeAt: morning ?? nextTurn(statement, locked)})
        .where('id', '=', id)
        .execute();
    }),
});
