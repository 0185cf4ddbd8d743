import {sql} from 'kysely';
import {DAY} from '#common/dates';
import type {Home} from '#common/home';
import type {HomeSection} from '../../account/records/declarations';
import {slot} from '../../platform/db/slot';
import {LATE_SHOWN, presentAppointment} from './read';

/** A visit that is over a day late gives way to one that is still to come. */
export const nextAppointmentSection: HomeSection<Home['nextAppointment']> = {
  column: sql`(select json_object('id', a.id, 'accountId', a.accountId, 'reason', a.reason,
      'status', a.status, 'windowStart', a.windowStart, 'windowEnd', a.windowEnd)
    from appointments a where a.accountId = accounts.id
      and a.shownUntil > ${slot('now')} - ${sql.lit(LATE_SHOWN)}
    order by a.windowEnd + ${sql.lit(DAY)} < ${slot('now')}, a.windowStart limit 1)`,
  present: (json, subscriber) => (json ? presentAppointment(JSON.parse(json), subscriber) : null),
};
