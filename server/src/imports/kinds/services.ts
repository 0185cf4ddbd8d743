import {z} from 'zod';
import {centerFactsSchema} from '../../../../common/centers';
import {referenceField} from '../../../../common/fields';
import {appointmentInputSchema, putAppointment} from '../../appointments/putAppointment';
import {putCenter} from '../../centers/putCenter';
import {
  deviceInputSchema,
  devicesOf,
  macField,
  putDevice,
  removeDevice,
} from '../../equipment/putDevice';
import {parseInput} from '../../http/problem';
import {withOffset} from '../../time';
import * as cells from '../cells';
import {accountNumber, optional, orStored, required} from '../columns';
import {dateAndTime} from '../dateCells';
import {byAccount, importKind} from '../kind';

const device = deviceInputSchema.shape;

export const devices = importKind({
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

const windowEdge = required(
  dateAndTime,
  z.iso.datetime({offset: true, local: true, error: 'Give a real time of day.'}),
);

export const appointments = importKind({
  columns: {
    accountNumber,
    reference: required(cells.identifier, referenceField),
    windowStart: windowEdge,
    windowEnd: windowEdge,
    reason: required(cells.text, appointmentInputSchema.shape.reason),
    status: required(cells.word, appointmentInputSchema.shape.status),
  },
  batchRows: 50,
  write: byAccount(async (locked, rows, {findings}) => {
    for (const row of findings.distinct(rows, 'reference')) {
      const [windowStart, windowEnd] = [row.windowStart, row.windowEnd].map(time =>
        withOffset(time, locked.account.timeZone),
      );
      await findings.attempt(row, () =>
        putAppointment(
          locked,
          row.reference,
          parseInput(appointmentInputSchema, {...row, windowStart, windowEnd}),
        ),
      );
    }
  }),
});

const center = centerFactsSchema.shape;

export const paymentCenters = importKind({
  columns: {
    id: required(cells.identifier, referenceField),
    name: required(cells.text, center.name),
    address: required(cells.text, center.address),
    lat: required(cells.number, center.lat),
    lng: required(cells.number, center.lng),
    hours: required(cells.text, center.hours),
    methods: required(cells.list, center.methods),
  },
  groupBy: 'id',
  batchRows: 200,
  async write(groups, {tx, findings}) {
    for (const {key, rows} of groups) {
      for (const row of findings.distinct(rows)) {
        await putCenter(tx, key, centerFactsSchema.parse(row));
      }
    }
  },
});
