import {isExpired, type PaymentMethod} from '#common/cards';
import type {CalendarDate} from '#common/dates';
import type {CardRow} from './tables';

export function presentCard(row: CardRow, today: CalendarDate): PaymentMethod {
  const {id, accountId, type, providerCardId, brand, last4, expMonth, expYear} = row;
  return {
    id,
    accountId,
    type,
    providerCardId,
    brand,
    last4,
    expMonth,
    expYear,
    isDefault: row.isDefault === 1,
    expired: isExpired(row, today),
    saved: row.standing === 'saved',
  };
}
