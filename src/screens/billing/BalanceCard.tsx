import type {Home} from '#common/home';
import {formatBalance, formatMoney} from '#common/money';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {Callout} from '../../components/cards/Callout';
import {Card} from '../../components/cards/Card';
import {useNav} from '../../navigation/routes';
import {AutopayCallout} from './autopay/AutopayCallout';
import {adviceOn} from './autopay/wording';
import {beingCheckedCents, owedParts} from './owed';
import {FailedPayment} from './payments/FailedPayment';
import {PaymentUnderWay} from './payments/PaymentUnderWay';
import {useCanPay} from './payments/useCanPay';
import {isUnconfirmed} from './payments/wording';
import {firstShortfall} from './scheduled/coverage';
import {ScheduledCallout} from './scheduled/ScheduledCallout';
import {styles} from './styles';
import {countDownTo, describeDue} from './wording';

const isInParts = (home: Home) => home.billing.due.length > 1 || beingCheckedCents(home) > 0;

function DueLines({home}: {home: Home}) {
  const {account, today} = home;
  if (account.balanceCents <= 0) {
    return (
      <Copy kind="small">
        {account.balanceCents < 0 ? 'It goes toward your next bill' : 'Nothing is due'}
      </Copy>
    );
  }
  return owedParts(home).map(part => {
    const isLate = part.date < today;
    return (
      <Copy key={part.date} kind="small" ink={isLate ? 'bad' : 'muted'}>
        {isLate || isInParts(home)
          ? describeDue(part, today)
          : `Due ${countDownTo(part.date, today)}`}
      </Copy>
    );
  });
}

function BalanceCheck({unconfirmedCents}: {unconfirmedCents: number}) {
  const meanwhile =
    unconfirmedCents > 0
      ? `You need not pay ${formatMoney(unconfirmedCents)} of it until we have checked.`
      : 'It may change once we have checked.';
  return (
    <Callout
      tone="info"
      title="Your balance is being checked"
      message={`It does not match your latest bill. ${meanwhile}`}
    />
  );
}

/** The balance with its Pay button, and any payment that has not gone through. */
export function BalanceCard({home}: {home: Home}) {
  const navigation = useNav();
  const canPay = useCanPay(home);
  const {balanceCents} = home.account;
  const mustPay =
    home.autopay?.state === 'on'
      ? adviceOn(home).mustPay
      : firstShortfall(home) && !isUnconfirmed(home.failedPayment);
  const uncheckedCents = beingCheckedCents(home);
  return (
    <>
      <Card>
        <Line wrap>
          <Column gap="none" accessible style={styles.balance}>
            <Copy kind="label">
              {balanceCents > 0 && uncheckedCents === 0 ? 'Balance due' : 'Balance'}
            </Copy>
            <Copy kind="hero">{formatBalance(balanceCents)}</Copy>
            {!isInParts(home) && <DueLines home={home} />}
          </Column>
          <Button
            look={mustPay ? 'confirm' : 'outline'}
            label="Pay"
            disabled={!canPay}
            onPress={() => navigation.navigate('Pay')}
            style={styles.payButton}
          />
        </Line>
        {isInParts(home) && (
          <Column gap="xs" accessible>
            <DueLines home={home} />
            {uncheckedCents > 0 && (
              <Copy kind="small">{formatMoney(uncheckedCents)} being checked</Copy>
            )}
          </Column>
        )}
      </Card>
      {home.billing.balanceCheck && <BalanceCheck {...home.billing.balanceCheck} />}
      <PaymentUnderWay home={home} />
      {!home.pendingPayment && <FailedPayment home={home} />}
      <ScheduledCallout home={home} onPress={() => navigation.navigate('ScheduledPayments')} />
      {!home.pendingPayment && (
        <AutopayCallout home={home} onPress={() => navigation.navigate('Autopay')} />
      )}
    </>
  );
}
