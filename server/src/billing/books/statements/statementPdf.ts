import type {Account} from '#common/accounts';
import {formatDate, formatDay, formatPeriod} from '#common/dates';
import {formatBalance, formatMoney, sumCents} from '#common/money';
import {groupLineItems, type LineItem, type Statement} from '#common/statements';
import {totalOf} from '../ledger/entries';
import type {AccountSummary} from './accountSummary';
import {Paper} from './paper';

interface StatementDocument {
  account: Account;
  statement: Statement;
  summary: AccountSummary | null;
  notices: string[];
}

function noteOf({explanation, promotionEnds}: LineItem): string {
  const promotion = promotionEnds && `Promotion ends ${formatDate(promotionEnds)}.`;
  return [explanation, promotion].filter(Boolean).join(' ');
}

function dueNote({dueDate}: Statement, {amountDueCents, earlier}: AccountSummary): string {
  const pastDueCents = totalOf(earlier.filter(part => part.isPastDue));
  if (amountDueCents <= 0) {
    return 'No payment is needed';
  }
  if (pastDueCents > 0) {
    return `${formatMoney(pastDueCents)} is past due`;
  }
  return earlier.length > 0 ? 'Due on the dates below' : `Due ${formatDate(dueDate)}`;
}

function addSummary(paper: Paper, statement: Statement, summary: AccountSummary): void {
  const amountDue = formatBalance(summary.amountDueCents);
  paper.letterhead({
    label: 'Amount due',
    value: amountDue,
    note: dueNote(statement, summary),
  });

  paper.heading('Account summary');
  paper.row('Previous balance', formatMoney(summary.previousBalanceCents));
  for (const entry of summary.between) {
    paper.row(`${entry.description}, ${formatDay(entry.date)}`, formatMoney(entry.amountCents));
  }
  if (summary.between.length === 0) {
    paper.row('Payments', formatMoney(0));
  }
  paper.row('New charges', formatMoney(statement.totalCents));
  paper.row('Amount due', amountDue, {bold: true});
  for (const {date, amountCents, isPastDue} of summary.earlier) {
    paper.row(
      `${isPastDue ? 'Past due since' : 'Due'} ${formatDate(date)}`,
      formatMoney(amountCents),
    );
  }
  const restCents = summary.amountDueCents - totalOf(summary.earlier);
  if (summary.earlier.length > 0 && restCents > 0) {
    paper.row(`Due ${formatDate(statement.dueDate)}`, formatMoney(restCents));
  }
  paper.paragraph('Payments made after this statement was issued are in the app, under Activity.');
}

export function statementPdf({account, statement, summary, notices}: StatementDocument) {
  const period = formatPeriod(statement.periodStart, statement.periodEnd);
  const paper = new Paper(`Statement for ${period}`, account);
  if (summary) {
    addSummary(paper, statement, summary);
  } else if (statement.withdrawn) {
    paper.letterhead({
      label: 'This statement was',
      value: statement.withdrawn === 'void' ? 'Cancelled' : 'Replaced',
      note: 'Nothing is owed on it',
    });
  } else {
    paper.letterhead({
      label: 'New charges',
      value: formatMoney(statement.totalCents),
      note: `Due ${formatDate(statement.dueDate)}`,
    });
    paper.paragraph("This copy shows the period's charges only. Your balance is in the app.");
  }

  paper.heading('New charges');
  for (const {name, items} of groupLineItems(statement.lineItems)) {
    if (name) {
      paper.row(name, formatMoney(sumCents(items, item => item.amountCents)), {bold: true});
    }
    for (const item of items) {
      paper.row(item.label, formatMoney(item.amountCents), {note: noteOf(item)});
    }
  }
  paper.row('Taxes', formatMoney(statement.taxCents), {
    bold: statement.lineItems.some(item => item.group),
  });
  paper.row('Total new charges', formatMoney(statement.totalCents), {bold: true});

  if (notices.length > 0) {
    paper.heading('Notices');
    notices.forEach(notice => paper.paragraph(notice));
  }
  return paper.finish();
}

declare module '../../../platform/pdf/printer' {
  interface Documents {
    statementPdf: StatementDocument;
  }
}
