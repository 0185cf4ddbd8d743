// Readings that the provider's own poller sends.
import {z} from 'zod';
import {HOUR, MINUTE} from '#common/dates';
import {REFRESH_PAUSE} from '#common/equipment';
import {instantField} from '#common/fields';
import type {LockedAccount} from '../../../account/records/lock';
import {replaceRows} from '../../../platform/db/bulkWrites';
import type {Reader} from '../../../platform/db/database';
import {found, invalidField} from '../../../platform/http/problem';
import {readDevices} from '../devices';
import {levelFigures, MAX_CHANNELS} from './grading';

export const READING_LASTS = HOUR;
const CLOCKS_MAY_DIFFER_BY = 5 * MINUTE;

const channels = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.array(z.object(shape)).max(MAX_CHANNELS, `Give at most ${MAX_CHANNELS} channels.`);

const level = z.number('Give a number, or null where the device has none.').nullable();

export const signalInputSchema = z.object({
  measuredAt: instantField,
  downstream: channels({powerDbmv: level, snrDb: level}),
  upstream: channels({powerDbmv: level}),
});

const findSignal = (db: Reader, deviceId: string) =>
  db.selectFrom('device_signals').selectAll().where('deviceId', '=', deviceId).executeTakeFirst();

/** The provider's reading, unless it is too old to say anything about now. */
export async function sentFigures(db: Reader, deviceId: string, now: number) {
  const row = await findSignal(db, deviceId);
  return row && now - row.measuredAt <= READING_LASTS
    ? {measuredAt: row.measuredAt, figures: levelFigures(JSON.parse(row.levels))}
    : null;
}

export async function putSignal(
  {tx, account, now}: LockedAccount,
  mac: string,
  {measuredAt: stamp, ...levels}: z.infer<typeof signalInputSchema>,
): Promise<void> {
  const [devices] = await readDevices(tx, [account.id]);
  const {id} = found(devices?.byMac.get(mac), 'device');
  if (Date.parse(stamp) > now + CLOCKS_MAY_DIFFER_BY) {
    throw invalidField('measuredAt', 'This is in the future. Check its offset and your clock.');
  }
  const measuredAt = Math.min(Date.parse(stamp), now);
  if (measuredAt < ((await findSignal(tx, id))?.measuredAt ?? 0)) {
    return;
  }
  await replaceRows(
    tx,
    'device_signals',
    ['deviceId', 'accountId', 'measuredAt', 'levels'],
    [id, account.id, measuredAt, JSON.stringify(levels)],
  );
  // The first reading after a restart often comes later than the report that it is done.
  await tx
    .updateTable('refreshes')
    .set({recheckAt: now})
    .where('deviceId', '=', id)
    .where('requestedAt', '>', now - REFRESH_PAUSE)
    .where('status', '=', 'done')
    .where('orderedAt', '<=', measuredAt)
    .where('helped', 'is', null)
    .execute();
}
