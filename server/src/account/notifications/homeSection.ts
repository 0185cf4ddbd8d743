import {sql} from 'kysely';
import type {HomeSection} from '../records/declarations';

export const unreadSection: HomeSection<number> = {
  column: sql`(select count(*) from notifications n where n.userId = users.id and n.isRead = 0)`,
  present: count => Number(count),
};
