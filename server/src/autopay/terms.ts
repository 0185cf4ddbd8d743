import {reasonNotToCharge} from '../../../common/autopay';
import {cardName} from '../../../common/cards';
import {formatDay} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import type {AccountRow} from '../accounts/tables';
import type {Reader} from '../db/database';
import type {RunRow} from './tables';

/** The authorization in force, with its card as it now stands. */
export const findTerms = async (db: Reader, {autopayId}: AccountRow) =>
  autopayId
    ? db
        .selectFrom('autopay_authorizations as given')
        .innerJoin('payment_methods', 'payment_methods.id', 'given.methodId')
        .select(['methodId', 'maxCents', 'brand', 'last4', 'expMonth', 'expYear'])
        .where('given.id', '=', autopayId)
        .executeTakeFirst()
    : undefined;

export type Terms = NonNullable<Awaited<ReturnType<typeof findTerms>>>;
export type Charge = Pick<RunRow, 'dueDate' | 'amountCents'>;

/** Soonest first. */
export const openRuns = (db: Reader, accountId: string) =>
  db
    .selectFrom('autopay_runs')
    .selectAll()
    .where('accountId', '=', accountId)
    .where('runAt', 'is not', null)
    .orderBy('dueDate')
    .execute();

/** Why this charge cannot be made, if it cannot. */
export const reasonToSkip = ({amountCents, dueDate}: Charge, terms: Terms, {status}: AccountRow) =>
  status === 'active'
    ? reasonNotToCharge({amountCents, date: dueDate}, terms)
    : `your account is ${status}`;

/** The one sentence that notices, reminders and screens all use. */
export function describeCharge(charge: Charge | undefined, terms: Terms, account: AccountRow) {
  if (!charge?.amountCents) {
    return account.balanceCents > 0
      ? `AutoPay has no charge planned for the ${formatMoney(account.balanceCents)} that you owe.`
      : `AutoPay will pay your next bill with ${cardName(terms)}. We will tell you the amount first.`;
  }
  const [amount, day] = [formatMoney(charge.amountCents), formatDay(charge.dueDate)];
  const obstacle = reasonToSkip(charge, terms, account);
  return obstacle
    ? `AutoPay will not pay the ${amount} due ${day}, because ${obstacle}.`
    : `AutoPay will charge ${amount} to ${cardName(terms)} on ${day}.`;
}

/** What a due-date reminder adds. Empty while AutoPay is off. */
export async function autopayNote(db: Reader, account: AccountRow, dueDate: string) {
  const terms = await findTerms(db, account);
  if (!terms) {
    return '';
  }
  const run = (await openRuns(db, account.id)).find(each => each.dueDate === dueDate);
  return run?.amountCents
    ? describeCharge(run, terms, account)
    : 'AutoPay has no further charge planned for it.';
}
