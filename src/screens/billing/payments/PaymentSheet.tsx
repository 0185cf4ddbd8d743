import {useState} from 'react';
import {debitConsent} from '#common/bank';
import {METHOD_LABELS, methodName} from '#common/cards';
import type {Home} from '#common/home';
import {formatBalance, formatMoney} from '#common/money';
import type {Payment} from '#common/payments';
import {useOnline} from '../../../api/useOnline';
import {Copy} from '../../../components/basics/Copy';
import {Row, Rows} from '../../../components/cards/Rows';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {AutopayCallout} from '../autopay/AutopayCallout';
import {useMethods} from '../methods/api';
import {owedCents} from '../owed';
import {ScheduledCallout} from '../scheduled/ScheduledCallout';
import type {Attempt, PaymentSender} from './attempt';
import {PaymentWarnings} from './PaymentWarnings';

interface PaymentSheetProps {
  home: Home;
  attempt: Attempt;
  send: PaymentSender;
  /** Has the payment, if the server made one. */
  onClose(payment?: Payment): void;
}

/** The one way that a payment leaves the phone, whether it is new or was found unsent. */
export function PaymentSheet({home: latest, attempt, send, onClose}: PaymentSheetProps) {
  const online = useOnline();
  const saved = useMethods().data?.find(each => each.id === attempt.methodId);
  const card = attempt.card ?? saved;
  const [openedAtCents] = useState(latest.account.balanceCents);
  // The payment itself changes Home, which must not show in the sheet as it closes.
  const [confirmed, setConfirmed] = useState<Home>();
  const home = confirmed ?? latest;
  const {balanceCents} = home.account;
  const {amountCents} = attempt;
  const amount = formatMoney(amountCents);

  function pay() {
    setConfirmed(home);
    // A fall while the sheet was open may have come too late to be read, so it is refused too.
    const seenBalanceCents = Math.max(openedAtCents, balanceCents);
    send.mutateAsync({...attempt, seenBalanceCents}).then(onClose, () => onClose());
  }

  return (
    <ConfirmSheet
      title="Confirm payment"
      confirm={{
        look: 'confirm',
        label: `Pay ${amount}`,
        busy: Boolean(confirmed),
        disabled: !online || Boolean(home.pendingPayment),
        onPress: pay,
      }}
      onCancel={() => onClose()}>
      {!confirmed && <PaymentWarnings attempt={attempt} home={home} />}
      {home.autopay?.next?.willCharge && (
        <AutopayCallout
          home={home}
          note={`If you pay now, AutoPay will charge ${amountCents >= owedCents(home) ? 'nothing' : 'only what is left'} for this bill.`}
        />
      )}
      <ScheduledCallout
        home={home}
        note="Paying now does not cancel that, but it takes no more than you owe on its day."
      />
      <Rows>
        <Row label="Balance today" value={formatBalance(balanceCents)} />
        <Row label="Amount" value={amount} />
        <Row
          label={METHOD_LABELS[saved?.type ?? 'card']}
          value={card ? methodName(card) : 'The one that you chose'}
        />
        <Row label="Balance afterwards" value={formatBalance(balanceCents - amountCents)} />
      </Rows>
      {saved?.type === 'bank' && <Copy kind="small">{debitConsent(amountCents, saved)}</Copy>}
    </ConfirmSheet>
  );
}
