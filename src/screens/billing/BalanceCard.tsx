import type {Home} from '../../../common/home';
import {formatBalance} from '../../../common/money';
import {Button} from '../../components/basics/Button';
import {Copy} from '../../components/basics/Copy';
import {Column, Line} from '../../components/basics/Layout';
import {Card} from '../../components/cards/Card';
import {useNav} from '../../navigation/routes';
import {AutopayCallout} from '../autopay/AutopayCallout';
import {adviceOn} from '../autopay/wording';
import {PaymentUnderWay} from '../payments/PaymentUnderWay';
import {useCanPay} from '../payments/useCanPay';
import {styles} from './styles';
import {describeDue} from './wording';

/** The balance with its Pay button, and any payment that has not finished. */
export function BalanceCard({home}: {home: Home}) {
  const navigation = useNav();
  const canPay = useCanPay(home);
  const {balanceCents} = home.account;
  const mustPay = home.autopay?.state === 'on' ? adviceOn(home).mustPay : balanceCents > 0;
  return (
    <>
      <Card>
        <Line wrap>
          <Column gap="none" accessible style={styles.balance}>
            <Copy kind="label">{balanceCents > 0 ? 'Balance due' : 'Balance'}</Copy>
            <Copy kind="hero">{formatBalance(balanceCents)}</Copy>
            <Copy kind="small" ink={home.billing.pastDueCents > 0 ? 'bad' : 'muted'}>
              {describeDue(home)}
            </Copy>
          </Column>
          <Button
            look={mustPay ? 'confirm' : 'outline'}
            label="Pay"
            disabled={!canPay}
            onPress={() => navigation.navigate('Pay')}
            style={styles.payButton}
          />
        </Line>
      </Card>
      <PaymentUnderWay home={home} />
      {!home.pendingPayment && (
        <AutopayCallout home={home} onPress={() => navigation.navigate('Autopay')} />
      )}
    </>
  );
}
