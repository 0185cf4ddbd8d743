import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {methodName, type PaymentMethod} from '#common/cards';
import type {CalendarDate} from '#common/dates';
import type {Home} from '#common/home';
import type {Payment} from '#common/payments';
import {Button} from '../../../components/basics/Button';
import {Copy, Heading} from '../../../components/basics/Copy';
import {Callout} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {Field} from '../../../components/forms/Field';
import {Pills} from '../../../components/forms/Pills';
import {useScrollToTopOn} from '../../../components/frame/FormScroll';
import {useNav} from '../../../navigation/routes';
import {MethodChoices} from '../methods/MethodChoices';
import {NewMethodButtons} from '../methods/NewMethodButtons';
import {reasonNotToSchedule} from '../scheduled/obstacles';
import {type ScheduleReview, ScheduleSheet} from '../scheduled/ScheduleSheet';
import {WhenToPay} from '../scheduled/WhenToPay';
import {type Attempt, useSendPayment} from './attempt';
import {PaymentRefusal} from './PaymentRefusal';
import {PaymentSheet} from './PaymentSheet';
import {PaymentUnderWay} from './PaymentUnderWay';
import {useAmountForm} from './useAmountForm';
import {useCanPay} from './useCanPay';
import {useMethodChoice} from './useMethodChoice';
import {isUnconfirmed} from './wording';

interface PayFormProps {
  home: Home;
  saved: PaymentMethod[];
  /** A card or bank account entered from this screen, saved or not. */
  entered?: PaymentMethod | null;
}

export function PayForm({home, saved, entered}: PayFormProps) {
  const navigation = useNav();
  const canPay = useCanPay(home);
  const send = useSendPayment();
  const {form, hint, offers} = useAmountForm(home);
  const {methods, chosen, gone, choose} = useMethodChoice(saved, entered);
  // The key is made with the sheet, so that even a double tap on Pay sends one attempt.
  const [review, setReview] = useState<Attempt>();
  const [scheduling, setScheduling] = useState<ScheduleReview>();
  const [date, setDate] = useState<CalendarDate>();
  const obstacle = date && reasonNotToSchedule(date, home, chosen);
  const failed = send.data?.status === 'failed' ? send.data : undefined;
  const setback = send.error ?? failed;
  useScrollToTopOn(setback ?? gone);

  const openReview = form.handleSubmit(({amount}) => {
    send.reset();
    const method = chosen!;
    const request = {amountCents: amount, methodId: method.id, idempotencyKey: uuid()};
    if (date) {
      setScheduling({request: {...request, date}, method});
    } else {
      const card = {brand: method.brand, last4: method.last4};
      setReview({...request, card, seenBalanceCents: home.account.balanceCents});
    }
  });

  function closeReview(payment?: Payment) {
    setReview(undefined);
    if (payment && (payment.status !== 'failed' || isUnconfirmed(payment))) {
      navigation.replace('Receipt', {paymentId: payment.id});
    }
  }

  return (
    <>
      <PaymentRefusal error={send.error} home={home} />
      {failed && (
        <Callout
          tone="bad"
          title={failed.failureReason ?? 'The payment failed.'}
          message={`Your balance has not changed.${failed.failureCode === 'declined' ? ' Try another card.' : ''}`}
          announce
        />
      )}
      {gone && !setback && (
        <Callout
          tone="warning"
          title={`${methodName(gone)} is no longer on your account`}
          message="Check what you are paying with."
          announce
        />
      )}
      {!send.isPending && <PaymentUnderWay home={home} />}
      <Card>
        {offers && <Pills label="How much to pay" {...offers} />}
        <Field
          look="large"
          control={form.control}
          name="amount"
          label="Amount"
          hint={hint}
          inputMode="decimal"
          selectTextOnFocus
        />
        <WhenToPay home={home} date={date} onChange={setDate} />
      </Card>
      <Heading>Pay with</Heading>
      {methods.length > 0 ? (
        <MethodChoices methods={methods} chosenId={chosen?.id} onChoose={choose} />
      ) : (
        <Copy>You have no saved cards.</Copy>
      )}
      <NewMethodButtons disabled={!canPay} quiet={Boolean(chosen)} />
      {obstacle && !scheduling && <Callout tone="warning" title={obstacle} announce />}
      <Button
        look="confirm"
        label="Review payment"
        disabled={!canPay || !chosen || Boolean(obstacle)}
        onPress={openReview}
      />
      {review && <PaymentSheet home={home} attempt={review} send={send} onClose={closeReview} />}
      {scheduling && (
        <ScheduleSheet {...scheduling} home={home} onClose={() => setScheduling(undefined)} />
      )}
    </>
  );
}
