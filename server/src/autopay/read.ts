import type {Autopay, AutopaySummary} from '../../../common/autopay';
import type {CalendarDate} from '../../../common/dates';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import {readBooks} from '../ledger/books';
import {serviceTime} from '../time';
import {readCollectible, statementDues} from './collectible';
import {type Charge, describeCharge, findTerms, reasonToSkip, openRuns, type Terms} from './terms';

export const PAYS_ELSEWHERE =
  'This account already pays automatically another way. Contact us to change that.';

export function summarizeAutopay(
  account: AccountRow,
  terms?: Terms,
  next?: Charge,
): AutopaySummary {
  if (!terms) {
    const off = {methodId: null, maxCents: null, next: null};
    return account.autopayElsewhere
      ? {...off, state: 'elsewhere', message: PAYS_ELSEWHERE}
      : {...off, state: 'off', message: 'AutoPay is off.'};
  }
  return {
    state: 'on',
    methodId: terms.methodId,
    maxCents: terms.maxCents,
    next: next
      ? {
          date: next.dueDate,
          amountCents: next.amountCents,
          willCharge: !reasonToSkip(next, terms, account),
        }
      : null,
    message: describeCharge(next, terms, account),
  };
}

async function firstCharge(db: Reader, account: AccountRow, today: CalendarDate) {
  const date = statementDues(account).find(due => due.dueDate > today)?.dueDate;
  const amountCents =
    date && (await readCollectible(db, account, await readBooks(db, account.id)))(date);
  return amountCents ? {date, amountCents} : null;
}

export async function readAutopay(
  db: Reader,
  {account, today}: {account: AccountRow; today: CalendarDate},
): Promise<Autopay> {
  const terms = await findTerms(db, account);
  if (!terms) {
    const first = await firstCharge(db, account, today);
    return {...summarizeAutopay(account), firstCharge: first, authorization: null};
  }
  const next = (await openRuns(db, account.id)).find(run => run.amountCents > 0);
  const {wording, createdAt} = await db
    .selectFrom('autopay_authorizations')
    .selectAll()
    .where('id', '=', account.autopayId)
    .executeTakeFirstOrThrow();
  return {
    ...summarizeAutopay(account, terms, next),
    firstCharge: null,
    authorization: {wording, givenAt: serviceTime(createdAt, account.timeZone)},
  };
}
