import {z} from 'zod';
import {centsField, dateField} from '#common/fields';
import {formatMoney, sumCents} from '#common/money';
import {type LineItem, lineItemSchema} from '#common/statements';
import {accountNumber} from '../../../account/records/accountCells';
import {compareText, groupBy} from '../../../platform/collections';
import * as cells from '../../../platform/csv/cells';
import {optional, type RowOf} from '../../../platform/csv/columns';
import {date, dateAndTime} from '../../../platform/csv/dateCells';
import {invalidField, parseInput} from '../../../platform/http/problem';
import {type AccountFile, booksImport} from '../ledger/booksImport';
import {totalOf} from '../ledger/entries';
import {findInvoice} from './identify';
import {postBills} from './postBills';
import {statementRecords, voidRecords} from './putStatement';
import {
  franchiseAuthorityField,
  invoiceNumberField,
  MAX_LINE_ITEMS,
  type StatementRecord,
  TOO_MANY_LINES,
} from './statementInput';
import {amountDueIn, broughtForwardCents, type SummaryRole, summaryRoleOf} from './summaryRows';

const rules = lineItemSchema.shape;

/** The header must have it, but a row that only voids an invoice may leave it blank. */
const unlessVoid = <Value>(reader: cells.CellReader, rule: z.ZodType<Value>) => ({
  ...optional(reader, rule),
  isRequired: true,
});

const dateOrTime: cells.CellReader = (cell, ...style) =>
  ((cell.includes(':') ? dateAndTime : date) as cells.CellReader)(cell, ...style);

/** A row is one line of a statement, and repeats the statement's own facts. */
const columns = {
  accountNumber,
  issuedOn: unlessVoid(date, dateField),
  periodStart: unlessVoid(date, dateField),
  periodEnd: unlessVoid(date, dateField),
  dueDate: unlessVoid(date, dateField),
  total: unlessVoid(cells.money, centsField),
  label: unlessVoid(cells.text, rules.label),
  amount: unlessVoid(cells.money, rules.amountCents),
  type: optional(cells.word, z.enum(['charge', 'tax', 'summary', 'total_due'])),
  group: optional(cells.text, rules.group),
  explanation: optional(cells.text, rules.explanation),
  reference: optional(cells.identifier, rules.reference),
  promotionEnds: optional(date, rules.promotionEnds),
  afterPromotion: optional(cells.money, rules.afterPromotionCents),
  tvProgramming: optional(cells.flag, z.boolean()),
  contractEnds: optional(date, dateField),
  franchiseAuthority: optional(cells.text, franchiseAuthorityField),
  invoiceNumber: optional(cells.identifier, invoiceNumberField),
  replaces: optional(cells.identifier, invoiceNumberField),
  revisedAt: optional(
    dateOrTime,
    z.union([dateField, z.iso.datetime({offset: true, local: true})], 'Give a real date or time.'),
  ),
  amountDue: optional(cells.money, centsField),
  void: optional(cells.flag, z.boolean()),
};
type Row = RowOf<typeof columns>;

const NEEDED = [
  'issuedOn',
  'periodStart',
  'periodEnd',
  'dueDate',
  'total',
  'label',
  'amount',
] as const;
type Line = Row & {[Field in (typeof NEEDED)[number]]: NonNullable<Row[Field]>};

const blankIn = (row: Row) => NEEDED.filter(field => row[field] === null);

const toLineItem = (row: Line): LineItem => ({
  label: row.label,
  amountCents: row.amount,
  group: row.group ?? undefined,
  explanation: row.explanation ?? undefined,
  reference: row.reference ?? undefined,
  promotionEnds: row.promotionEnds ?? undefined,
  afterPromotionCents: row.afterPromotion ?? undefined,
  tvProgramming: row.tvProgramming || undefined,
});

function roleOf({type, label}: Line): SummaryRole | null {
  return type === 'total_due'
    ? 'due'
    : (summaryRoleOf(label) ?? (type === 'summary' ? 'subtotal' : null));
}

function toRecord(lines: [Line, ...Line[]]): StatementRecord {
  const [{issuedOn, periodStart, periodEnd, dueDate, total, ...first}] = lines;
  const rows = lines.map(each => ({role: roleOf(each), amountCents: each.amount}));
  const charges = lines.filter((_, at) => !rows[at]!.role);
  const sum = sumCents(charges, each => each.amount);
  // A missing or repeated line would otherwise be posted as a correction.
  if (total !== sum && total - sum !== broughtForwardCents(rows)) {
    throw invalidField(
      'total',
      `This statement's lines add up to ${formatMoney(sum)}, not ${formatMoney(total)}. The total is its own charges and taxes, or those with its rows of previous balance and payments.`,
    );
  }
  if (charges.length > MAX_LINE_ITEMS) {
    throw invalidField('lineItems', TOO_MANY_LINES);
  }
  const taxes = charges
    .filter(each => each.type === 'tax')
    .map(({label, amount}) => ({label, amountCents: amount}));
  return {
    issuedOn,
    periodStart,
    periodEnd,
    dueDate,
    lineItems: charges.filter(each => each.type !== 'tax').map(toLineItem),
    taxCents: totalOf(taxes),
    taxes,
    contractEnds: lines.find(each => each.contractEnds)?.contractEnds,
    franchiseAuthority: lines.find(each => each.franchiseAuthority)?.franchiseAuthority,
    invoiceNumber: first.invoiceNumber ?? undefined,
    replaces: first.replaces ?? undefined,
    revisedAt: first.void ? undefined : (first.revisedAt ?? undefined),
    amountDueCents: amountDueIn(rows, sum, first.amountDue) ?? (total === sum ? undefined : total),
  };
}

async function countLines(file: AccountFile, rows: [Row, ...Row[]]) {
  const {findings} = file;
  const faultsBefore = findings.faults.length;
  for (const row of rows) {
    blankIn(row).forEach(field => findings.fault(row, field, 'This needs a value.'));
    findings.requireAgreement(rows[0], row, [
      'issuedOn',
      'periodStart',
      'periodEnd',
      'dueDate',
      'total',
      'replaces',
      'amountDue',
    ]);
    if (row.promotionEnds) {
      await findings.attempt(row, async () => parseInput(lineItemSchema, toLineItem(row as Line)));
    }
  }
  // These may be on one row alone, such as the line that is under contract.
  for (const field of ['contractEnds', 'franchiseAuthority'] as const) {
    const [first, ...others] = rows.filter(row => row[field]);
    others.forEach(row => findings.requireAgreement(first!, row, [field]));
  }
  if (findings.faults.length === faultsBefore) {
    await file.count(rows[0], statementRecords, () => toRecord(rows as [Line, ...Line[]]));
  }
}

async function countVoid(file: AccountFile, rows: [Row, ...Row[]]) {
  const [{invoiceNumber, revisedAt, issuedOn}] = rows;
  if (!invoiceNumber) {
    return file.findings.fault(rows[0], 'invoiceNumber', 'Say which invoice is void.');
  }
  const isNew =
    !findInvoice(file.books, invoiceNumber) && rows.every(row => blankIn(row).length === 0);
  if (isNew) {
    await countLines(file, rows);
  }
  // History that is void when we first see it was not in the opening balance either.
  const isHistory = isNew && issuedOn! <= (file.books.account.openedOn ?? '');
  await file.count(rows[0], voidRecords, () => ({
    invoiceNumber,
    revisedAt: revisedAt ?? (isHistory ? issuedOn : null),
  }));
}

export const statementsImport = booksImport({
  columns,
  batchRows: 600,
  mayClash: row => Boolean(row.replaces || row.void),
  async apply(file, rows) {
    if (!file.hasOpened(rows[0])) {
      return;
    }
    const versions = groupBy(
      rows,
      row => `${row.invoiceNumber ?? row.periodStart} ${row.revisedAt} ${Boolean(row.void)}`,
    );
    if (
      !file.findings.requireFew(
        [...versions.values()].map(([first]) => first),
        'statements',
      )
    ) {
      return;
    }
    const orderOf = ([row]: [Row, ...Row[]]) =>
      `${Number(row.void ?? 0)}${row.periodStart}${row.revisedAt ?? ''}`;
    for (const lines of [...versions.values()].sort((a, b) =>
      compareText(orderOf(a), orderOf(b)),
    )) {
      await (lines[0].void ? countVoid : countLines)(file, lines);
    }
    postBills(file.books);
  },
});
