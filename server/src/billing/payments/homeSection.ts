import {sql} from 'kysely';
import type {Home} from '#common/home';
import type {HomeSection} from '../../account/records/declarations';
import {duesOf} from '../../account/records/dues';
import {serviceTime} from '../../platform/time';

export const pendingPaymentSection: HomeSection<Home['pendingPayment']> = {
  column: sql`(select json_object('id', p.id, 'amountCents', p.amountCents, 'origin', p.origin)
    from payments p where p.pendingAccountId = accounts.id)`,
  present: json => (json ? JSON.parse(json) : null),
};

export const failedPaymentSection: HomeSection<Home['failedPayment']> = {
  // With the test in `where`, MySQL would read all of the payments of an account that has no failure.
  column: sql`(select case when p.failedAt > 0 then json_object(
      'id', p.id, 'amountCents', p.amountCents, 'origin', p.origin,
      'brand', p.brand, 'last4', p.last4, 'createdAt', p.createdAt, 'billDueDate', p.billDueDate,
      'failureCode', p.failureCode, 'failureReason', p.failureReason) end
    from payments p where p.accountId = accounts.id order by p.failedAt desc limit 1)`,
  present(json, {account}) {
    if (!json) {
      return null;
    }
    const {brand, last4, createdAt, billDueDate, ...payment} = JSON.parse(json);
    return billDueDate && duesOf(account).some(due => due.dueDate <= billDueDate)
      ? {...payment, card: {brand, last4}, createdAt: serviceTime(createdAt, account.timeZone)}
      : null;
  },
};
