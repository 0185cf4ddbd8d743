import type {CalendarDate} from '../../../common/dates';
import type {AccountRow} from '../accounts/tables';

/** An unpaid part of the balance. One without a statement is an adjustment or an opening balance. */
export interface Due {
  cents: number;
  dueDate: CalendarDate;
  statementId: string | null;
  periodStart: CalendarDate | null;
}

export const duesOf = (account: AccountRow): Due[] => JSON.parse(account.dues);
