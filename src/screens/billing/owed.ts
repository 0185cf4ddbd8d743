// What the subscriber is asked to pay, which leaves out any part that is still being checked.
import type {Home} from '#common/home';

export const confirmedPart = (cents: number, {billing}: Home) =>
  Math.max(0, cents - (billing.balanceCheck?.unconfirmedCents ?? 0));

export const owedCents = (home: Home) => confirmedPart(home.account.balanceCents, home);

/** A payment or credit that we have yet to hear of would cover the oldest amounts first. */
export const overdueCents = (home: Home) => confirmedPart(home.billing.pastDueCents, home);
