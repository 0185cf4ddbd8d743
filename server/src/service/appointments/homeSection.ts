import {sql} from 'kysely';
import type {Home} from '#common/home';
import type {HomeSection} from '../../account/records/declarations';
import {slot} from '../../platform/db/slot';
import {presentAppointment} from './read';

export const nextAppointmentSection: HomeSection<Home['nextAppointment']> = {
  column: sql`(select json_object('id', a.id, 'accountId', a.accountId, 'reason', a.reason,
      'status', a.status, 'windowStart', a.windowStart, 'windowEnd', a.windowEnd)
    from appointments a where a.accountId = accounts.id and a.shownUntil > ${slot('now')}
    order by a.windowStart limit 1)`,
  present: (json, {account}) =>
    json ? presentAppointment(JSON.parse(json), account.timeZone) : null,
};
