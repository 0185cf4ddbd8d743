import {useState} from 'react';
import {methodName, type PaymentMethod} from '#common/cards';
import {useHome} from '../../../api/home';
import {useOnline} from '../../../api/useOnline';
import {Badge} from '../../../components/basics/Badge';
import {Button} from '../../../components/basics/Button';
import {Copy} from '../../../components/basics/Copy';
import {Line} from '../../../components/basics/Layout';
import {Callout, Failure} from '../../../components/cards/Callout';
import {Card} from '../../../components/cards/Card';
import {ConfirmSheet} from '../../../components/frame/ConfirmSheet';
import {usePaymentStyles} from '../payments/styles';
import {CancelledWithMethod} from '../scheduled/CancelledWithMethod';
import {useDeleteMethod, useMakeDefault} from './api';
import {AuthorizeAgain} from './AuthorizeAgain';
import {MethodSummary, spokenMethodName} from './MethodSummary';

export function SavedMethod({method, hasOthers}: {method: PaymentMethod; hasOthers: boolean}) {
  const styles = usePaymentStyles();
  const online = useOnline();
  const makeDefault = useMakeDefault(method.type);
  const paysAutopay = useHome().data?.autopay?.methodId === method.id;
  const remove = useDeleteMethod(method.type);
  const isBank = method.type === 'bank';
  const [confirming, setConfirming] = useState(false);
  return (
    <Card>
      <MethodSummary
        method={method}
        trailing={paysAutopay && <Badge label="AutoPay" tone="info" />}
      />
      {method.disabled && <Copy kind="small">{method.disabled.reason}</Copy>}
      <Failure error={makeDefault.error ?? remove.error} />
      <Line wrap gap="xs" style={styles.methodActions}>
        {method.disabled?.mayAuthorizeAgain && <AuthorizeAgain method={method} />}
        {!method.isDefault && !method.expired && (
          <Button
            look="link"
            label="Make default"
            spokenLabel={`Make default: ${spokenMethodName(method)}`}
            disabled={!online}
            busy={makeDefault.isPending}
            onPress={() => makeDefault.mutate(method.id)}
          />
        )}
        <Button
          look="destroyLink"
          label="Delete"
          spokenLabel={`Delete ${spokenMethodName(method)}`}
          disabled={!online}
          onPress={() => setConfirming(true)}
        />
      </Line>
      {confirming && (
        <ConfirmSheet
          title={`Delete this ${isBank ? 'bank account' : 'card'}?`}
          confirm={{
            look: 'destroy',
            label: isBank ? 'Delete account' : 'Delete card',
            busy: remove.isPending,
            onPress: () => remove.mutate(method.id, {onSettled: () => setConfirming(false)}),
          }}
          onCancel={() => setConfirming(false)}>
          <Copy>
            {methodName(method)} will be removed from your account.
            {method.isDefault && hasOthers ? ' The newest one left becomes the default.' : ''}
            {isBank && !method.disabled
              ? ' Payments that you have already made will still be debited.'
              : ''}
          </Copy>
          {paysAutopay && (
            <Callout
              tone="warning"
              title="This turns AutoPay off"
              message={`You would need to pay each bill yourself.${hasOthers ? ' To keep it on, change what it pays with first.' : ''}`}
            />
          )}
          <CancelledWithMethod methodId={method.id} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
