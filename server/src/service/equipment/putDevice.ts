import {z} from 'zod';
import {deviceTypeSchema} from '#common/equipment';
import {line} from '#common/fields';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import {type AccountDevices, readDevices, saveDevices} from './devices';
import {mayManage, type SnmpSettings} from './settings';

const MAX_DEVICES = 50;

export const macField = z
  .string()
  .overwrite(text => text.replace(/[\s:.-]/g, '').toUpperCase())
  .regex(/^[\dA-F]{12}$/, 'Give a MAC address of 12 hex digits.')
  .overwrite(digits => digits.replace(/(..)(?=.)/g, '$1:'));

export const deviceInputSchema = z.object({
  type: deviceTypeSchema,
  model: line(80),
  online: z.boolean(),
  label: line(60).nullish(),
  managementAddress: z.union([z.ipv4(), z.ipv6()], 'Give an IP address.').nullish(),
});

type DeviceInput = z.infer<typeof deviceInputSchema>;

/** The rules for adding or changing a device, for the route and the file alike. */
export function placeDevice(
  {accountId, byMac}: AccountDevices,
  settings: SnmpSettings,
  mac: string,
  {type, model, online, label = null, managementAddress = null}: DeviceInput,
): void {
  if (managementAddress && (type !== 'modem' || !mayManage(settings, managementAddress))) {
    throw invalidField(
      'managementAddress',
      'Only a modem inside SNMP_RANGES, with SNMP credentials set, can have one.',
    );
  }
  if (!byMac.has(mac) && byMac.size >= MAX_DEVICES) {
    throw invalidField('mac', `An account has at most ${MAX_DEVICES} devices.`);
  }
  const id = byMac.get(mac)?.id ?? newId();
  byMac.set(mac, {
    id,
    accountId,
    mac,
    type,
    model,
    label,
    managementAddress,
    online: Number(online),
  });
}

async function editDevices({tx, account}: LockedAccount, edit: (devices: AccountDevices) => void) {
  const accounts = await readDevices(tx, [account.id]);
  accounts.forEach(edit);
  await saveDevices(tx, accounts);
}

export const putDevice = (
  locked: LockedAccount,
  settings: SnmpSettings,
  mac: string,
  input: DeviceInput,
) => editDevices(locked, devices => placeDevice(devices, settings, mac, input));

/** A device that is already gone is no fault. */
export const removeDevice = (locked: LockedAccount, mac: string) =>
  editDevices(locked, ({byMac}) => byMac.delete(mac));
