import {type CalendarDate, formatDate} from '#common/dates';
import {describeRoom, formatGb, percentUsed} from '#common/usage';
import {isNews, type Notice} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import type {Tx} from '../../platform/db/database';
import {covers} from './days';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';

const ALERT_PERCENTS = [100, 90, 75];

/** The highest threshold that the current cycle has passed, unless it has been told of. */
export function newThreshold(cycle: CycleRow, today: CalendarDate): number | null {
  const percent = percentUsed(cycle.usedHundredths, cycle.allowanceGb) ?? 0;
  const passed = ALERT_PERCENTS.find(threshold => percent >= threshold) ?? 0;
  return passed > cycle.alertedPercent && covers(cycle, today) ? passed : null;
}

export function allowanceAlert(cycle: CycleRow, threshold: number): Notice {
  const summary = summarizeCycle(cycle);
  const {usedGb, allowanceGb} = summary;
  return {
    key: `usage:${cycle.cycleStart}:${allowanceGb}:${threshold}`,
    type: 'account',
    title:
      threshold === 100 && usedGb < allowanceGb
        ? `You are close to 100% of your data allowance: ${describeRoom(summary)}`
        : `You have reached ${threshold}% of your data allowance`,
    body: `${formatGb(usedGb)} of ${formatGb(allowanceGb)} GB is used. ${describeRoom(summary)}. This cycle ends ${formatDate(cycle.cycleEnd)}.`,
    link: {screen: 'Usage'},
  };
}

/** Alerts about an old allowance stay in the inbox, but no longer as news. */
export async function retireAlerts(tx: Tx, accountIds: string[]): Promise<void> {
  const users = accountIds.length
    ? await tx.selectFrom('users').select('id').where('accountId', 'in', accountIds).execute()
    : [];
  const userIds = users.map(user => user.id);
  if (userIds.length > 0) {
    await tx
      .updateTable('notifications')
      .set({isRead: 1})
      .where('userId', 'in', userIds)
      .where('noticeKey', 'like', 'usage:%')
      .execute();
  }
}

const describePlan = (plan: CycleRow) =>
  `${plan.name}, ${plan.downMbps} Mbps down and ${plan.upMbps} up, with ${plan.allowanceGb ? `${plan.allowanceGb} GB of` : 'unlimited'} data`;

/** A cycle to be stored, with the version that it replaces and the cycle that it follows. */
export interface CycleChange {
  cycle: CycleRow;
  replaced?: CycleRow;
  preceding?: CycleRow;
}

export const outdatesAlerts = ({cycle, replaced}: CycleChange) =>
  Boolean(replaced?.alertedPercent) && replaced?.allowanceGb !== cycle.allowanceGb;

export function planNotice({account, today}: LockedAccount, change: CycleChange): Notice | null {
  const {cycle, replaced, preceding} = change;
  const before = replaced ?? preceding;
  const isCurrent = replaced ? cycle.cycleEnd >= today : isNews(cycle.cycleStart, today);
  if (!before || !isCurrent || describePlan(before) === describePlan(cycle)) {
    return null;
  }
  const aside = outdatesAlerts(change) ? ' Earlier alerts were about your old allowance.' : '';
  return {
    key: `plan:${account.lockCount}:${cycle.cycleStart}`,
    type: 'account',
    title: 'Your Internet plan has changed',
    body: `From ${formatDate(cycle.cycleStart)}: ${describePlan(cycle)}.${aside}`,
    link: {screen: 'Usage'},
  };
}
