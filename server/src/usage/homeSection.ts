import {sql} from 'kysely';
import type {Home} from '../../../common/home';
import {slot} from '../db/slot';
import type {HomeSection} from '../home/section';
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
