import {addDays, type CalendarDate} from '../../../common/dates';
import type {LockedAccount} from '../accounts/lock';
import {refreshStanding} from './standing';
import type {LedgerRow} from './tables';

export type Posting = Pick<LedgerRow, 'reference' | 'kind' | 'description' | 'amountCents'> &
  Partial<Pick<LedgerRow, 'date' | 'dueDate' | 'statementId' | 'paymentId' | 'reverses'>>;

/** The soonest that an increase or a debit adjustment posted today can be due. */
export const soonestDueDate = (today: CalendarDate) => addDays(today, 10);

export const findEntry = ({tx, account}: LockedAccount, reference: string) =>
  tx
    .selectFrom('ledger')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('reference', '=', reference)
    .executeTakeFirst();

/** Whether the provider has posted anything, as opposed to the subscriber paying ahead. */
export const hasProviderEntries = async ({tx, account}: LockedAccount) =>
  undefined !==
  (await tx
    .selectFrom('ledger')
    .select('position')
    .where('accountId', '=', account.id)
    .where('kind', '!=', 'payment')
    .limit(1)
    .executeTakeFirst());

/** The one way that a balance changes. */
export async function post(locked: LockedAccount, posting: Posting): Promise<LedgerRow> {
  const {tx, account, now, today} = locked;
  const last = await tx
    .selectFrom('ledger')
    .select(['position', 'balanceCents'])
    .where('accountId', '=', account.id)
    .orderBy('position', 'desc')
    .limit(1)
    .executeTakeFirst();
  const entry: LedgerRow = {
    date: today,
    dueDate: null,
    statementId: null,
    paymentId: null,
    reverses: null,
    ...posting,
    accountId: account.id,
    position: (last?.position ?? 0) + 1,
    balanceCents: (last?.balanceCents ?? 0) + posting.amountCents,
    postedAt: now,
  };
  await tx.insertInto('ledger').values(entry).execute();
  await refreshStanding(locked);
  return entry;
}
