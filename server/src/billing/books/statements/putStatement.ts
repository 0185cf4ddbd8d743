import {addDays, type CalendarDate, formatDate} from '#common/dates';
import {formatMoney, sumCents} from '#common/money';
import {type LineItem, lineItemSchema} from '#common/statements';
import {differs} from '../../../platform/collections';
import {invalidField, Problem} from '../../../platform/http/problem';
import {newId} from '../../../platform/ids';
import type {Books} from '../ledger/books';
import {totalOf} from '../ledger/entries';
import {type RecordKind, Unsettled} from '../ledger/held';
import {linesOf, type StatementRow, type Version, versionsOf} from '../ledger/statementRow';
import {requireLinesCertain} from './billedAdjustments';
import {
  findInvoice,
  identifyStatement,
  markWithdrawn,
  requireNoGap,
  withOriginals,
} from './identify';
import {isCorrection} from './isCorrection';
import type {StatementRecord} from './statementInput';
import {placeVersion, revisionOf} from './versions';

/** A statement is issued at most this long before its period starts. */
const MAX_DAYS_IN_ADVANCE = 31;

function isInOpening(
  {account: {openedOn}}: Books,
  {issuedOn, dueDate, periodStart}: StatementRecord,
) {
  if (!openedOn || issuedOn) {
    return Boolean(openedOn && issuedOn && issuedOn <= openedOn);
  }
  if (dueDate > openedOn && periodStart <= addDays(openedOn, MAX_DAYS_IN_ADVANCE)) {
    throw invalidField(
      'issuedOn',
      `Say when this was issued, since the opening balance of ${formatDate(openedOn)} may already count it.`,
    );
  }
  return dueDate <= openedOn;
}

const notAfter = (date: CalendarDate, latest: CalendarDate) => (date < latest ? date : latest);

/** A copy that leaves a detail out does not take it away, unless the taxes then no longer add up. */
function detailsOf(record: StatementRecord, stored?: StatementRow) {
  const {
    taxes,
    contractEnds = stored?.contractEnds ?? null,
    franchiseAuthority = stored?.franchiseAuthority ?? null,
  } = record;
  const keptTaxes = stored?.taxCents === record.taxCents ? stored.taxes : null;
  return {
    taxes: taxes?.length ? JSON.stringify(taxes) : keptTaxes,
    contractEnds,
    franchiseAuthority,
  };
}

function newStatement(books: Books, record: StatementRecord, version: Version): StatementRow {
  const {periodStart, periodEnd, dueDate, taxCents, issuedOn = null} = record;
  return {
    id: newId(),
    accountId: books.account.id,
    invoiceNumber: record.invoiceNumber ?? null,
    replaces: record.replaces ?? null,
    issuedOn,
    postedOn: notAfter(issuedOn ?? periodEnd, books.today),
    periodStart,
    periodEnd,
    dueDate,
    lineItems: JSON.stringify(record.lineItems),
    taxCents,
    ...detailsOf(record),
    totalCents: version.totalCents,
    amountDueCents: record.amountDueCents ?? null,
    inOpening: isInOpening(books, record) ? 1 : null,
    revision: 0,
    versions: version.revisedAt === null ? null : JSON.stringify([version]),
    voided: null,
    predatesMatching: null,
    withdrawn: null,
    isSupplement: null,
    remainingCents: 0,
    remainingDueDate: null,
    remindAt: null,
    promotionNoticeAt: null,
  };
}

/** A reference settles a doubt, so a copy that lacks it does not take it away. */
function withKnownReferences(items: LineItem[], stored: StatementRow): LineItem[] {
  const unclaimed = linesOf(stored).filter(
    old => old.reference && !items.some(item => item.reference === old.reference),
  );
  return items.map(item => {
    const at = unclaimed.findIndex(
      old => !item.reference && old.label === item.label && old.amountCents === item.amountCents,
    );
    return at < 0
      ? item
      : lineItemSchema.parse({...item, reference: unclaimed.splice(at, 1)[0]!.reference});
  });
}

function changesTo(
  books: Books,
  stored: StatementRow,
  record: StatementRecord,
  version: Version,
): Partial<StatementRow> {
  const {versions, isInForce} = placeVersion(stored, version);
  // The earliest stands, since some billing systems date a corrected copy anew.
  const issuedOn = record.issuedOn
    ? notAfter(record.issuedOn, stored.issuedOn ?? record.issuedOn)
    : stored.issuedOn;
  const movesInLedger =
    issuedOn && issuedOn !== stored.issuedOn && issuedOn > (books.account.openedOn ?? '');
  const identity = {
    invoiceNumber: record.invoiceNumber ?? stored.invoiceNumber,
    replaces: record.replaces ?? stored.replaces,
    issuedOn,
    postedOn: movesInLedger ? notAfter(issuedOn, books.today) : stored.postedOn,
    versions: versions.length > 1 || stored.versions ? JSON.stringify(versions) : null,
  };
  if (!isInForce) {
    return identity;
  }
  const {periodStart, periodEnd, dueDate, taxCents} = record;
  const {totalCents} = version;
  const lineItems = JSON.stringify(withKnownReferences(record.lineItems, stored));
  const followingTotal =
    stored.amountDueCents === null ? null : stored.amountDueCents + totalCents - stored.totalCents;
  const facts = {
    ...{periodStart, periodEnd, dueDate, lineItems, taxCents, totalCents},
    ...detailsOf(record, stored),
    amountDueCents: record.amountDueCents ?? followingTotal,
  };
  return {...identity, ...facts, revision: stored.revision + Number(isCorrection(stored, facts))};
}

/** A held copy with no `revisedAt` arrived before this one, and must not later be taken for its correction. */
function dropOvertakenCopies({held}: Books, {invoiceNumber, periodStart}: StatementRecord): void {
  for (const {kind, record, recordKey} of held.values()) {
    const copy: StatementRecord = JSON.parse(record);
    if (
      kind === 'statement' &&
      !copy.revisedAt &&
      copy.invoiceNumber === invoiceNumber &&
      copy.periodStart === periodStart
    ) {
      held.delete(recordKey);
    }
  }
}

function putStatement(books: Books, record: StatementRecord): string {
  for (const field of ['periodEnd', 'dueDate'] as const) {
    if (record[field] < record.periodStart) {
      throw invalidField(field, 'This date is before the start of the period.');
    }
  }
  if (record.taxes?.length && totalOf(record.taxes) !== record.taxCents) {
    throw invalidField(
      'taxes',
      `These add up to ${formatMoney(totalOf(record.taxes))}, but taxCents is ${formatMoney(record.taxCents)}.`,
    );
  }
  const totalCents = totalOf(record.lineItems) + record.taxCents;
  const version = {totalCents, dueDate: record.dueDate, ...revisionOf(books, record.revisedAt)};
  const stored = identifyStatement(books, record, totalCents);
  const statement = stored
    ? {...stored, ...changesTo(books, stored, record, version)}
    : newStatement(books, record, version);
  if (differs(stored, statement)) {
    const before = new Map(books.statements);
    try {
      books.statements.set(statement.id, statement);
      withOriginals(books, statement);
      markWithdrawn(books);
      if (!stored) {
        requireNoGap(books, books.statements.get(statement.id)!);
      }
      requireLinesCertain(books, statement.id);
    } catch (error) {
      books.statements.clear();
      before.forEach(row => books.statements.set(row.id, row));
      throw error;
    }
    if (versionsOf(statement).at(-1)!.revisedAt === version.revisedAt) {
      dropOvertakenCopies(books, record);
    }
  }
  return statement.id;
}

/** Whether it starts from less than our bills leave unpaid, as when a payment is missing here. */
function startsLower({statements}: Books, record: StatementRecord): boolean {
  const {amountDueCents = Infinity, lineItems, taxCents} = record;
  const unpaidCents = sumCents([...statements.values()], each =>
    each.periodEnd <= record.periodStart ? each.remainingCents : 0,
  );
  return unpaidCents > 0 && amountDueCents - totalOf(lineItems) - taxCents < unpaidCents;
}

/** Issues, re-issues or corrects a statement. Counting it gives its ID. */
export const statementRecords: RecordKind<StatementRecord, string> = {
  name: 'statement',
  keyOf: record =>
    `${record.invoiceNumber ?? ''}:${record.periodStart}:${totalOf(record.lineItems) + record.taxCents}`,
  count: putStatement,
  showsLessOwed: startsLower,
};

export const voidRecords: RecordKind<{invoiceNumber: string; revisedAt?: string | null}, void> = {
  name: 'void',
  keyOf: record => record.invoiceNumber,
  count(books, {invoiceNumber, revisedAt}) {
    const statement = findInvoice(books, invoiceNumber);
    if (!statement) {
      throw new Unsettled(
        new Problem(404, 'not_found', `This account has no invoice ${invoiceNumber} to void.`),
        false,
      );
    }
    books.changeStatement(statement, {
      voided: statement.voided ?? JSON.stringify(revisionOf(books, revisedAt)),
    });
    markWithdrawn(books);
  },
};
