// The steps of a refresh. Both ways of reaching a device move it along through `advance`.
import {MINUTE, SECOND} from '#common/dates';
import {
  deviceName,
  FAILURE_REASONS,
  isUnderWay,
  REFRESH_DEADLINE,
  REFRESH_PAUSE,
} from '#common/equipment';
import {countOf} from '#common/words';
import {notify} from '../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import {found, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Storage} from '../../platform/services';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import {healthOnRecord} from './checks/stored';
import {ownDevice, setOnline} from './devices';
import {findRefresh, isOverdue, latestRefreshes, presentRefresh, timedOut} from './readRefreshes';
import {addressOf, type SnmpSettings} from './settings';
import type {RefreshRow} from './tables';

export async function requestRefresh(
  {tx, account, now}: LockedAccount,
  settings: SnmpSettings,
  deviceId: string,
) {
  const device = await ownDevice(tx, account.id, deviceId);
  const [last] = await latestRefreshes(tx, deviceId, 1);
  const waitMs = last ? last.requestedAt + REFRESH_PAUSE - now : 0;
  if (waitMs > 0) {
    const detail = `This device was refreshed recently. Try again in ${countOf(Math.ceil(waitMs / MINUTE), 'minute')}.`;
    throw new Problem(429, 'refresh_too_soon', detail, {
      retryAfterSeconds: Math.ceil(waitMs / SECOND),
    });
  }
  const address = addressOf(settings, device);
  const refresh: RefreshRow = {
    id: newId(),
    deviceId,
    accountId: account.id,
    status: 'pending',
    failure: null,
    managementAddress: address,
    queued: address ? null : 1,
    requestedAt: now,
    orderedAt: null,
    uptimeBeforeMs: null,
    finishedAt: null,
    fixed: null,
    probeAt: address ? now : null,
    expiresAt: now + REFRESH_DEADLINE,
    healthBefore: await healthOnRecord(tx, device, last, now),
    recheckAt: null,
    helped: null,
  };
  await tx.insertInto('refreshes').values(refresh).execute();
  return presentRefresh(refresh, now, account.timeZone);
}

type Progress =
  | {status: 'rebooting'; uptimeBeforeMs?: number}
  | {status: 'done'}
  | {status: 'failed'; failure: 'refused' | 'our_fault' | 'cancelled'};

async function announce(locked: LockedAccount, row: RefreshRow, result: Partial<RefreshRow>) {
  const device = await ownDevice(locked.tx, row.accountId, row.deviceId);
  await notify(locked, {
    key: `refresh:${row.id}`,
    type: 'account',
    title: `${deviceName(device)} ${result.failure ? 'could not be refreshed' : 'is back online'}`,
    body: result.failure
      ? `${FAILURE_REASONS[result.failure]} Open Equipment for what to try next.`
      : 'The refresh has finished. Did that fix it?',
    link: {screen: 'Equipment'},
  });
}

async function finish(
  locked: LockedAccount,
  row: RefreshRow,
  result: Partial<RefreshRow>,
): Promise<Partial<RefreshRow>> {
  if (result.failure !== 'cancelled') {
    await announce(locked, row, result);
  }
  // A modem that is still away is watched a while longer, so that it shows online on its return.
  const probeAt = result.failure === 'no_return' ? row.probeAt : null;
  // A modem that never answered is checked too, so that an old status does not call it online.
  const wasSilent = result.failure === 'unreachable' && row.managementAddress !== null;
  const recheckAt = result.status === 'done' || wasSilent ? locked.now : null;
  return {finishedAt: locked.now, ...result, queued: null, expiresAt: null, probeAt, recheckAt};
}

function mayFollow(row: RefreshRow, progress: Progress): boolean {
  if (progress.status === 'done') {
    return row.status === 'rebooting';
  }
  const comesBeforeTheOrder = progress.status === 'rebooting' || progress.failure === 'cancelled';
  return comesBeforeTheOrder ? row.status === 'pending' : isUnderWay(row);
}

function changesFor(locked: LockedAccount, row: RefreshRow, progress?: Progress) {
  if (isOverdue(row, locked.now)) {
    return finish(locked, row, timedOut(row));
  }
  if (!progress || !mayFollow(row, progress)) {
    return null;
  }
  return progress.status === 'rebooting'
    ? {...progress, orderedAt: locked.now, queued: null}
    : finish(locked, row, progress);
}

/** Applies the deadline, then the progress if it may follow. `moved` says whether it did. */
export function advance(storage: Storage, {id, accountId}: RefreshRow, progress?: Progress) {
  return withAccount(storage, accountId, async locked => {
    const {tx} = locked;
    const row = found(await findRefresh(tx, id), 'refresh');
    const changes = await changesFor(locked, row, progress);
    if (changes) {
      await tx.updateTable('refreshes').set(changes).where('id', '=', id).execute();
    }
    const refresh = {...row, ...changes};
    const isBack = progress?.status === 'done' && row.orderedAt !== null;
    if (isBack || changes?.status === 'rebooting') {
      await setOnline(tx, row.deviceId, isBack);
    }
    return {refresh, moved: changes !== null && refresh.status === progress?.status};
  });
}

/** Once this returns, no restart can follow, so the device is safe to unplug. */
export async function cancelRefresh(storage: Storage, row: RefreshRow): Promise<RefreshRow> {
  const {refresh} = await advance(storage, row, {status: 'failed', failure: 'cancelled'});
  if (refresh.orderedAt !== null) {
    throw new Problem(
      409,
      'already_restarted',
      'The restart has begun, so it cannot be cancelled.',
    );
  }
  return refresh;
}

export const overdueRefreshes = sweepDueRows({
  table: 'refreshes',
  dueAt: 'expiresAt',
  async work(services, row) {
    await advance(services, row);
  },
});
