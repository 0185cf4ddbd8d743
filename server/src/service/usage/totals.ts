import {formatDate} from '#common/dates';
import {formatGb} from '#common/usage';
import {notify} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {replaceRows} from '../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../platform/db/database';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';

const ALERT_PERCENTS = [100, 90, 75];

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

/** Counts one day's reading into a cycle's totals, or with a sign of -1 takes it out. */
export function tally(cycle: CycleRow, hundredths: number, sign = 1): void {
  cycle.reportedDays += sign;
  cycle.usedHundredths += sign * hundredths;
  cycle.sumOfSquares += sign * hundredths ** 2;
}

/** Stores cycles whose totals have changed, and sends any alert that they have earned. */
export async function saveCycles(tx: Tx, cycles: [LockedAccount, CycleRow][]): Promise<void> {
  const values = [];
  for (const [locked, cycle] of cycles) {
    cycle.alertedPercent = await alert(locked, cycle);
    values.push(...CYCLE_COLUMNS.map(column => cycle[column]));
  }
  await replaceRows(tx, 'cycles', CYCLE_COLUMNS, values);
}
