// The check that follows a restart. The server runs it, since the phone may have no Wi-Fi yet.
import {MINUTE, SECOND} from '#common/dates';
import {withAccount} from '../../../account/records/lock';
import type {Services} from '../../../platform/services';
import {sweepDueRows} from '../../../platform/sweeps/sweep';
import {ownDevice} from '../devices';
import type {Health, RefreshRow} from '../tables';
import {askModem} from './askModem';
import {concludeCheck} from './conclude';

/** A modem answers a while before it has finished joining the network. */
const TIME_TO_SETTLE = 2 * MINUTE;
const LOOK_AGAIN_AFTER = 15 * SECOND;

/** Null when nothing that can be measured from here was wrong, or is known. */
function hasHelped(before: Health | null, after: Health): boolean | null {
  if (after === 'offline' || after === 'poor') {
    return false;
  }
  if (after === 'marginal') {
    return before === 'offline' || before === 'poor';
  }
  const wasBadLine = before === 'poor' || before === 'marginal';
  return before === 'offline' || (wasBadLine && after === 'good') || null;
}

async function recheck(services: Services, refresh: RefreshRow): Promise<void> {
  const {id, accountId, deviceId} = refresh;
  const wasRestarted = refresh.status === 'done';
  const answer = await askModem(services, await ownDevice(services.db.read, accountId, deviceId));
  const isAway = typeof answer === 'string' ? answer === 'silent' : answer?.operational === false;
  await withAccount(services, accountId, async locked => {
    const record = (changes: Partial<RefreshRow>) =>
      locked.tx.updateTable('refreshes').set(changes).where('id', '=', id).execute();
    if (wasRestarted && isAway && locked.now < Number(refresh.finishedAt) + TIME_TO_SETTLE) {
      return record({recheckAt: locked.now + LOOK_AGAIN_AFTER});
    }
    const {check, measuredAt} = await concludeCheck(locked, deviceId, answer);
    const signal = Number(measuredAt) >= Number(refresh.orderedAt) ? check.signal : 'unknown';
    const helped = hasHelped(refresh.healthBefore, isAway || !check.online ? 'offline' : signal);
    return record({
      recheckAt: null,
      helped: wasRestarted && helped !== null ? Number(helped) : null,
    });
  });
}

export const rechecks = sweepDueRows({
  table: 'refreshes',
  dueAt: 'recheckAt',
  concurrency: 48,
  leaseMs: 2 * MINUTE,
  work: recheck,
});
