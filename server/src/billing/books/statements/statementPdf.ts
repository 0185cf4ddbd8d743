import type {Account} from '#common/accounts';
import {chargeSections, taxSection} from '#common/billLayout';
import {formatDate, formatDay, formatPeriod} from '#common/dates';
import {formatBalance, formatMoney} from '#common/money';
import type {Statement} from '#common/statements';
import {totalOf} from '../ledger/entries';
import type {AccountSummary} from './accountSummary';
import {Paper} from './paper';

interface StatementDocument {
  account: Account;
  statement: Statement;
  summary: AccountSummary | null;
  notices: string[];
  remitAddress: string[];
}

/** Each only if the provider sent it. */
const factsOf = ({invoiceNumber, issuedOn, contractEnds}: Partial<Statement>) =>
  [
    invoiceNumber && `Invoice number ${invoiceNumber}`,
    issuedOn && `Issued ${formatDate(issuedOn)}`,
    contractEnds && `Contract ends ${formatDate(contractEnds)}`,
  ].flatMap(fact => fact || []);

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
  paper.letterhead(
    {
      label: 'Amount due',
      value: amountDue,
      note: dueNote(statement, summary),
    },
    factsOf(statement),
  );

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

function addCharges(paper: Paper, statement: Statement): void {
  const charges = chargeSections(statement);
  paper.heading('New charges');
  const sections = [...charges, taxSection(statement)];
  const lastRow = sections.flatMap(section => section.rows).at(-1);
  for (const {name, rows} of sections) {
    if (name) {
      paper.row(name, formatMoney(totalOf(rows)), {bold: true});
    }
    // Among groups, a lone tax is set as one too, or it would read as a line of the last.
    const bold = !name && Boolean(charges[0]?.name);
    for (const row of rows) {
      const {label, amountCents, note, parts = []} = row;
      paper.row(label, formatMoney(amountCents), {
        note,
        bold,
        staysWithNext: bold || row === lastRow,
      });
      for (const part of parts) {
        paper.row(part.label, formatMoney(part.amountCents), {note: part.note, isPart: true});
      }
    }
  }
  paper.row('Total new charges', formatMoney(statement.totalCents), {
    bold: true,
    staysWithNext: false,
  });
}

export function statementPdf({
  account,
  statement,
  summary,
  notices,
  remitAddress,
}: StatementDocument) {
  const period = formatPeriod(statement.periodStart, statement.periodEnd);
  const paper = new Paper(`Statement for ${period}`, account);
  if (summary) {
    addSummary(paper, statement, summary);
  } else if (statement.withdrawn) {
    paper.letterhead(
      {
        label: 'This statement was',
        value: statement.withdrawn === 'void' ? 'Cancelled' : 'Replaced',
        note: 'Nothing is owed on it',
      },
      factsOf(statement),
    );
  } else {
    paper.letterhead(
      {
        label: 'New charges',
        value: formatMoney(statement.totalCents),
        note: `Due ${formatDate(statement.dueDate)}`,
      },
      factsOf(statement),
    );
    paper.paragraph("This copy shows the period's charges only. Your balance is in the app.");
  }

  addCharges(paper, statement);
  if (statement.franchiseAuthority) {
    paper.heading('Your franchise authority');
    paper.paragraph(statement.franchiseAuthority);
  }
  if (notices.length > 0) {
    paper.heading('Notices');
    notices.forEach(notice => paper.paragraph(notice));
  }
  if (remitAddress.length > 0 && summary && summary.amountDueCents > 0) {
    paper.stub({
      payee: remitAddress,
      facts: [
        ...factsOf({invoiceNumber: statement.invoiceNumber}),
        `Amount due ${formatMoney(summary.amountDueCents)}`,
        summary.earlier.length > 0
          ? 'Due on the dates in the account summary'
          : `Due ${formatDate(statement.dueDate)}`,
      ],
      advice:
        'Write your account number on the check. If you have paid since, or use AutoPay, see your balance in the app first.',
    });
  }
  return paper.finish();
}

declare module '../../../platform/pdf/printer' {
  interface Documents {
    statementPdf: StatementDocument;
  }
}
