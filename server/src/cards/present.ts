import type {PaymentMethod} from '../../../common/cards';
import type {CalendarDate} from '../../../common/dates';
import type {CardRow} from './tables';

type Expiry = Pick<CardRow, 'expMonth' | 'expYear'>;

export const firstOfExpiryMonth = (card: Expiry): CalendarDate =>
  `${card.expYear}-${String(card.expMonth).padStart(2, '0')}-01`;

/** A card works through the last day of its month. */
export const isExpired = (card: Expiry, today: CalendarDate) =>
  today.slice(0, 7) > firstOfExpiryMonth(card).slice(0, 7);

export function presentCard(row: CardRow, today: CalendarDate): PaymentMethod {
  const {id, accountId, providerCardId, brand, last4, expMonth, expYear} = row;
  return {
    id,
    accountId,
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
