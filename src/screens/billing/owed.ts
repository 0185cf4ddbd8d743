// What the subscriber is asked to pay, which leaves out any part that is still being checked.
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import {sumCents} from '#common/money';

const confirmedPart = (cents: number, {billing}: Home) =>
  Math.max(0, cents - (billing.balanceCheck?.unconfirmedCents ?? 0));

export const owedCents = (home: Home) => confirmedPart(home.account.balanceCents, home);

/** A payment or credit that we have yet to hear of would cover the oldest amounts first. */
export const overdueCents = (home: Home) => confirmedPart(home.billing.pastDueCents, home);

export const centsBy = (parts: Home['billing']['due'], date: CalendarDate) =>
  sumCents(parts, part => (part.date <= date ? part.amountCents : 0));

/** Each amount to pay with its date, oldest first. */
export const owedParts = (home: Home) =>
  home.billing.due
    .map(({date, amountCents}) => ({
      date,
      amountCents: Math.min(amountCents, confirmedPart(centsBy(home.billing.due, date), home)),
    }))
    .filter(part => part.amountCents > 0);

export const beingCheckedCents = (home: Home) =>
  Math.max(0, home.account.balanceCents - owedCents(home));
