import {z} from 'zod';
import {accountNumber, byAccount} from '../../account/records/byAccount';
import * as cells from '../../platform/csv/cells';
import {optional, orStored, required} from '../../platform/csv/columns';
import {importKind} from '../../platform/csv/kind';
import {deviceInputSchema, devicesOf, macField, putDevice, removeDevice} from './putDevice';
import {snmpSettings} from './settings';

const device = deviceInputSchema.shape;

export const devicesImport = importKind({
  settings: snmpSettings,
  columns: {
    accountNumber,
    mac: required(cells.identifier, macField),
    type: required(cells.word, device.type),
    model: required(cells.text, device.model),
    online: required(cells.flag, device.online),
    label: optional(cells.text, device.label),
    managementAddress: optional(cells.text, device.managementAddress),
    removed: optional(cells.flag, z.boolean()),
  },
  batchRows: 50,
  write: byAccount(async (locked, rows, {settings, findings}) => {
    const known = await devicesOf(locked);
    for (const row of findings.distinct(rows, 'mac')) {
      if (row.removed) {
        await findings.attempt(row, () => removeDevice(locked, row.mac));
        continue;
      }
      const stored = known.find(each => each.mac === row.mac);
      await findings.attempt(row, () =>
        putDevice(locked, settings, row.mac, {
          ...row,
          label: orStored(row.label, stored?.label),
          managementAddress: orStored(row.managementAddress, stored?.managementAddress),
        }),
      );
    }
  }),
});
