import type {CalendarDate} from '../../../common/dates';
import type {AccountRow} from '../accounts/tables';
import {findUserOfAccount} from '../auth/users';
import {readAutopay} from '../autopay/read';
import type {Reader} from '../db/database';
import {readActivity} from '../ledger/activity';
import {duesByDate, duesOf} from '../ledger/dues';
import type {Storage} from '../services';
import {listStatements} from '../statements/read';
import {dateAt, serviceTime} from '../time';

type StaffList = (
  db: Reader,
  holder: {account: AccountRow; now: number; today: CalendarDate},
) => Promise<Record<string, unknown>[]>;

const lists: Record<string, StaffList> = {
  due: async (_, {account}) => duesByDate(duesOf(account)),
  ledger: async (db, {account}) =>
    (await readActivity(db, account.id)).map(({date, description, amountCents, balanceCents}) => ({
      date,
      description,
      amountCents,
      balanceCents,
    })),
  statements: async (db, holder) =>
    (await listStatements(db, holder)).map(
      ({invoiceNumber, periodStart, dueDate, totalCents, remainingCents, status}) => ({
        invoiceNumber,
        periodStart,
        dueDate,
        totalCents,
        remainingCents,
        status,
      }),
    ),
  held: (db, {account}) =>
    db
      .selectFrom('held_records')
      .select(['id', 'message'])
      .where('accountId', '=', account.id)
      .where('status', '=', 'held')
      .execute(),
  payments: async (db, {account}) =>
    (
      await db
        .selectFrom('payments')
        .select([
          'createdAt',
          'confirmationId',
          'amountCents',
          'reversedCents',
          'status',
          'origin',
          'brand',
          'last4',
          'failureReason',
        ])
        .where('accountId', '=', account.id)
        .orderBy('createdAt', 'desc')
        .execute()
    ).map(row => ({...row, createdAt: serviceTime(row.createdAt, account.timeZone)})),
  async autopay(db, holder) {
    const {state, message} = await readAutopay(db, holder);
    return [{state, message}];
  },
  async login(db, {account}) {
    const user = await findUserOfAccount(db, account.id);
    return user
      ? [{email: user.email, registeredAt: serviceTime(user.createdAt, account.timeZone)}]
      : [];
  },
};

/** All that staff on a call need of one account, as named lists. */
export async function readStaffView({db, clock}: Storage, account: AccountRow) {
  const holder = {account, now: clock(), today: dateAt(clock(), account.timeZone)};
  const view: Record<string, Record<string, unknown>[]> = {};
  for (const [name, read] of Object.entries(lists)) {
    view[name] = await read(db.read, holder);
  }
  return view;
}
