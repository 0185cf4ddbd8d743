import {useState} from 'react';
import {METHOD_LABELS, methodName, type PaymentMethod} from '#common/cards';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import {type ScheduleRequest, schedulingWording} from '#common/scheduledPayments';
import {useOnline} from '../../../api/useOnline';
import {Copy} from '../../../components/basics/Copy';
import {Callout, Failure} from '../../../components/cards/Callout';
import {Row, Rows} from '../../../components/cards/Rows';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {isRefusal} from '../../../device/errors';
import {useNav} from '../../../navigation/routes';
import {AutopayCallout} from '../autopay/AutopayCallout';
import {owedCents} from '../owed';
import {Warnings} from '../payments/Warnings';
import {useSchedulePayment} from './api';
import {formatWeekday, lateness, listAmounts} from './wording';

function warningsFor({date, amountCents}: ScheduleRequest, home: Home) {
  const late = lateness(date, home);
  const owed = owedCents(home);
  return [
    late?.title,
    late?.message,
    home.scheduledPayments.length > 0 &&
      `You have already scheduled ${listAmounts(home.scheduledPayments)}`,
    amountCents > owed && `You owe ${owed > 0 ? `only ${formatMoney(owed)}` : 'nothing'} today`,
    amountCents > owed && 'We will take no more than you owe on the day',
  ];
}

export interface ScheduleReview {
  request: ScheduleRequest;
  method: PaymentMethod;
}

/** It stays open after a failure, so that trying again sends the same key. */
export function ScheduleSheet(props: ScheduleReview & {home: Home; onClose(): void}) {
  const {request, method, onClose} = props;
  const navigation = useNav();
  const online = useOnline();
  const schedule = useSchedulePayment();
  // This very payment may reach Home first, and must not be warned of as another.
  const [confirmed, setConfirmed] = useState<Home>();
  const home = confirmed ?? props.home;
  const autopay = home.autopay?.next;
  const amount = formatMoney(request.amountCents);

  function confirm() {
    setConfirmed(home);
    schedule.mutate(request, {
      onSuccess({id}) {
        onClose();
        navigation.replace('ScheduledPayments', {addedId: id});
      },
    });
  }

  return (
    <ConfirmSheet
      title="Schedule payment"
      confirm={{
        look: 'confirm',
        label: `Schedule ${amount}`,
        busy: schedule.isPending,
        disabled: !online,
        onPress: confirm,
      }}
      onCancel={onClose}>
      {schedule.error && !isRefusal(schedule.error) ? (
        <Callout
          tone="bad"
          title="We could not tell whether it was scheduled"
          message="Try again here. It will not be scheduled twice."
          announce
        />
      ) : (
        <Failure error={schedule.error} />
      )}
      <Warnings sentences={warningsFor(request, home)} />
      {autopay?.willCharge && (
        <AutopayCallout
          home={home}
          note={
            autopay.date < request.date
              ? 'That comes first, so this payment will take only what is still owed.'
              : 'This payment comes first, so AutoPay will take only what is left.'
          }
        />
      )}
      <Rows>
        <Row label="Amount" value={amount} />
        <Row label="Day" value={formatWeekday(request.date)} />
        <Row label={METHOD_LABELS[method.type]} value={methodName(method)} />
      </Rows>
      <Copy kind="small">{schedulingWording(method, request.amountCents, request.date)}</Copy>
    </ConfirmSheet>
  );
}
