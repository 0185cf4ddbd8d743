// The steps of a refresh. Both ways of reaching a device move it along through `advance`.
import {MINUTE, SECOND} from '#common/dates';
import {
  deviceName,
  FAILURE_REASONS,
  isUnderWay,
  type Refresh,
  REFRESH_DEADLINE,
  REFRESH_PAUSE,
} from '#common/equipment';
import {countOf} from '#common/words';
import {notify} from '../../account/notifications/notify';
import {type LockedAccount, withAccount} from '../../account/records/lock';
import type {Reader} from '../../platform/db/database';
import {found, Problem} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Storage} from '../../platform/services';
import {sweepDueRows} from '../../platform/sweeps/sweep';
import {serviceTime} from '../../platform/time';
import {mayManage, type SnmpSettings} from './settings';
import type {RefreshRow} from './tables';

const UNATTENDED_AFTER = MINUTE;

export const findRefresh = (db: Reader, id: string) =>
  db.selectFrom('refreshes').selectAll().where('id', '=', id).executeTakeFirst();

export const latestRefreshes = (db: Reader, deviceId: string, count: number) =>
  db
    .selectFrom('refreshes')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .orderBy('requestedAt', 'desc')
    .limit(count)
    .execute();

const isOverdue = (row: RefreshRow, now: number) =>
  isUnderWay(row) && now >= row.requestedAt + REFRESH_DEADLINE;

function timedOut(row: RefreshRow) {
  const unsent = row.queued ? 'not_picked_up' : 'unreachable';
  return {
    status: 'failed',
    failure: row.status === 'rebooting' ? 'no_return' : unsent,
    finishedAt: row.requestedAt + REFRESH_DEADLINE,
  } as const;
}

export function presentRefresh(stored: RefreshRow, now: number, timeZone: string): Refresh {
  const row = isOverdue(stored, now) ? {...stored, ...timedOut(stored)} : stored;
  return {
    id: row.id,
    deviceId: row.deviceId,
    status: row.status,
    failure: row.failure,
    requestedAt: serviceTime(row.requestedAt, timeZone),
    finishedAt: row.finishedAt ? serviceTime(row.finishedAt, timeZone) : null,
    unattended:
      row.status === 'pending' && row.queued === 1 && now > row.requestedAt + UNATTENDED_AFTER,
    fixed: row.fixed === null ? null : row.fixed === 1,
  };
}

export async function requestRefresh(
  {tx, account, now}: LockedAccount,
  settings: SnmpSettings,
  deviceId: string,
) {
  const device = found(
    await tx
      .selectFrom('devices')
      .selectAll()
      .where('id', '=', deviceId)
      .where('accountId', '=', account.id)
      .executeTakeFirst(),
    'device',
  );
  const [last] = await latestRefreshes(tx, deviceId, 1);
  const waitMs = last ? last.requestedAt + REFRESH_PAUSE - now : 0;
  if (waitMs > 0) {
    const detail = `This device was refreshed recently. Try again in ${countOf(Math.ceil(waitMs / MINUTE), 'minute')}.`;
    throw new Problem(429, 'refresh_too_soon', detail, {
      retryAfterSeconds: Math.ceil(waitMs / SECOND),
    });
  }
  const address =
    device.managementAddress && mayManage(settings, device.managementAddress)
      ? device.managementAddress
      : null;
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
  };
  await tx.insertInto('refreshes').values(refresh).execute();
  return presentRefresh(refresh, now, account.timeZone);
}

type Progress =
  | {status: 'rebooting'; uptimeBeforeMs?: number}
  | {status: 'done'}
  | {status: 'failed'; failure: 'refused'};

async function finish(
  locked: LockedAccount,
  row: RefreshRow,
  result: Partial<RefreshRow>,
): Promise<Partial<RefreshRow>> {
  const device = await locked.tx
    .selectFrom('devices')
    .selectAll()
    .where('id', '=', row.deviceId)
    .executeTakeFirstOrThrow();
  await notify(locked, {
    key: `refresh:${row.id}`,
    type: 'account',
    title: `${deviceName(device)} ${result.failure ? 'could not be refreshed' : 'is back online'}`,
    body: result.failure
      ? `${FAILURE_REASONS[result.failure]} Open Equipment for what to try next.`
      : 'The refresh has finished. Did that fix it?',
    link: {screen: 'Equipment'},
  });
  // A modem that is still away is watched a while longer, so that it shows online on its return.
  const probeAt = result.failure === 'no_return' ? row.probeAt : null;
  return {finishedAt: locked.now, ...result, queued: null, expiresAt: null, probeAt};
}

function changesFor(locked: LockedAccount, row: RefreshRow, progress?: Progress) {
  if (isOverdue(row, locked.now)) {
    return finish(locked, row, timedOut(row));
  }
  if (progress?.status === 'rebooting') {
    return row.status === 'pending' ? {...progress, orderedAt: locked.now, queued: null} : null;
  }
  const mayFinish = progress?.status === 'done' ? row.status === 'rebooting' : isUnderWay(row);
  return progress && mayFinish ? finish(locked, row, progress) : null;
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
      await tx
        .updateTable('devices')
        .set({online: Number(isBack)})
        .where('id', '=', row.deviceId)
        .execute();
    }
    return {refresh, moved: changes !== null && refresh.status === progress?.status};
  });
}

export const overdueRefreshes = sweepDueRows({
  table: 'refreshes',
  dueAt: 'expiresAt',
  async work(services, row) {
    await advance(services, row);
  },
});
