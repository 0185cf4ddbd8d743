import type {Reader} from '../../platform/db/database';

export const outagesUnderWay = (db: Reader, zip: string, now: number) =>
  db
    .selectFrom('outages')
    .selectAll()
    .where('zip', '=', zip)
    .where('resolvedAt', 'is', null)
    .where('startedAt', '<=', now)
    .execute();
