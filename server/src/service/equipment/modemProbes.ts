import {HOUR, MINUTE, SECOND} from '#common/dates';
import type {Services} from '../../platform/services';
import {backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import {advance, findRefresh} from './refreshes';
import {mayManage} from './settings';
import {orderReset, readUptimeMs} from './snmp';
import type {RefreshRow} from './tables';

const WATCH_PERIOD = HOUR;

/** The uptime began again after the order, rather than running on from before it. */
function hasRestarted(
  {orderedAt, uptimeBeforeMs}: RefreshRow,
  uptimeMs: number,
  now: number,
): boolean {
  return uptimeMs < Math.max(Number(uptimeBeforeMs), now - Number(orderedAt));
}

async function probe(services: Services, id: string, address: string): Promise<void> {
  const {settings, db, clock} = services;
  const askedAt = clock();
  const uptimeMs = mayManage(settings, address) ? await readUptimeMs(settings, address) : null;
  const row = uptimeMs === null ? undefined : await findRefresh(db.read, id);
  if (uptimeMs === null || !row) {
    return;
  }
  if (row.status === 'pending') {
    const {moved} = await advance(services, row, {status: 'rebooting', uptimeBeforeMs: uptimeMs});
    if (moved && !(await orderReset(settings, address))) {
      await advance(services, row, {status: 'failed', failure: 'refused'});
      await markOnline(services, row);
    }
  } else if (row.status === 'failed') {
    await markOnline(services, row);
  } else if (askedAt > Number(row.orderedAt) && hasRestarted(row, uptimeMs, askedAt)) {
    await advance(services, row, {status: 'done'});
  }
}

const markOnline = ({db}: Services, row: RefreshRow) =>
  db.write(async tx => {
    await tx.updateTable('devices').set({online: 1}).where('id', '=', row.deviceId).execute();
    await tx.updateTable('refreshes').set({probeAt: null}).where('id', '=', row.id).execute();
  });

export const modemProbes = sweepDueRows({
  table: 'refreshes',
  dueAt: 'probeAt',
  concurrency: 48,
  leaseMs: MINUTE,
  async work(services, {id, managementAddress, requestedAt}) {
    await probe(services, id, managementAddress ?? '');
    const now = services.clock();
    const probeAt =
      now < requestedAt + WATCH_PERIOD ? backOff(now, requestedAt, 10 * SECOND, 30 * SECOND) : null;
    await services.db.write(tx =>
      tx
        .updateTable('refreshes')
        .set({probeAt})
        .where('id', '=', id)
        .where('probeAt', 'is not', null)
        .execute(),
    );
  },
});
