import {addDays, DAY} from '#common/dates';
import type {AccountRow} from '../../../account/records/tables';
import type {Reader} from '../../../platform/db/database';
import {dateAt, instantOf} from '../../../platform/time';
import {hasMoneyLeftOut} from '../../books/ledger/missingMoney';
import {readNightlyLoad} from '../../books/ledger/nightlyLoad';
import {findPaymentBy} from '../../payments/read';
import {hasUncreditedCharge} from '../../payments/watchList';
import type {Delay} from './tables';

const EVENING_HOUR = 18;
/** Loads that are further apart than a long weekend do not count as nightly. */
const LONGEST_NIGHTLY_GAP = 4 * DAY;
/** After this long without one, loads have stopped rather than slipped. */
const LONGEST_SILENCE = 45 * DAY;

async function awaitsNightlyLoad(db: Reader, {timeZone, reviewAt}: AccountRow, now: number) {
  const {isRunning, succeededAt, succeededBeforeAt, restoredAt} = await readNightlyLoad(db, now);
  if (isRunning || reviewAt !== null) {
    return true;
  }
  const eveningOf = (days: number) =>
    instantOf(addDays(dateAt(now, timeZone), days), EVENING_HOUR, timeZone);
  return (
    succeededAt !== null &&
    succeededAt - (succeededBeforeAt ?? 0) < LONGEST_NIGHTLY_GAP &&
    now - succeededAt < LONGEST_SILENCE &&
    succeededAt < eveningOf(-1) &&
    now < Math.max(eveningOf(0), (restoredAt ?? 0) + DAY)
  );
}

/** What may yet lower the account's balance, so that its charge must wait. */
export async function reasonToWait(
  db: Reader,
  account: AccountRow,
  now: number,
): Promise<Delay | null> {
  if (await findPaymentBy(db, 'pendingAccountId', account.id)) {
    return 'payment';
  }
  if (
    account.heldCredits ||
    (await hasMoneyLeftOut(db, account, now)) ||
    (await hasUncreditedCharge(db, account.id))
  ) {
    return 'held_records';
  }
  return (await awaitsNightlyLoad(db, account, now)) ? 'nightly_load' : null;
}
