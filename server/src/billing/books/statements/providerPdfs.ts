// The provider's own PDF of a bill. It is stored with the statement's revision and served only
// while that stands, so a correction detaches it without a query.
import {createHash} from 'node:crypto';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../../platform/db/database';
import {Problem} from '../../../platform/http/problem';
import type {StatementRow} from '../ledger/statementRow';

export const MAX_PDF_BYTES = 10 * 1024 * 1024;
/** A row, even written as hex, is well under the smallest packet limit that MySQL comes with. */
const PART_BYTES = 128 * 1024;
/** PDF readers look this far into each end of a file for its marks. */
const MARK_WITHIN = 1024;

declare module '../../../platform/db/tables' {
  interface Tables {
    pdf_parts: {statementId: string; position: number; revision: number; bytes: Buffer};
    /** Each file that a statement has had, so that one left in the folder is not attached again. */
    seen_pdfs: {statementId: string; digest: string; revision: number};
  }
}

type Invoice = Pick<StatementRow, 'id' | 'revision'>;

export const digestOfPdf = (pdf: Buffer) => createHash('sha256').update(pdf).digest('hex');

export function faultInPdf(bytes: Buffer): Problem | undefined {
  if (!bytes.subarray(0, MARK_WITHIN).includes('%PDF-')) {
    return new Problem(400, 'not_a_pdf', 'This is not a PDF: it does not begin with %PDF-.');
  }
  if (!bytes.subarray(-MARK_WITHIN).includes('%%EOF')) {
    return new Problem(400, 'not_a_pdf', 'This PDF is cut short: it does not end with %%EOF.');
  }
}

export const noSuchInvoice = (number: string) =>
  new Problem(404, 'not_found', `This account has no invoice ${number}. Send that first.`);

/** The account must be locked, and the invoice read since. */
export async function attachPdf(tx: Tx, {id: statementId, revision}: Invoice, pdf: Buffer) {
  await tx.deleteFrom('pdf_parts').where('statementId', '=', statementId).execute();
  for (let position = 0; position * PART_BYTES < pdf.length; position += 1) {
    const bytes = pdf.subarray(position * PART_BYTES, (position + 1) * PART_BYTES);
    await tx.insertInto('pdf_parts').values({statementId, position, revision, bytes}).execute();
  }
  await replaceRows(
    tx,
    'seen_pdfs',
    ['statementId', 'digest', 'revision'],
    [statementId, digestOfPdf(pdf), revision],
  );
}

/** One query, so that a file being replaced meanwhile is never served in halves. */
export async function readProviderPdf(db: Reader, statementId: string): Promise<Buffer | null> {
  const parts = await db
    .selectFrom('pdf_parts')
    .innerJoin('statements', 'statements.id', 'statementId')
    .select(['position', 'bytes'])
    .where('statementId', '=', statementId)
    .whereRef('pdf_parts.revision', '=', 'statements.revision')
    .where('withdrawn', 'is', null)
    .execute();
  // Sorted here, since MySQL's sort buffer is too small for such rows.
  parts.sort((a, b) => a.position - b.position);
  return parts.length > 0 ? Buffer.concat(parts.map(part => part.bytes)) : null;
}
