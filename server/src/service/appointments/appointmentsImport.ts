import {z} from 'zod';
import {referenceField} from '#common/fields';
import {accountNumber, byAccount} from '../../account/records/byAccount';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import {dateAndTime} from '../../platform/csv/dateCells';
import {importKind} from '../../platform/csv/kind';
import {parseInput} from '../../platform/http/problem';
import {withOffset} from '../../platform/time';
import {appointmentInputSchema, putAppointment} from './putAppointment';

const windowEdge = required(
  dateAndTime,
  z.iso.datetime({offset: true, local: true, error: 'Give a real time of day.'}),
);

export const appointmentsImport = importKind({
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
