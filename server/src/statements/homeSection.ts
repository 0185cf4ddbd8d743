import {sumCents} from '../../../common/money';
import type {BillingSummary, PeriodTotal} from '../../../common/statements';
import type {HomeSection} from '../home/section';
import {duesOf} from '../ledger/dues';

export const billingSection: HomeSection<BillingSummary> = {
  present(_, {account, today}) {
    const [latest = null, previous = null] = JSON.parse(account.recentTotals) as PeriodTotal[];
    const pastDueCents = sumCents(duesOf(account), due => (due.dueDate < today ? due.cents : 0));
    return {pastDueCents, latest, previous};
  },
};
