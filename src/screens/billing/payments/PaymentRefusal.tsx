import type {Home} from '#common/home';
import {formatBalance} from '#common/money';
import {Callout, Failure} from '../../../components/cards/Callout';
import {isRefusal} from '../../../device/errors';
import {fallenBalanceIn} from './attempt';

/** Why the server would not begin a payment. An error that is no refusal leaves it unanswered. */
export function PaymentRefusal({error, home}: {error: unknown; home: Home}) {
  const {balanceCents} = home.account;
  const fallenCents = fallenBalanceIn(error);
  if (fallenCents === undefined) {
    return <Failure error={isRefusal(error) && error} />;
  }
  // Home stays open for days, and a new bill may come meanwhile.
  if (balanceCents > fallenCents) {
    return (
      <Callout
        tone="warning"
        title="Your balance changed, so your last payment was not made"
        announce
      />
    );
  }
  const change = `Your balance has gone down to ${formatBalance(balanceCents)}`;
  return balanceCents > 0 ? (
    <Callout
      tone="warning"
      title={change}
      message="So this payment was not made. Check the amount before you pay."
      announce
    />
  ) : (
    <Callout
      tone="good"
      title="Your bill is already paid"
      message={`${change}, so this payment was not made.`}
      announce
    />
  );
}
