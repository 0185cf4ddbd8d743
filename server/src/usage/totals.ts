import {formatDate} from '../../../common/dates';
import {formatGb} from '../../../common/usage';
import type {LockedAccount} from '../accounts/lock';
import type {Reader, Tx} from '../db/database';
import {notify} from '../notifications/notify';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';
import {sql} from 'kysely';
import {replaceRows} from '../db/replaceRows';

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

/** Sums up again each cycle of these accounts that touches these dates. */
export async function refreshTotals(tx: Tx, accounts: LockedAccount[], from: string, to: string) {
  const byId = new Map(accounts.map(locked => [locked.account.id, locked]));
  const rows = await tx
    .selectFrom('cycles')
    .selectAll()
    .select(
      sql<string>`(select json_array(count(*), sum(hundredths), sum(hundredths * hundredths))
        from readings where readings.accountId = cycles.accountId
        and date between cycleStart and cycleEnd)`.as('sums'),
    )
    .where('accountId', 'in', [...byId.keys()])
    .where('cycleStart', '<=', to)
    .where('cycleEnd', '>=', from)
    .execute();
  const values = [];
  for (const cycle of rows) {
    const [count, sum, sumOfSquares] = JSON.parse(cycle.sums);
    cycle.reportedDays = count;
    cycle.usedHundredths = sum ?? 0;
    cycle.sumOfSquares = sumOfSquares ?? 0;
    cycle.alertedPercent = await alert(byId.get(cycle.accountId)!, cycle);
    values.push(...CYCLE_COLUMNS.map(column => cycle[column]));
  }
  await replaceRows(tx, 'cycles', CYCLE_COLUMNS, values);
}
