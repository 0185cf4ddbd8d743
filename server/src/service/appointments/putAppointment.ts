import {z} from 'zod';
import {appointmentSchema} from '#common/appointments';
import {instantField, line} from '#common/fields';
import {notifyAll} from '../../account/notifications/notify';
import type {LockedAccount} from '../../account/records/lock';
import {differs, groupBy} from '../../platform/collections';
import {insertRows, updateRows} from '../../platform/db/bulkWrites';
import {invalidField} from '../../platform/http/problem';
import {newId} from '../../platform/ids';
import type {Work} from '../../platform/services';
import {newsOfVisit} from './notices';
import {dayBeforeAt} from './reminders';
import type {AppointmentRow} from './tables';

export const appointmentInputSchema = z.object({
  windowStart: instantField,
  windowEnd: instantField,
  reason: line(200),
  status: appointmentSchema.shape.status,
});

export interface Booking {
  locked: LockedAccount;
  facts: Omit<AppointmentRow, 'id'>;
}

export function toBooking(
  locked: LockedAccount,
  reference: string,
  input: z.infer<typeof appointmentInputSchema>,
): Booking {
  const {account, now} = locked;
  const windowStart = Date.parse(input.windowStart);
  const windowEnd = Date.parse(input.windowEnd);
  if (windowEnd <= windowStart) {
    throw invalidField('windowEnd', 'The window must end after it starts.');
  }
  const isOpen = input.status === 'scheduled' || input.status === 'en_route';
  const shownUntil = isOpen ? windowEnd : null;
  const remindAt =
    input.status === 'scheduled' && windowStart > now
      ? dayBeforeAt(windowStart, account.timeZone)
      : null;
  return {
    locked,
    facts: {
      ...input,
      accountId: account.id,
      reference,
      windowStart,
      windowEnd,
      shownUntil,
      remindAt,
    },
  };
}

/** Stores visits, for any number of accounts that this transaction has locked. */
export async function putAppointments(work: Work, bookings: Booking[]): Promise<AppointmentRow[]> {
  const {tx} = work;
  const keyOf = ({accountId, reference}: Booking['facts']) => `${accountId} ${reference}`;
  const stored = groupBy(
    await tx
      .selectFrom('appointments')
      .selectAll()
      .where('accountId', 'in', ['', ...bookings.map(({facts}) => facts.accountId)])
      .execute(),
    keyOf,
  );
  const changes = bookings.map(({locked, facts}) => {
    const before = stored.get(keyOf(facts))?.[0];
    return {locked, before, row: {id: before?.id ?? newId(), ...facts}};
  });
  await insertRows(
    tx,
    'appointments',
    changes.flatMap(({before, row}) => (before ? [] : row)),
  );
  await updateRows(
    tx,
    'appointments',
    changes.flatMap(({before, row}) => (before && differs(before, row) ? row : [])),
  );
  await notifyAll(
    work,
    changes.flatMap(({locked, before, row}) => {
      const notice = newsOfVisit(before, row, locked);
      return notice ? {account: locked.account, notice} : [];
    }),
  );
  return changes.map(({row}) => row);
}
