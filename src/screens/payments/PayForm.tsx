import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import type {PaymentMethod} from '../../../common/cards';
import type {Home} from '../../../common/home';
import {isRefusal} from '../../api/errors';
import {Button} from '../../components/basics/Button';
import {Copy, Heading} from '../../components/basics/Copy';
import {Callout, Failure} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {Field} from '../../components/forms/Field';
import {useNav} from '../../navigation/routes';
import {useSendPayment} from './attempt';
import {CardChoices} from './CardChoices';
import {NewCardButton} from './NewCardButton';
import {PaymentSheet} from './PaymentSheet';
import {PaymentUnderWay} from './PaymentUnderWay';
import {useAmountForm} from './useAmountForm';
import {useCanPay} from './useCanPay';

interface PayFormProps {
  home: Home;
  saved: PaymentMethod[];
  /** A card entered from this screen, saved or not. */
  entered?: PaymentMethod | null;
}

/** The chosen card: the one tapped since a card was last entered, else that one, else the default. */
function useCardChoice(saved: PaymentMethod[], entered?: PaymentMethod | null) {
  const [tapped, setTapped] = useState<{id: string; after?: string}>();
  const cards = entered && !entered.saved ? [entered, ...saved] : saved;
  const wantedId = tapped?.after === entered?.id ? tapped?.id : entered?.id;
  const usable = cards.filter(card => !card.expired);
  const chosen = usable.find(card => card.id === wantedId) ?? usable[0];
  return {cards, chosen, choose: (id: string) => setTapped({id, after: entered?.id})};
}

export function PayForm({home, saved, entered}: PayFormProps) {
  const navigation = useNav();
  const canPay = useCanPay(home);
  const send = useSendPayment();
  const {form, hint} = useAmountForm(home.account.balanceCents);
  const {cards, chosen, choose} = useCardChoice(saved, entered);
  // The key is made with the sheet, so that even a double tap on Pay sends one attempt.
  const [review, setReview] = useState<{
    amountCents: number;
    card: PaymentMethod;
    key: string;
    home: Home;
  }>();

  const openReview = form.handleSubmit(({amount}) => {
    send.reset();
    setReview(chosen && {amountCents: amount, card: chosen, key: uuid(), home});
  });

  function pay({amountCents, card, key, home: seen}: NonNullable<typeof review>) {
    send.mutate(
      {
        amountCents,
        methodId: card.id,
        idempotencyKey: key,
        seenBalanceCents: seen.account.balanceCents,
      },
      {
        onSettled(payment) {
          setReview(undefined);
          if (payment && payment.status !== 'failed') {
            navigation.replace('Receipt', {paymentId: payment.id});
          }
        },
      },
    );
  }

  return (
    <>
      {!send.isPending && <PaymentUnderWay home={home} />}
      <Card>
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
        <Copy>You have no saved cards yet.</Copy>
      )}
      <NewCardButton savedCount={saved.length} disabled={!canPay} />
      <Failure error={isRefusal(send.error) && send.error} />
      {send.data?.status === 'failed' && (
        <Callout
          tone="bad"
          title={send.data.failureReason ?? 'The payment failed.'}
          message="Your balance has not changed. Try another card."
          announce
        />
      )}
      <Button
        look="confirm"
        label="Review payment"
        disabled={!canPay || !chosen}
        onPress={openReview}
      />
      {review && (
        <PaymentSheet
          home={send.isIdle ? home : review.home}
          amountCents={review.amountCents}
          card={review.card}
          sending={!send.isIdle}
          onPay={() => pay(review)}
          onCancel={() => setReview(undefined)}
        />
      )}
    </>
  );
}
