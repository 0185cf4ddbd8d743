import {addDays, type CalendarDate} from '#common/dates';
import {lengthOfCycle} from '#common/usage';
import {notifyAll} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import {differs} from '../../platform/collections';
import {invalidField} from '../../platform/http/problem';
import type {Work} from '../../platform/services';
import {instantOf} from '../../platform/time';
import {type CycleInput, MAX_CYCLE_DAYS} from './cycleInput';
import {covers} from './days';
import {type CycleChange, outdatesAlerts, planNotice, retireAlerts} from './notices';
import {cyclesTouching, readingsWithin, spanOf} from './spans';
import type {CycleRow} from './tables';
import {saveCycles, tally} from './totals';

type Dates = Pick<CycleRow, 'cycleStart' | 'cycleEnd'>;

/** Where the cycles lie that these could replace, overlap or follow. */
export const spanAround = (accountId: string, cycles: Dates[]) =>
  spanOf(
    accountId,
    cycles.flatMap(({cycleStart, cycleEnd}) => [addDays(cycleStart, -1), cycleEnd]),
  );

/** Fits a cycle in among an account's `others`, or refuses it. Nothing is stored yet. */
export function fitCycle(
  account: Pick<AccountRow, 'id' | 'timeZone'>,
  others: CycleRow[],
  input: CycleInput & Dates,
): CycleChange {
  const {cycleStart, cycleEnd, name, downMbps, upMbps, allowanceGb, overage} = input;
  const length = lengthOfCycle(input);
  if (length < 1 || length > MAX_CYCLE_DAYS) {
    throw invalidField('cycleEnd', `A cycle lasts from 1 to ${MAX_CYCLE_DAYS} days.`);
  }
  const replaced = others.find(each => each.cycleStart === cycleStart);
  const clash = others.find(
    each => each !== replaced && each.cycleStart <= cycleEnd && each.cycleEnd >= cycleStart,
  );
  if (clash) {
    throw invalidField(
      clash.cycleStart < cycleStart ? 'cycleStart' : 'cycleEnd',
      `This overlaps the cycle from ${clash.cycleStart} to ${clash.cycleEnd}, so a day would count twice.`,
    );
  }
  const cycle: CycleRow = {
    accountId: account.id,
    cycleStart,
    cycleEnd,
    startsAt: instantOf(cycleStart, 0, account.timeZone),
    name,
    downMbps,
    upMbps,
    allowanceGb,
    overage: overage ? JSON.stringify(overage) : null,
    usedHundredths: replaced?.usedHundredths ?? 0,
    reportedDays: replaced?.reportedDays ?? 0,
    sumOfSquares: replaced?.sumOfSquares ?? 0,
    alertedPercent: replaced?.allowanceGb === allowanceGb ? replaced.alertedPercent : 0,
  };
  const dayBefore = addDays(cycleStart, -1);
  return {cycle, replaced, preceding: others.find(each => each.cycleEnd === dayBefore)};
}

async function recount({tx}: Work, cycles: CycleRow[]): Promise<void> {
  const readings = await readingsWithin(
    tx,
    cycles.map(({accountId, cycleStart, cycleEnd}) => spanOf(accountId, [cycleStart, cycleEnd])),
  );
  for (const cycle of cycles) {
    Object.assign(cycle, {usedHundredths: 0, reportedDays: 0, sumOfSquares: 0});
    readings
      .get(cycle.accountId)
      ?.filter(reading => covers(cycle, reading.date))
      .forEach(reading => tally(cycle, reading.hundredths));
  }
}

/** Stores fitted cycles, for any number of accounts that this transaction has locked. */
export async function putCycles(work: Work, fitted: [LockedAccount, CycleChange][]): Promise<void> {
  const changes = fitted
    .filter(([, {cycle, replaced}]) => differs(replaced, cycle))
    .map(([locked, change]) => ({locked, ...change}));
  await recount(
    work,
    changes.flatMap(({cycle, replaced}) => (cycle.cycleEnd === replaced?.cycleEnd ? [] : cycle)),
  );
  await retireAlerts(
    work.tx,
    changes
      .filter(change => outdatesAlerts(change) && covers(change.cycle, change.locked.today))
      .map(({cycle}) => cycle.accountId),
  );
  await notifyAll(
    work,
    changes.flatMap(change => {
      const notice = planNotice(change.locked, change);
      return notice ? {account: change.locked.account, notice} : [];
    }),
  );
  await saveCycles(
    work,
    changes.map(({locked, cycle}) => [cycle, locked]),
  );
}

export async function putCycle(locked: LockedAccount, cycleStart: CalendarDate, plan: CycleInput) {
  const {tx, account} = locked;
  const input = {...plan, cycleStart};
  const stored = await cyclesTouching(tx, [spanAround(account.id, [input])]);
  await putCycles(locked, [[locked, fitCycle(account, stored.get(account.id) ?? [], input)]]);
}
