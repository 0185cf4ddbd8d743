import type {Statement} from '#common/statements';
import {useHome} from '../../../api/home';
import type {BadgeProps} from '../../../components/basics/Badge';

const BADGES: Record<Statement['status'] | NonNullable<Statement['withdrawn']>, BadgeProps> = {
  open: {label: 'Open', tone: 'info'},
  paid: {label: 'Paid', tone: 'good'},
  overdue: {label: 'Overdue', tone: 'bad'},
  void: {label: 'Cancelled', tone: 'warning'},
  replaced: {label: 'Replaced', tone: 'warning'},
};

export function useStatusBadge() {
  const today = useHome().data?.today ?? '';
  // A withdrawn statement's status is `paid`, and a saved one may have fallen due since it loaded.
  return ({status, withdrawn, remainingDueDate}: Statement) =>
    BADGES[withdrawn ?? (remainingDueDate && remainingDueDate < today ? 'overdue' : status)];
}
