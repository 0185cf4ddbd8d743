import {formatBalance, formatMoney} from '#common/money';
import {debitNote, isReturned, type Payment, receiptFacts} from '#common/payments';
import {useHome} from '../../../api/home';
import {useSharePdf} from '../../../api/pdfs';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Copy, Heading} from '../../../components/basics/Copy';
import {IconSquare} from '../../../components/basics/IconSquare';
import {Column} from '../../../components/basics/Layout';
import {useAnnouncement} from '../../../components/basics/useAnnouncement';
import {Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {Row, Rows, TotalRow} from '../../../components/cards/Rows';
import {DataScreen} from '../../../components/frame/DataScreen';
import {type RouteProps, useNav} from '../../../navigation/routes';
import {owedCents} from '../owed';
import {usePayment} from './api';
import {usePaymentStyles} from './styles';
import {isUnconfirmed, retryLabel} from './wording';

const OUTCOMES = {
  completed: {
    title: 'Payment received',
    subtitle: 'Thank you',
    icon: 'check-bold',
    fill: 'confirm',
  },
  pending: {
    title: 'Payment processing',
    subtitle: 'Not finished yet',
    icon: 'clock-outline',
    fill: 'general',
  },
  failed: {
    title: 'Payment failed',
    subtitle: 'Nothing was paid',
    icon: 'close-thick',
    fill: 'destroy',
  },
  unconfirmed: {
    title: 'Payment not confirmed',
    subtitle: 'Your card may have been charged',
    icon: 'help',
    fill: 'amber',
  },
  returned: {
    title: 'Payment reversed',
    subtitle: 'It no longer counts',
    icon: 'undo-variant',
    fill: 'destroy',
  },
} as const;

const outcomeOf = (payment: Payment) =>
  isReturned(payment)
    ? OUTCOMES.returned
    : OUTCOMES[isUnconfirmed(payment) ? 'unconfirmed' : payment.status];

const WAITING =
  'There is no need to pay again. You can leave this screen; we will email you the result.';

function ReceiptCard({payment}: {payment: Payment}) {
  const styles = usePaymentStyles();
  const {title, icon, fill} = outcomeOf(payment);
  const note =
    payment.status === 'pending' ? WAITING : (payment.failureReason ?? debitNote(payment));
  const amount = formatMoney(payment.amountCents);
  useAnnouncement([title, amount, note].filter(Boolean).join('. '));
  return (
    <Card>
      <Column gap="xs" style={styles.outcome}>
        <IconSquare icon={icon} fill={fill} size={60} round />
        <Heading kind="figure" centered>
          {title}
        </Heading>
        <Copy kind="hero">{amount}</Copy>
        {note ? <Copy centered>{note}</Copy> : null}
      </Column>
      <Rows>
        {receiptFacts(payment).map(([label, value]) => (
          <Row key={label} label={label} value={value} />
        ))}
      </Rows>
      {payment.balanceAfterCents !== null && (
        <TotalRow label="Balance afterwards" value={formatBalance(payment.balanceAfterCents)} />
      )}
    </Card>
  );
}

function RetryButton({payment}: {payment: Payment}) {
  const navigation = useNav();
  const home = useHome().data;
  const label = home && owedCents(home) > 0 && retryLabel(payment);
  return label ? (
    <Button look="confirm" label={label} onPress={() => navigation.replace('Pay')} />
  ) : null;
}

export function ReceiptScreen({route, navigation}: RouteProps<'Receipt'>) {
  const query = usePayment(route.params.paymentId);
  const share = useSharePdf();
  const online = useOnline();
  const loaded = query.data;
  return (
    <DataScreen
      query={query}
      what="your receipt"
      title="Receipt"
      subtitle={loaded && outcomeOf(loaded).subtitle}
      actions={[
        loaded?.status === 'completed' && {
          label: 'Share',
          icon: 'share-variant',
          disabled: !online,
          busy: share.isPending,
          onPress: () =>
            share.mutate({
              route: 'GET /v1/payments/:id/pdf',
              params: {id: loaded.id},
              filename: `receipt-${loaded.confirmationId}.pdf`,
            }),
        },
        {
          label: 'Activity',
          icon: 'history',
          onPress: () => navigation.navigate('Activity', undefined, {pop: true}),
        },
      ]}>
      {payment => (
        <>
          <ReceiptCard payment={payment} />
          <Failure error={share.error} />
          {payment.status === 'failed' && <RetryButton payment={payment} />}
          <Button label="Done" onPress={navigation.popToTop} />
        </>
      )}
    </DataScreen>
  );
}
