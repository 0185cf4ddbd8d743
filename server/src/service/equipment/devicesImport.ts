import {z} from 'zod';
import {accountNumber} from '../../account/records/accountCells';
import {findAccountsByNumber, lockAccounts} from '../../account/records/lock';
import type {AccountRow} from '../../account/records/tables';
import * as cells from '../../platform/csv/cells';
import {optional, orStored, required, type RowOf} from '../../platform/csv/columns';
import {type ImportContext, importKind} from '../../platform/csv/kind';
import type {Group} from '../../platform/csv/spool';
import type {Reader} from '../../platform/db/database';
import {type AccountDevices, readDevices, saveDevices} from './devices';
import {deviceInputSchema, macField, placeDevice} from './putDevice';
import {snmpSettings} from './settings';

const device = deviceInputSchema.shape;

const columns = {
  accountNumber,
  mac: required(cells.identifier, macField),
  type: required(cells.word, device.type),
  model: required(cells.text, device.model),
  online: required(cells.flag, device.online),
  label: optional(cells.text, device.label),
  managementAddress: optional(cells.text, device.managementAddress),
  removed: optional(cells.flag, z.boolean()),
};
type DeviceRows = Group<RowOf<typeof columns>>;

async function applyRows(
  devices: AccountDevices,
  {rows}: DeviceRows,
  {settings, findings}: ImportContext,
) {
  const distinct = findings.distinct(rows, 'mac');
  // Removals come first, so that a swap on a full account works in any order of rows.
  distinct.filter(row => row.removed).forEach(row => devices.byMac.delete(row.mac));
  for (const row of distinct.filter(each => !each.removed)) {
    const stored = devices.byMac.get(row.mac);
    await findings.attempt(row, async () =>
      placeDevice(devices, settings, row.mac, {
        ...row,
        label: orStored(row.label, stored?.label),
        managementAddress: orStored(row.managementAddress, stored?.managementAddress),
      }),
    );
  }
}

/** The accounts' devices as the rows would leave them. It writes nothing. */
async function draftDevices(
  db: Reader,
  accounts: AccountRow[],
  groups: DeviceRows[],
  context: ImportContext,
) {
  const drafts = await readDevices(
    db,
    accounts.map(account => account.id),
  );
  const byNumber = new Map(accounts.map((account, at) => [account.accountNumber, drafts[at]]));
  for (const group of groups.filter(({rows}) => context.findings.requireFew(rows, 'rows'))) {
    const devices = byNumber.get(group.key);
    if (devices) {
      await applyRows(devices, group, context);
    } else {
      context.findings.unknownAccount(group);
    }
  }
  return drafts;
}

const numbersIn = (groups: DeviceRows[]) => groups.map(group => group.key);

export const devicesImport = importKind({
  settings: snmpSettings,
  columns,
  batchRows: 500,
  batchGroups: 250,
  async check(groups, context) {
    const accounts = await findAccountsByNumber(context.db, numbersIn(groups));
    await draftDevices(context.db, accounts, groups, context);
  },
  async write(groups, context) {
    const accounts = (await lockAccounts(context, numbersIn(groups))).map(({account}) => account);
    await saveDevices(context.tx, await draftDevices(context.tx, accounts, groups, context));
  },
});
