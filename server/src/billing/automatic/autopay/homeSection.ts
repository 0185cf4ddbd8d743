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
    left join autopay_runs r on r.id = (select n.id from autopay_runs n
      where n.accountId = g.accountId and n.runAt > 0 and n.amountCents > 0 and n.paymentId is null
      order by n.dueDate limit 1)
    left join payments p on p.pendingAccountId = g.accountId and p.origin = 'autopay'
    where g.id = accounts.autopayId)`,
  present(json, {account}, settings) {
    const row = json ? JSON.parse(json) : undefined;
    return settings.AUTOPAY === 'on'
      ? summarizeAutopay(account, row, row?.dueDate && row, row?.chargingCents)
      : null;
  },
};
