import type {Autopay} from '#common/autopay';
import {METHOD_LABELS, methodName, type PaymentMethod} from '#common/cards';
import {formatDateTime} from '#common/dates';
import {formatMoney} from '#common/money';
import {useHome} from '../../../api/home';
import {useOnline} from '../../../api/useOnline';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {Row, Rows} from '../../../components/cards/Rows';
import {PaymentUnderWay} from '../payments/PaymentUnderWay';
import type {useTurnOffAutopay} from './api';
import {AutopayCallout} from './AutopayCallout';

interface AutopayTermsProps {
  autopay: Autopay;
  methods: PaymentMethod[];
  turnOff: ReturnType<typeof useTurnOffAutopay>;
  onChange(): void;
}

/** AutoPay while it is on: the next charge, what was agreed, and the ways to alter it. */
export function AutopayTerms({autopay, methods, turnOff, onChange}: AutopayTermsProps) {
  const online = useOnline();
  const home = useHome().data;
  const {methodId, maxCents, authorization} = autopay;
  const method = methods.find(each => each.id === methodId);
  return (
    <>
      {home &&
        (home.pendingPayment ? (
          <PaymentUnderWay home={home} />
        ) : (
          <AutopayCallout home={{...home, autopay}} announce />
        ))}
      <Card>
        <Rows>
          {method && <Row label={METHOD_LABELS[method.type]} value={methodName(method)} />}
          <Row label="Limit" value={maxCents ? formatMoney(maxCents) : 'None'} />
        </Rows>
        <Button
          look="outline"
          label={`Change ${method?.type === 'bank' ? 'account' : 'card'} or limit`}
          onPress={onChange}
        />
        <Failure error={turnOff.error} />
        <Button
          look="destroyLink"
          label="Turn off AutoPay"
          busy={turnOff.isPending}
          disabled={!online}
          onPress={turnOff.mutate}
        />
      </Card>
      {authorization && (
        <Card title="Your authorization">
          <Copy kind="small">Given {formatDateTime(authorization.givenAt)}</Copy>
          <Copy>{authorization.wording}</Copy>
        </Card>
      )}
    </>
  );
}
