import type {PaymentMethod} from '#common/cards';
import type {CalendarDate} from '#common/dates';
import type {MethodRow} from './tables';
import {isUsable} from './wallet';

export function presentMethod(row: MethodRow, today: CalendarDate): PaymentMethod {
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
    expired: !isUsable(row, today),
    disabled: row.disabledReason
      ? {reason: row.disabledReason, mayAuthorizeAgain: row.mayAuthorizeAgain === 1}
      : null,
    saved: row.standing === 'saved',
  };
}
