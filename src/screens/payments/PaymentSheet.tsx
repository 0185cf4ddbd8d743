import {cardName, type PaymentMethod} from '../../../common/cards';
import {formatDateTime} from '../../../common/dates';
import type {Home} from '../../../common/home';
import {formatBalance, formatMoney} from '../../../common/money';
import {Callout} from '../../components/cards/Callout';
import {Row, Rows} from '../../components/cards/Rows';
import {ConfirmSheet} from '../../components/frame/ConfirmSheet';
import {AutopayCallout} from '../autopay/AutopayCallout';
import {useRecentTwin} from './api';
import {useCanPay} from './useCanPay';

interface PaymentSheetProps {
  home: Home;
  amountCents: number;
  card: PaymentMethod;
  sending: boolean;
  onPay(): void;
  onCancel(): void;
}

export function PaymentSheet({
  home,
  amountCents,
  card,
  sending,
  onPay,
  onCancel,
}: PaymentSheetProps) {
  const canPay = useCanPay(home);
  const twin = useRecentTwin(amountCents);
  const isCovered = amountCents >= home.account.balanceCents;
  const amount = formatMoney(amountCents);
  return (
    <ConfirmSheet
      title="Confirm payment"
      confirm={{
        look: 'confirm',
        label: `Pay ${amount}`,
        busy: sending,
        disabled: !canPay,
        onPress: onPay,
      }}
      onCancel={onCancel}>
      {twin && !sending && (
        <Callout
          tone="warning"
          title={`You already paid ${amount}`}
          message={`That was on ${formatDateTime(twin.createdAt)}. This would be a second payment.`}
          announce
        />
      )}
      {home.autopay?.next?.willCharge && (
        <AutopayCallout
          home={home}
          note={`If you pay now, AutoPay will charge ${isCovered ? 'nothing' : 'only what is left'} for this bill.`}
        />
      )}
      <Rows>
        <Row label="Amount" value={amount} />
        <Row label="Card" value={cardName(card)} />
        <Row
          label="Balance afterwards"
          value={formatBalance(home.account.balanceCents - amountCents)}
        />
      </Rows>
    </ConfirmSheet>
  );
}
