import {type Autopay, type AutopayTerms, reasonNotToCharge} from '#common/autopay';
import {cardExpiry, methodName, isExpired} from '#common/cards';
import {addDays, formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {useHome} from '../../../api/home';
import {Callout} from '../../../components/cards/Callout';
import {overdueAdvice} from './wording';

/** A month until the next statement, and up to another until it is due. */
const NEXT_BILL_WITHIN_DAYS = 60;

/** With no bill in hand, the last one and the calendar are all that there is to go by. */
function doubtAboutNextBill({billing: {latest}, today}: Home, terms: AutopayTerms) {
  if (latest && latest.totalCents > (terms.maxCents ?? Infinity)) {
    return {
      title: `Your last bill, ${formatMoney(latest.totalCents)}, is over this limit`,
      advice: 'You would pay a bill like it yourself.',
    };
  }
  return (
    isExpired(terms, addDays(today, NEXT_BILL_WITHIN_DAYS)) && {
      title: `${methodName(terms)} is only good through ${cardExpiry(terms)}`,
      advice: 'AutoPay will not pay a bill due after that, unless you change the card.',
    }
  );
}

/** What the form's choices would mean for the next bill, by the rule that the server charges by. */
export function NextCharge({autopay, terms}: {autopay: Autopay; terms: AutopayTerms}) {
  const home = useHome().data;
  const overdue = home && overdueAdvice(home);
  const isOn = autopay.state === 'on';
  const charge = isOn ? autopay.next : autopay.firstCharge;
  const which = `The ${isOn ? 'next' : 'first'} charge`;
  const withOverdue = (advice: string | false) => [advice, overdue].filter(Boolean).join(' ');
  const warning = (title: string, advice: string) => (
    <Callout tone="warning" title={title} message={withOverdue(advice)} announce />
  );

  if (!charge) {
    const doubt = home && doubtAboutNextBill(home, terms);
    return doubt ? (
      warning(doubt.title, doubt.advice)
    ) : (
      <Callout
        tone="info"
        title={`${which} will be for your next statement`}
        message={overdue || 'Anything due today or earlier is not charged now.'}
      />
    );
  }
  const [amount, day] = [formatMoney(charge.amountCents), formatDay(charge.date)];
  const reason = reasonNotToCharge(charge, terms);
  return reason ? (
    warning(
      `AutoPay would not pay the ${amount} due ${day}, because ${reason}`,
      'You would pay that bill yourself.',
    )
  ) : (
    <Callout
      tone="info"
      title={`${which} will be ${amount} on ${day}`}
      message={withOverdue(!isOn && 'Nothing is charged today.')}
    />
  );
}
