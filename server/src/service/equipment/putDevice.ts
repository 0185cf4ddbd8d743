import {z} from 'zod';
import {deviceTypeSchema} from '#common/equipment';
import {line} from '#common/fields';
import type {LockedAccount} from '../../account/records/lock';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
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

export const devicesOf = ({tx, account}: LockedAccount) =>
  tx.selectFrom('devices').selectAll().where('accountId', '=', account.id).execute();

export async function putDevice(
  locked: LockedAccount,
  settings: SnmpSettings,
  mac: string,
  input: z.infer<typeof deviceInputSchema>,
) {
  const {tx, account} = locked;
  const {type, model, label = null, managementAddress = null} = input;
  if (managementAddress && (type !== 'modem' || !mayManage(settings, managementAddress))) {
    throw invalidField(
      'managementAddress',
      'Only a modem inside SNMP_RANGES, with SNMP credentials set, can have one.',
    );
  }
  const facts = {type, model, label, managementAddress, online: Number(input.online)};
  const devices = await devicesOf(locked);
  const known = devices.find(device => device.mac === mac);
  if (!known && devices.length >= MAX_DEVICES) {
    throw invalidField('mac', `An account has at most ${MAX_DEVICES} devices.`);
  }
  await (known
    ? tx.updateTable('devices').set(facts).where('id', '=', known.id).execute()
    : tx
        .insertInto('devices')
        .values({id: newId(), accountId: account.id, mac, ...facts})
        .execute());
}

/** Also withdraws its refreshes. A device that is already gone is no fault. */
export async function removeDevice(locked: LockedAccount, mac: string): Promise<void> {
  const id = (await devicesOf(locked)).find(device => device.mac === mac)?.id ?? '';
  await locked.tx.deleteFrom('refreshes').where('deviceId', '=', id).execute();
  await locked.tx.deleteFrom('devices').where('id', '=', id).execute();
}
