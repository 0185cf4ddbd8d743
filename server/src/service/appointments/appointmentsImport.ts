import {z} from 'zod';
import {referenceField} from '#common/fields';
import {accountNumber} from '../../account/records/accountCells';
import {lockAccounts} from '../../account/records/lock';
import {groupBy} from '../../platform/collections';
import * as cells from '../../platform/csv/cells';
import {required} from '../../platform/csv/columns';
import {dateAndTime} from '../../platform/csv/dateCells';
import {importKind} from '../../platform/csv/kind';
import {parseInput} from '../../platform/http/problem';
import {withOffset} from '../../platform/time';
import {appointmentInputSchema, type Booking, putAppointments, toBooking} from './putAppointment';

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
  batchRows: 200,
  async write(groups, work) {
    const {findings} = work;
    const accounts = groupBy(
      await lockAccounts(
        work,
        groups.map(group => group.key),
      ),
      locked => locked.account.accountNumber,
    );
    const bookings: Booking[] = [];
    for (const group of groups.filter(({rows}) => findings.requireFew(rows, 'rows'))) {
      const locked = accounts.get(group.key)?.[0];
      if (!locked) {
        findings.unknownAccount(group);
        continue;
      }
      for (const row of findings.distinct(group.rows, 'reference')) {
        const [windowStart, windowEnd] = [row.windowStart, row.windowEnd].map(time =>
          withOffset(time, locked.account.timeZone),
        );
        await findings.attempt(row, async () =>
          bookings.push(
            toBooking(
              locked,
              row.reference,
              parseInput(appointmentInputSchema, {...row, windowStart, windowEnd}),
            ),
          ),
        );
      }
    }
    await putAppointments(work, bookings);
  },
});
