import type {Autopay, AutopaySummary} from '#common/autopay';
import type {LockedAccount} from '../../../account/records/lock';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {serviceTime} from '../../../platform/time';
import {readBooks} from '../../books/ledger/readBooks';
import {firstCharge, readCollectible, underWayCents} from './collectible';
import {
  describeCharge,
  describeUnderWay,
  findTerms,
  type PlannedCharge,
  plannedRuns,
  reasonToSkip,
  type Terms,
} from './terms';

export const PAYS_ELSEWHERE =
  'This account already pays automatically another way. Contact us to change that.';

export function summarizeAutopay(
  account: AccountRow,
  terms?: Terms,
  next?: PlannedCharge,
  chargingCents = 0,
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
    message: chargingCents ? describeUnderWay(chargingCents) : describeCharge(next, terms, account),
  };
}

export async function readAutopay(
  db: Reader,
  {account, now, today}: Pick<LockedAccount, 'account' | 'now' | 'today'>,
): Promise<Autopay> {
  const terms = await findTerms(db, account);
  if (!terms) {
    const first = firstCharge(
      await readCollectible(db, account, await readBooks(db, {account, now})),
      today,
    );
    return {...summarizeAutopay(account), firstCharge: first, authorization: null};
  }
  const next = (await plannedRuns(db, account.id)).find(run => run.amountCents > 0);
  const {wording, createdAt} = await db
    .selectFrom('autopay_authorizations')
    .selectAll()
    .where('id', '=', account.autopayId)
    .executeTakeFirstOrThrow();
  return {
    ...summarizeAutopay(account, terms, next, await underWayCents(db, account)),
    firstCharge: null,
    authorization: {wording, givenAt: serviceTime(createdAt, account.timeZone)},
  };
}
