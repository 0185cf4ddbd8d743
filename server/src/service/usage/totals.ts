import {type Notice, notifyAll} from '../../account/notifications/notify';
import {findAccountsByNumber} from '../../account/records/lock';
import {replaceRows} from '../../platform/db/bulkWrites';
import type {Work} from '../../platform/services';
import type {Holder} from './holders';
import {allowanceAlert, newThreshold} from './notices';
import type {CycleRow} from './tables';

// An object first, so that the type checker notices a column that is left out.
const CYCLE_COLUMNS = Object.keys({
  accountId: 0,
  cycleStart: 0,
  cycleEnd: 0,
  startsAt: 0,
  name: 0,
  downMbps: 0,
  upMbps: 0,
  allowanceGb: 0,
  overage: 0,
  usedHundredths: 0,
  reportedDays: 0,
  sumOfSquares: 0,
  alertedPercent: 0,
} satisfies Record<keyof CycleRow, 0>) as (keyof CycleRow)[];

/** Counts one day's reading into a cycle's totals, or with a sign of -1 takes it out. */
export function tally(cycle: CycleRow, hundredths: number, sign = 1): void {
  cycle.reportedDays += sign;
  cycle.usedHundredths += sign * hundredths;
  cycle.sumOfSquares += sign * hundredths ** 2;
}

/** Stores cycles that have changed, and sends any alert that they have earned. */
export async function saveCycles(work: Work, cycles: Iterable<[CycleRow, Holder]>): Promise<void> {
  const values = [];
  const alerts = new Map<string, Notice>();
  for (const [cycle, {account, today}] of cycles) {
    const threshold = newThreshold(cycle, today);
    if (threshold) {
      cycle.alertedPercent = threshold;
      alerts.set(account.accountNumber, allowanceAlert(cycle, threshold));
    }
    for (const column of CYCLE_COLUMNS) {
      values.push(cycle[column]);
    }
  }
  await replaceRows(work.tx, 'cycles', CYCLE_COLUMNS, values);
  if (alerts.size > 0) {
    const accounts = await findAccountsByNumber(work.tx, [...alerts.keys()]);
    await notifyAll(
      work,
      accounts.map(account => ({account, notice: alerts.get(account.accountNumber)!})),
    );
  }
}
