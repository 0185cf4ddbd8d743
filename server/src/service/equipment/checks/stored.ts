import type {Check} from '#common/equipment';
import type {Reader} from '../../../platform/db/database';
import {asOf} from '../readRefreshes';
import type {DeviceRow, Health, RefreshRow} from '../tables';
import {signalOf} from './grading';
import {READING_LASTS, sentFigures} from './signals';

type Status = Pick<DeviceRow, 'id' | 'online'>;

export const findCheck = (db: Reader, deviceId: string) =>
  db.selectFrom('device_checks').selectAll().where('deviceId', '=', deviceId).executeTakeFirst();

export const circumstancesOf = (device: Status, refresh: RefreshRow | undefined, now: number) =>
  [device.online, refresh?.id, refresh && asOf(refresh, now).status].join();

/** The latest check, unless time or events have overtaken it. */
export async function standingCheck(
  db: Reader,
  device: Status,
  refresh: RefreshRow | undefined,
  now: number,
): Promise<Check | null> {
  const row = await findCheck(db, device.id);
  return row?.circumstances === circumstancesOf(device, refresh, now) &&
    now - row.checkedAt <= READING_LASTS
    ? JSON.parse(row.result)
    : null;
}

/** How the device is doing by what is already stored, so that a refresh waits for no modem. */
export async function healthOnRecord(
  db: Reader,
  device: Status,
  refresh: RefreshRow | undefined,
  now: number,
): Promise<Health> {
  const check = await standingCheck(db, device, refresh, now);
  if (!(check ?? device).online) {
    return 'offline';
  }
  const sent = await sentFigures(db, device.id, now);
  const isCheckNewer = check?.measuredAt && Date.parse(check.measuredAt) > (sent?.measuredAt ?? 0);
  return isCheckNewer ? check.signal : signalOf(sent?.figures ?? []);
}
