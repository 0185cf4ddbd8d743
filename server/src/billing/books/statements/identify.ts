import {invalidField} from '../../../platform/http/problem';
import {describeStatement, overlap} from '../ledger/bills';
import type {Books} from '../ledger/books';
import {mayBeCounted} from '../ledger/held';
import {type StatementRow, versionsOf} from '../ledger/statementRow';
import type {StatementRecord} from './statementInput';

export const findInvoice = ({statements}: Books, invoiceNumber?: string | null) =>
  invoiceNumber
    ? [...statements.values()].find(each => each.invoiceNumber === invoiceNumber)
    : undefined;

/** The statement, then each one that it stands in for, back to the original. */
export function withOriginals(books: Books, statement: StatementRow): StatementRow[] {
  const chain = [statement];
  for (let earlier; (earlier = findInvoice(books, chain.at(-1)!.replaces)); chain.push(earlier)) {
    if (chain.includes(earlier)) {
      throw invalidField('replaces', 'An invoice cannot replace itself, or one that replaces it.');
    }
  }
  return chain;
}

function overlapping(other: StatementRow, totalCents: number) {
  const advice = other.invoiceNumber
    ? 'Give this one'
    : 'Send that one again with its invoiceNumber, and give this one';
  return mayBeCounted(
    'overlapping_statement',
    `This overlaps ${describeStatement(other)}, and may be the same bill. ${advice} its own invoiceNumber, with replaces if it is a re-issue.`,
    {
      other: other.invoiceNumber ?? other.periodStart,
      field: 'invoiceNumber',
      lowersBalance: totalCents < other.totalCents,
    },
  );
}

/** The stored statement that this is a copy or a version of, or none when it is a new one. */
export function identifyStatement(books: Books, record: StatementRecord, totalCents: number) {
  const {invoiceNumber, replaces, periodStart, periodEnd} = record;
  const numbered = findInvoice(books, invoiceNumber);
  if (numbered) {
    return numbered;
  }
  const rivals = [...books.statements.values()].filter(
    each => !(invoiceNumber && each.invoiceNumber) && overlap(each, record),
  );
  const sameStart = rivals.filter(
    each => each.periodStart === periodStart && !(replaces && each.invoiceNumber === replaces),
  );
  const copied = sameStart.find(
    each =>
      each.periodEnd === periodEnd &&
      versionsOf(each).some(version => version.totalCents === totalCents),
  );
  const inForce = rivals.filter(
    each => !each.withdrawn && !(replaces && each.invoiceNumber === replaces),
  );
  // Beside a second invoice, a shared start does not say which of them this changes.
  const corrected = inForce.filter(
    each =>
      !invoiceNumber && sameStart.includes(each) && (!each.invoiceNumber || inForce.length === 1),
  );
  const same = copied ?? (corrected.length === 1 ? corrected[0] : undefined);
  if (!same && inForce[0]) {
    throw overlapping(inForce[0], totalCents);
  }
  return same;
}

/**
 * A bill may be re-issued twice. While the one in the middle is missing, the first and the last
 * would both count.
 */
export function requireNoGap(books: Books, arriving: StatementRow): void {
  const mayReplace = (later: StatementRow, earlier: StatementRow) => {
    const root = withOriginals(books, later).at(-1)!;
    return earlier.postedOn <= root.postedOn ? root.replaces : null;
  };
  for (const other of arriving.withdrawn ? [] : books.statements.values()) {
    const isRival = other.id !== arriving.id && !other.withdrawn && overlap(other, arriving);
    const missing = isRival && (mayReplace(arriving, other) ?? mayReplace(other, arriving));
    if (missing) {
      throw mayBeCounted(
        'missing_original',
        `This overlaps ${describeStatement(other)}, and one may stand in for the other by way of invoice ${missing}, which is not here. Send that invoice too.`,
        {
          other: other.invoiceNumber ?? other.periodStart,
          field: 'replaces',
          lowersBalance: arriving.replaces !== null,
        },
      );
    }
  }
}

export function markWithdrawn(books: Books): void {
  const replaced = new Set([...books.statements.values()].flatMap(each => each.replaces ?? []));
  for (const statement of books.statements.values()) {
    const ifVoided = statement.voided ? 'void' : null;
    books.changeStatement(statement, {
      withdrawn: replaced.has(statement.invoiceNumber ?? '') ? 'replaced' : ifVoided,
    });
  }
}
