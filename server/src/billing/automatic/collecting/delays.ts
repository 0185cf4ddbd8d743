import {addDays, DAY} from '#common/dates';
import type {AccountRow} from '../../../account/records/tables';
import type {WorkWithEvents} from '../../../platform/services';
import {dateAt, instantOf} from '../../../platform/time';
import {awaitingMoney} from '../../books/ledger/missingMoney';
import {readNightlyLoad} from '../../books/ledger/nightlyLoad';
import type {WithLock} from '../../payments/inSets';
import {findPaymentsBy} from '../../payments/read';
import {withUncreditedCharge} from '../../payments/watchList';
import {automaticKinds} from './kind';
import type {Delay, Run} from './tables';

const EVENING_HOUR = 18;
/** Loads that are further apart than a long weekend do not count as nightly. */
const LONGEST_NIGHTLY_GAP = 4 * DAY;
/** After this long without one, loads have stopped rather than slipped. */
const LONGEST_SILENCE = 45 * DAY;

function awaitsNightlyLoad(
  load: Awaited<ReturnType<typeof readNightlyLoad>>,
  {timeZone, reviewAt}: AccountRow,
  now: number,
): boolean {
  const {isRunning, succeededAt, succeededBeforeAt, restoredAt} = load;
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

/** For each run, by its ID: what may yet lower its account's balance, so that it must wait. */
export async function findDelays(
  {tx, now, features}: WorkWithEvents,
  due: WithLock<{id: string}>[],
) {
  const holders = due.map(each => each.locked);
  const accounts = holders.map(holder => holder.account);
  const ids = accounts.map(account => account.id);
  const ahead: Pick<Run, 'id' | 'accountId'>[] = await findPaymentsBy(tx, 'pendingAccountId', ids);
  for (const kind of automaticKinds(features)) {
    ahead.push(...((await kind.firstInLine?.(tx, holders)) ?? []));
  }
  const leftOut = await awaitingMoney(tx, accounts, now);
  const uncredited = await withUncreditedCharge(tx, ids);
  const load = await readNightlyLoad(tx, now);

  function delayOf(runId: string, account: AccountRow): Delay | null {
    if (ahead.some(other => other.accountId === account.id && other.id !== runId)) {
      return 'payment';
    }
    if (account.heldCredits || leftOut.includes(account) || uncredited.includes(account.id)) {
      return 'held_records';
    }
    return awaitsNightlyLoad(load, account, now) ? 'nightly_load' : null;
  }
  return new Map(due.map(({id, locked}) => [id, delayOf(id, locked.account)]));
}
