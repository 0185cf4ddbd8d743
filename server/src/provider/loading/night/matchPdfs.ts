// Finds the invoice of each PDF in a batch, in four queries, and says what is to become of the file.
import {inFileName} from '#common/statements';
import {withMoneyLeftOut} from '../../../billing/books/ledger/missingMoney';
import {digestOfPdf, noSuchInvoice} from '../../../billing/books/statements/providerPdfs';
import {groupBy} from '../../../platform/collections';
import type {Reader} from '../../../platform/db/database';
import type {Problem} from '../../../platform/http/problem';
import type {FoundPdf} from './folder';
import type {Night} from './night';

export type ReadPdf = FoundPdf & {bytes: Buffer};
export type PdfOutcome = 'attached' | 'unchanged' | 'outdated' | 'waiting' | Problem;

export const invoiceKey = (accountNumber: string, invoiceNumber: string) =>
  `${accountNumber}_${inFileName(invoiceNumber).toLowerCase()}`;

async function withInvoices(db: Reader, files: ReadPdf[]) {
  const invoices = await db
    .selectFrom('accounts')
    .innerJoin('statements', 'accountId', 'accounts.id')
    .select(['statements.id', 'accountNumber', 'invoiceNumber', 'revision', 'withdrawn'])
    .where(
      'accountNumber',
      'in',
      files.map(file => file.accountNumber),
    )
    .execute();
  const byKey = groupBy(invoices, each => invoiceKey(each.accountNumber, each.invoiceNumber ?? ''));
  return files.map(file => {
    const key = invoiceKey(file.accountNumber, file.invoiceNumber);
    const alike = byKey.get(key) ?? [];
    const exact = alike.find(each => each.invoiceNumber === file.invoiceNumber);
    return {file, key, invoice: exact ?? (alike.length === 1 ? alike[0] : undefined)};
  });
}

async function heldInvoices(db: Reader, numbers: string[]): Promise<Set<string>> {
  const held = await db
    .selectFrom('accounts')
    .innerJoin('held_records', 'accountId', 'accounts.id')
    .select(['accountNumber', 'record', 'held_records.status'])
    .where('accountNumber', 'in', numbers)
    .execute();
  return new Set(
    held
      .filter(row => row.status === 'held')
      .map(row => invoiceKey(row.accountNumber, JSON.parse(row.record).invoiceNumber ?? '')),
  );
}

export async function matchPdfs(db: Reader, files: ReadPdf[], night: Night, now: number) {
  const numbers = files.map(file => file.accountNumber);
  const matched = await withInvoices(db, files);
  const seen = await db
    .selectFrom('seen_pdfs')
    .selectAll()
    .where(
      'statementId',
      'in',
      matched.map(({invoice}) => invoice?.id ?? ''),
    )
    .execute();
  const seenAt = new Map(seen.map(row => [row.statementId + row.digest, row.revision]));
  const [held, leftOut] = [
    await heldInvoices(db, numbers),
    await withMoneyLeftOut(db, numbers, now),
  ];

  function outcomeOf({file, key, invoice}: (typeof matched)[number]): PdfOutcome {
    const cameTonight = night.invoicesInFiles?.has(key);
    // Rows that are held or left out may be the very correction that this file shows.
    const mayLackRows =
      held.has(key) ||
      night.missingMoney.has(file.accountNumber) ||
      (leftOut.has(file.accountNumber) && !cameTonight);
    if (mayLackRows) {
      return 'waiting';
    }
    if (!invoice) {
      return night.dryRun && cameTonight ? 'attached' : noSuchInvoice(file.invoiceNumber);
    }
    const seenRevision = seenAt.get(invoice.id + digestOfPdf(file.bytes));
    if (invoice.withdrawn || (seenRevision ?? invoice.revision) !== invoice.revision) {
      return 'outdated';
    }
    return seenRevision === undefined ? 'attached' : 'unchanged';
  }
  return matched.map(each => ({...each, outcome: outcomeOf(each)}));
}
