import {lazy, Suspense, useState} from 'react';
import type {Home} from '#common/home';
import {formatMoney} from '#common/money';
import type {Payment} from '#common/payments';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Callout} from '../../../components/cards/Callout';
import {useNav} from '../../../navigation/routes';
import {owedCents} from '../owed';
import {useAttempt, useAttemptLookUp, useSendPayment} from './attempt';
import {PaymentRefusal} from './PaymentRefusal';
import {paymentName} from './wording';

// Home's first paint does not wait for it.
const PaymentSheet = lazy(async () => ({default: (await import('./PaymentSheet')).PaymentSheet}));

/** Says why Pay is disabled: a payment is pending, or an attempt has had no answer. */
export function PaymentUnderWay({home}: {home: Home}) {
  const {pendingPayment} = home;
  const navigation = useNav();
  const online = useOnline();
  const {attempt, isSending, keep} = useAttempt();
  const lookUp = useAttemptLookUp();
  const send = useSendPayment();
  const [reviewedKey, setReviewedKey] = useState<string>();

  if (pendingPayment) {
    return (
      <Callout
        tone="info"
        icon="clock-outline"
        title={`${paymentName(pendingPayment)} is processing`}
        message={`There is no need to pay ${pendingPayment.origin === 'manual' ? 'again' : 'it yourself'}.`}
        onPress={() => navigation.navigate('Receipt', {paymentId: pendingPayment.id})}
      />
    );
  }
  if (!attempt) {
    return <PaymentRefusal error={send.error} home={home} />;
  }

  function closeReview(payment?: Payment) {
    setReviewedKey(undefined);
    if (payment) {
      navigation.navigate('Receipt', {paymentId: payment.id});
    }
  }

  const amount = formatMoney(attempt.amountCents);
  const isUnsent = !isSending && online && lookUp.isSuccess && !lookUp.data;
  const isOwed = owedCents(home) > 0;
  return (
    <>
      {isUnsent ? (
        <Callout
          tone="warning"
          title={`Your ${amount} payment did not reach us`}
          message={`You were not charged for it${isOwed ? '' : ', and there is nothing to pay now'}.`}
          announce>
          <Button
            look={isOwed ? 'confirm' : 'outline'}
            label={`Review ${amount} payment`}
            onPress={() => {
              send.reset();
              setReviewedKey(attempt.idempotencyKey);
            }}
          />
          <Button look="outline" label="Do not send" onPress={() => keep(null)} />
        </Callout>
      ) : (
        <Callout
          tone="info"
          icon="clock-outline"
          title={`Checking on your ${amount} payment`}
          message="Please do not pay again. We will show its result as soon as we can reach the server."
        />
      )}
      {reviewedKey === attempt.idempotencyKey && (
        <Suspense>
          <PaymentSheet
            home={home}
            attempt={{...attempt, isRepeat: true}}
            send={send}
            onClose={closeReview}
          />
        </Suspense>
      )}
    </>
  );
}
