import {HOUR, MINUTE, SECOND} from '#common/dates';
import type {Services} from '../../platform/services';
import {backOff, sweepDueRows} from '../../platform/sweeps/sweep';
import {setOnline} from './devices';
import {greetModem, orderReset, readUptimeMs} from './modem/snmp';
import {findRefresh} from './readRefreshes';
import {advance} from './refreshes';
import {addressOf} from './settings';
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

/** The modem answered, so it is online, whatever became of the refresh. */
async function turnedAway(services: Services, row: RefreshRow, answer: 'refused' | 'denied') {
  await advance(services, row, {
    status: 'failed',
    failure: answer === 'denied' ? 'our_fault' : 'refused',
  });
  await markOnline(services, row);
}

async function probe(services: Services, {id, status}: RefreshRow, address: string): Promise<void> {
  const {db, clock} = services;
  const askedAt = clock();
  const uptimeMs = await (status === 'pending' ? greetModem : readUptimeMs)(services, address);
  const row = uptimeMs === 'silent' ? undefined : await findRefresh(db.read, id);
  if (uptimeMs === 'silent' || !row) {
    return;
  }
  if (uptimeMs === 'denied') {
    await turnedAway(services, row, 'denied');
  } else if (row.status === 'pending') {
    const {moved} = await advance(services, row, {status: 'rebooting', uptimeBeforeMs: uptimeMs});
    const answer = moved && (await orderReset(services, address));
    if (answer === 'refused' || answer === 'denied') {
      await turnedAway(services, row, answer);
    }
  } else if (row.status === 'failed') {
    await markOnline(services, row);
  } else if (askedAt > Number(row.orderedAt) && hasRestarted(row, uptimeMs, askedAt)) {
    await advance(services, row, {status: 'done'});
  }
}

const markOnline = ({db}: Services, row: RefreshRow) =>
  db.write(async tx => {
    await setOnline(tx, row.deviceId, true);
    await tx.updateTable('refreshes').set({probeAt: null}).where('id', '=', row.id).execute();
  });

export const modemProbes = sweepDueRows({
  table: 'refreshes',
  dueAt: 'probeAt',
  concurrency: 48,
  leaseMs: MINUTE,
  async work(services, row) {
    const {id, requestedAt} = row;
    const address = addressOf(services.settings, row);
    if (address) {
      await probe(services, row, address);
    }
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
