import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {cardName, type PaymentMethod} from '#common/cards';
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
import {CardChoices} from '../methods/CardChoices';
import {NewCardButton} from '../methods/NewCardButton';
import {type Attempt, useSendPayment} from './attempt';
import {PaymentRefusal} from './PaymentRefusal';
import {PaymentSheet} from './PaymentSheet';
import {PaymentUnderWay} from './PaymentUnderWay';
import {useAmountForm} from './useAmountForm';
import {useCanPay} from './useCanPay';
import {useCardChoice} from './useCardChoice';
import {isUnconfirmed} from './wording';

interface PayFormProps {
  home: Home;
  saved: PaymentMethod[];
  /** A card entered from this screen, saved or not. */
  entered?: PaymentMethod | null;
}

export function PayForm({home, saved, entered}: PayFormProps) {
  const navigation = useNav();
  const canPay = useCanPay(home);
  const send = useSendPayment();
  const {form, hint, offers} = useAmountForm(home);
  const {cards, chosen, gone, choose} = useCardChoice(saved, entered);
  // The key is made with the sheet, so that even a double tap on Pay sends one attempt.
  const [review, setReview] = useState<Attempt>();
  const failed = send.data?.status === 'failed' ? send.data : undefined;
  const setback = send.error ?? failed;
  useScrollToTopOn(setback ?? gone);

  const openReview = form.handleSubmit(({amount}) => {
    send.reset();
    setReview(
      chosen && {
        amountCents: amount,
        methodId: chosen.id,
        idempotencyKey: uuid(),
        seenBalanceCents: home.account.balanceCents,
        card: {brand: chosen.brand, last4: chosen.last4},
      },
    );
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
          title={`${cardName(gone)} is no longer on your account`}
          message="Check which card you are paying with."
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
      </Card>
      <Heading>Pay with</Heading>
      {cards.length > 0 ? (
        <CardChoices cards={cards} chosenId={chosen?.id} onChoose={choose} />
      ) : (
        <Copy>You have no saved cards.</Copy>
      )}
      <NewCardButton savedCount={saved.length} disabled={!canPay} />
      <Button
        look="confirm"
        label="Review payment"
        disabled={!canPay || !chosen}
        onPress={openReview}
      />
      {review && <PaymentSheet home={home} attempt={review} send={send} onClose={closeReview} />}
    </>
  );
}
