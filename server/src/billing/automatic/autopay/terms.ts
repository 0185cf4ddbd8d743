import {type AutopayTerms, reasonNotToCharge} from '#common/autopay';
import {methodName} from '#common/cards';
import {formatDay} from '#common/dates';
import {formatMoney} from '#common/money';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {underWayCents} from './collectible';
import {billsOf, dueDateOf} from './schedule';
import type {RunRow} from './tables';

/** The authorizations in force, each with its payment method as that now stands. */
export const readTerms = (db: Reader, accounts: AccountRow[]) =>
  db
    .selectFrom('autopay_authorizations as given')
    .innerJoin('payment_methods', 'payment_methods.id', 'given.methodId')
    .select(['given.id', 'given.accountId'])
    .select(['methodId', 'maxCents', 'brand', 'last4', 'expMonth', 'expYear', 'plannedThrough'])
    .where(
      'given.id',
      'in',
      accounts.map(account => account.autopayId ?? ''),
    )
    .execute();

export const findTerms = async (db: Reader, account: AccountRow) =>
  account.autopayId ? (await readTerms(db, [account]))[0] : undefined;

export type Terms = Required<AutopayTerms> & {methodId: string};
export type PlannedCharge = Pick<RunRow, 'dueDate' | 'amountCents' | 'waitingFor'>;

/** The runs that are still to be charged, soonest first. */
export const plannedRuns = (db: Reader, accountId: string) =>
  db
    .selectFrom('autopay_runs')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('runAt', 'is not', null)
    .where('paymentId', 'is', null)
    .orderBy('dueDate')
    .execute();

/** Why this charge cannot be made, if it cannot. */
export const reasonToSkip = (
  {amountCents, dueDate}: PlannedCharge,
  terms: Terms,
  {status}: AccountRow,
) =>
  status === 'active'
    ? reasonNotToCharge({amountCents, date: dueDate}, terms)
    : `your account is ${status}`;

/** The one sentence that notices, reminders and screens all use. */
export function describeCharge(
  charge: PlannedCharge | undefined,
  terms: Terms,
  account: AccountRow,
) {
  if (!charge?.amountCents) {
    return account.balanceCents > 0
      ? `AutoPay has no charge planned for the ${formatMoney(account.balanceCents)} that you owe.`
      : `AutoPay will pay your next bill with ${methodName(terms)}. We will tell you the amount first.`;
  }
  const [amount, day] = [formatMoney(charge.amountCents), formatDay(charge.dueDate)];
  const reason = reasonToSkip(charge, terms, account);
  if (reason) {
    return `AutoPay will not pay the ${amount} due ${day}, because ${reason}.`;
  }
  return charge.waitingFor
    ? `The AutoPay charge for ${day} is delayed. We will charge ${amount} to ${methodName(terms)} as soon as we can.`
    : `AutoPay will charge ${amount} to ${methodName(terms)} on ${day}.`;
}

export const describeUnderWay = (amountCents: number) =>
  `An AutoPay charge of ${formatMoney(amountCents)} is under way.`;

/** What a due-date reminder adds. Empty while AutoPay is off. */
export async function autopayNote(db: Reader, account: AccountRow, dueDate: string) {
  const terms = await findTerms(db, account);
  if (!terms) {
    return '';
  }
  const run = (await plannedRuns(db, account.id)).find(each =>
    billsOf(each).map(dueDateOf).includes(dueDate),
  );
  if (run?.amountCents) {
    return describeCharge(run, terms, account);
  }
  const chargingCents = await underWayCents(db, account);
  return chargingCents
    ? describeUnderWay(chargingCents)
    : 'AutoPay has no further charge planned for it.';
}
