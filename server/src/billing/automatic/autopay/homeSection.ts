import {sql} from 'kysely';
import type {Home} from '#common/home';
import type {HomeSection} from '../../../account/records/declarations';
import {summarizeAutopay} from './read';

export const autopaySection: HomeSection<Home['autopay']> = {
  column: sql`(select json_object('methodId', g.methodId, 'maxCents', g.maxCents,
      'brand', c.brand, 'last4', c.last4, 'expMonth', c.expMonth, 'expYear', c.expYear,
      'dueDate', r.dueDate, 'amountCents', r.amountCents, 'waitingFor', r.waitingFor,
      'chargingCents', p.amountCents)
    from autopay_authorizations g
    join payment_methods c on c.id = g.methodId
    left join autopay_runs r on r.accountId = g.accountId and r.runAt > 0 and r.amountCents > 0
      and r.paymentId is null
    left join payments p on p.pendingAccountId = g.accountId and p.origin = 'autopay'
    where g.id = accounts.autopayId order by r.dueDate limit 1)`,
  present(json, {account}, settings) {
    const row = json ? JSON.parse(json) : undefined;
    return settings.AUTOPAY === 'on'
      ? summarizeAutopay(account, row, row?.dueDate && row, row?.chargingCents)
      : null;
  },
};
