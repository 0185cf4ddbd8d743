import type {Home} from '#common/home';
import {formatMoney, sumCents} from '#common/money';
import {Callout} from '../../../components/cards/Callout';
import {owedCents} from '../owed';
import {describeHoldUp, describeScheduled, lateness} from './wording';

interface ScheduledCalloutProps {
  home: Home;
  /** Takes the place of the usual advice. */
  note?: string;
  onPress?(): void;
}

/** All that is scheduled, in one callout. Nothing while nothing is. */
export function ScheduledCallout({home, note, onPress}: ScheduledCalloutProps) {
  const payments = home.scheduledPayments;
  if (!payments[0]) {
    return null;
  }
  // Where AutoPay takes the rest, its own callout says what is left to do.
  const isAlone = !note && !home.autopay?.next?.willCharge;
  const late = isAlone && payments.map(each => lateness(each.date, home)).find(Boolean);
  const restCents = owedCents(home) - sumCents(payments, each => each.amountCents);
  const advice = [
    describeHoldUp(payments[0], home),
    late && `${late.title}.`,
    isAlone && restCents > 0 && `That leaves ${formatMoney(restCents)} of your balance.`,
  ];
  return (
    <Callout
      tone={late ? 'warning' : 'info'}
      icon="calendar-clock"
      title={describeScheduled(home)}
      message={note ?? advice.filter(Boolean).join(' ')}
      onPress={onPress}
    />
  );
}
