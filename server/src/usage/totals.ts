import {formatDate} from '../../../common/dates';
import {formatGb} from '../../../common/usage';
import type {LockedAccount} from '../accounts/lock';
import type {Reader} from '../db/database';
import {notify} from '../notifications/notify';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';

const ALERT_PERCENTS = [100, 90, 75];

export const readingsOf = (db: Reader, cycle: CycleRow) =>
  db
    .selectFrom('readings')
    .select(['date', 'hundredths'])
    .where('accountId', '=', cycle.accountId)
    .where('date', '>=', cycle.cycleStart)
    .where('date', '<=', cycle.cycleEnd)
    .execute();

export const cyclesTouching = ({tx, account}: LockedAccount, from: string, to: string) =>
  tx
    .selectFrom('cycles')
    .selectAll()
    .where('accountId', '=', account.id)
    .where('cycleStart', '<=', to)
    .where('cycleEnd', '>=', from)
    .execute();

/** Sends the highest threshold newly passed by the current cycle, and returns the highest sent. */
async function alert(locked: LockedAccount, cycle: CycleRow): Promise<number> {
  const {percent, usedGb, allowanceGb} = summarizeCycle(cycle);
  const passed = ALERT_PERCENTS.find(threshold => (percent ?? 0) >= threshold) ?? 0;
  if (
    passed <= cycle.alertedPercent ||
    locked.today < cycle.cycleStart ||
    locked.today > cycle.cycleEnd
  ) {
    return cycle.alertedPercent;
  }
  await notify(locked, {
    key: `usage:${cycle.cycleStart}:${passed}`,
    type: 'account',
    title: `You have reached ${passed}% of your data allowance`,
    body: `${formatGb(usedGb)} of ${formatGb(allowanceGb)} GB is used. This cycle ends ${formatDate(cycle.cycleEnd)}.`,
    link: {screen: 'Usage'},
  });
  return passed;
}

/** Sums up again each cycle that touches these dates. */
export async function refreshTotals(
  locked: LockedAccount,
  from: string,
  to: string,
): Promise<void> {
  for (const cycle of await cyclesTouching(locked, from, to)) {
    const amounts = (await readingsOf(locked.tx, cycle)).map(reading => reading.hundredths);
    const totals = {
      reportedDays: amounts.length,
      usedHundredths: amounts.reduce((sum, amount) => sum + amount, 0),
      sumOfSquares: amounts.reduce((sum, amount) => sum + amount ** 2, 0),
    };
    await locked.tx
      .updateTable('cycles')
      .set({...totals, alertedPercent: await alert(locked, {...cycle, ...totals})})
      .where('accountId', '=', cycle.accountId)
      .where('cycleStart', '=', cycle.cycleStart)
      .execute();
  }
}
