import type {Autopay} from '../../../common/autopay';
import {formatDay} from '../../../common/dates';
import {formatMoney} from '../../../common/money';
import {useHome} from '../../api/home';
import {Callout} from '../../components/cards/Callout';
import {overdueAdvice} from './wording';

/** What the form's choices would mean for the bill in hand. */
export function NextCharge({autopay, limit = Infinity}: {autopay: Autopay; limit?: number}) {
  const overdue = overdueAdvice(useHome().data?.billing.pastDueCents ?? 0);
  const isOn = autopay.state === 'on';
  const charge = isOn ? autopay.next : autopay.firstCharge;
  const which = `The ${isOn ? 'next' : 'first'} charge`;
  if (!charge) {
    return (
      <Callout
        tone="info"
        title={`${which} will be for your next statement`}
        message={overdue || 'Anything due today or earlier is not charged now.'}
      />
    );
  }
  const [amount, day] = [formatMoney(charge.amountCents), formatDay(charge.date)];
  return charge.amountCents > limit ? (
    <Callout
      tone="warning"
      title={`The ${amount} due ${day} is over this limit`}
      message="You would pay that bill yourself."
      announce
    />
  ) : (
    <Callout
      tone="info"
      title={`${which} will be ${amount} on ${day}`}
      message={[!isOn && 'Nothing is charged today.', overdue].filter(Boolean).join(' ')}
    />
  );
}
