import type {CalendarDate} from '../../../common/dates';
import {sumCents} from '../../../common/money';
import type {LineItem, Statement} from '../../../common/statements';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {found} from '../http/problem';
import {duesOf} from '../ledger/dues';
import {changesBetween} from './changes';
import {endingPromotions} from './promotions';
import type {StatementRow} from './tables';

/** The current statement and twelve past ones. */
const LISTED_STATEMENTS = 13;

interface Viewer {
  account: AccountRow;
  today: CalendarDate;
}

type Parsed = Omit<StatementRow, 'lineItems'> & {lineItems: LineItem[]};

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
    periodStart,
    periodEnd,
    lineItems,
    taxCents,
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
    endingPromotions: endingPromotions(lineItems, totalCents, today),
  };
}

export async function listStatements(
  db: Reader,
  viewer: Viewer,
  {count = LISTED_STATEMENTS, through = '9999'} = {},
): Promise<Statement[]> {
  const rows = await db
    .selectFrom('statements')
    .selectAll()
    .where('accountId', '=', viewer.account.id)
    .where('periodStart', '<=', through)
    .orderBy('periodStart', 'desc')
    .limit(count + 1)
    .execute();
  const parsed = rows.map((row): Parsed => ({...row, lineItems: JSON.parse(row.lineItems)}));
  return parsed.slice(0, count).map((row, index) => present(viewer, row, parsed[index + 1]));
}

export async function readStatement(db: Reader, viewer: Viewer, id: string): Promise<Statement> {
  const row = await db
    .selectFrom('statements')
    .select('periodStart')
    .where('id', '=', id)
    .where('accountId', '=', viewer.account.id)
    .executeTakeFirst();
  const through = found(row, 'statement').periodStart;
  const [statement] = await listStatements(db, viewer, {count: 1, through});
  return found(statement, 'statement');
}
