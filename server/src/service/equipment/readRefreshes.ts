import {MINUTE} from '#common/dates';
import {isUnderWay, type Refresh, REFRESH_DEADLINE} from '#common/equipment';
import type {Reader} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import {serviceTime} from '../../platform/time';
import type {RefreshRow} from './tables';

const UNATTENDED_AFTER = MINUTE;

export const findRefresh = (db: Reader, id: string) =>
  db.selectFrom('refreshes').selectAll().where('id', '=', id).executeTakeFirst();

export async function ownRefresh(db: Reader, accountId: string, id: string) {
  const refresh = await findRefresh(db, id);
  return found(refresh?.accountId === accountId ? refresh : null, 'refresh');
}

export const latestRefreshes = (db: Reader, deviceId: string, count: number) =>
  db
    .selectFrom('refreshes')
    .selectAll()
    .where('deviceId', '=', deviceId)
    .orderBy('requestedAt', 'desc')
    .limit(count)
    .execute();

export const isOverdue = (row: RefreshRow, now: number) =>
  isUnderWay(row) && now >= row.requestedAt + REFRESH_DEADLINE;

export function timedOut(row: RefreshRow) {
  const unsent = row.queued ? 'not_picked_up' : 'unreachable';
  return {
    status: 'failed',
    failure: row.status === 'rebooting' ? 'no_return' : unsent,
    finishedAt: row.requestedAt + REFRESH_DEADLINE,
  } as const;
}

/** The row with its deadline applied, which the sweep may not have done yet. */
export const asOf = (row: RefreshRow, now: number): RefreshRow =>
  isOverdue(row, now) ? {...row, ...timedOut(row)} : row;

export function presentRefresh(stored: RefreshRow, now: number, timeZone: string): Refresh {
  const row = asOf(stored, now);
  return {
    id: row.id,
    deviceId: row.deviceId,
    status: row.status,
    failure: row.failure,
    requestedAt: serviceTime(row.requestedAt, timeZone),
    restartedAt: row.orderedAt ? serviceTime(row.orderedAt, timeZone) : null,
    finishedAt: row.finishedAt ? serviceTime(row.finishedAt, timeZone) : null,
    unattended:
      row.status === 'pending' && row.queued === 1 && now > row.requestedAt + UNATTENDED_AFTER,
    fixed: row.fixed === null ? null : row.fixed === 1,
    rechecking: row.recheckAt !== null,
    helped: row.helped === null ? null : row.helped === 1,
  };
}
