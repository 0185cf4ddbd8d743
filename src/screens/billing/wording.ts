import {daysBetween, formatDay} from '../../../common/dates';
import type {Home} from '../../../common/home';
import {formatMoney} from '../../../common/money';
import type {Statement} from '../../../common/statements';
import type {BadgeProps} from '../../components/basics/Badge';

export const STATUS_BADGES: Record<Statement['status'], BadgeProps> = {
  open: {label: 'Open', tone: 'info'},
  paid: {label: 'Paid', tone: 'good'},
  overdue: {label: 'Overdue', tone: 'bad'},
};

/** The line under the balance. */
export function describeDue({account: {dueDate, balanceCents}, billing, today}: Home): string {
  if (!dueDate) {
    return balanceCents < 0 ? 'It goes toward your next bill' : 'Nothing is due';
  }
  const days = daysBetween(today, dueDate);
  if (days < 0) {
    return `${formatMoney(billing.pastDueCents)} overdue since ${formatDay(dueDate)}`;
  }
  return `Due ${formatDay(dueDate)}, ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;
}
