import type {Home} from '../../../common/home';
import {formatMoney} from '../../../common/money';
import {isRefusal} from '../../api/errors';
import {useOnline} from '../../api/useOnline';
import {Button} from '../../components/basics/Button';
import {Callout, Failure} from '../../components/cards/Callout';
import {useNav} from '../../navigation/routes';
import {useAttempt, useAttemptLookUp, useSendPayment} from './attempt';

/** Says why Pay is disabled: a payment is pending, or an attempt has had no answer. */
export function PaymentUnderWay({home: {pendingPayment}}: {home: Home}) {
  const navigation = useNav();
  const online = useOnline();
  const {attempt, isSending, keep} = useAttempt();
  const lookUp = useAttemptLookUp();
  const send = useSendPayment();

  if (pendingPayment) {
    return (
      <Callout
        tone="info"
        icon="clock-outline"
        title={`Your ${formatMoney(pendingPayment.amountCents)} payment is processing`}
        message="There is no need to pay again."
        onPress={() => navigation.navigate('Receipt', {paymentId: pendingPayment.id})}
      />
    );
  }
  if (!attempt) {
    return <Failure error={isRefusal(send.error) && send.error} />;
  }
  const amount = formatMoney(attempt.amountCents);
  if (isSending || !online || !lookUp.isSuccess || lookUp.data) {
    return (
      <Callout
        tone="info"
        icon="clock-outline"
        title={`Checking on your ${amount} payment`}
        message="Please do not pay again. We will show its result as soon as we can reach the server."
      />
    );
  }
  const sendNow = () =>
    send.mutateAsync(attempt).then(
      ({id}) => navigation.navigate('Receipt', {paymentId: id}),
      () => {},
    );
  return (
    <Callout
      tone="warning"
      title={`Your ${amount} payment did not reach us`}
      message="You have not been charged. Send it now?"
      announce>
      <Button look="confirm" label={`Send ${amount}`} onPress={sendNow} />
      <Button look="outline" label="Do not send" onPress={() => keep(null)} />
    </Callout>
  );
}
