import {differs, groupBy} from '../../platform/collections';
import {insertRows, updateRows} from '../../platform/db/bulkWrites';
import type {Reader, Tx} from '../../platform/db/database';
import {found} from '../../platform/http/problem';
import type {DeviceRow} from './tables';

export async function ownDevice(db: Reader, accountId: string, id: string): Promise<DeviceRow> {
  const device = await db.selectFrom('devices').selectAll().where('id', '=', id).executeTakeFirst();
  return found(device?.accountId === accountId ? device : null, 'device');
}

export const setOnline = (tx: Tx, id: string, online: boolean) =>
  tx
    .updateTable('devices')
    .set({online: Number(online)})
    .where('id', '=', id)
    .execute();

export interface AccountDevices {
  accountId: string;
  stored: DeviceRow[];
  /** What the account is to have. Edit this, then save. */
  byMac: Map<string, DeviceRow>;
}

/** One query for any number of accounts, which come back in the order given. */
export async function readDevices(db: Reader, accountIds: string[]): Promise<AccountDevices[]> {
  if (accountIds.length === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('devices')
    .selectAll()
    .where('accountId', 'in', accountIds)
    .execute();
  const owned = groupBy(rows, row => row.accountId);
  return accountIds.map(accountId => {
    const stored: DeviceRow[] = owned.get(accountId) ?? [];
    return {accountId, stored, byMac: new Map(stored.map(row => [row.mac, row]))};
  });
}

/** Writes only what differs. A removed device takes its refreshes, signal and check with it. */
export async function saveDevices(tx: Tx, accounts: AccountDevices[]): Promise<void> {
  const before = new Map(accounts.flatMap(({stored}) => stored.map(row => [row.id, row])));
  const after = accounts.flatMap(({byMac}) => [...byMac.values()]);
  const keptIds = new Set(after.map(row => row.id));
  const goneIds = [...before.keys()].filter(id => !keptIds.has(id));
  if (goneIds.length > 0) {
    for (const table of ['refreshes', 'device_signals', 'device_checks'] as const) {
      await tx.deleteFrom(table).where('deviceId', 'in', goneIds).execute();
    }
    await tx.deleteFrom('devices').where('id', 'in', goneIds).execute();
  }
  const changed = after.filter(row => before.has(row.id) && differs(before.get(row.id), row));
  const added = after.filter(row => !before.has(row.id));
  await updateRows(tx, 'devices', changed);
  await insertRows(tx, 'devices', added);
}
