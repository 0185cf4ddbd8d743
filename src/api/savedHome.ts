// What the app can work out for itself about a Home that was loaded earlier.
import {addDays, DAY, daysBetween, formatDay, MINUTE} from '#common/dates';
import type {Home} from '#common/home';
import {formatMoney, sumCents} from '#common/money';

function withDues(home: Home, due: Home['billing']['due']): Home {
  const pastDueCents = sumCents(due, part => (part.date < home.today ? part.amountCents : 0));
  return {
    ...home,
    account: {...home.account, dueDate: due[0]?.date ?? null},
    billing: {...home.billing, due, pastDueCents},
  };
}

/** Both instants are by the phone's clock, so one that is set to the wrong day does no harm. */
export function midnightsBetween(home: Home, loadedAt: number, now: number): number {
  const dayOf = (instant: number, {utcOffsetMinutes}: Pick<Home, 'utcOffsetMinutes'>) =>
    Math.floor((instant + utcOffsetMinutes * MINUTE) / DAY);
  const loadedOn = dayOf(loadedAt, home);
  let days = Math.max(0, dayOf(now, home) - loadedOn);
  for (const change of home.clockChanges) {
    const daysToChange = daysBetween(home.today, change.date);
    // The day of a change begins by the old offset, and ends by the new.
    if (days >= daysToChange) {
      days = Math.max(daysToChange, dayOf(now, change) - loadedOn);
    }
  }
  return days;
}

export function daysLater(home: Home, days: number): Home {
  const today = addDays(home.today, days);
  let {autopay} = home;
  if (autopay?.next?.willCharge && autopay.next.date < today) {
    const {amountCents, date} = autopay.next;
    const message = `AutoPay was set to charge ${formatMoney(amountCents)} on ${formatDay(date)}.`;
    autopay = {...autopay, message};
  }
  return withDues({...home, today, autopay}, home.billing.due);
}

/** Money covers the oldest amounts first, as it does in the ledger. */
export function withLowerBalance(home: Home, balanceCents: number): Home {
  const {account, autopay, billing} = home;
  const due = billing.due
    .map(({date, amountCents}, index) => {
      const laterCents = sumCents(billing.due.slice(index + 1), later => later.amountCents);
      return {date, amountCents: Math.min(amountCents, balanceCents - laterCents)};
    })
    .filter(part => part.amountCents > 0);
  return withDues(
    {
      ...home,
      account: {...account, balanceCents},
      // The server says whether a failure still matters, and what is left for AutoPay.
      failedPayment: null,
      autopay: autopay?.next ? null : autopay,
    },
    due,
  );
}
