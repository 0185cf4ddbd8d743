import {cardExpiry, isExpired, methodName, type PaymentMethod} from '#common/cards';
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import {MAX_WAITING, WAITING_LIMIT_MESSAGE} from '#common/scheduledPayments';

/** Why the server would refuse to schedule this, where the app can tell. */
export function reasonNotToSchedule(date: CalendarDate, home: Home, method?: PaymentMethod) {
  if (home.scheduledPayments.length >= MAX_WAITING) {
    return WAITING_LIMIT_MESSAGE;
  }
  if (method && !method.saved) {
    return `${methodName(method)} is not saved, so it can only pay today.`;
  }
  return (
    method &&
    isExpired(method, date) &&
    `${methodName(method)} is only good through ${cardExpiry(method)}. Choose an earlier day, or another way to pay.`
  );
}
