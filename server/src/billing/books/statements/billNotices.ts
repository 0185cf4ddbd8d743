import {formatDate} from '#common/dates';
import {formatMoney} from '#common/money';
import {statementMonth} from '#common/statements';
import type {Notice} from '../../../account/notifications/notify';
import type {Books} from '../ledger/books';
import {totalOf} from '../ledger/entries';
import type {StatementRow} from '../ledger/statementRow';
import {findInvoice} from './identify';

function wordingOf(books: Books, statement: StatementRow, before?: StatementRow) {
  const {id, totalCents, dueDate, withdrawn} = statement;
  const total = formatMoney(totalCents);
  if (withdrawn) {
    const body =
      totalCents > 0
        ? `You do not owe its ${total}. Anything that you paid toward it is now a credit.`
        : 'It no longer counts.';
    return (
      withdrawn === 'void' &&
      before &&
      !before.withdrawn && {key: `statement:${id}:void`, event: 'was cancelled', body}
    );
  }
  const original = findInvoice(books, statement.replaces);
  const shown = before ?? books.stored.statements.find(each => each.id === original?.id);
  const due = totalOf(books.ledger) > 0 && totalCents > 0 ? `, due ${formatDate(dueDate)}` : '';
  if (!shown) {
    // One that is already past due is being loaded late, and is no news unless no paper went out.
    const {paperlessSince} = books.account;
    return (
      (dueDate >= books.today || (paperlessSince && statement.postedOn >= paperlessSince)) && {
        key: `statement:${id}`,
        event: 'is ready',
        body: `The total is ${total}${due}.`,
      }
    );
  }
  const was = formatMoney(shown.totalCents);
  return before
    ? shown.totalCents !== totalCents && {
        key: `statement:${id}:${statement.revision}`,
        event: 'was corrected',
        body: `The total went from ${was} to ${total}.`,
      }
    : {
        key: `statement:${id}`,
        event: 'was issued again',
        body: `It replaces the one for ${was}. The total is ${total}${due}.`,
      };
}

/** Tells of the statements whose entries have just changed, as they stand once all records are in. */
export function billNotices(books: Books): Notice[] {
  const touched = new Set(
    books.ledger.slice(books.stored.ledger.length).map(entry => entry.statementId),
  );
  return [...touched].flatMap(statementId => {
    const statement = books.statements.get(statementId ?? '');
    const wording =
      statement &&
      wordingOf(
        books,
        statement,
        books.stored.statements.find(each => each.id === statementId),
      );
    return wording
      ? {
          key: wording.key,
          type: 'billing',
          title: `Your ${statementMonth(statement)} statement ${wording.event}`,
          body: wording.body,
          statesBalance: true,
          isMandatory: Boolean(books.account.paperlessSince),
          link: {screen: 'Statement', params: {statementId: statement.id}},
        }
      : [];
  });
}

declare module '../../../account/records/tables' {
  interface AccountRow {
    /** Set while no paper bill is sent. It is on the account so that a bill run needs no look-up. */
    paperlessSince?: string | null;
  }
}
