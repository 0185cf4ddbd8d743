import {sumCents} from '#common/money';
import type {BillingSummary, PeriodTotal} from '#common/statements';
import type {HomeSection} from '../../../account/records/declarations';
import {duesByDate, duesOf, unconfirmedCents} from '../../../account/records/dues';

export const billingSection: HomeSection<BillingSummary> = {
  present(_, {account, today}) {
    const [latest = null, previous = null] = JSON.parse(account.recentTotals) as PeriodTotal[];
    const due = duesByDate(duesOf(account));
    const pastDueCents = sumCents(due, ({date, amountCents}) => (date < today ? amountCents : 0));
    const balanceCheck = account.outOfStepCents
      ? {unconfirmedCents: unconfirmedCents(account)}
      : null;
    return {pastDueCents, due, balanceCheck, latest, previous};
  },
};
