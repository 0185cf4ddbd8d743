import {tvAllInCents} from '#common/billLayout';
import type {CalendarDate} from '#common/dates';
import {sumCents} from '#common/money';
import type {Statement} from '#common/statements';
import {duesOf} from '../../../account/records/dues';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {found} from '../../../platform/http/problem';
import {newestFirst} from '../ledger/bills';
import {linesOf, type StatementRow, taxesOf} from '../ledger/statementRow';
import {changesBetween} from './changes';
import {endingPromotions} from './promotions';

/** The current statement and twelve past ones. */
const LISTED_STATEMENTS = 13;

interface Viewer {
  account: AccountRow;
  today: CalendarDate;
}

type Parsed = Omit<StatementRow, 'lineItems' | 'taxes'> & Pick<Statement, 'lineItems' | 'taxes'>;

function statusOf({remainingDueDate}: Parsed, today: CalendarDate): Statement['status'] {
  if (!remainingDueDate) {
    return 'paid';
  }
  return today > remainingDueDate ? 'overdue' : 'open';
}

function present({account, today}: Viewer, row: Parsed, before?: Parsed): Statement {
  const {id, accountId, periodStart, periodEnd, lineItems, taxCents, totalCents, dueDate} = row;
  const earlierDues = duesOf(account).filter(
    due => due.periodStart && due.periodStart < periodStart,
  );
  return {
    id,
    accountId,
    invoiceNumber: row.invoiceNumber,
    issuedOn: row.issuedOn,
    revision: row.revision,
    withdrawn: row.withdrawn,
    periodStart,
    periodEnd,
    lineItems,
    taxCents,
    taxes: row.taxes,
    tvAllInCents: tvAllInCents(lineItems),
    contractEnds: row.contractEnds,
    franchiseAuthority: row.franchiseAuthority,
    totalCents,
    dueDate,
    status: statusOf(row, today),
    pdfUrl: `/v1/statements/${id}/pdf`,
    remainingCents: row.remainingCents,
    remainingDueDate: row.remainingDueDate,
    earlierUnpaidCents: sumCents(earlierDues, due => due.cents),
    previous: before
      ? {
          periodStart: before.periodStart,
          periodEnd: before.periodEnd,
          totalCents: before.totalCents,
        }
      : null,
    changes: before ? changesBetween(before, row) : [],
    endingPromotions: row.withdrawn ? [] : endingPromotions(lineItems, totalCents, today),
  };
}

const parse = (row: StatementRow): Parsed => ({
  ...row,
  lineItems: linesOf(row),
  taxes: taxesOf(row),
});

const inForce = (db: Reader, {account}: Viewer) =>
  db
    .selectFrom('statements')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('withdrawn', 'is', null)
    .orderBy('periodStart', 'desc');

/** A main bill is compared with the main one before it. A further invoice is compared with none. */
async function presentAll(db: Reader, viewer: Viewer, rows: StatementRow[]): Promise<Statement[]> {
  const older = await inForce(db, viewer)
    .where('periodStart', '<', rows.at(-1)?.periodStart ?? '')
    .where('isSupplement', 'is', null)
    .limit(1)
    .execute();
  const parsed = [...rows, ...older].map(parse);
  const before = (row: Parsed) =>
    parsed.find(each => !each.isSupplement && each.periodStart < row.periodStart);
  return parsed
    .slice(0, rows.length)
    .map(row => present(viewer, row, row.isSupplement || row.withdrawn ? undefined : before(row)));
}

export async function listStatements(db: Reader, viewer: Viewer): Promise<Statement[]> {
  const rows = await inForce(db, viewer).limit(LISTED_STATEMENTS).execute();
  return presentAll(db, viewer, rows.sort(newestFirst));
}

export async function findStatement(db: Reader, account: AccountRow, id: string) {
  const row = await db
    .selectFrom('statements')
    .selectAll()
    .where('id', '=', id)
    .where('accountId', '=', account.id)
    .executeTakeFirst();
  return found(row, 'statement');
}

export const readStatement = async (db: Reader, viewer: Viewer, id: string): Promise<Statement> =>
  (await presentAll(db, viewer, [await findStatement(db, viewer.account, id)]))[0]!;
