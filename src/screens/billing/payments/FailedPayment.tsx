import {formatDay} from '#common/dates';
import type {Home} from '#common/home';
import {Callout} from '../../../components/cards/Callout';
import {useNav} from '../../../navigation/routes';
import {isUnconfirmed, paymentName} from './wording';

/** Stays until the bill is paid, since the notice of a failure may never be opened. */
export function FailedPayment({home: {failedPayment: payment}}: {home: Home}) {
  const navigation = useNav();
  if (!payment) {
    return null;
  }
  const isDoubtful = isUnconfirmed(payment);
  return (
    <Callout
      tone={isDoubtful ? 'warning' : 'bad'}
      title={`${paymentName(payment)} on ${formatDay(payment.createdAt)} ${isDoubtful ? 'is not confirmed' : 'did not go through'}`}
      message={payment.failureReason ?? undefined}
      onPress={() => navigation.navigate('Receipt', {paymentId: payment.id})}
    />
  );
}
