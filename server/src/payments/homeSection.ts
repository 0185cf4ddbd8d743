import {sql} from 'kysely';
import type {Home} from '../../../common/home';
import type {HomeSection} from '../home/section';

export const pendingPaymentSection: HomeSection<Home['pendingPayment']> = {
  column: sql`(select json_object('id', p.id, 'amountCents', p.amountCents)
    from payments p where p.pendingAccountId = accounts.id)`,
  present: json => (json ? JSON.parse(json) : null),
};
