import type {Reader} from '../db/database';

/** All that an account's standing follows from: its ledger, and its statements, newest first. */
export async function readBooks(db: Reader, accountId: string) {
  const entries = await db
    .selectFrom('ledger')
    .select(['kind', 'amountCents', 'dueDate', 'statementId'])
    .where('accountId', '=', accountId)
    .orderBy('position')
    .execute();
  const statements = await db
    .selectFrom('statements')
    .select(['id', 'periodStart', 'periodEnd', 'totalCents', 'dueDate'])
    .select(['remainingCents', 'remainingDueDate', 'inOpening'])
    .where('accountId', '=', accountId)
    .orderBy('periodStart', 'desc')
    .execute();
  return {entries, statements: new Map(statements.map(statement => [statement.id, statement]))};
}

export type Books = Awaited<ReturnType<typeof readBooks>>;
