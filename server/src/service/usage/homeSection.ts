import {sql} from 'kysely';
import type {Home} from '#common/home';
import type {HomeSection} from '../../account/records/declarations';
import {slot} from '../../platform/db/slot';
import {summarizeCycle} from './summary';
import type {CycleRow} from './tables';

export const usageSection: HomeSection<Home['usage']> = {
  column: sql`(select json_object('name', c.name, 'downMbps', c.downMbps, 'upMbps', c.upMbps,
      'allowanceGb', c.allowanceGb, 'cycleStart', c.cycleStart, 'cycleEnd', c.cycleEnd,
      'usedHundredths', c.usedHundredths, 'reportedDays', c.reportedDays)
    from cycles c where c.accountId = accounts.id and c.startsAt <= ${slot('now')}
    order by c.cycleStart desc limit 1)`,
  present(json, {today}) {
    const latest: CycleRow | null = JSON.parse(json ?? 'null');
    return latest && today <= latest.cycleEnd ? summarizeCycle(latest) : null;
  },
};
