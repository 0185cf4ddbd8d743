import {sql} from 'kysely';
import type {Outage} from '#common/outages';
import type {HomeSection} from '../../account/records/declarations';
import {servicesOf} from '../../account/records/present';
import {slot} from '../../platform/db/slot';
import {presentOutage} from './present';
import type {OutageRow} from './tables';

/** Outages under way at the service address, in services that the account has. */
export const outagesSection: HomeSection<Outage[]> = {
  column: sql`(select json_arrayagg(json_object('id', o.id, 'zip', o.zip, 'service', o.service,
      'status', o.status, 'description', o.description, 'startedAt', o.startedAt,
      'etaAt', o.etaAt, 'resolvedAt', null))
    from outages o
    where o.zip = accounts.zip and o.resolvedAt is null and o.startedAt <= ${slot('now')})`,
  present: (json, {account, now}) =>
    (JSON.parse(json ?? '[]') as OutageRow[])
      .filter(row => servicesOf(account).includes(row.service))
      .map(row => presentOutage(row, account.timeZone, now)),
};
